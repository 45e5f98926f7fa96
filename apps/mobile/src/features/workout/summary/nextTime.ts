import {
  isWaiting,
  NORMAL_CHECK_IN,
  planCalendar,
  prescribe,
  shiftDay,
  type Day,
  type PrescribedLift,
  type Trainee,
} from '@plimsoll/training';

import { asIfCheckedIn } from '../../checkIn/checkInOf';

/** Two weeks of the fullest schedule, within which every main lift comes round. */
const SESSIONS_AHEAD = 12;

export interface NextTime extends PrescribedLift {
  day: Day;
  light: boolean;
}

/** The lifts of the coming sessions, soonest first, as a normal check-in would set them. */
export function comingLifts(trainee: Trainee, today: Day): NextTime[] {
  // As of tomorrow: on their own days, the sessions still to come before them would be time off.
  const date = shiftDay(today, 1);
  const feelingNormal = { ...asIfCheckedIn(trainee, NORMAL_CHECK_IN, date), dayChoices: [] };

  return planCalendar(trainee, today)
    .filter(isWaiting)
    .slice(0, SESSIONS_AHEAD)
    .flatMap(({ planned, day }) => {
      const next = planned.type === 'strength' ? prescribe(feelingNormal, planned, date) : null;
      if (next?.type !== 'strength') return [];
      return next.lifts.map((lift) => ({ ...lift, day, light: next.planned.light }));
    });
}

export const goesUp = ({ change = '' }: NextTime) => change.startsWith('+');

/** One lift's reason, unless a lift above it has said as much. */
export function newReason(
  lifts: readonly (NextTime | undefined)[],
  index: number,
): string | undefined {
  const lift = lifts[index];
  if (!lift) return undefined;
  const saysTheSame = (other?: NextTime) =>
    other && (other.reason === lift.reason || (goesUp(other) && goesUp(lift)));
  if (lifts.slice(0, index).some(saysTheSame)) return undefined;
  return lift.light ? `Light week. ${lift.reason}` : lift.reason;
}
