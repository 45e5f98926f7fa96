import { exerciseById } from '../../catalog';
import { DEFAULT_WEIGHTS } from '../../model';
import { instantOn, toKg } from '../../units';
import { formatLiftTarget, lastOuting, prescribeLift } from '..';
import {
  aLift,
  anItem,
  aPlannedRef,
  aTrainee,
  CONSERVATIVE,
  TODAY,
  trained,
  workout,
} from './scenes';

/** The next target, as the trainee reads it, for a lift planned at `reps`. */
function next(id, reps, scene = {}) {
  const timed = exerciseById(id).measure === 'seconds';
  const [lift] = workout([anItem(id, timed ? { reps: 0, seconds: reps } : { reps })], scene).lifts;
  return formatLiftTarget(
    exerciseById(lift.exerciseId),
    lift.target,
    scene.settings?.weightUnit ?? 'kg',
  );
}
const after = (...lifts) => ({
  sessions: lifts.map((lift, index) => trained(6 - index * 2, [lift])),
});
const withSets = (lift, ...sets) => ({
  ...lift,
  sets: sets.map(([loadKg, reps]) => ({ loadKg, reps, rpe: 7 })),
});

describe('the step', () => {
  test.each([
    ['a squat gains 5 kg', 'back-squat', 5, { loadKg: 100 }, '3 × 5 · 105 kg'],
    ['a leg press gains two pins', 'leg-press', 5, { loadKg: 100 }, '3 × 5 · 105 kg'],
    ['a 20 kg dumbbell gains no more than 10%', 'goblet-squat', 5, { loadKg: 20 }, '3 × 5 · 22 kg'],
    ['a 4 kg dumbbell gains a rep', 'dumbbell-curl', 8, { loadKg: 4, reps: 8 }, '3 × 9 · 4 kg'],
    [
      'and moves up once 5 kg is in reach',
      'dumbbell-curl',
      8,
      { loadKg: 4, reps: 17 },
      '3 × 8 · 5 kg',
    ],
    [
      'a kettlebell moves up after 20 reps',
      'kettlebell-deadlift',
      8,
      { loadKg: 8, reps: 20 },
      '3 × 8 · 12 kg',
    ],
    ['a push-up gains a rep', 'push-up', 8, { loadKg: 0, reps: 10 }, '3 × 11'],
    ['a plank gains 5 seconds', 'plank', 30, { loadKg: 0, seconds: 40 }, '3 × 45 s'],
    ['a carry gains load', 'farmer-carry', 30, { loadKg: 24, seconds: 30 }, '3 × 30 s · 26 kg'],
  ])('%s', (_, id, reps, last, expected) => {
    expect(next(id, reps, after(aLift(id, last)))).toBe(expected);
  });

  test.each([
    ['bench-press', '3 × 5 · 140 lb'],
    ['back-squat', '3 × 5 · 145 lb'],
  ])('135 lb on %s becomes %s', (id, expected) => {
    const scene = {
      ...after(aLift(id, { loadKg: toKg(135, 'lb') })),
      settings: { weightUnit: 'lb' },
    };
    expect(next(id, 5, scene)).toBe(expected);
  });

  test('kilogram plates step in kilograms for someone who reads pounds', () => {
    const scene = {
      ...after(aLift('bench-press')),
      settings: { weightUnit: 'lb' },
      weights: DEFAULT_WEIGHTS.kg,
    };
    expect(next('bench-press', 5, scene)).toBe('3 × 5 · 137.79 lb');
  });

  test('with every plate on the bar, reps go up', () => {
    const weights = { ...DEFAULT_WEIGHTS.kg, plates: [{ weight: 20, pairs: 1 }] };
    expect(next('bench-press', 5, { ...after(aLift('bench-press')), weights })).toBe(
      '3 × 6 · 60 kg',
    );
  });

  test('a lift at RPE 9 keeps its load while the others go up', () => {
    const sessions = [
      trained(3, [aLift('bench-press', { rpe: 9 }), aLift('back-squat', { rpe: 6 })]),
    ];
    const { lifts } = workout([anItem('bench-press'), anItem('back-squat')], { sessions });
    expect(lifts.map(({ target }) => target.loadKg)).toEqual([60, 65]);
    expect(lifts[0].reason).toBe('No increase: bench press was near your limit, at RPE 9.');
  });

  test('a lift not trained for two months does not go up', () => {
    const others = [9, 3].map((daysAgo) => trained(daysAgo, [aLift('back-squat')]));
    expect(
      next('bench-press', 5, { sessions: [trained(60, [aLift('bench-press')]), ...others] }),
    ).toBe('3 × 5 · 60 kg');
  });
});

