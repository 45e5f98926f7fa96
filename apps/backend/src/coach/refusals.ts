import { COACH_MESSAGES_A_DAY, formatMinutes, URGENT_CARE_LINE } from '@plimsoll/training';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { HttpError } from '../http/errors';
import { ANSWERS } from './answers';
import { paragraphs } from './answers/wording';
import { understand } from './understanding/understand';

/** A refused message may be an emergency, so the advice comes before the refusal. */
function withCare(text: string, refusal: string): string {
  const { topic, intent } = understand(text);
  const advice = topic === 'emergency' && ANSWERS.emergency[intent];
  return paragraphs(typeof advice === 'string' && advice, refusal, URGENT_CARE_LINE);
}

export function membershipLapsed(text: string): HttpError {
  return new HttpError(
    402,
    'membership_required',
    withCare(text, 'The coach needs an active membership.'),
  );
}

export function limitReached(text: string, resetsAt: Date, now: Date): HttpError {
  const seconds = differenceInSeconds(resetsAt, now, { roundingMethod: 'ceil' });
  const refusal = `You have reached the limit of ${COACH_MESSAGES_A_DAY} messages a day. It resets in ${formatMinutes(Math.max(seconds, 60))}.`;
  return new HttpError(429, 'coach_limit', withCare(text, refusal), seconds);
}
