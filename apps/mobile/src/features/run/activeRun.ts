import {
  easyPaceSecPerKm,
  FIRST_STEP,
  NEW_TRACK,
  NO_SPLITS,
  recentBest5kSec,
  runSteps,
  timedRunSteps,
  type Day,
  type DistanceUnit,
  type RunLog,
  type RunPrescription,
  type RunStep,
  type RunTarget,
  type SplitProgress,
  type StepProgress,
  type TrackedRun,
  type TrackPoint,
  type Trainee,
} from '@plimsoll/training';

import type { Services } from '../../services';
import { openSession, type OpenSession } from '../session/openSession';

export const FREE_RUN_TITLE = 'Free run';

/** How a run is guided. It is settled at the start, so nothing synced later changes a run. */
export interface RunGuide {
  /** Empty for a free run. */
  steps: readonly RunStep[];
  unit: DistanceUnit;
  best5kSec: number | null;
  easySecPerKm: number;
}

export interface ActiveRun extends OpenSession, TrackedRun, RunGuide {
  type: 'run';
  mode: RunLog['mode'];
  target?: RunTarget;
  /** Without GPS the steps go by time, and the distance is typed afterwards. */
  usesGps: boolean;
  stepProgress: StepProgress;
  splits: SplitProgress;
  /** The newest points of the route. The older ones are in the store's `pieces`. */
  points: readonly TrackPoint[];
  pieces: number;
  /** How long GPS was silent, up to its latest fix. */
  gapSec: number;
  /** Where the latest pause that the run took by itself begins. */
  autoPausedFrom?: number;
  notes?: string;
  saveTriedAt: number;
  /** Why that save failed. The run goes on in memory. */
  saveError?: string;
}

export interface RunChoices extends Pick<ActiveRun, 'mode' | 'usesGps'> {
  /** With none it is a free run. */
  prescription?: RunPrescription;
}

export function guideFor(
  trainee: Trainee,
  day: Day,
  { target, usesGps }: Pick<ActiveRun, 'target' | 'usesGps'>,
): RunGuide {
  const unit = trainee.settings.distanceUnit;
  const best5kSec = recentBest5kSec(trainee, day);
  const easySecPerKm = easyPaceSecPerKm({
    ...trainee.profile,
    recent5kSec: best5kSec ?? undefined,
  });
  if (!target) return { steps: [], unit, best5kSec, easySecPerKm };

  const steps = usesGps
    ? runSteps(target, easySecPerKm, unit)
    : timedRunSteps(target, easySecPerKm);
  return { steps, unit, best5kSec, easySecPerKm };
}

export function openRun(
  { prescription, mode, usesGps }: RunChoices,
  trainee: Trainee,
  services: Pick<Services, 'clock' | 'newId'>,
): ActiveRun {
  const session = openSession(prescription ?? { title: FREE_RUN_TITLE }, services);
  const target = prescription?.target;
  return {
    ...session,
    ...guideFor(trainee, session.day, { target, usesGps }),
    type: 'run',
    mode,
    target,
    usesGps,
    track: NEW_TRACK,
    stepProgress: FIRST_STEP,
    splits: NO_SPLITS,
    points: [],
    pieces: 0,
    gapSec: 0,
    saveTriedAt: session.startedAt,
  };
}
