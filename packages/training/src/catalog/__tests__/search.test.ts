import { CATALOG, searchExercises } from '..';

test.each([
  ['rdl', 'romanian-deadlift'],
  ['OHP', 'overhead-press'],
  ['db bench', 'dumbbell-bench-press'],
  ['kb swing', 'kettlebell-swing'],
  ['push ups', 'push-up'],
  ['pullups', 'pull-up'],
  ['dumbell curl', 'dumbbell-curl'],
  ['lat pull', 'lat-pulldown'],
  ['farmer’s walk', 'farmer-carry'],
  ['Bench Press (Barbell)', 'bench-press'],
])('typing "%s" finds %s first', (query, id) => {
  expect(searchExercises(query, CATALOG)[0].id).toBe(id);
});

test('typing a muscle finds the exercises that train it', () => {
  const found = searchExercises('calves', CATALOG).map(({ id }) => id);
  expect(found).toEqual(['calf-raise', 'machine-calf-raise', 'single-leg-calf-raise']);
});

test('"pushup" finds its variations too', () => {
  const found = searchExercises('pushup', CATALOG).map(({ id }) => id);
  expect(found).toEqual(['push-up', 'incline-push-up', 'decline-push-up', 'pike-push-up']);
});

test('the middle of a word finds nothing', () => {
  expect(searchExercises('quat', CATALOG)).toEqual([]);
});

test('an empty search lists everything', () => {
  expect(searchExercises(' ', CATALOG)).toEqual(CATALOG);
});
