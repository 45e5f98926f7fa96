import { prescribe, project, sum, type CalendarEntry, type Prescription } from '@plimsoll/training';

import type { Plan } from './usePlan';

/** Today's session as Today shows it. Any other is a projection, which has no decision yet. */
export function previewOf({ trainee, today }: Plan, { planned, day, status }: CalendarEntry) {
  return status === 'next' && day === today
    ? { prescription: prescribe(trainee, planned, today), projected: false }
    : { prescription: project(trainee, planned, today), projected: true };
}

/** What was run in these sessions, and what is still to run. A run by the clock adds nothing yet. */
export function runningKm(plan: Plan, entries: readonly CalendarEntry[]): number {
  const runs = entries.filter(
    ({ planned, status }) => planned.type === 'run' && status !== 'skipped',
  );
  return sum(
    runs.map((entry) => {
      if (entry.session?.type === 'run') return entry.session.run.distanceKm;
      const { prescription } = previewOf(plan, entry);
      return prescription.type === 'run' ? (prescription.target.distanceKm ?? 0) : 0;
    }),
  );
}

/** Pain has ruled out every lift, or makes running the worse choice. */
export function callsForRest(prescription: Prescription): boolean {
  return prescription.type === 'run' ? prescription.restAdvised : prescription.lifts.length === 0;
}
