import {
  daysBetween,
  formatCount,
  formatDay,
  formatMinutes,
  formatRunSize,
  minutesNeeded,
  sum,
  type Day,
  type Prescription,
  type Session,
  type Trainee,
} from '@plimsoll/training';

import type { IconName } from '../../ui';

export const SESSION_ICONS: Record<Session['type'], IconName> = {
  strength: 'barbell',
  run: 'runner',
};

/** `today`, `tomorrow` or `Thu 7 Jan` */
export function dayName(day: Day, today: Day): string {
  return ['today', 'tomorrow'][daysBetween(today, day)] ?? formatDay(day);
}

/** `12 sets · about 40 min`, `5 km · about 32 min`, or `25 min` for a run by the clock. */
export function describeSize(prescription: Prescription, trainee: Trainee): string {
  const time = `about ${formatMinutes(60 * minutesNeeded(prescription, trainee))}`;
  if (prescription.type === 'strength') {
    const sets = sum(prescription.lifts.map(({ target }) => target.sets));
    return `${formatCount(sets, 'set')} · ${time}`;
  }
  const { target } = prescription;
  const size = formatRunSize(target, trainee.settings.distanceUnit);
  return target.distanceKm && target.minutes ? `${size} · ${time}` : size;
}
