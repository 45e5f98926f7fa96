import {
  MAX_COACH_TEXT,
  planCalendar,
  storableText,
  type CoachReply,
  type CoachTopic,
  type Day,
  type History,
  type Trainee,
} from '@plimsoll/training';

import { ANSWERS } from './answers';
import type { Answer } from './answers/answer';
import { unsure } from './answers/unsure';
import { paragraphs } from './answers/wording';
import type { SessionsWanted } from './trainingRepo';
import { questionFrom, type Question } from './understanding/question';
import { understand } from './understanding/understand';

/** Where the coach looks things up. An emergency is answered without reading anything. */
export interface Sources {
  today: Day;
  readTrainee: () => Promise<Trainee | null>;
  readHistory: (wanted?: SessionsWanted) => Promise<History>;
  /** What the last message asked, for a follow-up to build on. */
  previous?: Question;
}

const NO_PROGRAM =
  'I can’t see a program for you yet. Once you have finished setting up, ask me again.';

const IF_MISREAD = 'If I have misread you and nothing is wrong, ask again in other words.';

export async function replyTo(
  text: string,
  { today, readTrainee, readHistory, previous }: Sources,
): Promise<{ reply: CoachReply; question?: Question }> {
  const asReply = (
    topic: CoachTopic,
    { text, facts = [], actions = [], suggestions = [] }: Answer,
  ): CoachReply => ({
    text: storableText(text.slice(0, MAX_COACH_TEXT)),
    topic,
    urgent: topic === 'emergency',
    day: today,
    facts,
    actions,
    suggestions,
  });

  const reading = understand(text);
  const trainee = reading.topic === 'emergency' ? null : await readTrainee();
  if (!trainee) {
    const fixed = ANSWERS[reading.topic][reading.intent];
    const isHunch = reading.topic === 'emergency' && !reading.sure;
    const text = typeof fixed === 'string' ? paragraphs(fixed, isHunch && IF_MISREAD) : NO_PROGRAM;
    return { reply: asReply(reading.topic, { text }) };
  }

  const question = questionFrom(reading, trainee, today, previous);
  const answerer = question && ANSWERS[question.topic][question.intent];
  if (!question || !answerer) return { reply: asReply(reading.topic, unsure(reading.guesses)) };
  if (typeof answerer === 'string') return { reply: asReply(question.topic, { text: answerer }) };

  const answer = await answerer({
    ...question.details,
    words: reading.words,
    trainee,
    today,
    calendar: planCalendar(trainee, today),
    wholeHistory: readHistory,
  });
  return { reply: asReply(question.topic, answer), question };
}
