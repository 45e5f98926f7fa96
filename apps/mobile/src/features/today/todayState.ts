import {
  pauseOn,
  prescribe,
  type CalendarEntry,
  type Prescription,
  type ProgramPause,
  type Session,
} from '@plimsoll/training';

import { callsForRest } from '../plan/preview';
import type { Plan } from '../plan/usePlan';
import { finishedOn } from '../plan/week';

/** The next session, as it would be trained today. */
export interface Offer {
  next: CalendarEntry;
  prescription: Prescription;
}

export type TodayState =
  | ({ kind: 'trainingDay' } & Offer)
  | ({ kind: 'restAdvised' } & Offer)
  | ({ kind: 'restDay' } & Offer)
  /** A rest day on which pain rules out bringing the next session forward. */
  | { kind: 'recovering'; next: CalendarEntry }
  | { kind: 'done'; next: CalendarEntry; session: Session }
  | { kind: 'paused'; next: CalendarEntry; pause: ProgramPause }
  | { kind: 'programFinished' };

export function todayState({ trainee, today, calendar }: Plan): TodayState {
  const next = calendar.find(({ status }) => status === 'next');
  if (!next) return { kind: 'programFinished' };

  const pause = pauseOn(trainee.schedule, today);
  if (pause) return { kind: 'paused', next, pause };

  const isDue = next.day === today;
  const session = finishedOn(trainee, today).findLast(({ planned }) => planned);
  if (session && !isDue) return { kind: 'done', next, session };

  const prescription = prescribe(trainee, next.planned, today);
  if (callsForRest(prescription)) {
    return isDue ? { kind: 'restAdvised', next, prescription } : { kind: 'recovering', next };
  }
  return { kind: isDue ? 'trainingDay' : 'restDay', next, prescription };
}
