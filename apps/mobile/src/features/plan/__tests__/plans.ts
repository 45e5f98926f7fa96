import { planCalendar } from '@plimsoll/training';

import { aProgram, aTrainee, A_MONDAY } from '../../../../../../dev/sample';

export const BENCH = [{ exerciseId: 'bench-press', sets: 3, reps: 5, restSec: 180 }];
export const RUN = { kind: 'easy', distanceKm: 5, minutes: 30 };

/** Bench press on Mondays and an easy run on Wednesdays, but for what is given. */
export function aPlan(overrides = {}, today = A_MONDAY) {
  const trainee = aTrainee({ program: aProgram({ 1: BENCH, 3: RUN }), ...overrides });
  return { trainee, today, calendar: planCalendar(trainee, today) };
}
