import { DEFAULT_WEIGHTS, weightsOwnedSchema } from '@plimsoll/training';

import { isStandardSet, withPairsAdded } from '../weights/weightChanges';
import { oneWeightSchema, rangeSchema } from '../weights/weightFields';

const range = (lightest, heaviest, step) => rangeSchema.safeParse({ lightest, heaviest, step });

test('a range takes decimal commas', () => {
  expect(range('2,5', '10', '2,5').data).toEqual([2.5, 5, 7.5, 10]);
});

test('a range ends on its heaviest weight, even after a short step', () => {
  expect(range('5', '24', '5').data).toEqual([5, 10, 15, 20, 24]);
});

test('a range has no stray decimals and no weight twice', () => {
  expect(range('1.1', '4.4', '1.1').data).toEqual([1.1, 2.2, 3.3, 4.4]);
});

test('a range that runs backwards is refused at its heaviest weight', () => {
  expect(range('20', '10', '2').error.issues).toMatchObject([
    { path: ['heaviest'], message: 'This is under the lightest' },
  ]);
});

test.each(['', 'heavy', '0', '251'])('“%s” is no weight', (weight) => {
  const [issue] = oneWeightSchema.safeParse({ weight }).error.issues;
  expect(issue.message).toBe('Enter a weight from 0.25 to 250');
});

test('taking away the last pair drops that plate', () => {
  const { plates } = withPairsAdded(DEFAULT_WEIGHTS.kg, 1.25, -2);
  expect(plates.map(({ weight }) => weight)).toEqual([20, 10, 5, 2.5]);
});

test('a set that is changed and changed back is standard again', () => {
  const changed = withPairsAdded(DEFAULT_WEIGHTS.kg, 15, 1);
  expect(isStandardSet(changed)).toBe(false);
  expect(isStandardSet(withPairsAdded(changed, 15, -1))).toBe(true);
});

test('a thirteenth pair of one plate is refused', () => {
  const [issue] = weightsOwnedSchema.safeParse(withPairsAdded(DEFAULT_WEIGHTS.kg, 25, 13)).error
    .issues;
  expect(issue.message).toBe('List at most 12 pairs of one plate');
});
