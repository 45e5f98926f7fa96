import { instantOn } from '@plimsoll/training';

import { A_MONDAY, aTrainee } from '../../../../../../dev/sample';
import { openWorkout } from '../activeWorkout';
import { currentSet } from '../currentSet';
import { finishWorkout } from '../finishWorkout';
import { applyWorkoutAction } from '../workoutActions';

export const START = instantOn(A_MONDAY, '09:00');
export const MINUTE = 60_000;

const trainee = aTrainee();

/** 3 × 5 with 80 kg and 90 s of rest, but for what is given. */
export const planned = (exerciseId, target = {}) => ({
  exerciseId,
  target: { sets: 3, reps: 5, loadKg: 80, restSec: 90, ...target },
});

export function workoutOf(lifts, startedAt = START) {
  return openWorkout(
    { title: 'Full body', lifts },
    { clock: { now: () => startedAt }, newId: () => 'workout-1' },
  );
}

export const squatThenBench = () => workoutOf([planned('back-squat'), planned('bench-press')]);

export const at = (now, workout, ...actions) =>
  actions.reduce((so, action) => applyWorkoutAction(so, action, trainee, now), workout);
export const after = (workout, ...actions) => at(START, workout, ...actions);

export const ON_TARGET = { type: 'logSet' };
export const logged = (loadKg, reps) => ({ type: 'logSet', set: { loadKg, reps, rpe: 7 } });

export const next = (workout) => currentSet(workout, trainee);
export const saved = (workout, now = START) => finishWorkout(workout, now)[0].body;
export const exercisesOf = ({ lifts }) => lifts.map(({ exerciseId }) => exerciseId);
