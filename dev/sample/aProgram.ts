import {
  PROGRAM_WEEKS,
  RUN_KIND_LABELS,
  type PlannedItem,
  type PlannedRef,
  type PlannedSession,
  type Program,
  type RunTarget,
} from '@plimsoll/training';

import { A_MONDAY } from './builders';

const ID = 'program-1';
const LIGHT_WEEK = 4;
const LIGHT_RUN_SHARE = 0.75;

/**
 * A program that repeats one week, given by weekday, for tests that should not hang on what the
 * generator picks. It starts on `A_MONDAY`, and the second session of week 3 has the id `w3d2`.
 */
export function aProgram(days: Record<number, PlannedItem[] | RunTarget>): Program {
  const sessionsIn = (week: number) =>
    Object.entries(days).map(([weekday, work], dayIndex): PlannedSession => {
      const slot = { id: `w${week}d${dayIndex + 1}`, week, dayIndex, weekday: Number(weekday) };
      if (Array.isArray(work)) return { ...slot, type: 'strength', title: 'Workout', items: work };
      const runTarget = week === LIGHT_WEEK ? lightened(work) : work;
      return { ...slot, type: 'run', title: RUN_KIND_LABELS[work.kind], runTarget };
    });
  const sessions = Array.from({ length: PROGRAM_WEEKS }, (_, index) =>
    sessionsIn(index + 1),
  ).flat();
  return { id: ID, startDate: A_MONDAY, lightWeek: LIGHT_WEEK, sessions, notes: [] };
}

/** What marks a finished session as the `place`th of a week in such a program. */
export function aPlannedRef(week: number, place: number): PlannedRef {
  return { programId: ID, sessionId: `w${week}d${place}`, week, light: week === LIGHT_WEEK };
}

function lightened(target: RunTarget): RunTarget {
  return target.distanceKm
    ? { ...target, distanceKm: target.distanceKm * LIGHT_RUN_SHARE }
    : target;
}
