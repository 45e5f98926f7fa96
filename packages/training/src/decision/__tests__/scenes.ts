import {
  A_MONDAY,
  aCheckIn,
  aPlannedRef,
  aProgram,
  aRun,
  aTrainee,
  aWorkout,
} from '../../../../../dev/sample';
import { shiftDay } from '../../units';
import { prescribe } from '..';

export { aCheckIn, aLift, aPlannedRef, aProgram, aRun, aTrainee } from '../../../../../dev/sample';

export const dayIn = (week, weekday = 1) => shiftDay(A_MONDAY, (week - 1) * 7 + weekday - 1);
export const TODAY = dayIn(2);

export const anItem = (exerciseId, overrides = {}) => ({
  exerciseId,
  sets: 3,
  reps: 5,
  restSec: 180,
  ...overrides,
});

export const trained = (daysAgo, lifts, overrides = {}) =>
  aWorkout({ day: shiftDay(TODAY, -daysAgo), lifts, ...overrides });

/** What is prescribed for one session of a week, after "I feel normal" unless `feel` differs. */
export function prescribed(
  days,
  { feel = {}, choice = {}, week = 2, place = 1, day = dayIn(week), ...overrides } = {},
) {
  const program = aProgram(days);
  const trainee = aTrainee({
    program,
    checkIns: feel ? [aCheckIn({ date: day, ...feel })] : [],
    dayChoices: [{ date: day, ...choice }],
    ...overrides,
  });
  return prescribe(
    trainee,
    program.sessions.find(({ id }) => id === `w${week}d${place}`),
    day,
  );
}

export const workout = (items, scene = {}) => prescribed({ 1: items }, { day: TODAY, ...scene });

/** A planned run, on target and at 6:00 a kilometre unless `run` differs. */
export function ran(week, place, target, { run = {}, ...overrides } = {}) {
  const distanceKm = run.distanceKm ?? target.distanceKm ?? target.minutes / 6;
  return aRun({
    day: dayIn(week, place * 2 - 1),
    planned: aPlannedRef(week, place),
    durationSec: Math.round(distanceKm * 360),
    run: { kind: target.kind, target, distanceKm, ...run },
    ...overrides,
  });
}

export const CONSERVATIVE = { decision: { kind: 'conservative', reason: '', changes: [] } };
