import { stem } from 'porter2';

import { CATALOG, OTHER_NAMES, plainWords, type Exercise } from '@plimsoll/training';

/** Loose names. Each stands for every exercise whose name has the words after it. */
const FAMILIES = {
  squat: 'squat',
  rdl: 'romanian deadlift',
  rdls: 'romanian deadlift',
  romanian: 'romanian deadlift',
  bench: 'bench press',
  'chest press': 'chest press',
  'shoulder press': 'shoulder press',
  'floor press': 'floor press',
  'incline press': 'incline press',
  'incline bench': 'incline press',
  'dumbbell bench': 'dumbbell bench',
  'dumbbell press': 'dumbbell press',
  press: 'overhead press',
  row: 'row',
  'cable row': 'cable row',
  'seated row': 'seated row',
  pulldown: 'pulldown',
  'pull down': 'pulldown',
  curl: 'dumbbell curl',
  goblet: 'goblet',
  bulgarian: 'bulgarian',
  sumo: 'sumo',
  thrust: 'thrust',
  'leg raise': 'leg raise',
  'tricep extension': 'triceps extension',
  crunch: 'crunch',
  pallof: 'pallof',
};

const LONGEST_NAME = 6;

export function stemsOf(text: string): string[] {
  return plainWords(text).split(' ').map(stem);
}

/** The exercises that each name can mean, likeliest first. The key is the name's stems. */
export type ExerciseNames = ReadonlyMap<string, readonly Exercise[]>;

export function namesFor(exercises: readonly Exercise[]): ExerciseNames {
  const names = new Map<string, Exercise[]>();
  const add = (name: string, exercise: Exercise) => {
    const key = stemsOf(name).join(' ');
    names.set(key, [...(names.get(key) ?? []), exercise]);
  };

  for (const exercise of exercises) {
    for (const name of [exercise.name, ...(OTHER_NAMES[exercise.id] ?? [])]) add(name, exercise);
  }
  const families = Object.entries(FAMILIES).map(([name, words]) => [name, stemsOf(words)] as const);
  for (const exercise of exercises) {
    const stems = stemsOf(exercise.name);
    for (const [name, words] of families) {
      if (words.every((word) => stems.includes(word))) add(name, exercise);
    }
  }
  return names;
}

export const CATALOG_NAMES = namesFor(CATALOG);

export interface Mention {
  start: number;
  length: number;
  meanings: readonly Exercise[];
}

function longestNameAt(stems: string[], start: number, names: ExerciseNames): Mention | undefined {
  for (let length = Math.min(LONGEST_NAME, stems.length - start); length > 0; length--) {
    const meanings = names.get(stems.slice(start, start + length).join(' '));
    if (meanings) return { start, length, meanings };
  }
  return undefined;
}

/** Each exercise named, in order. "Front squat" is one mention, and not also "squat". */
export function mentionsIn(stems: string[], names: ExerciseNames): Mention[] {
  const mentions: Mention[] = [];
  let start = 0;
  while (start < stems.length) {
    const mention = longestNameAt(stems, start, names);
    if (mention) mentions.push(mention);
    start += mention?.length ?? 1;
  }
  return mentions;
}
