import { CATALOG_BY_ID, type Exercise } from '@plimsoll/training';

import { plainWords } from '../words';
import { SAME_LIFTS } from './sameLifts';

/** The same for `Bench Press (Barbell)` and `barbell bench press`, and for `Dip` and `Dips`. */
function wordSetOf(name: string): string {
  const words = plainWords(name).split(' ');
  return words
    .map((word) => word.replace(/s$/, ''))
    .sort()
    .join(' ');
}

const BY_WORD_SET = new Map(
  Object.entries(SAME_LIFTS).flatMap(([id, names]) =>
    names.split(';').map((name) => [wordSetOf(name), CATALOG_BY_ID.get(id)] as const),
  ),
);

export function catalogExercise(id: string): Exercise | undefined {
  return CATALOG_BY_ID.get(id.toLowerCase());
}

export function sameLiftAs(name: string): Exercise | undefined {
  return BY_WORD_SET.get(wordSetOf(name));
}
