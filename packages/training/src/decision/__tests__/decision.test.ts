import { NORMAL_CHECK_IN, readinessOn, readinessScore } from '..';
import {
  aCheckIn,
  aLift,
  anItem,
  aPlannedRef,
  aTrainee,
  CONSERVATIVE,
  TODAY,
  trained,
  workout,
} from './scenes';

const BENCH = [anItem('bench-press')];
const benched = (daysAgo, set = {}, overrides = {}) =>
  trained(daysAgo, [aLift('bench-press', set)], overrides);
const bench = (scene = {}) => workout(BENCH, { sessions: [benched(3)], ...scene });
const ring = (readinessScore) => [{ source: 'ring', date: TODAY, readinessScore }];

describe('readiness', () => {
  test('"I feel normal" scores 72', () => {
    expect(readinessScore(NORMAL_CHECK_IN)).toBe(72);
  });

  test("a ring's score is averaged with the check-in's", () => {
    const trainee = aTrainee({ checkIns: [aCheckIn({ date: TODAY })], recovery: ring(50) });
    expect(readinessOn(trainee, TODAY)).toEqual({
      score: 61,
      level: 'Fair',
      checkInScore: 72,
      ringScore: 50,
    });
  });

  test("yesterday's check-in does not count today", () => {
    expect(
      readinessOn(aTrainee({ checkIns: [aCheckIn({ date: '2027-01-10' })] }), TODAY),
    ).toBeNull();
  });
});

describe('Conservative', () => {
  test.each([
    [52, { energy: 2, soreness: 4, stress: 4 }],
    [38, { energy: 1, soreness: 5, stress: 5 }],
  ])('tired, sore and stressed, scoring %i, is low readiness', (score, answers) => {
    const feel = { ...answers, pain: 1, painAreas: ['knee'] };
    expect(readinessScore(feel)).toBe(score);
    expect(bench({ feel }).decision).toMatchObject({
      kind: 'conservative',
      reason: expect.stringContaining(`Low readiness (energy ${feel.energy}/5`),
    });
  });

  test.each([
    [39, 'conservative'],
    [40, 'hold'],
    [69, 'hold'],
    [70, 'progress'],
  ])('a ring score of %i with no check-in is %s', (score, kind) => {
    expect(bench({ feel: null, recovery: ring(score) }).decision).toMatchObject({
      kind,
      reason: expect.stringContaining(`${score} from your ring`),
    });
  });

  test('pain of 4 is Conservative however good the rest is', () => {
    const feel = { energy: 5, soreness: 1, stress: 1, pain: 4, painAreas: ['knee'] };
    expect(bench({ feel }).decision).toMatchObject({
      kind: 'conservative',
      reason: 'Knee pain 4/5, so today is easier.',
    });
  });

  test('going easier takes off a set and 10%, down to a load that the plates make', () => {
    const { decision, lifts } = bench({ choice: { easier: true } });
    expect(decision).toEqual({
      kind: 'conservative',
      reason: 'You asked to go easier today.',
      changes: ['−1 set', '−10% load'],
    });
    expect(lifts[0].target).toMatchObject({ sets: 2, loadKg: 52.5 });
  });

  test('one set with the empty bar stays as it is', () => {
    const scene = { sessions: [benched(3, { loadKg: 20 })], choice: { easier: true } };
    expect(workout([anItem('bench-press', { sets: 1 })], scene).lifts[0].target).toMatchObject({
      sets: 1,
      loadKg: 20,
    });
  });

  test('two easy days running do not compound', () => {
    const sessions = [benched(5), benched(2, { loadKg: 52.5 }, CONSERVATIVE)];
    expect(bench({ sessions, choice: { easier: true } }).lifts[0].target.loadKg).toBe(52.5);
  });

  test('nor do they for a lift only ever trained on easy days', () => {
    const sessions = [benched(2, { loadKg: 50 }, CONSERVATIVE)];
    expect(bench({ sessions, choice: { easier: true } }).lifts[0].target.loadKg).toBe(50);
  });
});

