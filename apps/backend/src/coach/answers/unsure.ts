import { capitalised, type CoachTopic } from '@plimsoll/training';

import { EXAMPLES } from '../understanding/examples';
import type { Meaning } from '../understanding/understand';
import type { Answer } from './answer';

/** For the topics whose examples name some lift, day or ailment that the trainee never did. */
const GENERAL_QUESTIONS: Partial<Record<CoachTopic, string>> = {
  medical: 'I have a medical question',
  pain: 'Something hurts',
  today: 'What’s today’s session?',
  why: 'Why are today’s numbers what they are?',
  schedule: 'Can I move my next session?',
  swap: 'Swap an exercise',
  form: 'How do I do an exercise properly?',
  records: 'What are my records?',
};

/** An intent's first example is its plainest. */
function asQuestion({ topic, intent }: Meaning): string {
  const example =
    EXAMPLES.find((each) => each.topic === topic && each.intent === intent)?.text ?? '';
  return GENERAL_QUESTIONS[topic] ?? `${capitalised(example)}?`;
}

export const NOT_SURE = 'I’m not sure what you mean.';

export function unsure(guesses: readonly Meaning[]): Answer {
  return {
    text: `${NOT_SURE} My best guesses are below: pick one, or put it another way.`,
    suggestions: guesses.map(asQuestion),
  };
}
