import type { Day } from '../model/fields';
import type { PlannedSession } from '../model/program';
import type { Session } from '../model/session';
import type { Trainee } from '../model/trainee';
import { placeWaiting } from './placeWaiting';
import { finishedLongAgo, finishedSessions, plannedDayOf } from './programDays';

export interface CalendarEntry {
  planned: PlannedSession;
  /** When it was done, or when it is now due. */
  day: Day;
  /** Where the program first put it. */
  plannedDay: Day;
  status: 'done' | 'skipped' | 'next' | 'upcoming';
  session?: Session;
}

/** Neither done nor skipped. */
export function isWaiting({ status }: CalendarEntry): boolean {
  return status === 'next' || status === 'upcoming';
}

/** Every session of the program, by the day that it falls on as things stand today. */
export function planCalendar(trainee: Trainee, today: Day): CalendarEntry[] {
  const { program, schedule } = trainee;
  const finished = finishedSessions(trainee);
  const longAgo = finishedLongAgo(trainee);

  const entries = program.sessions.map((planned): CalendarEntry => {
    const plannedDay = plannedDayOf(program, planned);
    const session = finished.get(planned.id);
    if (session) return { planned, plannedDay, day: session.day, status: 'done', session };
    if (longAgo.includes(planned)) return { planned, plannedDay, day: plannedDay, status: 'done' };

    const skipped = schedule.skipped.includes(planned.id);
    return { planned, plannedDay, day: plannedDay, status: skipped ? 'skipped' : 'upcoming' };
  });

  const byDay = placeWaiting(entries, schedule, today).sort((a, b) => compareDays(a.day, b.day));
  const next = byDay.find(({ status }) => status === 'upcoming');
  return byDay.map((entry) => (entry === next ? { ...entry, status: 'next' } : entry));
}

/** Undefined once every session is done or skipped, which is the time for the review. */
export function nextSession(trainee: Trainee, today: Day): CalendarEntry | undefined {
  return planCalendar(trainee, today).find(({ status }) => status === 'next');
}

function compareDays(a: Day, b: Day): number {
  return Number(a > b) - Number(a < b);
}
