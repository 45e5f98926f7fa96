import { anEmail, atOnce, setUpBackend } from '../../__tests__/testBackend';

const backend = setUpBackend();

const askForCode = (email) => backend.api.post('/auth/email').send({ email });
const verify = (email, code) => backend.api.post('/auth/verify').send({ email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode() {
  const email = anEmail();
  await askForCode(email).expect(200);
  return { email, code: backend.mail.latestCode(email) };
}

test('the mailed code signs a new trainee in, with no membership', async () => {
  const { token } = await backend.signInByMail('new@example.com');

  const me = await backend.withToken(token).get('/me');

  expect(me.body).toEqual({
    id: expect.any(String),
    email: 'new@example.com',
    authProvider: 'email',
    createdAt: '2027-01-07T12:00:00.000Z',
    entitlementActive: false,
    entitlementExpiresAt: null,
  });
});

test('an address typed with capitals and spaces finds the same account', async () => {
  const { user } = await backend.signInByMail('case@example.com');
  await askForCode(' Case@Example.com ');

  const again = await verify('CASE@example.com', backend.mail.latestCode('case@example.com'));

  expect(again.body.user.id).toBe(user.id);
});

test('a code pasted with a space in it works', async () => {
  const { email, code } = await mailedCode();
  const reply = await verify(email, `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(reply.status).toBe(200);
});

test('known and unknown addresses get the same answer', async () => {
  const { user } = await backend.signIn();
  const [known, unknown] = await Promise.all([askForCode(user.email), askForCode(anEmail())]);
  expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
});

test('a code works once, even when sent four times at once', async () => {
  const { email, code } = await mailedCode();
  const replies = await atOnce(4, () => verify(email, code));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

test.each([
  ['12:09:59', 200],
  ['12:10:00', 400],
])('a code from noon, typed at %s, gets a %i', async (time, status) => {
  const { email, code } = await mailedCode();
  backend.now = new Date(`2027-01-07T${time}Z`);
  expect((await verify(email, code)).status).toBe(status);
});

test('the fifth try can still be right', async () => {
  const { email, code } = await mailedCode();
  await atOnce(4, () => verify(email, otherThan(code)));
  expect((await verify(email, code)).status).toBe(200);
});

test('five wrong tries end the code', async () => {
  const { email, code } = await mailedCode();
  await atOnce(5, () => verify(email, otherThan(code)));
  expect((await verify(email, code)).body.code).toBe('code_expired');
});

test('the eleventh code in an hour is refused, with the wait', async () => {
  const email = anEmail();
  await atOnce(10, () => askForCode(email).expect(200));

  const reply = await askForCode(email);

  expect(reply.status).toBe(429);
  expect(reply.body.message).toBe('Too many tries. Try again in 60 minutes.');
});

test('a mistyped address is refused by name', async () => {
  const reply = await askForCode('a@example.com\r\nBcc: b@example.com');
  expect(reply.body.message).toBe('email: Enter an e-mail address, like name@example.com');
});

test('neither a code nor a token is stored as it was sent', async () => {
  const { token } = await backend.signIn();
  const { code } = await mailedCode();

  const { rows } = await backend.pool.query(
    'SELECT code_hash AS secret FROM sign_in_codes UNION SELECT token_hash FROM tokens',
  );

  expect(rows.filter(({ secret }) => secret === code || secret === token)).toEqual([]);
});

test('signing out ends that phone’s token and no other', async () => {
  const phone = await backend.signIn();
  const tablet = await backend.signIn(phone.user.email);

  await phone.post('/auth/sign-out').expect(204);

  expect((await phone.get('/me')).body.code).toBe('unauthorized');
  expect((await tablet.get('/me')).status).toBe(200);
});

test('a token still works after a newer replica adds a column to users', async () => {
  const phone = await backend.signIn();
  await phone.get('/me').expect(200);

  await backend.pool.query('ALTER TABLE users ADD COLUMN added_later text');

  expect((await phone.get('/me')).status).toBe(200);
});
