import { fromKg, instantOn } from '@plimsoll/training';

import { aLift, aPlannedRef, aRun, aTrainee, aWorkout } from '../../../../../../dev/sample';
import { travelTo } from '../../../../../../e2e/support/timeZone';
import { sessionFieldsOf, sessionFieldsSchema } from '../editor/sessionFields';

const trainee = aTrainee({ settings: { weightUnit: 'lb', distanceUnit: 'mi' } });
const clock = { now: () => instantOn('2027-01-07', '09:00') };
const measured = { splits: { km: [360], mi: [] }, bestEfforts: [{ distanceKm: 1, seconds: 350 }] };

function edit(session, typed = {}) {
  const fields = { ...sessionFieldsOf(session, trainee), ...typed };
  const { data, error } = sessionFieldsSchema(session, trainee, clock).safeParse(fields);
  return data ?? error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

function editFirstSet(session, typed) {
  const [lift] = sessionFieldsOf(session, trainee).lifts;
  return edit(session, { lifts: [{ ...lift, sets: [{ ...lift.sets[0], ...typed }] }] });
}

test('a workout logged in kilograms and saved in pounds is unchanged', () => {
  const lifts = [
    aLift('back-squat', { loadKg: 11.25, rpe: 7.5 }),
    aLift('plank', { loadKg: 0, seconds: 40, warmup: true }),
  ];
  const workout = aWorkout({ durationSec: 1834, notes: 'Good day', lifts });
  expect(edit(workout)).toEqual(workout);
});

test('a tracked run that is renamed in miles keeps its metres and splits', () => {
  const run = aRun({ run: { distanceKm: 5.0137, measured } });
  expect(edit(run, { title: 'Park' })).toEqual({ ...run, title: 'Park' });
});

test('135 lb is still 135 lb after ten saves', () => {
  let workout = editFirstSet(aWorkout(), { load: '135' });
  for (let saves = 0; saves < 10; saves += 1) workout = edit(workout);
  expect(fromKg(workout.lifts[0].sets[0].loadKg, 'lb')).toBe(135);
});

test('a corrected distance drops the best efforts that GPS measured', () => {
  const { run } = edit(aRun({ run: { measured } }), { distance: '3' });
  expect([run.distanceKm, run.measured]).toEqual([4.828032, undefined]);
});

test('an emptied RPE is no RPE', () => {
  expect(editFirstSet(aWorkout(), { rpe: '' }).lifts[0].sets).toEqual([{ loadKg: 60, reps: 5 }]);
});

test('a load that is no number is refused at its set', () => {
  expect(editFirstSet(aWorkout(), { load: '8o' })).toEqual([
    'lifts.0.sets.0.load: Enter the load, such as 42.5',
  ]);
});

test('35 minutes from 23:45 on 10 March end the next day, and are dated 10 March', () => {
  const moved = edit(aWorkout(), { day: '2026-03-10', start: '23:45', minutes: '35' });
  expect(moved).toMatchObject({
    day: '2026-03-10',
    durationSec: 2100,
    endedAt: instantOn('2026-03-11', '00:20'),
  });
});

test('a note added in another time zone moves neither the day nor the start', () => {
  const workout = aWorkout({
    day: '2026-06-05',
    startedAt: Date.parse('2026-06-05T00:30:20+05:30'),
  });
  travelTo('America/Los_Angeles');
  expect(edit(workout, { notes: 'Late' })).toEqual({ ...workout, notes: 'Late' });
});

test('a start later today is refused', () => {
  expect(edit(aRun(), { day: '2027-01-07', start: '18:00' })).toEqual([
    'start: That is in the future',
  ]);
});

test('a planned session cannot be moved to before its program', () => {
  const planned = aWorkout({ planned: aPlannedRef(1, 1) });
  expect(edit(planned, { day: '2026-01-04' })).toEqual(['day: Your program began on 4 Jan']);
});

test('a date in 1926 is refused beside the date', () => {
  expect(edit(aRun(), { day: '1926-12-30' })).toEqual(['day: That is too long ago']);
});

test('an emptied title is the only thing that is marked', () => {
  expect(edit(aRun(), { title: ' ' })).toEqual(['title: Give it a title']);
});
