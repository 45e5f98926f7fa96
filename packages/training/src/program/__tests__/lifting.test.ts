import { someAnswers } from '../../../../../dev/sample/builders';
import { describeWeek, liftingSeconds } from '..';
import { CATALOG } from '../../catalog';
import { SLOTS } from '../lifting/slots';
import { idsIn, itemsIn, programFor, setsIn, weeksOf } from './programs';

const firstWeek = (changes) => weeksOf(programFor(changes))[0];
const titlesOf = (week) => week.map(({ title }) => title);

test.each(['beginner', 'intermediate', 'advanced'])(
  'at a gym, day 1 opens with back squat and bench press (%s)',
  (experience) => {
    expect(idsIn(firstWeek({ experience })).slice(0, 2)).toEqual(['back-squat', 'bench-press']);
  },
);

test('my squat goes from fives to triples as an advanced lifter', () => {
  const { sessions } = programFor({ experience: 'advanced', sessionMinutes: 60 });
  const squats = itemsIn(sessions).filter(({ exerciseId }) => exerciseId === 'back-squat');
  expect(squats.map(({ sets, reps }) => `${sets}×${reps}`).join(' ')).toBe(
    '4×5 4×5 4×5 2×5 4×4 4×4 4×3 4×3',
  );
});

test('as a beginner in a park, I start on the easy variations', () => {
  const [day1] = firstWeek({ experience: 'beginner', equipment: [], sessionMinutes: 30 });
  expect(idsIn([day1])).toEqual([
    'bodyweight-squat',
    'incline-push-up',
    'doorframe-row',
    'single-leg-hinge',
    'plank',
  ]);
});

test('in 20 minutes I still squat, push, pull and hinge', () => {
  const [day1] = firstWeek({ sessionMinutes: 20 });
  expect(idsIn([day1])).toEqual(['back-squat', 'bench-press', 'barbell-row', 'romanian-deadlift']);
});

test('lifting days in a row take turns between lower and upper body', () => {
  expect(titlesOf(firstWeek({ weekdays: [1, 2, 4, 5] }))).toEqual([
    'Lower body A',
    'Upper body A',
    'Lower body B',
    'Upper body B',
  ]);
});

test('Sunday and Monday count as days in a row', () => {
  expect(titlesOf(firstWeek({ weekdays: [1, 4, 7] }))).toEqual([
    'Upper body',
    'Full body',
    'Lower body',
  ]);
});

test('with a bad knee, I am told why there are no squats', () => {
  expect(describeWeek(someAnswers({ limitations: ['knee'] })).notes).toEqual([
    'Squat lifts are left out to spare your knee. Smaller exercises take their place.',
  ]);
});

test('with no leg work left, days in a row take turns between push and pull', () => {
  const week = firstWeek({ weekdays: [4, 5, 6], limitations: ['hip', 'knee'] });
  expect(titlesOf(week)).toEqual(['Pull A', 'Push', 'Pull B']);
});

test('two pull days stay in balance with a push day that has one exercise', () => {
  const week = firstWeek({
    weekdays: [4, 5, 6],
    equipment: ['cables'],
    limitations: ['elbow', 'hip', 'knee'],
  });
  expect([setsIn(week, 'push'), setsIn(week, 'pull')]).toEqual([4, 6]);
});

test("a short workout takes the week's last spare set", () => {
  const [lowerBody] = firstWeek({
    experience: 'beginner',
    equipment: [],
    weekdays: [4, 5, 7],
    sessionMinutes: 60,
    limitations: ['neck', 'shoulder'],
  }).filter(({ title }) => title === 'Lower body');
  expect(liftingSeconds(lowerBody.items)).toBeGreaterThanOrEqual(42 * 60);
});

test('starting on a Thursday puts Friday first, with the work that Fridays always have', () => {
  const [week1] = weeksOf(programFor({}, '2027-01-07'));
  expect(week1.map(({ weekday, title }) => [weekday, title])).toEqual([
    [5, 'Full body C'],
    [1, 'Full body A'],
    [3, 'Full body B'],
  ]);
});

test('3 sets of 10 with 2 minutes of rest take 10 minutes, warm-up included', () => {
  expect(liftingSeconds([{ sets: 3, reps: 10, restSec: 120 }])).toBe(600);
});

test('a hold on each side is timed twice', () => {
  expect(liftingSeconds([{ sets: 2, reps: 0, seconds: 30, restSec: 60, perSide: true }])).toBe(420);
});

test('every exercise that a slot names is in the catalog', () => {
  const known = CATALOG.map(({ id }) => id);
  expect(
    Object.values(SLOTS)
      .flat()
      .filter((id) => !known.includes(id)),
  ).toEqual([]);
});
