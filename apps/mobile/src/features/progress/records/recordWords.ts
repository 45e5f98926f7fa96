import {
  formatLoad,
  formatPace,
  fromKg,
  type DistanceUnit,
  type LiftRecord,
  type PersonalRecord,
  type Units,
  type WeightUnit,
} from '@plimsoll/training';

import { describeSets } from '../../exercises/exerciseWords';

export const RECORD_MEASURES: Record<PersonalRecord['kind'], string> = {
  oneRepMax: 'Estimated 1RM',
  load: 'Heaviest load',
  reps: 'Most reps',
  hold: 'Longest hold',
  run: 'Fastest time',
};

/** The set behind an estimate, `105 kg × 5`, or else what the number measures. */
export function shortBasis({ kind, set }: LiftRecord, unit: WeightUnit): string {
  return kind === 'oneRepMax'
    ? `${formatLoad(set.loadKg, unit)} × ${set.reps}`
    : RECORD_MEASURES[kind];
}

export function paceOver(distanceKm: number, seconds: number, unit: DistanceUnit): string {
  return `${formatPace(seconds / distanceKm, unit)} /${unit}`;
}

/** What was done that day: the set, or the pace. */
export function describeOuting(outing: PersonalRecord, units: Units): string {
  return outing.kind === 'run'
    ? paceOver(outing.distanceKm, outing.value, units.distanceUnit)
    : describeSets([outing.set], units.weightUnit);
}

export function axisUnit(kind: PersonalRecord['kind'], unit: WeightUnit): string {
  return { oneRepMax: unit, load: unit, reps: 'reps', hold: 'seconds', run: 'time' }[kind];
}

export function axisValue({ kind, value }: PersonalRecord, unit: WeightUnit): number {
  return axisUnit(kind, unit) === unit ? fromKg(value, unit) : value;
}
