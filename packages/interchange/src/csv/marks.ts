import { oncePerText, plainWords } from '../words';

export type Mark = 'work' | 'warmup' | 'failure' | 'rest' | 'note' | 'unknown';

/** For a set, Strong writes its number or a letter, and Hevy writes a word. */
const MARKS: [Mark, RegExp][] = [
  ['work', /^([\d ]*|d|normal|drop ?set)$/],
  ['warmup', /^(w|warm ?up)$/],
  ['failure', /^(f|failure)$/],
  ['rest', /rest|repos|ruhe|pause|descanso|timer/],
  ['note', /^(notes?|notiz|notas?|skipped)$/],
];

export const readMark = oncePerText((text): Mark => {
  const words = plainWords(text);
  return MARKS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'unknown';
});
