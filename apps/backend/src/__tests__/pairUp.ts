/** Makes two signed-in phones partners, and returns the partnership's id. */
export async function pairUp(inviter, invited) {
  const invite = await inviter.post('/partners/invite').expect(200);
  const { inviteCode, partnershipId } = invite.body;
  await invited.post('/partners/accept').send({ inviteCode }).expect(200);
  return partnershipId;
}
