import { groupBy } from '@plimsoll/training';

import { trainClassifier } from './classifier';
import { CHATTY_EXAMPLES, EXAMPLES, type Example } from './examples';
import { featuresOf } from './features';
import { once } from './once';
import { mend } from './vocabulary';

function classifierOf<Key extends 'topic' | 'intent'>(key: Key, examples: readonly Example[]) {
  return once(() =>
    trainClassifier(
      examples.map((example) => ({
        features: featuresOf(mend(example.text)),
        label: example[key],
      })),
    ),
  );
}

/** Training it is slow enough to notice, so a server calls this before it listens. */
export const topicClassifier = classifierOf('topic', [...EXAMPLES, ...CHATTY_EXAMPLES]);

export const INTENT_CLASSIFIERS = new Map(
  [...groupBy(EXAMPLES, ({ topic }) => topic)].map(([topic, examples]) => [
    topic,
    classifierOf('intent', examples),
  ]),
);
