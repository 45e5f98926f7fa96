import {
  correctRun,
  exerciseById,
  isBelievable,
  lastOuting,
  liftName,
  type RunSize,
  type Session,
  type SetLog,
  type Trainee,
} from '@plimsoll/training';

import { isLikelyTypo } from '../../workout/likelyTypo';

/** A typed distance and time that look like a slip of the thumb. */
export function doubtedSize(edited: Session, before: Session): RunSize | null {
  if (edited.type !== 'run' || before.type !== 'run') return null;
  const size = { distanceKm: edited.run.distanceKm, durationSec: edited.durationSec };
  return correctRun(before, size) === before || isBelievable(size) ? null : size;
}

function mostOf(sets: readonly SetLog[]) {
  return {
    reps: Math.max(0, ...sets.map(({ reps }) => reps)),
    loadKg: Math.max(0, ...sets.map(({ loadKg }) => loadKg)),
  };
}

/** The first set far beyond its lift's, both as the form opened and when it was last done. */
export function doubtedSet(edited: Session, before: Session, trainee: Trainee) {
  if (edited.type !== 'strength' || before.type !== 'strength') return null;
  for (const { exerciseId, sets } of edited.lifts) {
    const exercise = exerciseById(exerciseId, trainee.ownExercises);
    const expected = mostOf([
      ...before.lifts.flatMap((lift) => (lift.exerciseId === exerciseId ? lift.sets : [])),
      ...(lastOuting(trainee.sessions, exerciseId)?.lift.sets ?? []),
    ]);
    const set = sets.find((typed) => isLikelyTypo(typed, expected, exercise.resistance));
    if (set) return { name: liftName(exercise), set };
  }
  return null;
}
