import { groupBy } from '@plimsoll/training';

import type { Features } from './classifier';
import { CATALOG_NAMES, mentionsIn, stemsOf } from './exerciseNames';
import { SYNONYMS } from './synonyms';

// How much each kind of feature counts.
const WORD = 1;
const MEANING = 1.4;
const PAIR = 0.6;

const MEANINGS = groupBy(
  Object.entries(SYNONYMS).flatMap(([name, words]) =>
    stemsOf(words).map((stem) => ({ stem, tag: `@${name}` })),
  ),
  ({ stem }) => stem,
);

/** Found in any long message. Left in, they would vote for the topics with the longest examples. */
const GLUE = new Set(stemsOf('and the a an so just but now really bit like'));

/** Which lift or number is named says nothing about what is asked. */
function termsOf(text: string): string[] {
  const terms = stemsOf(text);
  for (const { start, length } of mentionsIn(terms, CATALOG_NAMES).reverse()) {
    terms.splice(start, length, '@lift');
  }
  return terms
    .filter((term) => term !== '.' && !GLUE.has(term))
    .map((term) => (MEANINGS.has(term) ? term : term.replace(/^[\d.]+/, '@number ')))
    .join(' ')
    .split(' ')
    .filter(Boolean);
}

function neighbours(terms: string[]): string[] {
  return [...terms, '$'].map((term, index) => `${terms[index - 1] ?? '^'} ${term}`);
}

function everyPair(tags: string[]): string[] {
  const sorted = [...new Set(tags)].sort();
  return sorted.flatMap((tag, index) => sorted.slice(index + 1).map((other) => `${tag}+${other}`));
}

/** What the classifier sees of a message: its words, their meanings, and how they pair up. */
export function featuresOf(text: string): Features {
  const terms = termsOf(text);
  const meanings = terms.map((term) => MEANINGS.get(term)?.[0]?.tag ?? term);
  const tags = terms
    .flatMap((term) => MEANINGS.get(term)?.map(({ tag }) => tag) ?? term)
    .filter((term) => term.startsWith('@'));

  const pairs = [...neighbours(terms), ...neighbours(meanings), ...everyPair(tags)];

  const features = new Map<string, number>();
  for (const term of terms) features.set(term, WORD);
  for (const tag of tags.length > 0 ? tags : ['@none']) features.set(tag, MEANING);
  for (const pair of pairs) features.set(pair, PAIR);
  return features;
}
