import fc from 'fast-check';

import { fixesOf, parkLoop, withDrift } from '../../../../../dev/routes';
import { activeSeconds, isPaused, paused, resumed } from '../../units';
import {
  currentPace,
  gpsQuality,
  NEW_TRACK,
  pauseIfIdle,
  recordFixes,
  summariseRun,
  trackMetres,
  type Fix,
  type TrackedRun,
} from '..';

const MINUTE = 60_000;
const STARTED: TrackedRun = { startedAt: 0, pauses: [], track: NEW_TRACK };
const kilometre = fixesOf({ metres: 1000 });

function record(batches: Fix[][], from = STARTED, now = Infinity) {
  const points = [];
  let run = from;
  for (const batch of batches) {
    const update = recordFixes(run, batch, now);
    run = JSON.parse(JSON.stringify(update.run));
    points.push(...update.points);
  }
  return { run, ...summariseRun(run, points) };
}

const pausedForThreeMinutes = (run: TrackedRun) => resumed(paused(run, 5 * MINUTE), 8 * MINUTE);

describe('batches', () => {
  test('a run saved and restored between batches of any size is the same run', () => {
    const fixes = withDrift(fixesOf({ metres: 1200, course: parkLoop(1) }), 1);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 90 }), (size) => {
        const batches = fixes.flatMap((_, i) => (i % size ? [] : [fixes.slice(i, i + size)]));
        expect(record(batches)).toEqual(record([fixes]));
      }),
      { seed: 1, numRuns: 15 },
    );
  });

  test('a batch delivered twice counts once', () => {
    expect(record([kilometre, kilometre]).distanceKm).toBe(1);
  });

  test('a batch in reverse order measures the same', () => {
    expect(record([[...kilometre].reverse()]).distanceKm).toBe(1);
  });

  test('a batch overtaken by a later one adds nothing', () => {
    const batches = [[0, 100], [150, 200], [100, 150], [200]].map((range) =>
      kilometre.slice(...range),
    );
    expect(record(batches).distanceKm).toBe(1);
  });

  test('a fix cached before Start adds nothing', () => {
    const cached = fixesOf({ metres: 0, fromM: -400, startAt: -5 * MINUTE });
    expect(record([cached, kilometre]).distanceKm).toBe(1);
  });

  test('a fix dated an hour ahead does not block the ones after it', () => {
    const ahead = { ...kilometre[100], t: 60 * MINUTE };
    const batches = [kilometre.slice(0, 100), [ahead], kilometre.slice(101)];
    expect(record(batches, STARTED, 5 * MINUTE).distanceKm).toBe(1);
  });

  test('the saved state is under 1,000 characters after an hour', () => {
    const { run } = record([withDrift(fixesOf({ metres: 12_000 }), 1)]);
    expect(JSON.stringify(run).length).toBeLessThan(1000);
  });
});

describe('pauses', () => {
  const walk = fixesOf({ metres: 300, fromM: 1000, secPerKm: 600, startAt: 5 * MINUTE });
  const second = fixesOf({ metres: 1000, fromM: 1300, startAt: 8 * MINUTE });

  test('ground covered in a pause is neither counted nor drawn', () => {
    const run = record([kilometre, walk, second], pausedForThreeMinutes(STARTED));
    expect([run.distanceKm, run.stretches.length]).toEqual([2, 2]);
  });

  test('fixes from before a pause still count when they arrive after the resume', () => {
    const { run } = record([kilometre.slice(0, 100)]);
    const late = [...kilometre.slice(100), ...walk, ...second];
    expect(trackMetres(record([late], pausedForThreeMinutes(run)).run.track)).toBeCloseTo(2000);
  });

  test('five minutes, a pause and five more show ten on the clock', () => {
    expect(activeSeconds(pausedForThreeMinutes(STARTED), 13 * MINUTE)).toBe(600);
  });

  test('pausing twice keeps the first pause', () => {
    const run = paused(paused(STARTED, MINUTE), 2 * MINUTE);
    expect(activeSeconds(run, 3 * MINUTE)).toBe(60);
  });
});

describe('auto-pause', () => {
  const thenStanding = (minutes: number) =>
    record([fixesOf({ metres: 1000, stop: { atM: 1000, seconds: minutes * 60 } })]).run;

  test('29 minutes without movement do not pause the run', () => {
    expect(isPaused(thenStanding(29))).toBe(false);
  });

  test('30 minutes without movement stop the clock at the last movement', () => {
    expect(Math.round(activeSeconds(thenStanding(30), 99 * MINUTE) / 60)).toBe(5);
  });

  test('a run left open overnight is not joined to where the phone wakes up', () => {
    const morning = fixesOf({ metres: 100, fromM: 9000, startAt: 600 * MINUTE });
    expect(record([kilometre, morning]).distanceKm).toBe(1);
  });

  test('resuming gives another 30 minutes', () => {
    const run = resumed(thenStanding(30), 40 * MINUTE);
    expect(isPaused(pauseIfIdle(run, 69 * MINUTE))).toBe(false);
  });

  test('a treadmill run never pauses itself', () => {
    expect(isPaused(pauseIfIdle(STARTED, 120 * MINUTE))).toBe(false);
  });
});

describe('readouts', () => {
  test('current pace follows a change of pace within a minute', () => {
    const faster = fixesOf({ metres: 250, fromM: 1000, secPerKm: 240, startAt: 5 * MINUTE });
    expect(currentPace(record([kilometre, faster]).run, 6 * MINUTE)).toBeCloseTo(240, 0);
  });

  test('there is no current pace after a minute of standing', () => {
    expect(currentPace(record([kilometre]).run, 6 * MINUTE)).toBeNull();
  });

  test.each([
    ['searching', 65, 5],
    ['good', 5, 5],
    ['weak', 25, 5],
    ['lost', 5, 6],
  ])('GPS is %s with %i m fixes until minute 5, seen in minute %i', (quality, accuracy, minute) => {
    const { run } = record([fixesOf({ metres: 1000, accuracy })]);
    expect(gpsQuality(run.track.lastFix, minute * MINUTE)).toBe(quality);
  });
});
