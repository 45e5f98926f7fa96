import {
  isPaused,
  paused,
  resumed,
  type PrescribedLift,
  type SetLog,
  type Trainee,
} from '@plimsoll/training';

import type { ActiveWorkout } from './activeWorkout';
import { restSecondsLeft } from './currentSet';
import { startHold, withoutHold } from './hold';
import { withoutIdleTime } from './idleTime';
import { addLift, changeLift, planSets, swapLift } from './liftChanges';
import { notePain, stopForPain, type Pain, type PainReport } from './pain';
import { addRest, logSet, toggleWarmup, undoSet } from './setChanges';

export type WorkoutAction =
  | { type: 'pause' }
  | { type: 'resume' }
  /** Without `set` it is the current set on target, with no RPE, as from the wrist. */
  | { type: 'logSet'; set?: SetLog }
  | { type: 'startHold'; seconds: number }
  | { type: 'stopHold' }
  | { type: 'skipRest' }
  | { type: 'addRest'; seconds: number }
  | { type: 'addLift'; lift: PrescribedLift }
  | { type: 'showLift'; liftIndex: number }
  | { type: 'editSet'; liftIndex: number; setIndex: number; set: SetLog }
  | { type: 'undoSet'; liftIndex: number; setIndex: number }
  | { type: 'toggleWarmup'; liftIndex: number; set: SetLog }
  | { type: 'planSets'; liftIndex: number; count: number }
  | { type: 'swapLift'; liftIndex: number; to: PrescribedLift }
  | ({ type: 'notePain' } & Pain)
  | ({ type: 'stopForPain' } & PainReport)
  | { type: 'retarget'; liftIndex: number; to: PrescribedLift }
  | { type: 'noteLift'; liftIndex: number; note: string };

function change(
  workout: ActiveWorkout,
  action: WorkoutAction,
  trainee: Trainee,
  now: number,
): ActiveWorkout {
  switch (action.type) {
    case 'pause':
      return isPaused(workout)
        ? workout
        : { ...paused(withoutHold(workout), now), restEndsAt: null };
    case 'resume':
      return resumed(workout, now);
    case 'logSet':
      return logSet(workout, action.set, trainee, now);
    case 'startHold':
      return startHold(workout, action.seconds, now);
    case 'stopHold':
      return withoutHold(workout);
    case 'skipRest':
      return addRest(workout, -restSecondsLeft(workout, now), now);
    case 'addRest':
      return addRest(workout, action.seconds, now);
    case 'addLift':
      return addLift(workout, action.lift);
    case 'showLift':
      return { ...workout, liftIndex: action.liftIndex };
    case 'editSet':
      return changeLift(workout, action.liftIndex, ({ sets }) => ({
        sets: sets.map((set, index) => (index === action.setIndex ? action.set : set)),
      }));
    case 'undoSet':
      return undoSet(workout, action.liftIndex, action.setIndex);
    case 'toggleWarmup':
      return toggleWarmup(workout, action.liftIndex, action.set);
    case 'planSets':
      return planSets(workout, action.liftIndex, action.count);
    case 'swapLift':
      return swapLift(workout, action.liftIndex, action.to);
    case 'notePain':
      return notePain(workout, action);
    case 'stopForPain':
      return stopForPain(workout, action, trainee);
    case 'retarget':
      return changeLift(workout, action.liftIndex, () => ({
        change: undefined,
        draft: undefined,
        ...action.to,
      }));
    case 'noteLift':
      return changeLift(workout, action.liftIndex, () => ({
        note: action.note.trim() || undefined,
      }));
  }
}

/** Gives back the same workout where the action changes nothing. */
export function applyWorkoutAction(
  workout: ActiveWorkout,
  action: WorkoutAction,
  trainee: Trainee,
  now: number,
): ActiveWorkout {
  const before = withoutIdleTime(workout, now);
  const after = change(before, action, trainee, now);
  if (after === before) return workout;
  return { ...after, lastActiveAt: now, setJustLogged: action.type === 'logSet' };
}
