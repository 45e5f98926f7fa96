import {
  dayOf,
  instantOn,
  nextSession,
  shiftDay,
  type Day,
  type Entitlement,
  type Trainee,
} from '@plimsoll/training';

import type { LocalReminder } from '../../../services';
import { membershipAt } from '../../membership/membership';

/** Someone who has not opened the app for this long is left in peace. */
const DAYS_AHEAD = 10;

export interface ReminderInputs {
  trainee: Trainee;
  entitlement: Entitlement;
  /** The day of the session under way. */
  trainingOn?: Day;
}

/**
 * Each day's reminder names what Today will offer if nothing is done before then, so it stays right
 * when a missed session moves the others along while the app is closed.
 */
export function trainingReminders(
  { trainee, entitlement, trainingOn }: ReminderInputs,
  now: number,
): LocalReminder[] {
  const time = trainee.settings.reminderTime;
  if (time === null) return [];

  const days = Array.from({ length: DAYS_AHEAD }, (_, ahead) => shiftDay(dayOf(now), ahead));
  return days.flatMap((day) => {
    const at = instantOn(day, time);
    if (day === trainingOn || membershipAt(entitlement, at) !== 'active') return [];
    const next = nextSession(trainee, day);
    if (next?.day !== day) return [];
    const title = `Today: ${next.planned.title}`;
    const body = 'Check in first, and the session adapts to how you feel.';
    return [{ id: day, channel: 'reminders', at, title, body }];
  });
}