describe('other reps than last time', () => {
  const squatted = after(aLift('back-squat', { loadKg: 100 }));

  test.each([
    [8, '3 × 8 · 92.5 kg'],
    [3, '3 × 3 · 105 kg'],
  ])('100 kg × 5 holds at %i reps as %s', (reps, expected) => {
    expect(next('back-squat', reps, { ...squatted, feel: null })).toBe(expected);
  });

  test('fewer reps raise no load in a light week', () => {
    expect(next('back-squat', 3, { ...squatted, week: 4 })).toBe('3 × 3 · 100 kg');
  });
});

describe('misses', () => {
  const missed = withSets(aLift('bench-press', { loadKg: 80 }), [80, 5], [80, 5], [77.5, 4]);

  test('one miss is tried again', () => {
    expect(next('bench-press', 5, after(missed))).toBe('3 × 5 · 80 kg');
  });

  test('two running lose 10%', () => {
    expect(next('bench-press', 5, after(missed, missed))).toBe('3 × 5 · 70 kg');
  });

  test('a miss at the full load counts even in a light week', () => {
    const sessions = [trained(6, [missed], { planned: aPlannedRef(4, 1) }), trained(3, [missed])];
    expect(next('bench-press', 5, { sessions })).toBe('3 × 5 · 70 kg');
  });

  test('a light week does not retry one', () => {
    expect(next('bench-press', 5, { ...after(missed), week: 4 })).toBe('3 × 5 · 70 kg');
  });

  test('with the empty bar, the reps come down instead', () => {
    const press = withSets(
      aLift('overhead-press', { loadKg: 20, reps: 10 }),
      [20, 7],
      [20, 6],
      [20, 5],
    );
    expect(next('overhead-press', 10, after(press, press))).toBe('3 × 6 · 20 kg');
  });

  test('and climb back before the load does', () => {
    expect(
      next('overhead-press', 10, after(aLift('overhead-press', { loadKg: 20, reps: 6 }))),
    ).toBe('3 × 7 · 20 kg');
  });

  test('a first try at pull-ups sets the target to what was managed', () => {
    const pullUps = withSets(aLift('pull-up', { loadKg: 0, reps: 8 }), [0, 4], [0, 3], [0, 2]);
    expect(next('pull-up', 8, after(pullUps))).toBe('3 × 3');
  });

  test('a failed attempt at 140 kg does not become the target', () => {
    expect(
      next('back-squat', 5, after(withSets(aLift('back-squat', { loadKg: 100 }), [140, 0]))),
    ).toBe('3 × 5 · 100 kg');
  });
});

describe('targets follow what was logged', () => {
  const squat = aLift('back-squat');

  test('a mistyped 800 kg, corrected to 80, leaves no trace', () => {
    const corrected = withSets(aLift('back-squat', { loadKg: 800 }), [80, 5], [80, 5], [80, 5]);
    expect(next('back-squat', 5, after(corrected))).toBe('3 × 5 · 85 kg');
  });

  test('one odd set does not move them', () => {
    expect(next('back-squat', 5, after(withSets(squat, [60, 5], [60, 5], [600, 5])))).toBe(
      '3 × 5 · 65 kg',
    );
  });

  test('extra reps with a light dumbbell count', () => {
    const curls = withSets(
      aLift('dumbbell-curl', { loadKg: 4, reps: 8 }),
      [4, 14],
      [4, 14],
      [4, 14],
    );
    expect(next('dumbbell-curl', 8, after(curls))).toBe('3 × 15 · 4 kg');
  });

  test('a 10 kg bar is not doubled because the one listed weighs 20', () => {
    expect(next('overhead-press', 8, after(aLift('overhead-press', { loadKg: 10, reps: 8 })))).toBe(
      '3 × 9 · 10 kg',
    );
  });

  test('lunges with empty hands carry on from there', () => {
    expect(next('dumbbell-lunge', 8, after(aLift('dumbbell-lunge', { loadKg: 0, reps: 8 })))).toBe(
      '3 × 9 a side',
    );
  });

  test('"last time" is the latest finished outing, even an easy one', () => {
    const sessions = [
      trained(5, [squat]),
      trained(3, [squat], CONSERVATIVE),
      trained(1, [squat], { state: 'abandoned' }),
    ];
    expect(lastOuting(sessions, 'back-squat').session.day).toBe('2027-01-08');
  });
});

