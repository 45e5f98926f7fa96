import { CATALOG, OTHER_NAMES } from '@plimsoll/training';

import { EXAMPLES } from './examples';
import { once } from './once';
import { MONTH_WORDS } from './periods';
import { spellerFor } from './spelling';
import { SYNONYMS } from './synonyms';

const speller = once(() =>
  spellerFor([
    ...EXAMPLES.map(({ text }) => text),
    ...Object.values(SYNONYMS),
    ...MONTH_WORDS,
    ...CATALOG.map(({ name }) => name),
    ...Object.values(OTHER_NAMES).flat(),
  ]),
);

/** A message in plain words, with each typo mended to the nearest word that the coach knows. */
export function mend(text: string): string {
  return speller()(text);
}
