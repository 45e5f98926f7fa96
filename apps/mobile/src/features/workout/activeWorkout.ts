import type { LiftLog } from '@plimsoll/training';

import type { OpenSession } from '../session/openSession';

export interface ActiveWorkout extends OpenSession {
  type: 'strength';
  lifts: LiftLog[];
  restEndsAt: number | null;
}
