import type { Day } from '../model/fields';
import type { Schedule } from '../model/schedule';
import type { Trainee } from '../model/trainee';
import { shiftDay } from '../units/days';
import { clashBetween } from './clashes';
import { isWaiting, planCalendar, type CalendarEntry } from './planCalendar';

function withMove(schedule: Schedule, { planned, day }: CalendarEntry, to: Day): Schedule {
  const earlier = schedule.moves.find((move) => move.sessionId === planned.id && move.to === day);
  const others = schedule.moves.filter(({ sessionId }) => sessionId !== planned.id);
  const move = { sessionId: planned.id, from: earlier?.from ?? day, to };
  return { ...schedule, moves: [...others, move] };
}

/** A session never goes into the past, or onto a day whose session is already done. */
export function canMoveTo(calendar: readonly CalendarEntry[], to: Day, today: Day): boolean {
  return to >= today && !calendar.some(({ day, status }) => day === to && status === 'done');
}

/** Moves a waiting session. Where another waits on that day, the two swap days. */
export function moveSession(trainee: Trainee, sessionId: string, to: Day, today: Day): Schedule {
  const calendar = planCalendar(trainee, today);
  const waiting = calendar.filter(isWaiting);
  const moved = waiting.find(({ planned }) => planned.id === sessionId);
  if (!moved || moved.day === to || !canMoveTo(calendar, to, today)) return trainee.schedule;

  const displaced = waiting.find(({ day }) => day === to);
  const schedule = withMove(trainee.schedule, moved, to);
  return displaced ? withMove(schedule, displaced, moved.day) : schedule;
}

/** What the trainee should know before making that move, if it spoils the week's spacing. */
export function moveWarning(
  trainee: Trainee,
  sessionId: string,
  to: Day,
  today: Day,
): string | undefined {
  const from = planCalendar(trainee, today).find(({ planned }) => planned.id === sessionId)?.day;
  const schedule = moveSession(trainee, sessionId, to, today);
  const after = planCalendar({ ...trainee, schedule }, today);
  const on = (day: Day) =>
    after.find((entry) => entry.day === day && entry.status !== 'skipped')?.planned;

  return [to, from ?? to]
    .flatMap((day) => [shiftDay(day, -1), day])
    .map((day) => clashBetween(on(day), on(shiftDay(day, 1))))
    .find((warning) => warning !== undefined);
}

export function skipSession(schedule: Schedule, sessionId: string): Schedule {
  return { ...schedule, skipped: [...unskipSession(schedule, sessionId).skipped, sessionId] };
}

export function unskipSession(schedule: Schedule, sessionId: string): Schedule {
  return { ...schedule, skipped: schedule.skipped.filter((id) => id !== sessionId) };
}
