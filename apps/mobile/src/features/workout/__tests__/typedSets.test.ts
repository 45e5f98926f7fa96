import { exerciseById } from '@plimsoll/training';

import { isLikelyTypo } from '../likelyTypo';
import { setFieldsOf, setFieldsSchema } from '../setFields';

function read(load, amount, { id = 'back-squat', unit = 'kg', shownKg } = {}) {
  const { data, error } = setFieldsSchema(exerciseById(id), unit, shownKg).safeParse({
    load,
    amount,
  });
  return data ?? error.issues[0].message;
}

test.each([
  ['42,5', 42.5],
  ['11.25', 11.25],
  [' 60 ', 60],
  ['0', 0],
])('a load typed as "%s" is %d kg', (typed, loadKg) => {
  expect(read(typed, '8')).toEqual({ loadKg, reps: 8 });
});

test.each([
  ['', '5', 'Enter the load, such as 42.5'],
  ['4.2.5', '5', 'Enter the load, such as 42.5'],
  ['1200', '5', 'Enter a load under 1,000 kg'],
  ['60', '', 'Enter the reps as a whole number'],
  ['60', '5.5', 'Enter the reps as a whole number'],
  ['60', '5000', 'Enter at most 1,000 reps'],
])('"%s" × "%s" is refused with: %s', (load, reps, message) => {
  expect(read(load, reps)).toBe(message);
});

test('a push-up needs no load typed', () => {
  expect(read('', '12', { id: 'push-up' })).toEqual({ loadKg: 0, reps: 12 });
});

test('a plank is logged in seconds', () => {
  expect(read('0', '45', { id: 'plank' })).toEqual({ loadKg: 0, reps: 0, seconds: 45 });
});

test('135 lb is still 135 lb after ten saves', () => {
  let load = '135';
  for (let save = 0; save < 10; save++)
    load = setFieldsOf(read(load, '5', { unit: 'lb' }), 'lb').load;
  expect(load).toBe('135');
});

test('60 kg that is shown in pounds and left alone stays 60 kg', () => {
  expect(read('132.277', '5', { unit: 'lb', shownKg: 60 }).loadKg).toBe(60);
});

test.each([
  [800, 5, 80, true],
  [80, 55, 80, true],
  [800, 5, undefined, true],
  [100, 5, 80, false],
  [40, 5, 20, false],
  [180, 5, undefined, false],
])(
  '%d kg × %d where %s kg × 5 was expected is a likely typo: %s',
  (loadKg, reps, expectedKg, is) => {
    expect(isLikelyTypo({ loadKg, reps }, { loadKg: expectedKg, reps: 5 }, 'barbell')).toBe(is);
  },
);
