import { aCheckIn, aWorkout } from '../../../../dev/sample';
import { pairUp } from './pairUp';

/** A member who has used every feature. All that they wrote holds the word "private". */
export async function aBusyAccount(backend) {
  const phone = await backend.signInMember();
  const partner = await backend.signIn();
  const partnershipId = await pairUp(phone, partner);

  await backend.api.post('/auth/email').send({ email: phone.user.email }).expect(200);
  await phone.put('/partners/name').send({ name: 'private name' }).expect(204);
  await phone.post('/partners/invite').expect(200);
  // An emergency is answered by rule, which saves each test file the coach's seconds of training.
  await phone.post('/coach/messages').send({ text: 'private chest pain' }).expect(200);
  await phone.save(
    {
      kind: 'session',
      body: aWorkout({ id: 'own', title: 'private title', notes: 'private note' }),
    },
    { kind: 'checkIn', body: aCheckIn() },
  );
  await partner.save({ kind: 'session', body: aWorkout({ id: 'theirs' }) });
  await phone.post('/partners/cheers').send({ partnershipId, sessionId: 'theirs' }).expect(204);
  await partner.post('/partners/cheers').send({ partnershipId, sessionId: 'own' }).expect(204);

  return { phone, partner, partnershipId };
}
