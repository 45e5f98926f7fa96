import type { Decision } from '../model/prescription';
import type { Session } from '../model/session';
import { roundTo } from '../units/numbers';
import type { Stance } from './stance';

export const MAX_RPE_TO_PROGRESS = 8;

/**
 * Whether a target goes up, given a day that allows it. `because` is a clause, "last time you hit
 * every rep at RPE 7", and `advice` is a sentence on what would earn it.
 */
export type Verdict =
  { earned: true; because: string } | { earned: false; because: string; advice: string };

export function notEarned(because: string, advice: string): Verdict {
  return { earned: false, because, advice };
}

/** Rounded up, so that an effort just over a limit never reads as on it. */
export function rpeText(rpe: number): string {
  return `RPE ${Math.ceil(roundTo(rpe * 10, 3)) / 10}`;
}

/** Targets pass over Conservative, light-week, cut and abandoned sessions. */
export function isNormal({ state, decision, planned }: Session): boolean {
  return (
    state === 'finished' && decision?.kind !== 'conservative' && !planned?.light && !planned?.cut
  );
}

/** A day that allows Progress gives it only where the last session earned it. */
export function decide(stance: Stance, verdict: Verdict): Pick<Decision, 'kind' | 'reason'> {
  if (stance.kind !== 'progress') return { kind: stance.kind, reason: stance.reason };
  if (verdict.earned) {
    return { kind: 'progress', reason: `${stance.reason}, and ${verdict.because}.` };
  }
  return { kind: 'hold', reason: `${stance.reason}, but ${verdict.because}. ${verdict.advice}` };
}
