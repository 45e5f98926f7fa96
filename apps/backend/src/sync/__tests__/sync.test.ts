import { aCheckIn, aWorkout } from '../../../../../dev/sample';
import { asRecord, atOnce, setUpBackend } from '../../__tests__/testBackend';

const backend = setUpBackend();

const workout = (body = {}, envelope = {}) =>
  asRecord({ kind: 'session', body: aWorkout({ id: 'w1', ...body }) }, envelope);
const checkIn = (body = {}) => asRecord({ kind: 'checkIn', body: aCheckIn(body) });

let phone;
beforeEach(async () => {
  phone = await backend.signIn();
});

const push = async (records, mark = null) =>
  (await phone.put('/sync').send({ mark, records })).body;
const pull = async (query = {}) => (await phone.get('/sync').query(query)).body;

test('a new account pulls nothing', async () => {
  expect(await pull()).toEqual({ mark: null, records: [], cursor: 0, more: false });
});

test.each(['', 'null'])('"%s" in a query means no mark', async (mark) => {
  await push([workout()]);
  expect((await pull({ mark })).records).toHaveLength(1);
});

test('a pull brings only what changed after its cursor', async () => {
  await push([workout()]);
  const { cursor, mark } = await pull();
  const later = checkIn();
  await push([later]);

  expect((await pull({ after: cursor, mark })).records).toEqual([later]);
});

test('a repeated push changes nothing', async () => {
  const record = workout();
  await push([record]);
  const before = await pull();

  await push([record]);

  expect(await pull()).toEqual(before);
});

test('twenty pushes at once all arrive', async () => {
  await atOnce(20, (index) => push([workout({ id: `w${index}` })]));
  expect((await pull()).records).toHaveLength(20);
});

describe.each([
  ['the higher version', { version: 2, editId: 'a' }, { version: 1, editId: 'b' }],
  ['the greater edit id', { editId: 'b' }, { editId: 'a' }],
  ['a deletion', { version: 2, body: null }, { version: 9 }],
])('%s wins', (_name, winning, losing) => {
  const [winner, loser] = [workout({}, winning), workout({}, losing)];

  test('when it comes second', async () => {
    await push([loser]);
    await push([winner]);
    expect((await pull()).records).toEqual([winner]);
  });

  test('when both come in one push', async () => {
    await push([winner, loser]);
    expect((await pull()).records).toEqual([winner]);
  });

  test('and reaches the loser, whose cursor had passed it', async () => {
    await push([winner]);
    const { cursor } = await pull();
    await push([loser]);
    expect((await pull({ after: cursor })).records).toEqual([winner]);
  });
});

describe('a record is judged alone', () => {
  test.each([
    [checkIn({ energy: 6 }), 'energy: Too big: expected number to be <=5'],
    [workout({}, { id: 'another' }), 'Its id does not match its body'],
    [workout({}, { day: '2027-02-01' }), 'Its day does not match its body'],
    [workout({}, { version: 2 ** 31 }), 'version: Too big: expected number to be <=2147483647'],
  ])('bad record %# blocks no other', async (bad, reason) => {
    const good = workout({ id: 'good' });

    const { rejected } = await push([bad, good]);

    expect(rejected).toEqual([{ kind: bad.kind, id: bad.id, reason }]);
    expect((await pull()).records).toEqual([good]);
  });

  test('what is no record at all is rejected', async () => {
    expect((await push([null, 7, { kind: 'pet' }])).rejected).toHaveLength(3);
  });

  test('a session cannot move to another day', async () => {
    await push([workout()]);
    const { rejected } = await push([workout({ day: '2027-02-01' }, { version: 2 })]);
    expect(rejected).toEqual([{ kind: 'session', id: 'w1', reason: 'Its day cannot change' }]);
  });

  test('a note is kept without its NUL and half emoji', async () => {
    await push([workout({ notes: 'Heavy\0 💪\uD83D' })]);
    expect((await pull()).records[0].body.notes).toBe('Heavy 💪');
  });
});

