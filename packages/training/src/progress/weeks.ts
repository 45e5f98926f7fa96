import type { Day, History, Session } from '../model';
import { mondayOf, monthOf, shiftDay } from '../units';
import { newestFirst } from './history';

export interface HistoryFilter {
  type?: Session['type'];
  /** Leaves out the weeks after the one that holds this day. */
  until?: Day;
}

interface TrainingWeek {
  monday: Day;
  /** The latest first. */
  sessions: Session[];
}

function* matching(history: History, { type, until }: HistoryFilter): Generator<Session> {
  const lastDay = until ? shiftDay(mondayOf(until), 6) : '9999-12-31';
  const months = history.filter(([first]) => first && monthOf(first.day) <= monthOf(lastDay));
  for (const session of newestFirst(months)) {
    if (session.day <= lastDay && (!type || session.type === type)) yield session;
  }
}

/** The fewest whole weeks, latest first, that hold so many sessions. Older ones are not read. */
export function latestWeeks(history: History, sessions: number, filter: HistoryFilter = {}) {
  const weeks: TrainingWeek[] = [];
  let count = 0;
  for (const session of matching(history, filter)) {
    const week = weeks.at(-1);
    if (week && session.day >= week.monday) week.sessions.push(session);
    else if (count >= sessions) return { weeks, hasOlder: true };
    else weeks.push({ monday: mondayOf(session.day), sessions: [session] });
    count += 1;
  }
  return { weeks, hasOlder: false };
}
