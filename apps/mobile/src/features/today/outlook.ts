import {
  isWaiting,
  NORMAL_CHECK_IN,
  prescribe,
  shiftDay,
  type CalendarEntry,
  type Decision,
  type PlannedSession,
  type Session,
} from '@plimsoll/training';

import { asIfCheckedIn } from '../checkIn/checkInOf';
import type { Plan } from '../plan/usePlan';

/** Any further ahead, the rules would take the days not yet trained for time off. */
const MOST_DAYS_AHEAD = 7;

interface Outlook {
  entry: CalendarEntry;
  decision: Decision;
}

/** Runs are alike by their kind, and workouts by their main lift. */
function likeness(planned: PlannedSession): string | undefined {
  return planned.type === 'run' ? planned.runTarget.kind : planned.items[0]?.exerciseId;
}

/** What a finished session has earned for the next one like it, if the trainee then feels normal. */
export function outlookAfter({ trainee, today, calendar }: Plan, session: Session): Outlook | null {
  const done = calendar.find((entry) => entry.session?.id === session.id);
  if (!done) return null;
  const entry = calendar
    .filter(isWaiting)
    .find(({ planned }) => likeness(planned) === likeness(done.planned));
  if (!entry) return null;

  const horizon = shiftDay(today, MOST_DAYS_AHEAD);
  const day = entry.day < horizon ? entry.day : horizon;
  const { decision } = prescribe(asIfCheckedIn(trainee, NORMAL_CHECK_IN, day), entry.planned, day);
  return { entry, decision };
}
