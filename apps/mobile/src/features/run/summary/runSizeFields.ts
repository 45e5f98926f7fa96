import {
  formatClock,
  formatDistance,
  MAX_RUN_KM,
  parseClock,
  parseDecimal,
  toKm,
  type DistanceUnit,
  type RunSession,
  type RunSize,
} from '@plimsoll/training';
import { secondsInWeek } from 'date-fns/constants';
import { z } from 'zod';

import { distanceFigure } from '../runWords';

export interface RunSizeFields {
  distance: string;
  time: string;
}

export function runSizeFieldsOf(
  { run, durationSec }: RunSession,
  unit: DistanceUnit,
): RunSizeFields {
  return {
    distance: run.distanceKm > 0 ? distanceFigure(run.distanceKm, unit) : '',
    time: formatClock(durationSec),
  };
}

/** An empty distance is 0. One left as it was shown keeps the metres that rounding hid. */
export function runSizeSchema({ run }: RunSession, unit: DistanceUnit) {
  const shown = Number(distanceFigure(run.distanceKm, unit));
  const distance = z
    .string()
    .transform((text) => parseDecimal(text.trim() || '0'))
    .pipe(z.number('Type a distance, such as 5.2'))
    .transform((typed) => (typed === shown ? run.distanceKm : toKm(typed, unit)))
    .pipe(z.number().max(MAX_RUN_KM, `At most ${formatDistance(MAX_RUN_KM, unit, 0)}`));
  const time = z
    .string()
    .transform(parseClock)
    .pipe(
      z.number('Type a time, such as 25.30 for 25:30').max(secondsInWeek, 'That is over a week'),
    );
  return z
    .object({ distance, time })
    .transform((typed): RunSize => ({ distanceKm: typed.distance, durationSec: typed.time }));
}