describe('pages', () => {
  const withLongNote = (_, index) => workout({ id: `w${index}`, notes: 'é'.repeat(1500) });
  beforeEach(() => push(Array.from({ length: 100 }, withLongNote)));

  test('a page is compressed, and filled close to 256 KB but never past it', async () => {
    const reply = await phone.get('/sync');

    expect(reply.headers['content-encoding']).toBe('gzip');
    expect(Buffer.byteLength(reply.text)).toBeLessThanOrEqual(262_144);
    expect(Buffer.byteLength(reply.text)).toBeGreaterThan(258_000);
  });

  test('two pages bring each record once', async () => {
    const first = await pull();
    const second = await pull({ after: first.cursor, mark: first.mark });

    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.records, ...second.records].map(({ id }) => id)).toEqual(
      Array.from({ length: 100 }, (_, index) => `w${index}`),
    );
  });
});

describe('an account that has reached 1 GB', () => {
  const old = workout({ id: 'old', notes: 'A long note. '.repeat(50) });

  beforeEach(async () => {
    const { mark } = await push([old]);
    await backend.pool.query('UPDATE sync_marks SET account_bytes = 2 ^ 30 WHERE mark = $1', [
      mark,
    ]);
  });

  test('takes no new record, and says why', async () => {
    expect((await push([workout()])).rejected).toEqual([
      { kind: 'session', id: 'w1', reason: 'An account holds at most 1 GB' },
    ]);
  });

  test('has room again once a session is deleted', async () => {
    await push([{ ...old, body: null }]);
    expect((await push([workout()])).rejected).toEqual([]);
  });
});

test('an account’s size stays that of its records through edits, repeats and deletions', async () => {
  const edited = workout({ notes: 'Heavy 💪' }, { version: 2 });
  await push([workout(), workout({ id: 'w2' }), edited]);
  const { mark } = await push([edited, workout(), workout({ id: 'w2' }, { body: null })]);

  const { rows } = await backend.pool.query(
    `SELECT (account_bytes - sum(bytes))::int AS drift FROM sync_marks JOIN records USING (user_id)
     WHERE mark = $1 GROUP BY account_bytes`,
    [mark],
  );

  expect(rows).toEqual([{ drift: 0 }]);
});

describe('after the database is restored from a backup', () => {
  async function backUp() {
    await backend.pool.query(`
      CREATE TABLE old_records AS TABLE records; CREATE TABLE old_marks AS TABLE sync_marks`);
    return () =>
      backend.pool.query(`
        DELETE FROM records; INSERT INTO records TABLE old_records;
        DELETE FROM sync_marks; INSERT INTO sync_marks TABLE old_marks;
        DROP TABLE old_records, old_marks`);
  }

  test('a phone whose push was lost is told', async () => {
    const restore = await backUp();
    const { mark } = await push([workout()]);
    await restore();

    const reply = await phone.put('/sync').send({ mark, records: [] });

    expect([reply.status, reply.body.code]).toEqual([409, 'unknown_mark']);
  });

  test('a phone that only pulled is told, though new changes have passed its cursor', async () => {
    const restore = await backUp();
    await push([workout()]);
    const { mark, cursor } = await pull();
    await restore();
    await push([workout({ id: 'w2' }), workout({ id: 'w3' })]);

    expect((await pull({ mark, after: cursor })).code).toBe('unknown_mark');
  });

  test('a phone that lost nothing carries on', async () => {
    const { mark } = await push([workout()]);
    const restore = await backUp();
    await push([checkIn()]);
    await restore();

    expect((await pull({ mark })).mark).toBe(mark);
  });
});

test('a mark is forgotten 500 pushes later', async () => {
  const first = await push([workout({ id: 'w1' })]);
  const second = await push([workout({ id: 'w2' })]);
  const latest = await push([workout({ id: 'w3' })]);
  await backend.pool.query('UPDATE sync_marks SET push_number = 500 WHERE mark = $1', [
    latest.mark,
  ]);

  await push([workout({ id: 'w501' })]);

  expect((await pull({ mark: first.mark })).code).toBe('unknown_mark');
  expect((await pull({ mark: second.mark })).records).toHaveLength(4);
});
