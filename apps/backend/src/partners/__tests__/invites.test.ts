import { pairUp } from '../../__tests__/pairUp';
import { atOnce, setUpBackend } from '../../__tests__/testBackend';

const backend = setUpBackend();

let inviter, invited, invite;
beforeEach(async () => {
  [inviter, invited] = await atOnce(2, () => backend.signIn());
  invite = (await inviter.post('/partners/invite')).body;
});

const answer = (phone, action, inviteCode = invite.inviteCode) =>
  phone.post(`/partners/${action}`).send({ inviteCode });
const overviewOf = async (phone) => (await phone.get('/partners')).body;

test('an invite is eight clear characters, and stays listed for a week', async () => {
  expect((await overviewOf(inviter)).invites).toEqual([
    {
      partnershipId: expect.any(String),
      inviteCode: expect.stringMatching(/^[^01OIL]{8}$/),
      expiresAt: '2027-01-14T12:00:00.000Z',
    },
  ]);
});

test('the invited trainee sees who is asking before they accept', async () => {
  await inviter.put('/partners/name').send({ name: '  Early \n bird ' });

  expect((await answer(invited, 'preview')).body).toEqual({ name: 'Early bird' });
  expect((await overviewOf(invited)).partners).toEqual([]);
});

test('accepting makes each the other’s partner, with or without a name', async () => {
  const { partnershipId } = invite;
  await invited.put('/partners/name').send({ name: 'Night owl' });

  await answer(invited, 'accept');

  expect((await overviewOf(inviter)).partners).toEqual([{ partnershipId, name: 'Night owl' }]);
  expect(await overviewOf(invited)).toEqual({
    name: 'Night owl',
    partners: [{ partnershipId, name: 'A Plimsoll trainee' }],
    invites: [],
  });
});

test('a code typed in lower case with a dash works', async () => {
  const typed = invite.inviteCode.toLowerCase().replace(/^..../, ' $&-');
  expect((await answer(invited, 'accept', typed)).status).toBe(200);
});

test('a code works once, even for two who accept together', async () => {
  const phones = [invited, await backend.signIn()];
  const replies = await Promise.all(phones.map((phone) => answer(phone, 'accept')));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 410]);
});

test('a declined code is used up', async () => {
  await answer(invited, 'decline').expect(204);
  expect((await answer(invited, 'accept')).body.code).toBe('invite_used');
});

test('a withdrawn code is used up', async () => {
  await inviter.delete(`/partners/${invite.partnershipId}`).expect(204);
  expect((await answer(invited, 'accept')).body.code).toBe('invite_used');
});

test('a week-old code has expired', async () => {
  backend.now = new Date('2027-01-14T12:00:00Z');
  expect((await answer(invited, 'accept')).body.code).toBe('invite_expired');
});

test('one’s own code is refused as such', async () => {
  expect((await answer(inviter, 'accept')).body.code).toBe('invite_own');
});

test('a wrong code is refused as such', async () => {
  expect((await answer(invited, 'accept', 'nope')).body.code).toBe('invite_unknown');
});

test('partners cannot pair up a second time', async () => {
  await pairUp(invited, inviter);
  expect((await answer(invited, 'accept')).body.code).toBe('already_partners');
});

test('former partners can pair up again', async () => {
  await inviter.delete(`/partners/${await pairUp(invited, inviter)}`);
  expect((await answer(invited, 'accept')).status).toBe(200);
});

test('after twenty guesses even the right code must wait', async () => {
  await atOnce(20, () => answer(invited, 'preview', 'WRONG').expect(404));
  expect((await answer(invited, 'accept')).status).toBe(429);
});

test('a blank name is refused', async () => {
  const reply = await inviter.put('/partners/name').send({ name: '  ' });
  expect(reply.body.message).toBe('name: Enter the name that partners will see');
});
