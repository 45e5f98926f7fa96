import { aBusyAccount } from '../../__tests__/busyAccount';
import { setUpBackend } from '../../__tests__/testBackend';

const backend = setUpBackend();

let phone, partner, partnershipId;
beforeAll(async () => {
  ({ phone, partner, partnershipId } = await aBusyAccount(backend));
});

test('an export holds the trainee’s own training, and not their partner’s', async () => {
  expect((await phone.get('/export')).body).toMatchObject({
    user: { email: phone.user.email },
    checkIns: [{ date: '2027-01-04', readiness: 72 }],
    completedSessions: [{ id: 'own', notes: 'private note', volumeKg: 900 }],
  });
});

test('an export holds both sides of the chat with the coach', async () => {
  expect((await phone.get('/export')).body.coachMessages).toMatchObject([
    { role: 'user', text: 'private chest pain', userId: phone.user.id },
    { role: 'coach' },
  ]);
});

test('an export holds partnerships, and cheers both sent and received', async () => {
  const [me, them] = [phone.user.id, partner.user.id];

  const { body } = await phone.get('/export');

  expect(body.partnerships).toContainEqual(
    expect.objectContaining({ id: partnershipId, userA: me, userB: them, state: 'active' }),
  );
  expect(
    body.cheers.map((cheer) => [cheer.sessionId, cheer.fromUser, cheer.toUser]).sort(),
  ).toEqual([
    ['own', them, me],
    ['theirs', me, them],
  ]);
});

test('an export does not give a partner’s address away', async () => {
  expect((await phone.get('/export').expect(200)).text).not.toContain(partner.user.email);
});

test('a phone, member or not, can ask for only what it does not hold', async () => {
  const { body } = await partner.get('/export?only=server');
  expect(Object.keys(body)).toEqual([
    'user',
    'coachMessages',
    'partnerName',
    'partnerships',
    'cheers',
  ]);
});

test('an account past 100 MB is told to export from the app', async () => {
  await backend.pool.query('UPDATE sync_marks SET account_bytes = 105e6 WHERE user_id = $1', [
    partner.user.id,
  ]);
  expect((await partner.get('/export')).body.message).toBe('Past 100 MB, export from the app.');
});
