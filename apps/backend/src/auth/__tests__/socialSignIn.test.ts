import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { jwtVerify, UnsecuredJWT } from 'jose';

import { anEmail, atOnce, setUpBackend } from '../../__tests__/testBackend';
import { createAppleTokens } from '../appleTokens';
import { createIdentityVerifier } from '../identityVerifier';
import { appleIdTokens, googleIdTokens } from '../idTokens';
import { anRsaKey, startFakeProvider } from './fakeProvider';

const NOON = Date.parse('2027-01-07T12:00:00Z') / 1000;
const ISSUED_BY = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.plimsoll' },
  google: { iss: 'accounts.google.com', aud: 'web-client' },
};
const teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let fake;
beforeAll(async () => {
  fake = await startFakeProvider();
});
afterAll(() => fake.close());

const backend = setUpBackend({
  replace(services) {
    const appleKey = { clientId: 'app.plimsoll', teamId: 'TEAM', keyId: 'KEY', ...teamKey };
    const providers = {
      apple: appleIdTokens('app.plimsoll', `${fake.url}/keys`),
      google: googleIdTokens(['ios-client', 'web-client'], `${fake.url}/keys`),
      appleTokens: createAppleTokens(appleKey, fake.url),
    };
    return { identities: createIdentityVerifier(providers, services) };
  },
});

function claimsFrom(provider, overrides = {}) {
  const person = { sub: randomUUID(), email: anEmail(), email_verified: true };
  return { ...ISSUED_BY[provider], ...person, exp: NOON + 600, ...overrides };
}

const post = (body) => backend.api.post('/auth/social').send(body);

async function signIn(provider, claims = {}, extra = {}) {
  const idToken = await fake.sign(claimsFrom(provider, claims));
  return (await post({ provider, idToken, ...extra })).body;
}

describe.each(['apple', 'google'])('%s', (provider) => {
  test('a good token signs a new trainee in', async () => {
    const { token } = await signIn(provider);
    expect((await backend.withToken(token).get('/me')).body.authProvider).toBe(provider);
  });

  test.each([
    ['from another issuer', { iss: 'https://example.com' }],
    ['for another app', { aud: 'another-app' }],
    ['that has expired', { exp: NOON - 1 }],
    ['that never expires', { exp: undefined }],
    ['that names no one', { sub: undefined }],
  ])('a token %s is refused', async (_name, claims) => {
    expect((await signIn(provider, claims)).code).toBe('invalid_token');
  });
});

test.each([
  ['signed with another key', () => fake.sign(claimsFrom('apple'), anRsaKey().privateKey)],
  ['with no signature', () => new UnsecuredJWT(claimsFrom('apple')).encode()],
  ['of the dev backend', () => 'dev:someone@example.com'],
])('a token %s is refused', async (_name, makeToken) => {
  const reply = await post({ provider: 'apple', idToken: await makeToken() });
  expect(reply.body.code).toBe('invalid_token');
});

test('a token from another sign-in, with another nonce, is refused', async () => {
  expect((await signIn('apple', { nonce: 'one' }, { nonce: 'two' })).code).toBe('invalid_token');
});

test('a returning trainee is found though Apple no longer sends the address', async () => {
  const first = await signIn('apple', { sub: 'returning' });
  const second = await signIn('apple', { sub: 'returning', email: undefined });
  expect(second.user).toEqual(first.user);
});

test('a double tap on the button makes one account', async () => {
  const replies = await atOnce(2, () => signIn('google', { sub: 'twice', email_verified: false }));
  expect(replies[0].user.id).toBe(replies[1].user.id);
});

test.each([
  [true, 'apple', { email: 'a@example.com', email_verified: 'true' }],
  [false, 'apple', { email: 'b@example.com', email_verified: 'false' }],
  [true, 'google', { email: 'c@gmail.com' }],
  [false, 'google', { email: 'd@gmail.com', email_verified: false }],
  [true, 'google', { email: 'e@example.com', hd: 'example.com' }],
  [false, 'google', { email: 'f@example.com' }],
])('joining the account with that address is %s for %s %j', async (joins, provider, claims) => {
  const existing = await backend.signInByMail(claims.email);
  const { user } = await signIn(provider, claims);
  expect(user.id === existing.user.id).toBe(joins);
});

test('an address’s owner never lands in an account that only claimed it', async () => {
  const claimant = await signIn('google', { email: 'owner@example.com', email_verified: false });
  const owner = await backend.signInByMail('owner@example.com');
  expect(owner.user.id).not.toBe(claimant.user.id);
});

test('deleting the account revokes the Apple sign-in, under the team’s key', async () => {
  const { token } = await signIn('apple', {}, { authorizationCode: 'abc' });

  await backend.withToken(token).delete('/account');

  const call = fake.revoked.find((each) => each.token === 'refresh-abc');
  expect(call).toMatchObject({ client_id: 'app.plimsoll', token_type_hint: 'refresh_token' });
  expect(await jwtVerify(call.client_secret, teamKey.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', sub: 'app.plimsoll', aud: 'https://appleid.apple.com' },
  });
});

test.each(['stale', 'outage'])(
  'Apple’s refusal (%s) blocks neither sign-in nor deletion',
  async (code) => {
    const { token } = await signIn('apple', {}, { authorizationCode: code });
    expect((await backend.withToken(token).delete('/account')).status).toBe(204);
  },
);

test('keys that cannot be fetched are an outage, and not a bad token', async () => {
  const google = googleIdTokens(['web-client'], `${fake.url}/missing`);
  const verifier = createIdentityVerifier({ google }, backend.services);
  const idToken = await fake.sign(claimsFrom('google'));

  await expect(verifier.verify({ provider: 'google', idToken })).rejects.toMatchObject({
    status: 503,
  });
});
