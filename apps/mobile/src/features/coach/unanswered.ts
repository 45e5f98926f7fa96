import { EMERGENCY_ADVICE, emergencyIn, URGENT_CARE_LINE } from '@plimsoll/training';

import { isApiError, NeedsConnectionError } from '../../api/errors';

/** What stands in for a reply while there is none. Emergency advice never waits for the server. */
export function unansweredText(text: string, failure: Error | null): string | undefined {
  // These two refusals bring their own advice, from a server that knows more wordings.
  if (isApiError(failure, 'coach_limit')) return failure.message;
  if (isApiError(failure, 'membership_required')) return failure.message;

  const emergency = emergencyIn(text);
  const advice = emergency && EMERGENCY_ADVICE[emergency];
  if (!failure) return advice;

  const cause =
    failure instanceof NeedsConnectionError
      ? 'Needs connection. Your message is kept below, to send again.'
      : failure.message;
  return [advice, cause, URGENT_CARE_LINE].filter(Boolean).join('\n\n');
}
