import {
  estimatedOneRepMax,
  exerciseById,
  groupBy,
  isLoaded,
  loadableWeights,
  sessionSchema,
  sum,
} from '@plimsoll/training';

import {
  advancedLifter,
  fortyKmRunner,
  illInPounds,
  ILLNESS,
  lightBeginner,
  nonRunner,
} from './trainees';

const LIFTERS = Object.entries({ lightBeginner, advancedLifter, fortyKmRunner, illInPounds });
const RUNNERS = Object.entries({ nonRunner, fortyKmRunner, illInPounds });

const isNormal = ({ decision, planned }) => decision.kind !== 'conservative' && !planned.light;
const liftsIn = (sessions) => sessions.flatMap(({ lifts = [] }) => lifts);
const byLift = (sessions) => [...groupBy(liftsIn(sessions), ({ exerciseId }) => exerciseId)];
const missed = ({ target, sets }) =>
  sets.some((set) => (set.seconds ?? set.reps) < (target.seconds ?? target.reps));
const closingMax = ({ sets }) => estimatedOneRepMax(sets.at(-1).loadKg, sets.at(-1).reps);
const bestMax = (lifts) => Math.max(...lifts.map(closingMax));

function runningWeeks({ sessions }) {
  const runs = sessions.filter(({ type }) => type === 'run');
  return [...groupBy(runs, ({ planned }) => `${planned.programId} ${planned.week}`).values()].map(
    (week) => ({
      km: sum(week.map(({ run }) => run.distanceKm)),
      normal: week.every(isNormal),
    }),
  );
}

describe.each(LIFTERS)('24 weeks of lifting: %s', (_, { sessions, trainee }) => {
  test('every main lift is at least 5% stronger by the last two months', () => {
    const stalled = byLift(sessions.filter(isNormal))
      .filter(([id, outings]) => exerciseById(id).compound && bestMax(outings) > 0)
      .filter(([, outings]) => bestMax(outings.slice(-8)) < 1.05 * bestMax(outings.slice(0, 1)));
    expect(stalled.map(([id]) => id)).toEqual([]);
  });

  test('every target can be loaded', () => {
    const unloadable = liftsIn(sessions).filter(({ exerciseId, target }) => {
      const exercise = exerciseById(exerciseId);
      return (
        isLoaded(exercise) &&
        'loadKg' in target &&
        !loadableWeights(exercise, trainee.weights).includes(target.loadKg)
      );
    });
    expect(unloadable).toEqual([]);
  });

  test('no lift sticks at a missed load for more than two outings', () => {
    const streaks = byLift(sessions).flatMap(([, outings]) => {
      let streak = 0;
      return outings.map((lift, index) => {
        const sameLoad = lift.target.loadKg === outings[index - 1]?.target.loadKg;
        streak = missed(lift) ? 1 + (sameLoad ? streak : 0) : 0;
        return streak;
      });
    });
    expect(Math.max(...streaks)).toBeLessThanOrEqual(2);
  });

  test('every session can be saved', () => {
    expect(sessions.filter((session) => !sessionSchema.safeParse(session).success)).toEqual([]);
  });
});

describe.each(RUNNERS)('24 weeks of running: %s', (_, simulation) => {
  const weeks = runningWeeks(simulation);
  const normalKm = weeks.filter(({ normal }) => normal).map(({ km }) => km);

  test('the weekly distance grows, and does not run away', () => {
    const growth = Math.max(...normalKm) / weeks[0].km;
    expect(growth).toBeGreaterThan(1.15);
    expect(growth).toBeLessThan(1.6);
  });

  test('no week passes 110% of the last normal one', () => {
    expect(normalKm.filter((km, index) => km > 1.1 * normalKm[index - 1] + 0.01)).toEqual([]);
  });

  test('no week falls below half of the first', () => {
    expect(Math.min(...weeks.map(({ km }) => km))).toBeGreaterThan(weeks[0].km / 2);
  });
});

test('the non-runner goes from 60-second jogs to running 4 km', () => {
  const targets = nonRunner.sessions.filter(isNormal).map(({ run }) => run.target);
  expect(targets[0].runWalk).toEqual({ jogSec: 60, walkSec: 90 });
  expect(targets.at(-1).distanceKm).toBeCloseTo(4, 0);
});

test('the first week after two weeks of illness is Conservative', () => {
  const back = illInPounds.sessions.filter(({ day }) => day >= ILLNESS.from).slice(0, 5);
  expect(back.map(({ decision }) => decision.kind === 'conservative')).toEqual([
    true,
    true,
    true,
    true,
    false,
  ]);
});

test('someone who trains in pounds and miles never reads kilograms or kilometres', () => {
  const told = illInPounds.sessions.flatMap(({ decision, lifts = [] }) => [
    decision.reason,
    ...decision.changes,
    ...lifts.map(({ reason }) => reason),
  ]);
  expect(told.filter((text) => /\b(kg|km)\b/.test(text))).toEqual([]);
});
