import fc from 'fast-check';

import { aPlannedRef, aProgram, aTrainee, aWorkout } from '../../../../../dev/sample';
import { formatDay, shiftDay } from '../../units';
import {
  isProgramStale,
  isWaiting,
  moveSession,
  moveWarning,
  nextSession,
  pauseProgram,
  planCalendar,
  programWeekOn,
  resumeProgram,
  skipSession,
  unskipSession,
} from '..';

const [MON, TUE, WED, THU, FRI, SAT] = [4, 5, 6, 7, 8, 9].map((date) => `2027-01-0${date}`);
const lifting = (exerciseId) => [{ exerciseId, sets: 5, reps: 5, restSec: 180 }];
const program = aProgram({
  1: lifting('bench-press'),
  2: { kind: 'interval', distanceKm: 6 },
  4: lifting('back-squat'),
  6: { kind: 'long', distanceKm: 10 },
});
const fresh = aTrainee({ program });
const did = (week, place, day, overrides = {}) =>
  aWorkout({ day, planned: aPlannedRef(week, place), ...overrides });

const coming = (changes, today) =>
  planCalendar({ ...fresh, ...changes }, today)
    .filter(isWaiting)
    .slice(0, 3)
    .map(({ planned, day }) => `${planned.id} ${formatDay(day, 'EEE d')}`);

describe('the calendar', () => {
  test('sessions start on their weekdays', () => {
    expect(coming({}, MON)).toEqual(['w1d1 Mon 4', 'w1d2 Tue 5', 'w1d3 Thu 7']);
  });

  test('a program made on a rest day offers week 1 day 1, with nothing missed', () => {
    const trainee = aTrainee({ answers: { weekdays: [1, 3, 5] }, startDate: THU });
    expect(nextSession(trainee, THU)).toMatchObject({
      day: FRI,
      planned: { week: 1, dayIndex: 0 },
    });
  });

  test('a missed session waits in order, on training days', () => {
    expect(coming({ sessions: [did(1, 1, MON)] }, WED)).toEqual([
      'w1d2 Thu 7',
      'w1d3 Sat 9',
      'w1d4 Mon 11',
    ]);
  });

  test('catching up on a rest day puts the week back', () => {
    expect(coming({ sessions: [did(1, 1, MON), did(1, 2, WED)] }, WED)).toEqual([
      'w1d3 Thu 7',
      'w1d4 Sat 9',
      'w2d1 Mon 11',
    ]);
  });

  test('a day that has had its session gets no second', () => {
    expect(coming({ sessions: [did(1, 1, TUE)] }, TUE)[0]).toBe('w1d2 Thu 7');
  });

  test('waiting never puts heavy legs the day before the long run', () => {
    const sessions = [did(1, 1, MON), did(1, 2, TUE)];
    expect(coming({ sessions }, '2027-01-11')).toEqual([
      'w1d3 Mon 11',
      'w1d4 Thu 14',
      'w2d1 Sat 16',
    ]);
  });

  test('an abandoned session is still to do', () => {
    expect(coming({ sessions: [did(1, 1, MON, { state: 'abandoned' })] }, MON)[0]).toBe(
      'w1d1 Mon 4',
    );
  });

  test('skipping a missed session puts the week back', () => {
    expect(coming({ schedule: skipSession(fresh.schedule, 'w1d1') }, TUE)[0]).toBe('w1d2 Tue 5');
  });

  test('a skip can be undone', () => {
    expect(unskipSession(skipSession(fresh.schedule, 'w1d1'), 'w1d1').skipped).toEqual([]);
  });

  test('nothing is next once all is done or skipped', () => {
    const schedule = { ...fresh.schedule, skipped: program.sessions.slice(1).map(({ id }) => id) };
    expect(nextSession({ ...fresh, schedule, sessions: [did(1, 1, MON)] }, TUE)).toBeUndefined();
  });

  test('week 1 does not come round again when a program drags into a fifth month', () => {
    const sessions = [1, 2, 3, 4].map((place) => did(3, place, `2027-0${place + 1}-10`));
    expect(nextSession({ ...fresh, sessions }, '2027-05-11').planned.id).toBe('w4d1');
  });
});

