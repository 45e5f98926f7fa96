import { isAssisted, personalRecords, prescribeLift } from '@plimsoll/training';

import { redoEntries } from '..';
import { A_MONDAY, aCheckIn, aTrainee } from '../../../../dev/sample';
import { imported, strongCsv } from './fixtures';

const NAME = 'Pull Up (Assisted)';
const pullUps = (Date, Weight) => ({ 'Exercise Name': NAME, Date, Weight, Reps: 5, RPE: 6 });
const LESS_HELP = strongCsv(pullUps('2026-12-28 09:00:00', 40), pullUps('2027-01-01 09:00:00', 30));

async function nextTarget(checkIn) {
  const { sessions, ownExercises } = await imported(LESS_HELP);
  const trainee = aTrainee({ sessions, ownExercises, checkIns: [checkIn] });
  return prescribeLift(trainee, ownExercises[0].id, A_MONDAY).target;
}

test('an assisted lift sets no record', async () => {
  const { sessions } = await imported(LESS_HELP);
  expect(personalRecords([sessions]).lifts).toEqual([]);
});

test('an assisted lift’s next target is last time’s help and reps', async () => {
  expect(await nextTarget(aCheckIn({ energy: 5 }))).toMatchObject({ loadKg: 30, reps: 5 });
});

test('a Conservative day takes no help away', async () => {
  const drained = aCheckIn({ energy: 1, soreness: 5, stress: 5 });
  expect(await nextTarget(drained)).toMatchObject({ loadKg: 30, sets: 2 });
});

test('help is never taken for the load of another lift, even when matched by hand', async () => {
  const { lifts } = await imported(LESS_HELP, { matches: new Map([[NAME, 'pull-up']]) });
  expect(lifts.map(({ exerciseId }) => isAssisted(exerciseId))).toEqual([true, true]);
});

test('a later import adds to the same assisted lift', async () => {
  const held = await imported(LESS_HELP);
  const { lifts } = await imported(strongCsv(pullUps('2027-01-03 09:00:00', 25)), { held });
  expect(lifts[0].exerciseId).toBe(held.ownExercises[0].id);
});

test('it is still assisted after an undo and a redo', async () => {
  const [exercise] = redoEntries((await imported(LESS_HELP)).entries, () => 'new');
  expect(isAssisted(exercise.body.id)).toBe(true);
});
