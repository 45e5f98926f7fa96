import type { Answers } from './answer';
import { NOT_SURE } from './unsure';
import { nextUp } from './upcoming';
import { onDay, sentences } from './wording';

const WHAT_I_KNOW =
  'Ask me about today’s session, your plan, swaps, form, paces, recovery, or your history and records.';

export const OTHER: Answers = {
  greeting: `Hello! ${WHAT_I_KNOW}`,
  thanks: 'I’m here whenever you need me.',
  celebrate: (asked) => {
    const next = nextUp(asked);
    return {
      text: sentences(
        'Good to hear. Eat and sleep well, and it will stick',
        next && `Next on your plan is ${next.prescription.title}, ${onDay(next.day, asked.today)}`,
      ),
    };
  },
  who: `I’m Plimsoll’s automated coach, not a person. I answer from your own training, by the same rules as Today. ${WHAT_I_KNOW}`,
  complaint:
    'Sorry that I missed. Try one short question that names the lift, run or day that you mean.',
  unclear: NOT_SURE,
  offTopic: `That’s outside what I know: I only cover your training. ${WHAT_I_KNOW}`,
};
