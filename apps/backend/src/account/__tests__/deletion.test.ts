import { aWorkout } from '../../../../../dev/sample';
import { aBusyAccount } from '../../__tests__/busyAccount';
import { asRecord, atOnce, setUpBackend } from '../../__tests__/testBackend';
import { tracesOf } from '../../__tests__/tracesOf';
import { push } from '../../sync/push';

const backend = setUpBackend();

const workout = (id) => ({ kind: 'session', body: aWorkout({ id }) });

async function tablesWith(user, wanted = (rows) => rows.length > 0) {
  const traces = await tracesOf(backend.pool, user);
  return traces.filter(({ rows }) => wanted(rows)).map(({ table }) => table);
}

test('the busy account is in every table, so the next test misses none', async () => {
  const { phone } = await aBusyAccount(backend);
  expect(await tablesWith(phone.user, (rows) => rows.length === 0)).toEqual([]);
});

test('deletion leaves nothing of the trainee in any table', async () => {
  const { phone } = await aBusyAccount(backend);
  await phone.delete('/account').expect(204);
  expect(await tablesWith(phone.user)).toEqual([]);
});

test('a partner keeps their own training', async () => {
  const { phone, partner } = await aBusyAccount(backend);
  await phone.delete('/account');
  expect((await partner.get('/sync')).body.records).toMatchObject([{ id: 'theirs' }]);
});

test('the trainee’s other phone is told that the account is gone', async () => {
  const phone = await backend.signIn();
  const tablet = await backend.signIn(phone.user.email);
  await phone.delete('/account');

  const reply = await tablet.save(workout('late'));

  expect([reply.status, reply.body.code]).toEqual([401, 'account_deleted']);
});

test('signing in again finds an empty account', async () => {
  const { phone } = await aBusyAccount(backend);
  await phone.delete('/account');

  const again = await backend.signIn(phone.user.email);

  expect(again.user.entitlementActive).toBe(false);
  expect((await again.get('/sync')).body.records).toEqual([]);
});

test('a push that was let in just before the deletion is refused', async () => {
  const phone = await backend.signIn();
  await phone.delete('/account');

  const late = push(backend.pool, phone.user.id, { mark: null, records: [asRecord(workout('w'))] });

  await expect(late).rejects.toMatchObject({ code: 'account_deleted' });
});

test('syncs that race the deletion bring no record back', async () => {
  const phone = await backend.signIn();

  await atOnce(21, (index) =>
    index === 10 ? phone.delete('/account') : phone.save(workout(`w${index}`)),
  );

  expect(await tablesWith(phone.user)).not.toContain('records');
});
