import type { RunSession } from '../model/session';
import type { DistanceUnit } from '../model/vocabulary';
import { fromKm, KM_PER } from '../units/measures';
import { roundTo, sum } from '../units/numbers';

/** The pace of a shorter leftover is mostly the time taken to press Finish. */
const LEAST_PART = 0.1;

export interface SplitRow {
  /** The split's number, or for what is left after the last whole one, its length: 1, 2, 0.4. */
  mark: number;
  secPerKm: number;
}

/** Empty for a run that GPS did not measure. */
export function splitRows({ run, durationSec }: RunSession, unit: DistanceUnit): SplitRow[] {
  const splits = run.measured?.splits[unit] ?? [];
  const rows = splits.map((seconds, i) => ({ mark: i + 1, secPerKm: seconds / KM_PER[unit] }));
  const part = fromKm(run.distanceKm, unit) - splits.length;
  const partSec = durationSec - sum(splits);
  if (rows.length === 0 || part < LEAST_PART || partSec <= 0) return rows;
  return [...rows, { mark: roundTo(part, 2), secPerKm: partSec / (part * KM_PER[unit]) }];
}
