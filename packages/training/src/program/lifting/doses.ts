import type { Exercise } from '../../model/exercise';
import type { Experience } from '../../model/vocabulary';
import type { Phase } from '../phases';

/** How much of an exercise to do. */
export interface Dose {
  /** Reps in each phase, or seconds for timed work. */
  work: Record<Phase, number>;
  restSec: number;
  usualSets: number;
  mostSets: number;
}

type Role = 'heavy' | 'volume' | 'hardBodyweight' | 'unloaded' | 'accessory' | 'floorWork' | 'hold';

const HEAVY_LIFTS = ['back-squat', 'bench-press', 'deadlift', 'overhead-press'];
const HARD_BODYWEIGHT = ['pull-up', 'chin-up', 'pike-push-up', 'single-leg-squat'];
/** A heavy deadlift costs more recovery than any other lift. */
const MOST_DEADLIFT_SETS = 3;

const work = (base: number, build = base, peak = build) => ({ base, build, peak });

/** Heavy lifts trade reps for load as the weeks pass. Work that takes no load gains reps. */
const DOSES: Record<Experience, Record<Role, Dose>> = {
  beginner: {
    heavy: { work: work(10, 8), restSec: 120, usualSets: 3, mostSets: 3 },
    volume: { work: work(10), restSec: 120, usualSets: 3, mostSets: 3 },
    hardBodyweight: { work: work(8), restSec: 120, usualSets: 2, mostSets: 3 },
    unloaded: { work: work(8, 9, 10), restSec: 60, usualSets: 3, mostSets: 3 },
    accessory: { work: work(12), restSec: 60, usualSets: 2, mostSets: 3 },
    floorWork: { work: work(8, 9, 10), restSec: 60, usualSets: 2, mostSets: 3 },
    hold: { work: work(32, 36, 40), restSec: 60, usualSets: 2, mostSets: 3 },
  },
  intermediate: {
    heavy: { work: work(6, 5, 4), restSec: 180, usualSets: 3, mostSets: 4 },
    volume: { work: work(8), restSec: 120, usualSets: 3, mostSets: 4 },
    hardBodyweight: { work: work(5, 6, 7), restSec: 180, usualSets: 3, mostSets: 4 },
    unloaded: { work: work(10, 11, 12), restSec: 90, usualSets: 3, mostSets: 4 },
    accessory: { work: work(12), restSec: 60, usualSets: 3, mostSets: 4 },
    floorWork: { work: work(10, 11, 12), restSec: 60, usualSets: 3, mostSets: 4 },
    hold: { work: work(40, 44, 48), restSec: 60, usualSets: 3, mostSets: 4 },
  },
  advanced: {
    heavy: { work: work(5, 4, 3), restSec: 180, usualSets: 4, mostSets: 5 },
    volume: { work: work(8), restSec: 120, usualSets: 3, mostSets: 4 },
    hardBodyweight: { work: work(7, 8, 9), restSec: 120, usualSets: 4, mostSets: 5 },
    unloaded: { work: work(12), restSec: 75, usualSets: 4, mostSets: 5 },
    accessory: { work: work(12), restSec: 60, usualSets: 3, mostSets: 4 },
    floorWork: { work: work(10, 11, 12), restSec: 60, usualSets: 3, mostSets: 4 },
    hold: { work: work(40, 44, 48), restSec: 60, usualSets: 3, mostSets: 4 },
  },
};

const BRIEF = { reps: 8, seconds: 32 };
const LEAST_REST_SEC = { barbell: 120, other: 60 };

function leastRestSec({ resistance }: Exercise): number {
  return LEAST_REST_SEC[resistance === 'barbell' ? 'barbell' : 'other'];
}

function roleOf({ id, measure, compound, pattern, resistance }: Exercise): Role {
  if (HEAVY_LIFTS.includes(id)) return 'heavy';
  if (HARD_BODYWEIGHT.includes(id)) return 'hardBodyweight';
  if (measure === 'seconds') return 'hold';
  if (compound) return resistance === 'bodyweight' || resistance === 'band' ? 'unloaded' : 'volume';
  return resistance === 'bodyweight' && pattern !== 'squat' ? 'floorWork' : 'accessory';
}

export function doseOf(exercise: Exercise, experience: Experience): Dose {
  const usual = DOSES[experience][roleOf(exercise)];
  const dose = { ...usual, restSec: Math.max(usual.restSec, leastRestSec(exercise)) };
  return exercise.id === 'deadlift'
    ? { ...dose, usualSets: MOST_DEADLIFT_SETS, mostSets: MOST_DEADLIFT_SETS }
    : dose;
}

/** For a session with no time for long sets, or for the long rests that heavy sets need. */
export function briefDoseOf(exercise: Exercise, experience: Experience): Dose {
  return {
    ...doseOf(exercise, experience),
    work: work(exercise.measure === 'seconds' ? BRIEF.seconds : BRIEF.reps),
    restSec: leastRestSec(exercise),
  };
}
