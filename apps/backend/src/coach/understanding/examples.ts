import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COACH_TOPICS, type CoachTopic } from '@plimsoll/training';

export interface Example {
  text: string;
  topic: CoachTopic;
  /** The finer question within the topic. */
  intent: string;
}

function read(name: string): string {
  return readFileSync(path.join(__dirname, '../examples', `${name}.txt`), 'utf8');
}

const linesOf = (text: string) => text.trim().split(/\r?\n/);

/** A topic's file has a `# intent` line, and under it one model-labelled message a line. */
function examplesOf(topic: CoachTopic): Example[] {
  return read(topic)
    .split(/^# /m)
    .flatMap((section) => {
      const [intent = '', ...texts] = linesOf(section);
      return texts.map((text) => ({ text, topic, intent }));
    });
}

export const EXAMPLES = COACH_TOPICS.flatMap(examplesOf);

const SMALL_TALK = linesOf(read('smallTalk'));
const CHATTY_ONE_IN = 3;

/** Some examples again, wrapped in small talk, which teaches that rambling points to no topic. */
export const CHATTY_EXAMPLES = EXAMPLES.filter((_, index) => index % CHATTY_ONE_IN === 0).map(
  (example, index) => {
    const before = SMALL_TALK[index % SMALL_TALK.length];
    const after = SMALL_TALK[index % (SMALL_TALK.length - 1)];
    return { ...example, text: `${before}, ${example.text}, ${after}` };
  },
);
