import {
  moveSession,
  nextProgramEntries,
  pauseProgram,
  resumeProgram,
  skipSession,
  unskipSession,
  type CalendarEntry,
  type ProgramPause,
  type Schedule,
} from '@plimsoll/training';

import { moveOptions, type MoveOption } from './moveOptions';
import type { PlanChange } from './planChange';
import { dayName } from './planWords';
import type { Plan } from './usePlan';

function reschedule({ trainee }: Plan, schedule: Schedule, message: string): PlanChange {
  return {
    message,
    save: [{ kind: 'schedule', body: schedule }],
    undo: [{ kind: 'schedule', body: trainee.schedule }],
  };
}

export function move(plan: Plan, entry: CalendarEntry, { day, displaced }: MoveOption): PlanChange {
  const { trainee, today } = plan;
  const moved = `${entry.planned.title} moved to ${dayName(day, today)}`;
  return reschedule(
    plan,
    moveSession(trainee, entry.planned.id, day, today),
    displaced ? `${moved}, and ${displaced.title} to ${dayName(entry.day, today)}.` : `${moved}.`,
  );
}

export function skip(plan: Plan, { planned }: CalendarEntry): PlanChange {
  const schedule = skipSession(plan.trainee.schedule, planned.id);
  return reschedule(plan, schedule, `${planned.title} skipped. You need not make it up.`);
}

export function putBack(plan: Plan, { planned }: CalendarEntry): PlanChange {
  const schedule = unskipSession(plan.trainee.schedule, planned.id);
  return reschedule(plan, schedule, `${planned.title} is back in your plan.`);
}

/** Clears today. The session takes the next free day that suits it, or else is skipped. */
export function restInstead(plan: Plan, entry: CalendarEntry): PlanChange {
  const free = moveOptions(plan, entry).find(({ displaced, warning }) => !displaced && !warning);
  return free ? move(plan, entry, free) : skip(plan, entry);
}

export function pause(plan: Plan, cause: ProgramPause['cause']): PlanChange {
  return reschedule(plan, pauseProgram(plan.trainee.schedule, cause, plan.today), 'Plan paused.');
}

export function resume(plan: Plan): PlanChange {
  const schedule = resumeProgram(plan.trainee.schedule, plan.today);
  return reschedule(plan, schedule, 'Your plan carries on from where you left it.');
}

export function startNewProgram({ trainee, today }: Plan, id: string): PlanChange {
  return {
    message: 'Your new program is ready.',
    save: nextProgramEntries(trainee, trainee.profile, { id, today }),
    undo: [{ kind: 'profile', body: trainee.profile }],
  };
}
