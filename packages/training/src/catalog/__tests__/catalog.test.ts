import { CATALOG, canEquip, exerciseById, stressOverlap } from '..';
import { BODY_AREAS, PATTERNS } from '../../model';

const ids = CATALOG.map((exercise) => exercise.id);

test('no two exercises share an id or a name', () => {
  expect(new Set(ids).size).toBe(CATALOG.length);
  expect(new Set(CATALOG.map((exercise) => exercise.name)).size).toBe(CATALOG.length);
});

test('every exercise tells me how to set up, what to do and what to avoid', () => {
  const bare = CATALOG.filter(
    ({ setup, cues, mistakes }) => !setup || cues.length < 3 || mistakes.length < 2,
  );
  expect(bare).toEqual([]);
});

test('every alternative and harder variation is another exercise in the catalog', () => {
  const broken = CATALOG.flatMap(({ id, alternatives, harder }) =>
    [...alternatives, ...(harder ? [harder] : [])].filter(
      (other) => other === id || !ids.includes(other),
    ),
  );
  expect(broken).toEqual([]);
});

test('every exercise has an alternative that needs no equipment', () => {
  const stranded = CATALOG.filter(
    ({ alternatives }) => !alternatives.some((id) => canEquip(exerciseById(id), [])),
  );
  expect(stranded).toEqual([]);
});

test('all six patterns can be trained with no equipment', () => {
  const patterns = CATALOG.filter((exercise) => canEquip(exercise, [])).map(
    ({ pattern }) => pattern,
  );
  expect(new Set(patterns)).toEqual(new Set(PATTERNS));
});

test('with a sore knee and no equipment, back squat becomes a glute bridge', () => {
  const swap = exerciseById('back-squat')
    .alternatives.map((id) => exerciseById(id))
    .find((exercise) => canEquip(exercise, []) && stressOverlap(exercise, ['knee']).length === 0);
  expect(swap.id).toBe('glute-bridge');
});

test('something is left with every limitation and no equipment', () => {
  const left = CATALOG.filter(
    (exercise) => canEquip(exercise, []) && stressOverlap(exercise, BODY_AREAS).length === 0,
  );
  expect(left.map(({ id }) => id)).toEqual(['prone-w-raise', 'braced-march', 'dead-bug']);
});

test('my own exercise is found by its id', () => {
  const sled = {
    id: 'own-1',
    name: 'Sled push',
    pattern: 'carry',
    resistance: 'stack',
    measure: 'seconds',
    perSide: false,
  };
  expect(exerciseById('own-1', [sled])).toMatchObject({ name: 'Sled push', cues: [] });
});

test('an exercise that has not synced yet shows as unknown', () => {
  expect(exerciseById('own-2')).toMatchObject({ id: 'own-2', name: 'Unknown exercise' });
});
