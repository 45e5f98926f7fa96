import { describeSets } from '../exerciseWords';

const set = (loadKg, reps) => ({ loadKg, reps });
const hold = (loadKg, seconds) => ({ loadKg, reps: 0, seconds });

test.each([
  ['80 kg × 5, 5 · 11.25 kg × 4', [set(80, 5), set(80, 5), set(11.25, 4)]],
  ['12, 10 reps', [set(0, 12), set(0, 10)]],
  ['1 rep', [set(0, 1)]],
  ['30, 25 s', [hold(0, 30), hold(0, 25)]],
  ['24 kg × 40 s', [hold(24, 40)]],
])('logged sets read as %s', (words, sets) => {
  expect(describeSets(sets, 'kg')).toBe(words);
});
