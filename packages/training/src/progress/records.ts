import type { History, Session } from '../model';
import { groupBy, remembered } from '../units';
import {
  beats,
  bestOfEach,
  bestsOfMonth,
  bestsOfSession,
  type LiftRecord,
  type PersonalRecord,
  type RunRecord,
} from './bests';
import { historyBefore } from './history';

export interface PersonalRecords {
  /** The latest first. A lift done both with and without load has a record for each. */
  lifts: readonly LiftRecord[];
  /** The shortest first. */
  runs: readonly RunRecord[];
}

export type NewRecord = PersonalRecord & { previousValue: number };

export const personalRecords = remembered((history: History): PersonalRecords => {
  const records = [...bestOfEach(history.map((month) => bestsOfMonth(month).values())).values()];
  return {
    lifts: records
      .filter((record) => record.kind !== 'run')
      .sort((a, b) => Date.parse(b.day) - Date.parse(a.day)),
    runs: records
      .filter((record) => record.kind === 'run')
      .sort((a, b) => a.distanceKm - b.distanceKm),
  };
});

/** Most attempts fall short of a recent month, so looking newest first rarely goes far back. */
function recordBeatenBy(attempt: PersonalRecord, newestFirst: History): PersonalRecord | undefined {
  let record: PersonalRecord | undefined;
  for (const month of newestFirst) {
    const best = bestsOfMonth(month).get(attempt.key);
    if (!best) continue;
    if (!beats(attempt, best)) return undefined;
    if (!record || beats(best, record)) record = best;
  }
  return record;
}

/**
 * The records that a session broke on its day, whether or not the history holds it yet. A first
 * outing has nothing to beat, so it breaks none.
 */
export function recordsSetBy(session: Session, history: History): NewRecord[] {
  const newestFirst = [...historyBefore(session, history)].reverse();
  return [...bestsOfSession(session).values()].flatMap((attempt) => {
    const beaten = recordBeatenBy(attempt, newestFirst);
    return beaten ? [{ ...attempt, previousValue: beaten.value }] : [];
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

/** Of outings given oldest first, those that stood as the record in their day. */
export function recordSteps(outings: readonly LiftRecord[]): LiftRecord[] {
  const steps: LiftRecord[] = [];
  for (const outing of outings) {
    const record = steps.at(-1);
    if (!record || beats(outing, record)) steps.push(outing);
  }
  return steps;
}
