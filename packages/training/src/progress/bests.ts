import { estimatedOneRepMax } from '../loads/oneRepMax';
import {
  isAssisted,
  RECORD_DISTANCES_KM,
  workingSets,
  type Day,
  type History,
  type RecordDistanceKm,
  type RunSession,
  type Session,
  type SetLog,
  type StrengthSession,
} from '../model';
import { remembered } from '../units';

/** A smaller gain is rounding, as between 225 lb typed and 102.06 kg imported. */
const LEAST_GAIN = 0.05;

interface Achievement {
  /** The same for all attempts at one record. */
  key: string;
  /** Kilograms, reps or seconds, by its kind. */
  value: number;
  sessionId: string;
  day: Day;
}

export interface LiftRecord extends Achievement {
  /** `reps` and `hold` are for unloaded sets. `load` is for loaded timed ones, such as carries. */
  kind: 'oneRepMax' | 'reps' | 'hold' | 'load';
  exerciseId: string;
  set: SetLog;
}

export interface RunRecord extends Achievement {
  kind: 'run';
  distanceKm: RecordDistanceKm;
  /** The run had no measured track, so this is its average pace over the distance. */
  fromAveragePace: boolean;
}

export type PersonalRecord = LiftRecord | RunRecord;

export function beats(attempt: PersonalRecord, record: PersonalRecord): boolean {
  const gain = attempt.kind === 'run' ? record.value - attempt.value : attempt.value - record.value;
  return gain >= LEAST_GAIN;
}

function scoreOf({ reps, seconds, loadKg }: SetLog): Pick<LiftRecord, 'kind' | 'value'> {
  if (loadKg === 0)
    return seconds ? { kind: 'hold', value: seconds } : { kind: 'reps', value: reps };
  return seconds
    ? { kind: 'load', value: loadKg }
    : { kind: 'oneRepMax', value: estimatedOneRepMax(loadKg, reps) };
}

function liftAttempts({ id: sessionId, day, lifts }: StrengthSession): LiftRecord[] {
  const unaided = lifts.filter(({ exerciseId }) => !isAssisted(exerciseId));
  return unaided.flatMap((lift) =>
    workingSets(lift).map((set) => {
      const { exerciseId } = lift;
      const { kind, value } = scoreOf(set);
      return { key: `${kind}/${exerciseId}`, kind, value, exerciseId, set, sessionId, day };
    }),
  );
}

function runAttempts({ id: sessionId, day, durationSec, run }: RunSession): RunRecord[] {
  const efforts =
    run.measured?.bestEfforts ??
    RECORD_DISTANCES_KM.filter((distanceKm) => distanceKm <= run.distanceKm).map((distanceKm) => ({
      distanceKm,
      seconds: (durationSec * distanceKm) / run.distanceKm,
    }));
  return efforts.map(({ distanceKm, seconds }) => ({
    key: `run/${distanceKm}`,
    kind: 'run',
    value: Math.round(seconds),
    distanceKm,
    fromAveragePace: !run.measured,
    sessionId,
    day,
  }));
}

type Bests = ReadonlyMap<string, PersonalRecord>;

/** The best attempt at each record, from lists given oldest first. A tie stays with the first. */
export function bestOfEach(lists: readonly Iterable<PersonalRecord>[]): Bests {
  const bests = new Map<string, PersonalRecord>();
  for (const attempts of lists) {
    for (const attempt of attempts) {
      const best = bests.get(attempt.key);
      if (!best || beats(attempt, best)) bests.set(attempt.key, attempt);
    }
  }
  return bests;
}

export const bestsOfSession = remembered((session: Session): Bests => {
  const attempts = session.type === 'run' ? runAttempts(session) : liftAttempts(session);
  // A missed lift scores 0, and so does a run with no time.
  return bestOfEach([attempts.filter(({ value }) => value > 0)]);
});

const bestsOfMonth = remembered((month: readonly Session[]): Bests =>
  bestOfEach(month.map((session) => bestsOfSession(session).values())),
);

export const NO_BESTS: Bests = new Map();

const afterMonth = remembered((before: Bests) =>
  remembered((month: readonly Session[]) =>
    bestOfEach([before.values(), bestsOfMonth(month).values()]),
  ),
);

/** The records at the end of each month. A change is worked through only from its month on. */
export const bestsAtMonthEnds = remembered((history: History): Bests[] => {
  const ends: Bests[] = [];
  for (const month of history) ends.push(afterMonth(ends.at(-1) ?? NO_BESTS)(month));
  return ends;
});
