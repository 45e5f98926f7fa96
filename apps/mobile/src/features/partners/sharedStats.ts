import {
  formatClock,
  formatNumber,
  formatPace,
  fromKg,
  fromKm,
  type SharedSession,
  type Units,
} from '@plimsoll/training';

import { timeTaken } from '../history/sessionWords';

interface SharedStat {
  label: string;
  value: string;
  unit?: string;
}

/** A session's figures in the units of whoever is looking. */
export function sharedStats(session: SharedSession, units: Units): SharedStat[] {
  const { weightUnit, distanceUnit } = units;
  if (session.type === 'run') {
    const distance = formatNumber(fromKm(session.distanceKm, distanceUnit), 2);
    const pace = formatPace(session.durationSec / session.distanceKm, distanceUnit);
    const time = { label: 'Time', value: formatClock(session.durationSec) };
    if (session.distanceKm === 0) return [time];
    return [
      { label: 'Distance', value: distance, unit: distanceUnit },
      { label: 'Pace', value: pace, unit: `/${distanceUnit}` },
      time,
    ];
  }

  const lifted = formatNumber(fromKg(session.volumeKg, weightUnit));
  const work = [
    { label: 'Sets', value: formatNumber(session.sets) },
    { label: 'Time', value: timeTaken(session) ?? '–' },
  ];
  if (session.volumeKg === 0) return work;
  return [{ label: 'Lifted', value: lifted, unit: weightUnit }, ...work];
}
