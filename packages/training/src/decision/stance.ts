import { pauseToComeBackFrom, timeOffBefore } from '../calendar/timeOff';
import type { CheckIn } from '../model/checkIn';
import type { Day } from '../model/fields';
import type { Session } from '../model/session';
import type { Trainee } from '../model/trainee';
import type { DecisionKind } from '../model/vocabulary';
import { formatList } from '../units/format';
import { checkInOn, GOOD_READINESS, isRunDown, readinessOn, type Readiness } from './readiness';
import { capitalised, painText } from './words';

export const SEVERE_PAIN = 4;
const NO_CHECK_IN = 'No check-in today';

/**
 * The most that a day allows, whatever was done last time. Under `progress` the reason is only the
 * start of a sentence, since the last session has yet to have its say.
 */
export interface Stance {
  kind: DecisionKind;
  reason: string;
  /** No load may rise, not even where the plan asks for fewer reps. */
  capped?: boolean;
}

export const conservative = (reason: string): Stance => ({
  kind: 'conservative',
  reason,
  capped: true,
});
export const noIncrease = (reason: string): Stance => ({ kind: 'hold', reason, capped: true });

/** Of two that are as careful as each other, the first speaks. */
export function mostCareful(stances: readonly (Stance | undefined)[], otherwise: Stance): Stance {
  const all = [...stances, otherwise];
  return (
    all.find((stance) => stance?.kind === 'conservative') ??
    all.find((stance) => stance?.kind === 'hold') ??
    otherwise
  );
}

export function stanceOn(
  trainee: Trainee,
  day: Day,
  { light, easier }: { light: boolean; easier?: boolean },
): Stance {
  const readiness = readinessOn(trainee, day);
  const stance = mostCareful(
    [
      fromWarningSigns(readiness, checkInOn(trainee, day)),
      easier ? conservative('You asked to go easier today.') : undefined,
      fromTimeOff(trainee, day),
      fromPause(trainee, day),
      light
        ? noIncrease('Light week: less work, so that you recover. Progress returns next week.')
        : undefined,
    ],
    fromReadiness(readiness),
  );
  const alsoUnchecked = !readiness && stance.kind === 'hold' && stance.capped;
  return alsoUnchecked ? { ...stance, reason: `${NO_CHECK_IN}. ${stance.reason}` } : stance;
}

function scoreText({ score, checkInScore, ringScore }: Readiness): string {
  if (ringScore === undefined) return `${score}`;
  return checkInScore === undefined ? `${score} from your ring` : `${score} with your ring`;
}

function fromWarningSigns(readiness: Readiness | null, checkIn?: CheckIn): Stance | undefined {
  const signs: string[] = [];
  if (checkIn && checkIn.pain >= SEVERE_PAIN) signs.push(painText(checkIn));
  if (checkIn && isRunDown(checkIn)) {
    const { energy, soreness, stress } = checkIn;
    signs.push(`low readiness (energy ${energy}/5, soreness ${soreness}/5, stress ${stress}/5)`);
  } else if (readiness?.level === 'Low') {
    signs.push(`low readiness (${scoreText(readiness)})`);
  }
  if (signs.length === 0) return undefined;
  return conservative(`${capitalised(formatList(signs))}, so today is easier.`);
}

function fromTimeOff({ sessions }: Trainee, day: Day): Stance | undefined {
  const timeOff = timeOffBefore(sessions, day);
  if (!timeOff) return undefined;
  const back = `First week back after ${timeOff.days} days off`;
  return timeOff.effect === 'conservative'
    ? conservative(`${back}, so you ease in.`)
    : noIncrease(`${back}, so nothing goes up until next week.`);
}

/** Lifting does not keep the legs ready for impact, nor running the body ready for load. */
export function fromTimeAwayFrom(
  type: Session['type'],
  { sessions }: Trainee,
  day: Day,
): Stance | undefined {
  const ofType = sessions.filter((session) => session.type === type);
  const timeOff = timeOffBefore(ofType, day);
  if (timeOff?.effect !== 'conservative') return undefined;
  const missing = type === 'run' ? 'a run' : 'lifting';
  return conservative(
    `First week back after ${timeOff.days} days without ${missing}, so you ease in.`,
  );
}

function fromPause(trainee: Trainee, day: Day): Stance | undefined {
  const pause = pauseToComeBackFrom(trainee, day);
  if (!pause) return undefined;
  return pause.cause === 'illness'
    ? conservative('First session back after illness, so you ease in.')
    : noIncrease('First session back after travel, so nothing goes up until the next.');
}

function fromReadiness(readiness: Readiness | null): Stance {
  if (!readiness) return { kind: 'hold', reason: NO_CHECK_IN };
  const opening = `Readiness ${scoreText(readiness)}`;
  return readiness.level === 'Good'
    ? { kind: 'progress', reason: opening }
    : { kind: 'hold', reason: `${opening}. Progress takes ${GOOD_READINESS} or more.` };
}