describe('starting loads', () => {
  const finding = { exerciseId: 'back-squat', target: { sets: 3, reps: 8, restSec: 120 } };
  const recentBest = (day) => ({
    liftPreferences: [
      {
        exerciseId: 'back-squat',
        recentBest: { loadKg: 100, reps: 5, enteredAt: instantOn(day, '06:00') },
      },
    ],
  });

  test.each([
    ['back-squat', '3 × 10 · 20 kg'],
    ['push-up', '3 × 10'],
    ['goblet-squat', '3 × 10 · 6 kg'],
  ])('a beginner starts %s at %s', (id, expected) => {
    expect(next(id, 10, { answers: { experience: 'beginner' } })).toBe(expected);
  });

  test('anyone else finds the load, with at most 8 reps', () => {
    expect(next('back-squat', 12)).toBe('3 × 8');
  });

  test('a heavy first set is not a miss', () => {
    expect(next('back-squat', 8, after(withSets(finding, [100, 5], [87.5, 8], [87.5, 8])))).toBe(
      '3 × 8 · 92.5 kg',
    );
  });

  test('a lifter who goes their own way after the first set is followed', () => {
    expect(next('back-squat', 8, after(withSets(finding, [60, 8], [100, 3], [100, 3])))).toBe(
      '3 × 8 · 87.5 kg',
    );
  });

  test('a first set with none after it gives 75% of its max', () => {
    expect(next('back-squat', 8, after(withSets(finding, [100, 5])))).toBe('3 × 8 · 87.5 kg');
  });

  test('a typed recent best overrides older history', () => {
    expect(next('back-squat', 5, { ...after(aLift('back-squat')), ...recentBest(TODAY) })).toBe(
      '3 × 5 · 87.5 kg',
    );
  });

  test('and gives way once the lift is logged', () => {
    expect(
      next('back-squat', 5, { ...after(aLift('back-squat')), ...recentBest('2027-01-01') }),
    ).toBe('3 × 5 · 65 kg');
  });

  test('imported sets with no target or effort give the load', () => {
    const imported = { exerciseId: 'back-squat', sets: Array(3).fill({ loadKg: 102.06, reps: 5 }) };
    expect(next('back-squat', 5, { ...after(imported), settings: { weightUnit: 'lb' } })).toBe(
      '3 × 5 · 225 lb',
    );
  });
});

describe('a lift added or swapped in during a workout', () => {
  const heavy = { sets: 4, reps: 3, loadKg: 140, restSec: 180 };

  test('it brings its own load', () => {
    const trainee = aTrainee(after(aLift('leg-press', { loadKg: 100, reps: 8 })));
    expect(prescribeLift(trainee, 'leg-press', TODAY, heavy).target).toEqual({
      sets: 4,
      reps: 8,
      loadKg: 100,
      restSec: 90,
    });
  });

  test('reps become seconds', () => {
    expect(prescribeLift(aTrainee(), 'wall-sit', TODAY, heavy).target).toMatchObject({
      reps: 0,
      seconds: 30,
    });
  });

  test('seconds become reps', () => {
    const plank = { sets: 2, reps: 0, seconds: 45, restSec: 60 };
    expect(prescribeLift(aTrainee(), 'reverse-crunch', TODAY, plank).target).toEqual({
      sets: 2,
      reps: 8,
      loadKg: 0,
      restSec: 60,
    });
  });

  test('an easy day does not take a second set off', () => {
    const trainee = aTrainee({ dayChoices: [{ date: TODAY, easier: true }] });
    expect(prescribeLift(trainee, 'leg-press', TODAY, heavy).target.sets).toBe(4);
  });
});

test('an extra set with fewer reps does not cost Progress', () => {
  const lift = withSets(aLift('bench-press'), [60, 5], [60, 5], [60, 5], [60, 3]);
  expect(next('bench-press', 5, after(lift))).toBe('3 × 5 · 62.5 kg');
});
