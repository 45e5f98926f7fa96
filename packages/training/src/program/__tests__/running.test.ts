import { someAnswers } from '../../../../../dev/sample/builders';
import { describeWeek, easyPaceSecPerKm, nextRunWalk, runOfDistance } from '..';
import { programFor, runsIn, weeksOf } from './programs';

const RUNNER = {
  goal: 'running',
  weekdays: [1, 2, 4, 6, 7],
  sessionMinutes: 60,
  longRunMinutes: 120,
  weeklyRunKm: 40,
};

const titlesIn = (week, changes) =>
  weeksOf(programFor(changes))[week - 1].map(({ title }) => title);

describe('my week', () => {
  test('at 40 km a week it has intervals, a Sunday long run and one lifting day', () => {
    expect(titlesIn(1, RUNNER)).toEqual([
      'Full body',
      'Easy run',
      'Intervals',
      'Easy run',
      'Long run',
    ]);
  });

  test('my long run grows, and eases off in week 4', () => {
    const long = runsIn(programFor(RUNNER).sessions).filter(({ kind }) => kind === 'long');
    expect(long.map(({ distanceKm }) => distanceKm)).toEqual([
      14, 14.5, 15.1, 11.3, 15.6, 16.2, 16.8, 17.3,
    ]);
  });

  test('the light week has no intervals', () => {
    expect(titlesIn(4, RUNNER)).toEqual([
      'Full body',
      'Easy run',
      'Easy run',
      'Easy run',
      'Long run',
    ]);
  });

  test('with two runs, strides take the place of intervals', () => {
    const hybrid = { goal: 'hybrid', weekdays: [1, 2, 4, 6], weeklyRunKm: 12 };
    expect(titlesIn(1, hybrid)).toEqual([
      'Full body A',
      'Easy + strides',
      'Full body B',
      'Long run',
    ]);
  });

  test('and the strides grow into surges', () => {
    const hybrid = { goal: 'hybrid', weekdays: [1, 2, 4, 6], sessionMinutes: 60, weeklyRunKm: 20 };
    const bursts = runsIn(programFor(hybrid).sessions).flatMap(({ intervals }) => intervals ?? []);
    expect(bursts.map(({ count, fastM }) => `${count}×${fastM}`).join(' ')).toBe(
      '4×100 6×200 6×200 5×300 5×300 4×400 4×400',
    );
  });

  test('it has no intervals where even 15 minutes would be over a fifth of my running', () => {
    const fast = { goal: 'running', sessionMinutes: 30, weeklyRunKm: 25, recent5kSec: 867 };
    expect(titlesIn(1, fast)).toEqual(['Easy + strides', 'Easy run', 'Easy run']);
  });

  test('as a non-runner, my jogs go from one minute to nine', () => {
    const weeks = weeksOf(programFor({ goal: 'running' }));
    expect(weeks.map((week) => runsIn(week)[0].runWalk.jogSec)).toEqual([
      60, 90, 120, 120, 180, 300, 420, 540,
    ]);
  });
});

describe('what onboarding tells me', () => {
  test('a schedule that holds my running needs no note', () => {
    expect(describeWeek(someAnswers(RUNNER))).toEqual({ lifts: 1, runs: 4, notes: [] });
  });

  test('three half hours cannot hold 40 km', () => {
    const { notes } = describeWeek(
      someAnswers({ goal: 'running', sessionMinutes: 30, weeklyRunKm: 40 }),
    );
    expect(notes).toEqual([
      'This schedule starts you on about 34% of the running you do now. Add days or time to keep more of it.',
    ]);
  });

  test('a weekend holds only one jog for a non-runner', () => {
    const { notes } = describeWeek(someAnswers({ goal: 'running', weekdays: [6, 7] }));
    expect(notes).toContain(
      'New runners need a day between jogs, so your days hold 1 jog a week. Spread your days out to get more.',
    );
  });

  test('my ankle is why there are no intervals', () => {
    const { notes } = describeWeek(someAnswers({ ...RUNNER, limitations: ['ankle'] }));
    expect(notes).toEqual(['Intervals are left out to spare your ankle.']);
  });
});

describe('a run at another distance', () => {
  test('shorter intervals have fewer repeats', () => {
    expect([8, 5].map((km) => runOfDistance('interval', km, 360).intervals.count)).toEqual([8, 5]);
  });

  test('repeats get shorter where four would not fit', () => {
    expect(runOfDistance('interval', 4, 360, 1000).intervals).toEqual({
      count: 4,
      fastM: 400,
      recoveryM: 200,
    });
  });

  test('intervals too short for any repeats become an easy run', () => {
    expect(runOfDistance('interval', 2.8, 360)).toEqual({
      kind: 'easy',
      distanceKm: 2.8,
      minutes: 17,
    });
  });

  test('a very short run still gets 15 minutes', () => {
    expect(runOfDistance('easy', 1, 360).minutes).toBe(15);
  });
});

test('a 25-minute 5 km makes my easy pace 6:30', () => {
  expect(easyPaceSecPerKm({ recent5kSec: 1500, weeklyRunKm: 60 })).toBe(390);
});

test('after 60 s jogs come 90 s jogs', () => {
  expect(nextRunWalk({ jogSec: 60, walkSec: 90 })).toEqual({ jogSec: 90, walkSec: 90 });
});

test('a steady jog is the top of the ladder', () => {
  expect(nextRunWalk({ jogSec: 1800, walkSec: 0 })).toEqual({ jogSec: 1800, walkSec: 0 });
});
