import type { Day } from '../model/fields';
import { PROGRAM_WEEKS, type PlannedSession, type Program } from '../model/program';
import type { Session } from '../model/session';
import { mayHaveOlderHistory, type Trainee } from '../model/trainee';
import { daysBetween, monthOf, shiftDay, weekdayOf } from '../units/days';
import { remembered } from '../units/lists';
import { clamp } from '../units/numbers';
import { daysPaused } from './pauses';

const daysOf = remembered(({ startDate }: Program) => ({
  firstWeekday: weekdayOf(startDate),
  days: Array.from({ length: PROGRAM_WEEKS * 7 }, (_, offset) => shiftDay(startDate, offset)),
}));

/** A program's weeks turn on the weekday that it started, which need not be a Monday. */
export function plannedDayOf(program: Program, { week, weekday }: PlannedSession): Day {
  const { firstWeekday, days } = daysOf(program);
  return days[(week - 1) * 7 + ((weekday - firstWeekday + 7) % 7)] ?? program.startDate;
}

/** The finished sessions of the active program, by the id of the planned session. */
export function finishedSessions({ program, sessions }: Trainee): Map<string, Session> {
  const finished = new Map<string, Session>();
  for (const session of sessions) {
    if (session.state === 'finished' && session.planned?.programId === program.id) {
      finished.set(session.planned.sessionId, session);
    }
  }
  return finished;
}

/**
 * A program that drags on for months outlasts the history that the rules are given. What the plan
 * has before the first session still in view was dealt with then, and must not come round again.
 */
export function finishedLongAgo(trainee: Trainee): PlannedSession[] {
  const { program, schedule, sessions } = trainee;
  const [oldest] = sessions;
  if (!oldest || monthOf(oldest.day) <= monthOf(program.startDate)) return [];
  if (!mayHaveOlderHistory(trainee)) return [];

  const finished = finishedSessions(trainee);
  const firstInView = program.sessions.findIndex(({ id }) => finished.has(id));
  return program.sessions
    .slice(0, Math.max(firstInView, 0))
    .filter(({ id }) => !schedule.skipped.includes(id));
}

/**
 * The week by the program's own clock, which a pause stops and late training sets back. It waits
 * for a trainee who stays away, in the week after the last that they trained or skipped in.
 */
export function programWeekOn(trainee: Trainee, day: Day): number {
  const { program, schedule } = trainee;
  const finished = finishedSessions(trainee);
  const furthest = program.sessions.findLast(({ id }) => finished.has(id));
  const dueOn = furthest ? plannedDayOf(program, furthest) : program.startDate;
  const doneOn = (furthest && finished.get(furthest.id)?.day) ?? dueOn;

  const daysLost = Math.max(daysBetween(dueOn, doneOn), 0) + daysPaused(schedule, doneOn, day);
  const daysIn = daysBetween(program.startDate, day) - daysLost;
  const reached = program.sessions.findLast(
    ({ id }) => finished.has(id) || schedule.skipped.includes(id),
  );
  const latest = Math.min((reached?.week ?? 1) + 1, PROGRAM_WEEKS);
  return clamp(Math.floor(daysIn / 7) + 1, 1, latest);
}
