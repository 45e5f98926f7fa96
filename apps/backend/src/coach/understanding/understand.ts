import { emergencyIn, withoutHarmlessPhrases, type CoachTopic } from '@plimsoll/training';

import type { Features } from './classifier';
import { INTENT_CLASSIFIERS, topicClassifier } from './classifiers';
import { featuresOf } from './features';
import { mend } from './vocabulary';

/** A missed emergency costs far more than a false alarm, so it need not be the likeliest topic. */
const EMERGENCY_CHANCE = 0.12;
const SURE_CHANCE = 0.35;
const GUESSES = 3;

export interface Meaning {
  topic: CoachTopic;
  intent: string;
}

export interface Reading extends Meaning {
  /** The message in plain words, with typos mended. */
  words: string;
  sure: boolean;
  guesses: Meaning[];
}

function meaningIn(topic: CoachTopic, features: Features): Meaning {
  const rankIntents = INTENT_CLASSIFIERS.get(topic)?.();
  return { topic, intent: rankIntents?.(features)[0]?.label ?? '' };
}

/** The rules come first. The classifier catches wording that they don't know. */
function emergencyOf(text: string, words: string): (Meaning & { sure: boolean }) | undefined {
  const kind = emergencyIn(text) ?? emergencyIn(words);
  if (kind) return { topic: 'emergency', intent: kind, sure: true };

  const rankTopics = topicClassifier();
  const features = featuresOf(withoutHarmlessPhrases(words));
  const likely = rankTopics(features).some(
    ({ label, chance }) => label === 'emergency' && chance >= EMERGENCY_CHANCE,
  );
  return likely ? { ...meaningIn('emergency', features), sure: false } : undefined;
}

export function understand(text: string): Reading {
  const words = mend(text);
  const emergency = emergencyOf(text, words);
  if (emergency) return { ...emergency, words, guesses: [] };

  const rankTopics = topicClassifier();
  const features = featuresOf(words);
  const topics = rankTopics(features).filter(({ label }) => label !== 'emergency');
  const [{ label, chance } = { label: 'other' as const, chance: 0 }] = topics;
  const guesses = topics
    .filter((topic) => topic.label !== 'other')
    .slice(0, GUESSES)
    .map((topic) => meaningIn(topic.label, features));

  const meaning = meaningIn(label, features);
  return {
    ...meaning,
    words,
    guesses,
    sure: chance >= SURE_CHANCE && meaning.intent !== 'unclear',
  };
}
