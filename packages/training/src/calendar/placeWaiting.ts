import type { Day } from '../model/fields';
import type { PlannedSession } from '../model/program';
import type { Schedule } from '../model/schedule';
import { shiftDay, weekdayOf } from '../units/days';
import { clashBetween } from './clashes';
import { pauseOn } from './pauses';
import type { CalendarEntry } from './planCalendar';

/**
 * Gives each waiting session its day. A moved one has the day that the trainee chose. The others
 * keep their order, each on its own day or else the next training day that is free and well spaced.
 */
export function placeWaiting(
  entries: readonly CalendarEntry[],
  schedule: Schedule,
  today: Day,
): CalendarEntry[] {
  const firstDay = pauseOn(schedule, today) ? shiftDay(today, 1) : today;
  const trainingWeekdays = new Set(entries.map(({ planned }) => planned.weekday));
  const { taken, cleared, movedTo } = fixedDays(entries, schedule, firstDay);
  // The plan's own days are well spaced, until a late session lands on the day before one.
  const afterALateSession = new Set<Day>();

  const suits = (planned: PlannedSession, day: Day) => {
    if (taken.has(day) || cleared.has(day)) return false;
    const weekday = weekdayOf(day);
    if (weekday === planned.weekday && !afterALateSession.has(day)) return true;
    return trainingWeekdays.has(weekday) && !clashBetween(taken.get(shiftDay(day, -1)), planned);
  };

  let earliest = firstDay;
  return entries.map((entry) => {
    const { planned, plannedDay, status } = entry;
    if (status !== 'upcoming') return entry;
    const chosenDay = movedTo.get(planned.id);
    if (chosenDay) return { ...entry, day: chosenDay };

    let day = plannedDay < earliest ? earliest : plannedDay;
    while (!suits(planned, day)) day = shiftDay(day, 1);

    taken.set(day, planned);
    if (day !== plannedDay) afterALateSession.add(shiftDay(day, 1));
    earliest = day;
    return { ...entry, day };
  });
}

/** What finished and moved sessions have settled. A move lapses when its day passes untrained. */
function fixedDays(entries: readonly CalendarEntry[], { moves }: Schedule, firstDay: Day) {
  const done = entries.filter(({ status }) => status === 'done');
  const taken = new Map(done.map(({ day, planned }) => [day, planned]));
  const cleared = new Set<Day>();
  const movedTo = new Map<string, Day>();

  for (const { sessionId, from, to } of moves) {
    const entry = entries.find(({ planned }) => planned.id === sessionId);
    const stands = entry?.status === 'upcoming' && to >= firstDay && !taken.has(to);
    if (stands || entry?.status === 'done') cleared.add(from);
    if (stands) {
      taken.set(to, entry.planned);
      movedTo.set(sessionId, to);
    }
  }
  return { taken, cleared, movedTo };
}
