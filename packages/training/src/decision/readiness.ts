import type { CheckIn, CheckInAnswers } from '../model/checkIn';
import type { Day } from '../model/fields';
import type { Trainee } from '../model/trainee';

/** Below this the session is Conservative. */
export const LOW_READINESS = 40;
/** From this up a session can be Progress. */
export const GOOD_READINESS = 70;

const PAIN_WEIGHT = 1.25;
const BEST_TOTAL = 21.25;
const RUN_DOWN = { energy: 2, soreness: 4, stress: 4 };

/** "I feel normal" */
export const NORMAL_CHECK_IN: CheckInAnswers = {
  energy: 3,
  soreness: 3,
  stress: 3,
  pain: 0,
  painAreas: [],
  restrictions: [],
};

type Sliders = Pick<CheckInAnswers, 'energy' | 'soreness' | 'stress' | 'pain'>;

export type ReadinessLevel = 'Low' | 'Fair' | 'Good';

export interface Readiness {
  score: number;
  level: ReadinessLevel;
  checkInScore?: number;
  ringScore?: number;
}

export function readinessScore({ energy, soreness, stress, pain }: Sliders): number {
  const total = energy + (6 - soreness) + (6 - stress) + (5 - pain) * PAIN_WEIGHT;
  return Math.round((100 * total) / BEST_TOTAL);
}

/** Without pain the score never falls below 44, so these answers count as low by themselves. */
export function isRunDown({ energy, soreness, stress }: Sliders): boolean {
  return energy <= RUN_DOWN.energy && soreness >= RUN_DOWN.soreness && stress >= RUN_DOWN.stress;
}

function levelOf(score: number): ReadinessLevel {
  if (score < LOW_READINESS) return 'Low';
  return score < GOOD_READINESS ? 'Fair' : 'Good';
}

/** A check-in's readiness, averaged with the ring's score where there is one. */
export function readinessFrom(answers: Sliders, ringScore?: number): Readiness {
  const checkInScore = readinessScore(answers);
  const score = Math.round((checkInScore + (ringScore ?? checkInScore)) / 2);
  return { score, level: isRunDown(answers) ? 'Low' : levelOf(score), checkInScore, ringScore };
}

export function checkInOn({ checkIns }: Pick<Trainee, 'checkIns'>, day: Day): CheckIn | undefined {
  return checkIns.find(({ date }) => date === day);
}

/** Null on a day with neither a check-in nor a ring score. */
export function readinessOn(
  trainee: Pick<Trainee, 'checkIns' | 'recovery'>,
  day: Day,
): Readiness | null {
  const checkIn = checkInOn(trainee, day);
  const ring = trainee.recovery.find(({ source, date }) => source === 'ring' && date === day);
  const ringScore = ring?.readinessScore;

  if (checkIn) return readinessFrom(checkIn, ringScore);
  return ringScore === undefined
    ? null
    : { score: ringScore, level: levelOf(ringScore), ringScore };
}
