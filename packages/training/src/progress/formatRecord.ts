import type { WeightUnit } from '../model';
import { formatClock, formatCount, formatLoad, formatNumber, fromKg } from '../units';
import type { PersonalRecord } from './bests';
import type { NewRecord } from './records';

function formatValue(kind: PersonalRecord['kind'], value: number, unit: WeightUnit): string {
  switch (kind) {
    case 'oneRepMax':
      return `${formatNumber(fromKg(value, unit), 1)} ${unit}`;
    case 'load':
      return formatLoad(value, unit);
    case 'reps':
      return formatCount(value, 'rep');
    case 'hold':
    case 'run':
      return formatClock(value);
  }
}

/** `122.5 kg`, `12 reps` or `27:44` */
export function formatRecord({ kind, value }: PersonalRecord, unit: WeightUnit): string {
  return formatValue(kind, value, unit);
}

/** What a record's number is: `Estimated 1RM from 105 kg × 5`. */
export function formatRecordBasis(record: PersonalRecord, unit: WeightUnit): string {
  switch (record.kind) {
    case 'oneRepMax':
      return `Estimated 1RM from ${formatLoad(record.set.loadKg, unit)} × ${record.set.reps}`;
    case 'load':
      return 'Heaviest load';
    case 'reps':
      return 'Most reps in a set';
    case 'hold':
      return 'Longest hold';
    case 'run':
      return record.fromAveragePace ? 'From average pace' : 'Fastest stretch of a run';
  }
}

const BETTER = { oneRepMax: 'more', load: 'more', reps: 'more', hold: 'longer', run: 'faster' };

/** `1:26 faster than before` */
export function formatRecordGain(
  { kind, value, previousValue }: NewRecord,
  unit: WeightUnit,
): string {
  return `${formatValue(kind, Math.abs(value - previousValue), unit)} ${BETTER[kind]} than before`;
}
