import type { SetLog } from '@plimsoll/training';

import { catalogExercise } from '../names/matchCatalog';
import { traitsOf } from '../names/traits';
import { exerciseNameIn } from './effort';
import type { RowContent } from './readRow';
import type { RunRow } from './readRun';
import { cell, type Row } from './rows';

export interface DraftLift {
  line: number;
  name: string;
  catalogId?: string;
  sets: SetLog[];
  notes: Set<string>;
}

/** The rows of one workout. Its date stays text until the whole file shows how dates are written. */
export interface Draft {
  firstRow: Row;
  lines: number[];
  notes: Set<string>;
  lifts: Map<string, DraftLift>;
  runs: (RunRow & { note: string })[];
}

/** Hevy repeats a note on every row, and Strong writes it once. */
function addNote(notes: Set<string>, note: string): void {
  if (note) notes.add(note);
}

function draftFor(drafts: Map<string, Draft>, row: Row): Draft {
  const key =
    `${cell(row, 'start')}|${cell(row, 'title')}|${cell(row, 'workoutNumber')}`.toLowerCase();
  const draft = drafts.get(key) ?? {
    firstRow: row,
    lines: [],
    notes: new Set(),
    lifts: new Map(),
    runs: [],
  };
  drafts.set(key, draft);
  return draft;
}

function liftFor({ lifts }: Draft, row: Row): DraftLift {
  const name = exerciseNameIn(row);
  const traits = traitsOf(name);
  const catalogId = catalogExercise(cell(row, 'catalogId'))?.id ?? traits.catalogId;
  const key = `${traits.key}|${catalogId}`;
  const lift = lifts.get(key) ?? { line: row.line, name, catalogId, sets: [], notes: new Set() };
  lifts.set(key, lift);
  return lift;
}

export function addToDrafts(drafts: Map<string, Draft>, row: Row, content: RowContent): void {
  const draft = draftFor(drafts, row);
  const note = cell(row, 'exerciseNotes');
  draft.lines.push(row.line);
  addNote(draft.notes, cell(row, 'workoutNotes'));

  if ('run' in content) {
    draft.runs.push({ ...content, note });
    return;
  }
  const lift = liftFor(draft, row);
  addNote(lift.notes, note);
  if ('set' in content) lift.sets.push(content.set);
}

/** Strong puts a workout's note on its first row alone, which may be a warm-up on a bike. */
export function keepWorkoutNote(drafts: Map<string, Draft>, row: Row): void {
  const note = cell(row, 'workoutNotes');
  if (note) addNote(draftFor(drafts, row).notes, note);
}
