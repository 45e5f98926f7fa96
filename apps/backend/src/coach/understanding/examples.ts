import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COACH_TOPICS, type CoachTopic } from '@plimsoll/training';

export interface Example {
  text: string;
  topic: CoachTopic;
  /** The finer question within the topic. */
  intent: string;
}

/** A topic's file has a `# intent` line, and under it one model-labelled message a line. */
function examplesOf(topic: CoachTopic): Example[] {
  const file = readFileSync(path.join(__dirname, '../examples', `${topic}.txt`), 'utf8');
  return file.split(/^# /m).flatMap((section) => {
    const [intent = '', ...texts] = section.trim().split(/\r?\n/);
    return texts.map((text) => ({ text, topic, intent }));
  });
}

export const EXAMPLES = COACH_TOPICS.flatMap(examplesOf);
