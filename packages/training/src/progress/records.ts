import type { History, RecordDistanceKm, Session } from '../model';
import { groupBy, remembered } from '../units';
import {
  beats,
  bestOfEach,
  bestsAtMonthEnds,
  bestsOfSession,
  NO_BESTS,
  type LiftRecord,
  type PersonalRecord,
  type RunRecord,
} from './bests';
import { placeIn } from './history';

export interface PersonalRecords {
  /** The latest first. A lift done both with and without load has a record for each. */
  lifts: readonly LiftRecord[];
  /** The shortest first. */
  runs: readonly RunRecord[];
}

export type NewRecord = PersonalRecord & { previousValue: number };

export const personalRecords = remembered((history: History): PersonalRecords => {
  const records = [...(bestsAtMonthEnds(history).at(-1) ?? NO_BESTS).values()];
  return {
    lifts: records
      .filter((record) => record.kind !== 'run')
      .sort((a, b) => Date.parse(b.day) - Date.parse(a.day)),
    runs: records
      .filter((record) => record.kind === 'run')
      .sort((a, b) => a.distanceKm - b.distanceKm),
  };
});

/**
 * The records that a session broke on its day, whether or not the history holds it yet. A first
 * outing has nothing to beat, so it breaks none.
 */
export function recordsSetBy(session: Session, history: History): NewRecord[] {
  const { monthsBefore, earlierThatMonth } = placeIn(history, session);
  const atMonthStart = bestsAtMonthEnds(history)[monthsBefore - 1] ?? NO_BESTS;
  const earlier = [atMonthStart, ...earlierThatMonth.map(bestsOfSession)];
  const standing = bestOfEach(earlier.map((bests) => bests.values()));
  return [...bestsOfSession(session).values()].flatMap((attempt) => {
    const record = standing.get(attempt.key);
    return record && beats(attempt, record) ? [{ ...attempt, previousValue: record.value }] : [];
  });
}

const outingsOfMonth = remembered((month: readonly Session[]) => {
  const bests = month.flatMap((session) => [...bestsOfSession(session).values()]);
  return groupBy(
    bests.filter((best) => best.kind !== 'run'),
    ({ exerciseId }) => exerciseId,
  );
});

/**
 * A lift's best set in each session, oldest first. Kilograms and reps cannot share a chart, so all
 * are of one kind: the one given, or else that of its latest outing.
 */
export function liftProgression(
  history: History,
  exerciseId: string,
  kind?: LiftRecord['kind'],
): LiftRecord[] {
  const outings = history.flatMap((month) => outingsOfMonth(month).get(exerciseId) ?? []);
  const charted = kind ?? outings.at(-1)?.kind;
  return outings.filter((outing) => outing.kind === charted);
}

/** Each run's fastest time over a distance, oldest first. */
export function runProgression(history: History, distanceKm: RecordDistanceKm): RunRecord[] {
  return history
    .flat()
    .filter((session) => session.type === 'run')
    .flatMap((run) => [...bestsOfSession(run).values()])
    .filter((best) => best.kind === 'run')
    .filter((best) => best.distanceKm === distanceKm);
}

/** Of outings given oldest first, those that stood as the record in their day. */
export function recordSteps<T extends PersonalRecord>(outings: readonly T[]): T[] {
  const steps: T[] = [];
  for (const outing of outings) {
    const record = steps.at(-1);
    if (!record || beats(outing, record)) steps.push(outing);
  }
  return steps;
}
