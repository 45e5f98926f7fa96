import { groupBy } from '@plimsoll/training';

import { trainClassifier } from './classifier';
import { CHATTY_EXAMPLES, EXAMPLES } from './examples';
import { featuresOf } from './features';
import { once } from './once';
import { mend } from './vocabulary';

/** One for the topic, and one for each topic's intents. Training them takes about a second. */
export const trainedClassifiers = once(() => {
  const studied = [...EXAMPLES, ...CHATTY_EXAMPLES].map((example) => ({
    ...example,
    features: featuresOf(mend(example.text)),
  }));
  return {
    rankTopics: trainClassifier(studied.map(({ features, topic }) => ({ features, label: topic }))),
    intentRankers: new Map(
      [...groupBy(studied, ({ topic }) => topic)].map(([topic, examples]) => [
        topic,
        trainClassifier(examples.map(({ features, intent }) => ({ features, label: intent }))),
      ]),
    ),
  };
});
