import { prescribe, project, type CalendarEntry, type Prescription } from '@plimsoll/training';

import type { Plan } from './usePlan';

/** Today's session as Today shows it. Any other is a projection, which has no decision yet. */
export function previewOf({ trainee, today }: Plan, { planned, day, status }: CalendarEntry) {
  return status === 'next' && day === today
    ? { prescription: prescribe(trainee, planned, today), projected: false }
    : { prescription: project(trainee, planned, today), projected: true };
}

/** Pain has ruled out every lift, or makes running the worse choice. */
export function callsForRest(prescription: Prescription): boolean {
  return prescription.type === 'run' ? prescription.restAdvised : prescription.lifts.length === 0;
}
