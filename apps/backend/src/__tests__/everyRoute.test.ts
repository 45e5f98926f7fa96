import { aWorkout } from '../../../../dev/sample';
import { createApp } from '../app';
import { createLog } from '../log';
import { aBusyAccount } from './busyAccount';
import { asRecord, setUpBackend } from './testBackend';
import { tracesOf } from './tracesOf';

const PUBLIC_ROUTES = [
  'get /health',
  'post /auth/email',
  'post /auth/verify',
  'post /auth/social',
  'get /privacy',
  'get /terms',
  'get /delete-account',
  'post /delete-account',
  'post /delete-account/confirm',
];

function routesOf({ stack = [] }) {
  return stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method} ${route.path}`)
      : routesOf(handle),
  );
}

const ROUTES = routesOf(createApp({ log: createLog('silent') }).router);
const PRIVATE_ROUTES = ROUTES.filter((route) => !PUBLIC_ROUTES.includes(route));

const backend = setUpBackend();

let owner, partnershipId;
beforeAll(async () => {
  ({ phone: owner, partnershipId } = await aBusyAccount(backend));
});

/** One request that suits every route, and names the owner's things wherever an id can go. */
function reachForOwner(sender, route) {
  const [method, path] = route.replace(':partnershipId', partnershipId).split(' ');
  const ids = { userId: owner.user.id, email: owner.user.email, partnershipId, sessionId: 'own' };
  return sender[method](path)
    .query(ids)
    .send({
      ...ids,
      records: [
        asRecord({ kind: 'session', body: aWorkout({ id: 'own' }) }, { ...ids, body: null }),
      ],
      code: '000000',
      confirmation: 'DELETE',
      provider: 'apple',
      idToken: 'forged',
      inviteCode: 'GUESSED',
      name: 'Stranger',
      receipt: 'dev:2000-01-01T00:00:00Z',
      text: 'What was my last workout?',
    });
}

test('the walk finds the routes', () => {
  expect(ROUTES).toEqual(
    expect.arrayContaining([...PUBLIC_ROUTES, 'put /sync', 'delete /account']),
  );
});

test.each(PUBLIC_ROUTES)('%s shows nothing of an account', async (route) => {
  const reply = await reachForOwner(backend.api, route);
  expect(reply.text).not.toMatch(new RegExp(`private|${owner.user.id}`));
});

test.each(PRIVATE_ROUTES)('%s needs a sign-in', async (route) => {
  const reply = await reachForOwner(backend.withToken('made-up'), route);
  expect([reply.status, reply.body.code]).toEqual([401, 'unauthorized']);
});

test.each(PRIVATE_ROUTES)('%s lets no stranger read or change another’s data', async (route) => {
  const stranger = await backend.signInMember();
  const before = await tracesOf(backend.pool, owner.user);

  const reply = await reachForOwner(stranger, route);

  expect(['invalid_request', 'server_error']).not.toContain(reply.body.code);
  expect(reply.text).not.toMatch(new RegExp(`private|${owner.user.id}|${owner.user.email}`));
  expect(await tracesOf(backend.pool, owner.user)).toEqual(before);
});
