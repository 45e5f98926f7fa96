import {
  formatClock,
  formatNumber,
  formatPace,
  fromKg,
  sessionVolumeKg,
  workingSets,
  type DistanceUnit,
  type RunSession,
  type Session,
  type StrengthSession,
  type Units,
  type WeightUnit,
} from '@plimsoll/training';

import { distanceFigure } from '../run/runWords';

interface SessionStat {
  label: string;
  value: string | number;
  unit?: string;
}

function workoutStats(session: StrengthSession, unit: WeightUnit): SessionStat[] {
  const volumeKg = sessionVolumeKg(session);
  const lifts = session.lifts.map(workingSets).filter((sets) => sets.length > 0);
  return [
    volumeKg > 0
      ? { label: 'Volume', value: formatNumber(fromKg(volumeKg, unit)), unit }
      : { label: 'Exercises', value: lifts.length },
    { label: 'Time', value: session.durationSec > 0 ? formatClock(session.durationSec) : '–' },
    { label: 'Sets', value: lifts.flat().length },
  ];
}

function runStats(
  { run: { distanceKm }, durationSec }: RunSession,
  unit: DistanceUnit,
): SessionStat[] {
  return [
    { label: 'Distance', value: distanceKm > 0 ? distanceFigure(distanceKm, unit) : '–', unit },
    { label: 'Time', value: formatClock(durationSec) },
    { label: 'Pace', value: formatPace(durationSec / distanceKm, unit), unit: `/${unit}` },
  ];
}

/** A saved session in three numbers. */
export function sessionStats(session: Session, { weightUnit, distanceUnit }: Units): SessionStat[] {
  return session.type === 'run'
    ? runStats(session, distanceUnit)
    : workoutStats(session, weightUnit);
}
