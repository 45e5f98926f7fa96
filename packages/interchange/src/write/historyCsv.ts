import {
  exerciseById,
  fromKg,
  fromKm,
  oldestFirst,
  type OwnExercise,
  type RunSession,
  type Session,
  type SetLog,
  type StrengthSession,
  type Units,
} from '@plimsoll/training';
import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';

import { NEEDS_FORMULA_GUARD } from '../csv/formulaGuard';
import type { Held } from '../merge/preview';
import { catalogExercise } from '../names/matchCatalog';
import { SLICE_SESSIONS, type OnProgress } from '../progress';

const FIELDS = [
  'session_day',
  'start_time',
  'end_time',
  'title',
  'session_type',
  'session_source',
  'session_state',
  'session_seconds',
  'exercise_number',
  'exercise_title',
  'catalog_id',
  'set_number',
  'set_type',
  'reps',
  'weight',
  'weight_unit',
  'rpe',
  'seconds',
  'distance',
  'distance_unit',
  'pace_seconds',
  'run_kind',
  'session_notes',
  'exercise_notes',
] as const;
type Cells = Partial<Record<(typeof FIELDS)[number], string | number>>;

/** Without it Excel reads UTF-8 as the local code page. */
const BYTE_ORDER_MARK = '\uFEFF';

function sourceOf({ importId, planned }: Session): string {
  if (importId) return 'import';
  return planned ? 'program' : 'unplanned';
}

function sessionCells(session: Session): Cells {
  return {
    session_day: session.day,
    start_time: formatISO(session.startedAt),
    end_time: formatISO(session.endedAt),
    title: session.title,
    session_type: session.type,
    session_source: sourceOf(session),
    session_state: session.state,
    session_seconds: session.durationSec,
  };
}

function typeOf({ warmup, reps, seconds }: SetLog): string {
  if (warmup) return 'warmup';
  return reps === 0 && !seconds ? 'failure' : 'normal';
}

function setRows(
  { lifts }: StrengthSession,
  ownExercises: readonly OwnExercise[],
  { weightUnit }: Units,
): Cells[] {
  return lifts.flatMap(({ exerciseId, sets, note }, liftIndex) => {
    const lift: Cells = {
      exercise_number: liftIndex + 1,
      exercise_title: exerciseById(exerciseId, ownExercises).name,
      catalog_id: catalogExercise(exerciseId)?.id,
    };
    if (sets.length === 0) return [{ ...lift, set_type: 'skipped', exercise_notes: note }];
    return sets.map((set, setIndex): Cells => ({
      set_number: setIndex + 1,
      set_type: typeOf(set),
      reps: set.reps,
      weight: fromKg(set.loadKg, weightUnit),
      weight_unit: weightUnit,
      rpe: set.rpe,
      seconds: set.seconds,
      exercise_notes: setIndex === 0 ? note : undefined,
      ...lift,
    }));
  });
}

function runRow({ run, durationSec }: RunSession, { distanceUnit }: Units): Cells {
  const distance = fromKm(run.distanceKm, distanceUnit);
  return {
    exercise_title: run.mode === 'treadmill' ? 'Running (Treadmill)' : 'Running',
    rpe: run.rpe,
    seconds: durationSec,
    distance,
    distance_unit: distanceUnit,
    pace_seconds: distance > 0 ? Math.round(durationSec / distance) : undefined,
    run_kind: run.kind,
  };
}

function linesOf(session: Session, ownExercises: readonly OwnExercise[], units: Units): string {
  const shared = sessionCells(session);
  const [first, ...rest] =
    session.type === 'run' ? [runRow(session, units)] : setRows(session, ownExercises, units);
  const rows: Cells[] = [{ ...first, session_notes: session.notes }, ...rest];
  return Papa.unparse(
    rows.map((row) => FIELDS.map((field) => row[field] ?? shared[field])),
    { escapeFormulae: NEEDS_FORMULA_GUARD },
  );
}

/** One row for each set and each run, oldest first, in the trainee's units. It imports back. */
export async function historyCsv(
  { sessions, ownExercises }: Held,
  units: Units,
  onProgress?: OnProgress,
): Promise<string> {
  const lines = [];
  for (const session of oldestFirst(sessions)) {
    lines.push(linesOf(session, ownExercises, units));
    if (lines.length % SLICE_SESSIONS === 0) await onProgress?.(lines.length / sessions.length);
  }
  return BYTE_ORDER_MARK + [FIELDS.join(','), ...lines, ''].join('\r\n');
}
