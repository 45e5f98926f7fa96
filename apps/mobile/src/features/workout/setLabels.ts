import { isLoaded, type Exercise, type WeightUnit } from '@plimsoll/training';

/** What a set's two fields are called. */
export function setLabels(exercise: Exercise) {
  const load = exercise.resistance === 'dumbbell' ? 'Load per hand' : 'Load';
  const amount = exercise.measure === 'seconds' ? 'Seconds' : 'Reps';
  return {
    load: isLoaded(exercise) ? load : 'Added load',
    amount: exercise.perSide ? `${amount} a side` : amount,
  };
}

/** The same, short enough to head a column. */
export function setHeadings(exercise: Exercise, unit: WeightUnit) {
  const load = exercise.resistance === 'dumbbell' ? `${unit}/hand` : unit;
  const amount = exercise.measure === 'seconds' ? 'Sec' : 'Reps';
  return {
    load: isLoaded(exercise) ? load : `+${unit}`,
    amount: exercise.perSide ? `${amount}/side` : amount,
  };
}
