import { hevyCsv, IMPERIAL, imported, read, strongCsv } from './fixtures';

test.each([
  ['Strong', strongCsv({})],
  ['Hevy', hevyCsv({})],
])('a %s workout keeps its day, title and length', async (_, text) => {
  const { sessions } = await imported(text);
  expect(sessions).toMatchObject([{ day: '2024-03-15', title: 'Push', durationSec: 3900 }]);
});

test('identical rows are separate sets', async () => {
  expect((await imported(hevyCsv({}, {}, {}))).sets).toHaveLength(3);
});

test('225 lb is 102.06 kg', async () => {
  const { sets } = await imported(strongCsv({ Weight: 225 }), { units: IMPERIAL });
  expect(sets[0].loadKg).toBeCloseTo(102.06, 2);
});

test('a file that states no unit is asked about', async () => {
  expect((await read(strongCsv({}), { units: undefined })).status).toBe('needsUnits');
});

test('a unit in the heading outranks the answer', async () => {
  expect((await imported(hevyCsv({}), { units: IMPERIAL })).sets[0].loadKg).toBe(60);
});

test('each row may have its own unit', async () => {
  const text = `Date;Exercise Name;Set Order;Weight;Weight Unit;Reps
2024-03-15 18:30:00;Deadlift;1;100;kg;5
2024-03-15 18:30:00;Deadlift;2;100;lbs;5`;
  const { sets } = await imported(text, { units: undefined });
  expect(sets.map(({ loadKg }) => loadKg)).toEqual([100, 45.359237]);
});

test('only a set marked W is a warm-up', async () => {
  const { sets } = await imported(
    strongCsv(...['W', 1, 'D', 'F'].map((mark) => ({ 'Set Order': mark }))),
  );
  expect(sets.map(({ warmup }) => warmup)).toEqual([true, undefined, undefined, undefined]);
});

test('a half-step RPE is kept, and a missing one stays missing', async () => {
  const { sets } = await imported(strongCsv({ RPE: 8.5 }, { RPE: 0 }, {}));
  expect(sets.map(({ rpe }) => rpe)).toEqual([8.5, undefined, undefined]);
});

test.each(['Rest Timer', 'Ruhezeit', '休憩'])('a row marked %s is no set', async (mark) => {
  const { sets } = await imported(strongCsv({}, { 'Set Order': mark, Reps: 0, Seconds: 120 }));
  expect(sets).toEqual([{ reps: 5, loadKg: 60 }]);
});

test('a plank is logged in seconds', async () => {
  const { sets } = await imported(
    strongCsv({ 'Exercise Name': 'Plank', Weight: 0, Reps: 0, Seconds: 60 }),
  );
  expect(sets).toEqual([{ reps: 0, seconds: 60, loadKg: 0 }]);
});

test('assistance is the same with or without a minus', async () => {
  const { sets } = await imported(
    strongCsv({ 'Exercise Name': 'Pull Up (Assisted)', Weight: -20 }),
  );
  expect(sets).toEqual([{ reps: 5, loadKg: 20 }]);
});

test.each([
  [{ Weight: 2956 }, '2,956 lb is too heavy to be true for “Bench Press (Barbell)”.'],
  [{ Weight: 1355 }, '1,355 lb is too heavy to be true for “Bench Press (Barbell)”.'],
  [{ Weight: 135, Reps: 512 }, '512 reps are too many to be true for “Bench Press (Barbell)”.'],
  [{ Weight: -20 }, '“Bench Press (Barbell)” has a weight below zero.'],
  [{ Weight: 'n/a' }, '“n/a” is not a weight.'],
  [{ Weight: '1,200' }, 'The weight “1,200” could have thousands or decimals.'],
  [{ Reps: 0 }, '“Bench Press (Barbell)” has no reps and no time.'],
  [{ Date: '2042-03-15 18:30:00' }, '“2042-03-15 18:30:00” is in the future.'],
  [{ Date: '2024-02-30 18:30:00' }, '“2024-02-30 18:30:00” is not a date.'],
])('a row with %j is set aside with its line and reason', async (row, reason) => {
  const { sets, setAside } = await imported(strongCsv({}, row), { units: IMPERIAL });
  expect(sets).toHaveLength(1);
  expect(setAside).toEqual([`3: ${reason}`]);
});

describe('notes', () => {
  test('one that Hevy repeats on each row is kept once, with its line break', async () => {
    const row = { exercise_notes: 'Pause\nat the chest' };
    expect((await imported(hevyCsv(row, row))).lifts[0].note).toBe('Pause\nat the chest');
  });

  test('a note row belongs to its lift', async () => {
    const { lifts } = await imported(
      strongCsv({ 'Set Order': 'Note', Reps: '', Notes: 'Wide grip' }, {}),
    );
    expect(lifts).toMatchObject([{ note: 'Wide grip', sets: [{ reps: 5 }] }]);
  });

  test('a workout keeps a note that stands on a row set aside', async () => {
    const bike = { 'Exercise Name': 'Cycling', Reps: 0, Seconds: 300, 'Workout Notes': 'Tired' };
    expect((await imported(strongCsv(bike, {}))).sessions[0].notes).toBe('Tired');
  });

  test('the trainee is told of one that is shortened', async () => {
    const { setAside } = await imported(strongCsv({ Notes: 'x'.repeat(501) }));
    expect(setAside).toEqual([expect.stringContaining('2: Only the first 500 characters')]);
  });
});

describe('cardio rows', () => {
  const cardio = (exercise_title, distance_km, duration_seconds) =>
    hevyCsv({}, { exercise_title, distance_km, duration_seconds, weight_kg: '', reps: '' });

  test.each([
    ['Running', 'outdoor'],
    ['Running (Treadmill)', 'treadmill'],
    ['Treadmill', 'treadmill'],
  ])('%s becomes a run beside the workout', async (name, mode) => {
    const { sessions } = await imported(cardio(name, 5, 1500));
    expect(sessions[1]).toMatchObject({ durationSec: 1500, run: { mode, distanceKm: 5 } });
  });

  test('a distance in metres is read as metres', async () => {
    const text = cardio('Running', 4420, 1200).replace('distance_km', 'Distance (meters)');
    expect((await imported(text)).preview.distanceKm).toBe(4.42);
  });

  test.each([
    ['Cycling', 10, 1500, '“Cycling” is neither lifting nor running.'],
    ['Treadmill', 1.3, 900, '“Treadmill” is at a walking pace.'],
    ['Running', 5, '', '“Running” has no time.'],
    ['Running', 5, 25, '5 km in 0:25 cannot be a run.'],
  ])('%s, %s km in %s s, is set aside', async (name, km, seconds, reason) => {
    expect((await imported(cardio(name, km, seconds))).setAside).toEqual([`3: ${reason}`]);
  });
});
