import { exerciseById } from '../../catalog';
import { DEFAULT_WEIGHTS } from '../../model';
import { fromKg, toKg } from '../../units';
import {
  estimatedOneRepMax,
  loadableWeights,
  loadAfterFirstSet,
  platesPerSide,
  warmupSets,
} from '..';

const { kg, lb } = DEFAULT_WEIGHTS;
const squat = exerciseById('back-squat');
const fewPlates = {
  ...kg,
  plates: [
    { weight: 15, pairs: 1 },
    { weight: 10, pairs: 2 },
  ],
};

describe('one-rep max', () => {
  test('100 kg × 5 estimates 116.7 kg', () => {
    expect(estimatedOneRepMax(100, 5)).toBeCloseTo(116.7, 1);
  });

  test('a failed lift estimates nothing', () => {
    expect(estimatedOneRepMax(140, 0)).toBe(0);
  });

  test.each([
    [2, 95],
    [3, 93],
    [5, 87],
    [8, 80],
    [10, 75],
    [12, 70],
  ])('%i reps are within 2.5 points of the usual %i%% of a max', (reps, percent) => {
    expect(Math.abs(100 / estimatedOneRepMax(1, reps) - percent)).toBeLessThan(2.5);
  });
});

describe('plates per side', () => {
  test('the heaviest plates go on first', () => {
    expect(platesPerSide(112.5, kg)).toEqual([20, 20, 5, 1.25]);
  });

  test('the empty bar takes none', () => {
    expect(platesPerSide(20, kg)).toEqual([]);
  });

  test('pound plates are given in pounds', () => {
    expect(platesPerSide(toKg(145, 'lb'), lb)).toEqual([45, 5]);
  });

  test('two 10s are found where starting with the 15 leads nowhere', () => {
    expect(platesPerSide(60, fewPlates)).toEqual([10, 10]);
  });

  test('a load that the plates cannot make has none', () => {
    expect(platesPerSide(61, kg)).toBeNull();
  });

  test('no load uses more pairs than are owned', () => {
    expect(loadableWeights(squat, fewPlates)).toEqual([20, 40, 50, 60, 70, 90]);
  });
});

describe('the first set of a new lift', () => {
  test('100 kg × 5 sets the rest at 87.5 kg', () => {
    expect(loadAfterFirstSet(squat, { loadKg: 100, reps: 5 }, kg)).toBe(87.5);
  });

  test('225 lb × 5 sets the rest at 195 lb', () => {
    expect(fromKg(loadAfterFirstSet(squat, { loadKg: toKg(225, 'lb'), reps: 5 }, lb), 'lb')).toBe(
      195,
    );
  });

  test('a miss sets nothing', () => {
    expect(loadAfterFirstSet(squat, { loadKg: 140, reps: 0 }, kg)).toBeUndefined();
  });

  test('a bar lighter than the one listed is not doubled', () => {
    expect(loadAfterFirstSet(squat, { loadKg: 10, reps: 8 }, kg)).toBe(10);
  });
});

describe('warm-up sets', () => {
  const warmupsFor = (id, loadKg) =>
    warmupSets(exerciseById(id), { sets: 3, reps: 5, restSec: 180, loadKg }, kg).map(
      (set) => `${set.loadKg} × ${set.reps}`,
    );

  test('a heavy squat climbs from the empty bar', () => {
    expect(warmupsFor('back-squat', 140)).toEqual(['20 × 8', '70 × 5', '100 × 3', '120 × 2']);
  });

  test('a lighter one takes fewer', () => {
    expect(warmupsFor('back-squat', 60)).toEqual(['20 × 8', '40 × 3']);
  });

  test.each([
    ['the empty bar', 'back-squat', 20],
    ['a load yet to be found', 'back-squat', undefined],
    ['a curl', 'dumbbell-curl', 20],
    ['a push-up', 'push-up', 0],
  ])('%s needs none', (_, id, loadKg) => {
    expect(warmupsFor(id, loadKg)).toEqual([]);
  });
});
