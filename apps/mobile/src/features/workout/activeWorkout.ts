import type { PrescribedLift, SetLog, StrengthPrescription } from '@plimsoll/training';

import type { Services } from '../../services';
import { openSession, type OpenSession } from '../session/openSession';

/** What a set is done with. No `loadKg` means that the trainee has yet to pick one. */
export type SetAim = Pick<SetLog, 'reps' | 'seconds'> & { loadKg?: number };

export interface ActiveLift extends PrescribedLift {
  /** The working sets logged so far. */
  sets: SetLog[];
  warmups: SetLog[];
  /** How many working sets the trainee means to do. A skipped lift has none. */
  setCount: number;
  /** What was typed for the next set, or given back by an undo. */
  draft?: SetAim;
  note?: string;
  /** It was stopped for pain. */
  hurt?: true;
  /** The trainee added it, so its target is only a suggestion. */
  extra?: boolean;
}

/** The countdown of a timed set, which is the next set of the lift at `liftIndex`. */
export interface Hold {
  liftIndex: number;
  from: number;
  until: number;
}

export interface ActiveWorkout extends OpenSession {
  type: 'strength';
  lifts: ActiveLift[];
  /** The lift on show, in the player and on the wrist. */
  liftIndex: number;
  /** Stays set once the rest is over, until the next set. */
  restEndsAt: number | null;
  /** The whole length of that rest. */
  restSec: number;
  /** The index of the lift whose set it follows. */
  restAfter?: number;
  hold?: Hold;
  lastActiveAt: number;
  /** Whether the last thing done was to log a set. */
  setJustLogged?: boolean;
}

export function openLift(lift: PrescribedLift): ActiveLift {
  return { ...lift, sets: [], warmups: [], setCount: lift.target.sets };
}

/** The prescribed workout, or an empty one for null. */
export function openWorkout(
  prescription: StrengthPrescription | null,
  services: Pick<Services, 'clock' | 'newId'>,
): ActiveWorkout {
  const session = openSession(prescription ?? { title: 'Workout' }, services);
  return {
    ...session,
    type: 'strength',
    lifts: (prescription?.lifts ?? []).map(openLift),
    liftIndex: 0,
    restEndsAt: null,
    restSec: 0,
    lastActiveAt: session.startedAt,
  };
}
