import type { Exercise, Resistance } from '../model/exercise';

/** What lifters also call an exercise, by its id. */
export const OTHER_NAMES: Readonly<Record<string, readonly string[]>> = {
  'back-squat': ['squat'],
  'bodyweight-squat': ['air squat'],
  'bulgarian-split-squat': ['bss', 'rear foot elevated split squat'],
  'dumbbell-lunge': ['lunge'],
  'single-leg-squat': ['pistol squat'],
  deadlift: ['dl', 'conventional deadlift'],
  'romanian-deadlift': ['rdl'],
  'dumbbell-romanian-deadlift': ['dumbbell rdl'],
  'single-leg-romanian-deadlift': ['single leg rdl'],
  'leg-curl': ['hamstring curl'],
  'back-extension': ['hyperextension'],
  'bench-press': ['bench'],
  'overhead-press': ['ohp', 'military press', 'barbell shoulder press'],
  'dumbbell-shoulder-press': ['dumbbell ohp', 'dumbbell overhead press'],
  'push-up': ['pushup', 'press up'],
  'lateral-raise': ['side raise'],
  'dumbbell-fly': ['chest fly', 'dumbbell flye'],
  'cable-fly': ['cable crossover', 'cable flye'],
  'triceps-pushdown': ['pushdown', 'pressdown'],
  'skull-crusher': ['skullcrusher', 'lying triceps extension'],
  'barbell-row': ['bent over row'],
  'dumbbell-row': ['dumbbell row'],
  'doorframe-row': ['doorframe row'],
  'pull-up': ['pullup'],
  'chin-up': ['chinup'],
  'lat-pulldown': ['pulldown', 'lat pull down'],
  'reverse-fly': ['rear delt fly'],
  'dumbbell-curl': ['biceps curl'],
  'farmer-carry': ['farmers walk'],
};

const RESISTANCE_SHORTHAND: Readonly<Record<Resistance, readonly string[]>> = {
  barbell: ['barbell', 'bb'],
  dumbbell: ['dumbbell', 'db'],
  kettlebell: ['kettlebell', 'kb'],
  stack: ['machine'],
  band: ['band'],
  bodyweight: ['bodyweight', 'bw'],
};

/** Lower-case words, without accents or punctuation. */
function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
  return plain.split(/[\s\-(),./]+/).filter(Boolean);
}

function singular(word: string): string {
  return word.length > 2 ? word.replace(/([^s])s$/, '$1') : word;
}

/** Doubled letters are the usual slip: `dumbell`, `barbel`. Shorthand such as `bb` keeps them. */
function undoubled(word: string): string {
  return word.length > 3 ? word.replace(/(.)\1/g, '$1') : word;
}

/** Each word alone and run into the next, so that `pushup` finds `Pike push-up`. */
function spellingsIn(text: string): string[] {
  return wordsOf(text).flatMap((word, index, words) => [word, word + (words[index + 1] ?? '')]);
}

function namesOf(exercise: Exercise): string[] {
  return [exercise.name, ...(OTHER_NAMES[exercise.id] ?? [])];
}

/**
 * Finds exercises where each typed word starts a word of a name, the equipment or a muscle. Whole
 * names come first, then matches by name, then the rest.
 */
export function searchExercises(query: string, exercises: readonly Exercise[]): Exercise[] {
  const typed = wordsOf(query).map(singular);
  const isTyped = (name: string) => wordsOf(name).map(singular).join(' ') === typed.join(' ');
  const matches = (texts: readonly string[]) => {
    const words = texts.flatMap(spellingsIn).flatMap((word) => [word, undoubled(word)]);
    return typed.every((start) => words.some((word) => word.startsWith(undoubled(start))));
  };
  const labelsOf = (exercise: Exercise) => [
    ...namesOf(exercise),
    ...RESISTANCE_SHORTHAND[exercise.resistance],
  ];

  const found = exercises.filter((exercise) =>
    matches([...labelsOf(exercise), ...exercise.muscles]),
  );
  const byName = found.filter((exercise) => matches(labelsOf(exercise)));
  const byWholeName = byName.filter((exercise) => namesOf(exercise).some(isTyped));
  return [...new Set([...byWholeName, ...byName, ...found])];
}
