import { bodiesOf, traineeFrom } from '@plimsoll/training';

import { aTrainee } from '../../../../../../dev/sample';
import { firstEntries, keepsProgram, regeneratedEntries } from '../profileEntries';
import { answersOf, blankFields, fieldsOf, profileFieldsSchema } from '../profileFields';

const runner = fieldsOf(aTrainee({ answers: { goal: 'hybrid', weeklyRunKm: 20 } }));

function errorsIn(fields) {
  const issues = profileFieldsSchema.safeParse(fields).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

test('running is checked before the later steps have been answered', () => {
  const fields = { ...blankFields({ weightUnit: 'kg', distanceUnit: 'km' }), goal: 'running' };
  expect(errorsIn(fields).runsNow).toBe('Say whether you run now');
});

test.each([
  [{ weeklyDistance: '' }, 'Enter a distance, like 15'],
  [{ weeklyDistance: 'far' }, 'Enter a distance, like 15'],
  [{ weeklyDistance: '251' }, 'Enter at most 250 km'],
  [{ weeklyDistance: '156', distanceUnit: 'mi' }, 'Enter at most 155 mi'],
  [{ recent5k: '5:30' }, 'Enter a 5 km time, like 27:30'],
  [{ recent5k: '27:75' }, 'Enter a 5 km time, like 27:30'],
  [{ weekdays: [1, 2, 3, 4, 5, 6, 7] }, 'Pick at most 6 days: you need one to rest'],
])('%j is refused with "%s"', (typed, message) => {
  expect(Object.values(errorsIn({ ...runner, ...typed }))).toEqual([message]);
});

test('a note of 201 characters is refused', () => {
  const { limitationNote } = errorsIn({ ...runner, limitationNote: 'x'.repeat(201) });
  expect(limitationNote).toBe('Use at most 200 characters');
});

test('a decimal comma is read in a distance and in a time', () => {
  const answers = answersOf({ ...runner, weeklyDistance: '22,5', recent5k: '27,30' });
  expect(answers).toMatchObject({ weeklyRunKm: 22.5, recent5kSec: 1650 });
});

test('running typed before the goal became strength neither blocks nor counts', () => {
  const fields = { ...runner, goal: 'strength', recent5k: 'soon' };
  expect(errorsIn(fields)).toEqual({});
  expect(answersOf(fields).weeklyRunKm).toBe(0);
});

test('a long run keeps only a time that is longer than the usual session', () => {
  const longRun = { ...runner, longRunMinutes: 60 };
  expect(answersOf({ ...longRun, sessionMinutes: 45 }).longRunMinutes).toBe(60);
  expect(answersOf({ ...longRun, sessionMinutes: 60 }).longRunMinutes).toBeUndefined();
});

test('a weekly distance that was only shown in miles is not changed by regenerating', () => {
  const trainee = aTrainee({
    answers: { goal: 'hybrid', weeklyRunKm: 20 },
    settings: { distanceUnit: 'mi' },
  });
  const entries = regeneratedEntries(trainee, fieldsOf(trainee), { id: 'b', today: '2027-01-04' });
  expect(bodiesOf('profile', entries)[0].weeklyRunKm).toBe(20);
});

test('a note keeps the program, but a limitation with it does not', () => {
  expect(keepsProgram(['limitationNote'])).toBe(true);
  expect(keepsProgram(['limitationNote', 'limitations'])).toBe(false);
});

describe('dumbbells that go up to 10 lb', () => {
  function dumbbellsAt(location) {
    const fields = { ...runner, location, weightUnit: 'lb', dumbbellSet: 'light' };
    return traineeFrom(firstEntries(fields, { id: 'a', today: '2027-01-04' })).weights.dumbbells;
  }

  test('are all that a trainee at home is asked to lift', () => {
    expect(dumbbellsAt('home')).toEqual([3, 5, 8, 10]);
  });

  test('do not limit one who went back and picked the gym', () => {
    expect(dumbbellsAt('gym').at(-1)).toBe(100);
  });
});
