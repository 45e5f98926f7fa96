import { CATALOG, OTHER_NAMES } from '@plimsoll/training';

import { EXAMPLES } from './examples';
import { spellerFor } from './spelling';
import { SYNONYMS } from './synonyms';

/** A message in plain words, with each typo mended to the nearest word that the coach knows. */
export const mend = spellerFor([
  ...EXAMPLES.map(({ text }) => text),
  ...Object.values(SYNONYMS),
  ...CATALOG.map(({ name }) => name),
  ...Object.values(OTHER_NAMES).flat(),
]);
