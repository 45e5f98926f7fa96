import { MAX_LIFT_NOTE, MAX_LIFTS, MAX_NOTES, MAX_SETS_PER_LIFT } from '@plimsoll/training';

import { MAX_NAME, textFitter, type Fit } from '../fitText';
import type { FileFindings, FoundLift, FoundRun, FoundWorkout, SetAsideRow } from '../found';
import type { Draft, DraftLift } from './drafts';
import { cell } from './rows';
import type { Timing } from './timing';

function inGroupsOf<T>(size: number, items: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** A note on an exercise that has no sets joins the workout's own. */
function notesOf({ notes, lifts }: Draft): string {
  const strays = [...lifts.values()]
    .filter(({ sets }) => sets.length === 0)
    .flatMap((lift) => [...lift.notes].map((note) => `${lift.name}: ${note}`));
  return [...notes, ...strays].join('\n');
}

/** More sets than one lift holds carry on under the same name. */
function liftsOf({ line, name, catalogId, sets, notes }: DraftLift, fit: Fit): FoundLift[] {
  return inGroupsOf(MAX_SETS_PER_LIFT, sets).map((group, index) => {
    const note = index === 0 && fit([...notes].join('\n'), MAX_LIFT_NOTE, line);
    return { name: fit(name, MAX_NAME, line), catalogId, sets: group, ...(note && { note }) };
  });
}

/** More lifts than one session holds carry on in another, which adds no training time. */
function workoutsOf(draft: Draft, timing: Timing, fit: Fit): FoundWorkout[] {
  const allLifts = [...draft.lifts.values()].flatMap((lift) => liftsOf(lift, fit));
  return inGroupsOf(MAX_LIFTS, allLifts).map((lifts, index) => {
    const title = fit(cell(draft.firstRow, 'title'), MAX_NAME) || 'Workout';
    const workout: FoundWorkout = { ...timing, type: 'strength', title, lifts };
    if (index > 0) {
      const startedAt = timing.startedAt + index;
      return { ...workout, startedAt, endedAt: startedAt, durationSec: 0 };
    }
    const notes = fit(notesOf(draft), MAX_NOTES);
    return { ...workout, ...(notes && { notes }) };
  });
}

/** A file dates only the workout, so its runs are laid end to end from that start. */
function runsOf(draft: Draft, timing: Timing, fit: Fit, hasLifting: boolean): FoundRun[] {
  let endedAt = timing.startedAt;
  return draft.runs.map(({ name, seconds, run, note }, index) => {
    const startedAt = endedAt;
    const isWholeSession = draft.runs.length === 1 && seconds === timing.durationSec;
    endedAt = isWholeSession ? timing.endedAt : startedAt + seconds * 1000;
    const title = fit((hasLifting ? '' : cell(draft.firstRow, 'title')) || name, MAX_NAME);
    const workoutNotes = hasLifting || index > 0 ? '' : notesOf(draft);
    const notes = fit(`${workoutNotes}\n${note}`.trim(), MAX_NOTES);
    const times = { ...timing, startedAt, endedAt, durationSec: seconds };
    return { ...times, type: 'run', title, run, ...(notes && { notes }) };
  });
}

export function sessionsOf(draft: Draft, timing: Timing): FileFindings {
  const setAside: SetAsideRow[] = [];
  const fit = textFitter(setAside, draft.firstRow.line);
  const workouts = workoutsOf(draft, timing, fit);
  const runs = runsOf(draft, timing, fit, workouts.length > 0);
  return { sessions: [...workouts, ...runs], setAside };
}
