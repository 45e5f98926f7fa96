import { aLift, anItem, trained, workout } from './scenes';

const nextSquat = (...lifts) =>
  workout([anItem('back-squat')], {
    sessions: lifts.map((lift, index) => trained(6 - 3 * index, [lift])),
  }).lifts[0];

const askedFor100x5 = (done) => ({
  ...aLift('back-squat', done),
  target: aLift('back-squat', { loadKg: 100 }).target,
});

const imported = (...loads) => ({
  exerciseId: 'back-squat',
  sets: loads.map((loadKg) => ({ reps: 5, loadKg })),
});

test('120 kg × 3 in place of 100 kg × 5 is no miss, even twice running', () => {
  const heavier = askedFor100x5({ loadKg: 120, reps: 3 });
  expect(nextSquat(heavier, heavier)).toMatchObject({ change: '+5 kg', target: { loadKg: 117.5 } });
});

test('102.5 kg × 2 in place of 100 kg × 5 still is', () => {
  expect(nextSquat(askedFor100x5({ loadKg: 102.5, reps: 2 })).reason).toMatch(/you fell short/);
});

test('a target that follows my lighter load says so', () => {
  expect(nextSquat(askedFor100x5({ loadKg: 80 })).reason).toBe(
    'Follows your own choice of 80 kg from last time. Up 5 kg: last time you hit every rep at RPE 7.',
  );
});

test('imported warm-ups that were never marked do not set my load', () => {
  expect(nextSquat(imported(20, 20, 60, 80, 100)).target.loadKg).toBe(100);
});

test('nor does one imported set typed as 800 kg', () => {
  expect(nextSquat(imported(80, 80, 800)).target.loadKg).toBe(80);
});

test('an imported minute of push-ups does not become 60 reps', () => {
  const sessions = [
    trained(3, [{ exerciseId: 'push-up', sets: [{ reps: 0, seconds: 60, loadKg: 0 }] }]),
  ];
  expect(workout([anItem('push-up', { reps: 8 })], { sessions }).lifts[0].target.reps).toBe(8);
});

test('nor does a plank imported as 1 rep become 1 second', () => {
  const sessions = [trained(3, [{ exerciseId: 'plank', sets: [{ reps: 1, loadKg: 0 }] }])];
  const plank = anItem('plank', { reps: 0, seconds: 30 });
  expect(workout([plank], { sessions }).lifts[0].target.seconds).toBe(30);
});

test('my squat holds after a workout in which my lower back hurt', () => {
  const sessions = [trained(3, [aLift('back-squat')], { hurts: ['lowerBack'] })];
  expect(workout([anItem('back-squat')], { sessions }).lifts[0].reason).toBe(
    'No increase: your lower back hurt last time.',
  );
});

describe('an extra workout at 50 kg, after 100 kg in the plan', () => {
  const planned = aLift('back-squat', { loadKg: 100 });
  const extra = (rpe) => ({ ...aLift('back-squat', { loadKg: 50, rpe }), target: undefined });

  test('leaves my target alone if it was easy', () => {
    expect(nextSquat(planned, extra(3)).target.loadKg).toBe(105);
  });

  test('lowers my target if it was hard', () => {
    expect(nextSquat(planned, extra(9)).target.loadKg).toBe(50);
  });
});