describe('moving', () => {
  const moved = (id, to, today = MON, trainee = fresh) => ({
    ...trainee,
    schedule: moveSession(trainee, id, to, today),
  });

  test('to a rest day leaves the others where they are', () => {
    expect(coming(moved('w1d1', WED), MON)).toEqual(['w1d2 Tue 5', 'w1d1 Wed 6', 'w1d3 Thu 7']);
  });

  test('to a training day swaps the two', () => {
    expect(coming(moved('w1d1', THU), MON)).toEqual(['w1d3 Mon 4', 'w1d2 Tue 5', 'w1d1 Thu 7']);
  });

  test('clears the day, even for a trainee who is behind', () => {
    expect(coming(moved('w1d1', FRI, THU), THU)).toEqual([
      'w1d1 Fri 8',
      'w1d2 Sat 9',
      'w1d3 Mon 11',
    ]);
  });

  test('and then missing it puts it back in order', () => {
    expect(coming(moved('w1d1', WED), THU)[0]).toBe('w1d1 Thu 7');
  });

  test.each([
    ['the past', MON],
    ['a day already trained', TUE],
  ])('to %s changes nothing', (_, to) => {
    expect(moved('w1d3', to, TUE, { ...fresh, sessions: [did(1, 1, TUE)] }).schedule.moves).toEqual(
      [],
    );
  });

  test.each([
    ['w1d3', FRI, 'This puts heavy legs the day before your long run.'],
    ['w1d1', THU, 'This puts heavy legs the day before your intervals.'],
    ['w1d2', FRI, 'This puts heavy legs the day before your intervals.'],
    ['w1d4', WED, 'This puts two hard runs back to back.'],
    ['w1d3', SAT, undefined],
  ])('%s to %s warns: %s', (id, to, warning) => {
    expect(moveWarning(fresh, id, to, MON)).toBe(warning);
  });

  test('no mix of moves, skips, training and missed days doubles a day up', () => {
    const step = fc.record({
      action: fc.constantFrom('move', 'move', 'skip', 'train', 'wait'),
      which: fc.nat(2),
      days: fc.nat(6),
    });
    fc.assert(
      fc.property(fc.array(step, { minLength: 4, maxLength: 12 }), (steps) => {
        const trainee = { ...fresh };
        let today = MON;
        const waiting = () => planCalendar(trainee, today).filter(isWaiting);
        for (const { action, which, days } of steps) {
          const { id, week, dayIndex } = waiting()[which].planned;
          if (action === 'move') {
            trainee.schedule = moveSession(trainee, id, shiftDay(today, days), today);
          }
          if (action === 'skip') trainee.schedule = skipSession(trainee.schedule, id);
          if (action === 'train') {
            trainee.sessions = [...trainee.sessions, did(week, dayIndex + 1, today)];
          }
          if (action === 'wait') today = shiftDay(today, days);
        }
        const busy = [
          ...new Set(trainee.sessions.map(({ day }) => day)),
          ...waiting().map(({ day }) => day),
        ];
        expect(new Set(busy).size).toBe(busy.length);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe("the program's week", () => {
  test('turns after seven days, across a clock change', () => {
    const trainee = aTrainee({ startDate: '2026-03-23' });
    expect(['2026-03-29', '2026-03-30'].map((day) => programWeekOn(trainee, day))).toEqual([1, 2]);
  });

  test('stands still in a pause', () => {
    const schedule = resumeProgram(pauseProgram(fresh.schedule, 'illness', WED), '2027-01-20');
    expect(programWeekOn({ ...fresh, schedule }, '2027-01-20')).toBe(1);
  });

  test('waits for a trainee who stays away', () => {
    expect(programWeekOn({ ...fresh, sessions: [did(2, 1, '2027-01-11')] }, '2027-03-01')).toBe(3);
  });

  test('is set back by training late', () => {
    expect(programWeekOn({ ...fresh, sessions: [did(2, 1, '2027-02-01')] }, '2027-02-02')).toBe(2);
  });
});

describe('time away', () => {
  test('nothing is due on a paused day', () => {
    expect(coming({ schedule: pauseProgram(fresh.schedule, 'travel', MON) }, MON)[0]).toBe(
      'w1d1 Tue 5',
    );
  });

  test('a pause undone the same day leaves no trace', () => {
    expect(resumeProgram(pauseProgram(fresh.schedule, 'illness', MON), MON).pauses).toEqual([]);
  });

  test.each([
    [27, false],
    [28, true],
  ])('after %i days off, a new program is offered: %s', (daysOff, offered) => {
    expect(
      isProgramStale({ ...fresh, sessions: [did(1, 2, TUE)] }, shiftDay(TUE, daysOff + 1)),
    ).toBe(offered);
  });

  test('old imported history does not make a new program stale', () => {
    expect(isProgramStale({ ...fresh, sessions: [aWorkout({ day: '2025-05-01' })] }, MON)).toBe(
      false,
    );
  });
});

test('as a new runner, I am warned before I put two jogs back to back', () => {
  const trainee = aTrainee({ answers: { goal: 'running', weekdays: [1, 3, 5] } });
  expect(moveWarning(trainee, 'w1d1', TUE, MON)).toBe(
    'This puts two jogs back to back. New runners need a day between them.',
  );
});

test('late squats that take a skipped Saturday are not followed by the long run', () => {
  const weekend = aProgram({
    4: lifting('back-squat'),
    6: { kind: 'easy', distanceKm: 5 },
    7: { kind: 'long', distanceKm: 10 },
  });
  const schedule = skipSession(fresh.schedule, 'w1d2');
  expect(coming({ program: weekend, schedule }, FRI).slice(0, 2)).toEqual([
    'w1d1 Sat 9',
    'w1d3 Thu 14',
  ]);
});
