import { aLift, aRun, aWorkout } from '../../../../../dev/sample';
import { pairUp } from '../../__tests__/pairUp';
import { asRecord, atOnce, setUpBackend } from '../../__tests__/testBackend';

const backend = setUpBackend();

const session = (body) => ({ kind: 'session', body });
const WORKOUT = session(
  aWorkout({
    id: 'w1',
    notes: 'Private',
    decision: { kind: 'conservative', reason: 'Pain 4/5 in knee', changes: [] },
    lifts: [aLift('bench-press', { sets: 1, warmup: true }), aLift('bench-press')],
  }),
);

let lifter, fan, partnershipId;
beforeEach(async () => {
  [lifter, fan] = await atOnce(2, () => backend.signIn());
  await fan.put('/partners/name').send({ name: 'Fan' });
  await lifter.save(WORKOUT);
  partnershipId = await pairUp(lifter, fan);
});

const pageOf = async (phone, query = {}) => (await phone.get('/partners/feed').query(query)).body;
const feedOf = async (phone) => (await pageOf(phone)).items;
const cheer = (phone, sessionId = 'w1') =>
  phone.post('/partners/cheers').send({ partnershipId, sessionId });

test('a partner sees a workout’s summary and nothing more', async () => {
  expect(await feedOf(fan)).toEqual([
    {
      key: expect.any(String),
      own: false,
      partner: { partnershipId, name: 'A Plimsoll trainee' },
      cheered: false,
      session: {
        id: 'w1',
        type: 'strength',
        title: 'Workout',
        day: '2027-01-04',
        durationSec: 1800,
        sets: 3,
        volumeKg: 900,
      },
    },
  ]);
});

test('a newer run comes first, with its distance and nothing more', async () => {
  await lifter.save(session(aRun({ id: 'r1', day: '2027-01-05' })));

  expect((await feedOf(fan))[0].session).toEqual({
    id: 'r1',
    type: 'run',
    title: 'Easy run',
    day: '2027-01-05',
    durationSec: 1800,
    distanceKm: 5,
  });
});

test.each([
  ['an abandoned', { state: 'abandoned' }],
  ['an imported', { importId: 'i1' }],
])('%s session is not shown and cannot be cheered', async (_name, fields) => {
  await lifter.save(session(aWorkout({ id: 'hidden', ...fields })));

  expect(await feedOf(fan)).toHaveLength(1);
  expect((await cheer(fan, 'hidden')).status).toBe(404);
});

test('a partner’s partner sees nothing', async () => {
  const third = await backend.signIn();
  await pairUp(fan, third);
  await cheer(fan);
  expect(await feedOf(third)).toEqual([]);
});

test('three taps make one cheer, which both see', async () => {
  await atOnce(3, () => cheer(fan).expect(204));

  expect(await feedOf(fan)).toMatchObject([{ own: false, cheered: true }]);
  expect(await feedOf(lifter)).toMatchObject([{ own: true, cheeredBy: ['Fan'] }]);
});

test('no one cheers their own session', async () => {
  expect((await cheer(lifter)).status).toBe(404);
});

test('a deleted session leaves both feeds', async () => {
  await cheer(fan);
  await lifter.put('/sync').send({ mark: null, records: [asRecord(WORKOUT, { body: null })] });
  expect([await feedOf(fan), await feedOf(lifter)]).toEqual([[], []]);
});

test.each([
  ['inviter', () => lifter],
  ['invited', () => fan],
])('the %s can end it, which empties both feeds', async (_name, side) => {
  await cheer(fan);
  await side().delete(`/partners/${partnershipId}`).expect(204);
  expect([await feedOf(fan), await feedOf(lifter)]).toEqual([[], []]);
});

test('a deleted account leaves the feed', async () => {
  await lifter.delete('/account');
  expect(await feedOf(fan)).toEqual([]);
});

test('pages bring each session once, though all began at the same moment', async () => {
  const many = Array.from({ length: 24 }, (_, index) => session(aWorkout({ id: `same-${index}` })));
  await lifter.save(...many);
  await fan.save(session(aWorkout({ id: 'own' })));
  await cheer(lifter, 'own');

  const first = await pageOf(fan);
  const second = await pageOf(fan, { before: first.next });

  expect([first.items.length, second.items.length, second.next]).toEqual([20, 6, null]);
  expect(new Set([...first.items, ...second.items].map(({ key }) => key)).size).toBe(26);
});
