import { formatLoad, fromKg, type LiftRecord, type WeightUnit } from '@plimsoll/training';

export const RECORD_MEASURES: Record<LiftRecord['kind'], string> = {
  oneRepMax: 'Estimated 1RM',
  load: 'Heaviest load',
  reps: 'Most reps',
  hold: 'Longest hold',
};

/** The set behind an estimate, `105 kg × 5`, or else what the number measures. */
export function shortBasis({ kind, set }: LiftRecord, unit: WeightUnit): string {
  return kind === 'oneRepMax'
    ? `${formatLoad(set.loadKg, unit)} × ${set.reps}`
    : RECORD_MEASURES[kind];
}

export function axisUnit(kind: LiftRecord['kind'], unit: WeightUnit): string {
  return { oneRepMax: unit, load: unit, reps: 'reps', hold: 'seconds' }[kind];
}

export function axisValue({ kind, value }: LiftRecord, unit: WeightUnit): number {
  return axisUnit(kind, unit) === unit ? fromKg(value, unit) : value;
}
