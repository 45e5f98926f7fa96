import {
  formatNumber,
  fromKg,
  fromKm,
  totalsOf,
  type Session,
  type Units,
} from '@plimsoll/training';

/** The one number that sums a session up. Unloaded work has no volume, so it shows its sets. */
export function sessionFigure(session: Session, { weightUnit, distanceUnit }: Units) {
  const { volumeKg, distanceKm, sets } = totalsOf([session]);
  if (session.type === 'run') {
    const value = distanceKm > 0 ? fromKm(distanceKm, distanceUnit).toFixed(1) : '–';
    return { value, unit: distanceUnit };
  }
  if (volumeKg === 0) return { value: `${sets}`, unit: sets === 1 ? 'set' : 'sets' };
  return { value: formatNumber(fromKg(volumeKg, weightUnit)), unit: weightUnit };
}
