import { sameLiftAs } from '../names/matchCatalog';
import { SAME_LIFTS } from '../names/sameLifts';
import { hevyCsv, imported } from './fixtures';

test.each([
  ['Squat (Barbell)', 'back-squat'],
  ['barbell bench press', 'bench-press'],
  ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
  ['Pull-ups', 'pull-up'],
  ['Levantamento Terra (Barra)', 'deadlift'],
  ['Press de Hombros  (Mancuerna)', 'dumbbell-shoulder-press'],
])('%s is our %s', (name, id) => {
  expect(sameLiftAs(name).id).toBe(id);
});

test.each([
  'Squat',
  'Bench Press (Smith Machine)',
  'Bench Press - Close Grip (Barbell)',
  'Pull Up (Assisted)',
  'Lateral Raise (Cable)',
])('%s is not guessed at', (name) => {
  expect(sameLiftAs(name)).toBeUndefined();
});

test('every name in the table leads to the catalog lift that it is listed under', () => {
  const astray = Object.entries(SAME_LIFTS).flatMap(([id, names]) =>
    names.split(';').filter((name) => sameLiftAs(name)?.id !== id),
  );
  expect(astray).toEqual([]);
});

const ZOTTMAN = hevyCsv(
  {},
  { exercise_title: 'Zottman Curl (Dumbbell)' },
  { exercise_title: 'zottman curl (dumbbell)' },
);

test('the preview lists an unmatched name once, with its sets', async () => {
  const { preview } = await imported(ZOTTMAN);
  expect(preview.unmatched).toMatchObject([{ name: 'Zottman Curl (Dumbbell)', sets: 2 }]);
});

test('an unmatched name becomes an own exercise, saved before its session', async () => {
  const { entries, lifts } = await imported(ZOTTMAN);
  expect(entries[0]).toMatchObject({
    kind: 'ownExercise',
    body: { id: lifts[1].exerciseId, pattern: 'pull', resistance: 'dumbbell' },
  });
});

test('a name matched by hand makes no own exercise', async () => {
  const matches = new Map([['Zottman Curl (Dumbbell)', 'dumbbell-curl']]);
  const { lifts, ownExercises } = await imported(ZOTTMAN, { matches });
  expect(lifts[1].exerciseId).toBe('dumbbell-curl');
  expect(ownExercises).toEqual([]);
});
