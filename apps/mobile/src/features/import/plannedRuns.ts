import type { FoundRun, FoundSession } from '@plimsoll/interchange';
import {
  groupBy,
  isWaiting,
  planCalendar,
  type PlannedSession,
  type Trainee,
} from '@plimsoll/training';

export interface PlannedRun {
  run: FoundRun;
  planned: PlannedSession;
}

const longer = (a: FoundRun, b: FoundRun) => (b.run.distanceKm > a.run.distanceKm ? b : a);

/** Pairs each day's longest run with the run that the plan had for that day, if it is still open. */
export function plannedRunsAmong(
  sessions: readonly FoundSession[],
  trainee: Trainee,
): PlannedRun[] {
  const runs = sessions
    .filter((session) => session.type === 'run')
    .filter(({ day, state }) => state === 'finished' && day >= trainee.program.startDate);

  const pairs: PlannedRun[] = [];
  for (const [day, runsThatDay] of groupBy(runs, (run) => run.day)) {
    const due = planCalendar(trainee, day)
      .filter((entry) => isWaiting(entry) && entry.planned.type === 'run')
      .filter((entry) => !pairs.some(({ planned }) => planned.id === entry.planned.id))
      .find((entry) => entry.day === day || entry.plannedDay === day);
    if (due) pairs.push({ run: runsThatDay.reduce(longer), planned: due.planned });
  }
  return pairs;
}
