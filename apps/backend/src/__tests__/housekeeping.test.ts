import { clearExpiredRows } from '../housekeeping';
import { pairUp } from './pairUp';
import { anEmail, atOnce, setUpBackend } from './testBackend';

const backend = setUpBackend();

async function rowsLeftAt(time, table) {
  backend.now = new Date(time);
  await clearExpiredRows(backend.services);
  return (await backend.pool.query(`SELECT * FROM ${table}`)).rows;
}

test('a sign-in code is cleared once it has expired', async () => {
  await backend.api.post('/auth/email').send({ email: anEmail() });

  expect(await rowsLeftAt('2027-01-07T12:09:00Z', 'sign_in_codes')).toHaveLength(1);
  expect(await rowsLeftAt('2027-01-07T12:10:00Z', 'sign_in_codes')).toEqual([]);
});

test('a rate-limit count is cleared once it has expired', async () => {
  await backend.signIn();
  await backend.pool.query('UPDATE rate_limits SET expire = $1', [Date.parse('2027-01-08')]);

  expect(await rowsLeftAt('2027-01-07', 'rate_limits')).not.toEqual([]);
  expect(await rowsLeftAt('2027-01-08', 'rate_limits')).toEqual([]);
});

test('an unanswered invite is cleared 30 days after it expired, and a partnership never', async () => {
  const [inviter, invited] = await atOnce(2, () => backend.signIn());
  await pairUp(inviter, invited);
  await inviter.post('/partners/invite');

  expect(await rowsLeftAt('2027-02-12', 'partnerships')).toHaveLength(2);
  expect(await rowsLeftAt('2027-02-14', 'partnerships')).toMatchObject([{ state: 'active' }]);
});