describe('Progress', () => {
  test('every rep at RPE 7 and readiness 80 add 2.5 kg to the bench', () => {
    const { decision, lifts } = bench({ recovery: ring(88) });
    expect(decision).toEqual({
      kind: 'progress',
      reason: 'Readiness 80 with your ring, and last time you hit every rep at RPE 7.',
      changes: ['Bench press +2.5 kg'],
    });
    expect(lifts[0].target).toEqual({ sets: 3, reps: 5, loadKg: 62.5, restSec: 180 });
  });

  test('RPE 8 still earns it', () => {
    expect(bench({ sessions: [benched(3, { rpe: 8 })] }).decision.kind).toBe('progress');
  });

  test.each([
    ['Conservative', CONSERVATIVE],
    ['light-week', { planned: aPlannedRef(4, 1) }],
    ['abandoned', { state: 'abandoned' }],
  ])('a %s session is passed over', (_, passedOver) => {
    const sessions = [benched(5), benched(2, { loadKg: 40, rpe: 10 }, passedOver)];
    expect(bench({ sessions }).lifts[0].target.loadKg).toBe(62.5);
  });

  test('an exercise skipped altogether holds nothing back', () => {
    const sessions = [trained(3, [aLift('bench-press'), { ...aLift('leg-curl'), sets: [] }])];
    expect(bench({ sessions }).decision.kind).toBe('progress');
  });

  test('warm-up sets count for nothing', () => {
    const lift = aLift('bench-press', { sets: 1 });
    const warmup = { reps: 2, loadKg: 20, rpe: 10, warmup: true };
    const sessions = [trained(3, [{ ...lift, sets: [warmup, warmup, ...lift.sets] }])];
    expect(bench({ sessions }).lifts[0].target.loadKg).toBe(62.5);
  });
});

describe('Hold keeps the load and says what would earn Progress', () => {
  const row = aLift('barbell-row');
  const withRows = (sets) => ({ sessions: [trained(3, [aLift('bench-press'), { ...row, sets }])] });

  test.each([
    ['No check-in today', { feel: null }],
    ['Readiness 67. Progress takes 70 or more.', { feel: { energy: 2 } }],
    [
      'Readiness 72, but last time averaged RPE 8.5. Hit every rep at RPE 8 or less to earn Progress.',
      { sessions: [benched(3, { rpe: 8.5 })] },
    ],
    [
      'Readiness 72, but last time has no effort ratings. Rate your sets to earn Progress.',
      { sessions: [benched(3, { rpe: undefined })] },
    ],
    [
      'Readiness 72, but last time you fell short on barbell row. Hit every rep at RPE 8 or less to earn Progress.',
      withRows(aLift('barbell-row', { reps: 4 }).sets),
    ],
    [
      'Readiness 72, but last time you left out sets of barbell row. Finish every set to earn Progress.',
      withRows(row.sets.slice(1)),
    ],
    ['Light week: less work, so that you recover. Progress returns next week.', { week: 4 }],
    [
      'First week back after 7 days off, so nothing goes up until next week.',
      { sessions: [benched(8)] },
    ],
  ])('%s', (reason, scene) => {
    const { decision, lifts } = bench(scene);
    expect(decision).toMatchObject({ kind: 'hold', reason });
    expect(lifts[0].target.loadKg).toBe(60);
  });
});

describe('coming back', () => {
  const afterPause = (cause, until) => ({
    schedule: {
      programId: 'program-1',
      moves: [],
      skipped: [],
      pauses: [{ cause, from: '2027-01-05', until }],
    },
  });

  test.each([
    [6, 'progress'],
    [13, 'hold'],
    [14, 'conservative'],
  ])('after %i days off is %s', (daysOff, kind) => {
    expect(bench({ sessions: [benched(daysOff + 1)] }).decision.kind).toBe(kind);
  });

  test.each([
    [6, 'conservative'],
    [7, 'progress'],
  ])('%i days into the return from a long break is %s', (daysBack, kind) => {
    const sessions = [
      benched(25),
      benched(daysBack, {}, CONSERVATIVE),
      benched(2, {}, CONSERVATIVE),
    ];
    expect(bench({ sessions }).decision.kind).toBe(kind);
  });

  test.each([
    ['illness', 'conservative'],
    ['travel', 'hold'],
  ])('the first session after a short pause for %s is %s', (cause, kind) => {
    expect(bench(afterPause(cause, TODAY)).decision).toMatchObject({
      kind,
      reason: expect.stringContaining(cause),
    });
  });

  test('the second session after a short illness is as usual', () => {
    expect(bench(afterPause('illness', '2027-01-07')).decision.kind).toBe('progress');
  });
});
