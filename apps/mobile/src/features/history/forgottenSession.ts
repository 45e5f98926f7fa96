import {
  capitalised,
  dayOf,
  minutesNeeded,
  project,
  type LiftLog,
  type PrescribedLift,
  type Session,
  type Trainee,
} from '@plimsoll/training';
import { startOfHour } from 'date-fns/startOfHour';
import { subHours } from 'date-fns/subHours';

import { SESSION_NOUNS } from './sessionWords';

/** The lift with every set on target. Where the target has no load, that is left to be typed. */
export function asIfDone({ reason, ...lift }: PrescribedLift): LiftLog {
  const { sets, reps, seconds, loadKg = 0 } = lift.target;
  return { ...lift, sets: Array.from({ length: sets }, () => ({ reps, seconds, loadKg })) };
}

interface Forgotten {
  id: string;
  now: number;
  type: Session['type'];
  plannedId?: string;
}

/** What the form starts from: a planned session as it was planned, or else an empty one. */
export function forgottenSession(
  trainee: Trainee,
  { id, now, type, plannedId }: Forgotten,
): Session {
  const planned = trainee.program.sessions.find((session) => session.id === plannedId);
  const asked = planned && project(trainee, planned, dayOf(now));
  const startedAt = startOfHour(subHours(now, 1)).getTime();
  const durationSec = asked?.type === 'strength' ? 60 * minutesNeeded(asked, trainee) : 0;
  const common = {
    id,
    day: dayOf(startedAt),
    title: asked?.title ?? capitalised(SESSION_NOUNS[type]),
    state: 'finished' as const,
    startedAt,
    endedAt: startedAt + durationSec * 1000,
    durationSec,
    planned: asked?.planned,
  };

  if (type === 'strength') {
    return { ...common, type, lifts: asked?.type === 'strength' ? asked.lifts.map(asIfDone) : [] };
  }
  const target = asked?.type === 'run' ? asked.target : undefined;
  const { kind = 'easy', distanceKm = 0 } = target ?? {};
  return { ...common, type, run: { mode: 'outdoor', kind, distanceKm, target, hasRoute: false } };
}
