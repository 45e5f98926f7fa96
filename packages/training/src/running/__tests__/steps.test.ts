import fc from 'fast-check';

import {
  advanceSteps,
  FIRST_STEP,
  runSteps,
  stepLength,
  stepStatus,
  stepTitle,
  timedRunSteps,
} from '..';
import { RUN_KINDS, type RunTarget } from '../../model';
import { RUN_WALK_LADDER, runOfDistance } from '../../program';
import { sum } from '../../units';

const EASY_PACE = 360;
const intervals: RunTarget = {
  kind: 'interval',
  distanceKm: 3,
  minutes: 18,
  intervals: { count: 2, fastM: 400, recoveryM: 200 },
};

const listed = (steps, unit = 'km') =>
  steps.map((step) => `${stepTitle(step)}: ${stepLength(step, unit)}`);
const outdoors = (target, unit = 'km') =>
  listed(runSteps({ kind: 'easy', ...target }, EASY_PACE, unit), unit);
const total = (steps) => sum(steps.map(({ amount }) => amount));

describe('the steps of a run', () => {
  test('an easy run eases in and out', () => {
    expect(outdoors({ distanceKm: 5 })).toEqual([
      'Warm up: 500 m',
      'Run easy: 4 km',
      'Cool down: 500 m',
    ]);
  });

  test('a run in miles has its steps in miles', () => {
    expect(outdoors({ distanceKm: 8.047 }, 'mi')).toEqual([
      'Warm up: 0.3 mi',
      'Run easy: 4.4 mi',
      'Cool down: 0.3 mi',
    ]);
  });

  test('intervals recover between repeats', () => {
    expect(outdoors(intervals)).toEqual([
      'Warm up: 900 m',
      'Run fast, 1 of 2: 400 m',
      'Recover: 200 m',
      'Run fast, 2 of 2: 400 m',
      'Cool down: 1.1 km',
    ]);
  });

  test('on a treadmill the same intervals go by the clock', () => {
    expect(listed(timedRunSteps(intervals, EASY_PACE))).toEqual([
      'Warm up: 6:00',
      'Run fast, 1 of 2: 1:50',
      'Recover: 1:10',
      'Run fast, 2 of 2: 1:50',
      'Cool down: 7:10',
    ]);
  });

  test('a run/walk walks between its jogs', () => {
    expect(outdoors({ minutes: 20, runWalk: { jogSec: 300, walkSec: 90 } })).toEqual([
      'Warm up: 4:00',
      'Jog, 1 of 2: 5:00',
      'Walk: 1:30',
      'Jog, 2 of 2: 5:00',
      'Cool down: 4:30',
    ]);
  });

  test('a walk is one step', () => {
    expect(outdoors({ minutes: 20, runWalk: { jogSec: 0, walkSec: 60 } })).toEqual(['Walk: 20:00']);
  });

  test('a short run is made up to 15 minutes with walking', () => {
    expect(outdoors({ distanceKm: 1.5 })).toEqual([
      'Warm up: 3:00',
      'Run easy: 1.5 km',
      'Cool down: 3:00',
    ]);
  });

  test('steps add up to the distance outdoors and to the minutes on a treadmill', () => {
    const metres = fc.integer({ min: 2500, max: 42_000 });
    fc.assert(
      fc.property(fc.constantFrom(...RUN_KINDS), metres, (kind, distanceM) => {
        const target = runOfDistance(kind, distanceM / 1000, EASY_PACE);
        expect(total(runSteps(target, EASY_PACE, 'mi'))).toBe(distanceM);
        expect(total(timedRunSteps(target, EASY_PACE))).toBe(target.minutes * 60);
      }),
      { seed: 1 },
    );
  });

  describe.each([15, 16, 20, 23, 24, 30])('a run/walk of %i minutes', (minutes) => {
    const rungs = RUN_WALK_LADDER.map((runWalk) =>
      timedRunSteps({ kind: 'easy', minutes, runWalk }, EASY_PACE),
    );

    test('takes just that long on every rung', () => {
      expect(new Set(rungs.map(total))).toEqual(new Set([minutes * 60]));
    });

    test('never has less jogging on a higher rung', () => {
      const jogging = rungs.map((steps) => total(steps.filter(({ role }) => role === 'jog')));
      expect(jogging).toEqual([...jogging].sort((a, b) => a - b));
    });
  });
});

describe('progress through the steps', () => {
  const steps = runSteps(intervals, EASY_PACE, 'km');
  const statusAt = (metres: number) =>
    stepStatus(advanceSteps(FIRST_STEP, steps, { metres, seconds: metres / 3 }), steps);

  test('it tells the step, what is left of it and the next', () => {
    expect(statusAt(1000)).toMatchObject({
      step: { role: 'fast' },
      left: 300,
      done: 0.25,
      next: { role: 'recovery' },
    });
  });

  test('a late batch catches up over several steps', () => {
    expect(statusAt(1550)).toMatchObject({ step: { repeat: { number: 2 } }, left: 350 });
  });

  test('no step is left at the target', () => {
    expect(statusAt(3000)).toBeNull();
  });

  test('a distance step starts where the timed step before it ended', () => {
    const short = runSteps({ kind: 'easy', distanceKm: 1.5 }, EASY_PACE, 'km');
    const progress = advanceSteps(FIRST_STEP, short, { metres: 400, seconds: 240 });
    expect(stepStatus(progress, short).left).toBe(1400);
  });
});
