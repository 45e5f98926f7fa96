import type { Day } from '../../model/fields';
import type { PlannedRun } from '../../model/program';
import type { RunSession } from '../../model/session';
import type { Trainee } from '../../model/trainee';
import { sum } from '../../units/numbers';
import { isNormal } from '../verdict';
import { heldRun, plannedRunsIn } from './heldRun';

const MOST_OF_LAST_NORMAL_WEEK = 1.1;

const distanceOf = (runs: readonly RunSession[]) => sum(runs.map(({ run }) => run.distanceKm));

/** Finished runs by program week. An unplanned run goes with the planned session before it. */
function runsByWeek({ program, sessions }: Trainee): Map<number, RunSession[]> {
  const weeks = new Map<number, RunSession[]>();
  let week = 1;
  for (const session of sessions) {
    const { planned, day, state } = session;
    const inProgram = planned ? planned.programId === program.id : day >= program.startDate;
    if (!inProgram || state !== 'finished') continue;
    week = planned?.week ?? week;
    if (session.type === 'run') weeks.set(week, [...(weeks.get(week) ?? []), session]);
  }
  return weeks;
}

/** The most that this run may be for its week to stay within 110% of the last normal one. */
export function roomInWeek(
  trainee: Trainee,
  planned: PlannedRun,
  day: Day,
): { roomKm: number; normalKm: number } {
  const { program, profile, schedule } = trainee;
  const weeks = runsByWeek(trainee);
  const doneIn = (week: number) => weeks.get(week) ?? [];
  const undoneIn = (week: number) =>
    plannedRunsIn(program, week).filter(
      ({ id }) => !doneIn(week).some((run) => run.planned?.sessionId === id),
    );

  const normalWeek = Array.from({ length: planned.week - 1 }, (_, index) => index + 1).findLast(
    (week) => undoneIn(week).length === 0 && doneIn(week).every(isNormal),
  );
  const normalKm = normalWeek ? distanceOf(doneIn(normalWeek)) : profile.weeklyRunKm;

  const othersToComeKm = undoneIn(planned.week)
    .filter(({ id }) => id !== planned.id && !schedule.skipped.includes(id))
    .map((other) => heldRun(trainee, other, day).target.distanceKm ?? 0);
  const othersKm = distanceOf(doneIn(planned.week)) + sum(othersToComeKm);
  return { roomKm: normalKm * MOST_OF_LAST_NORMAL_WEEK - othersKm, normalKm };
}
