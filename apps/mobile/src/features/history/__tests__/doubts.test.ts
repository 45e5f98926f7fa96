import { aLift, aTrainee, aWorkout } from '../../../../../../dev/sample';
import { doubtedSet } from '../editor/doubts';

const squats = (set) => aWorkout({ lifts: [aLift('back-squat', set)] });
const empty = aWorkout({ lifts: [] });
const newcomer = aTrainee();

test('a squat edited from 80 kg to 800 kg is questioned', () => {
  expect(doubtedSet(squats({ loadKg: 800 }), squats({ loadKg: 80 }), newcomer)).toMatchObject({
    name: 'back squat',
    set: { loadKg: 800 },
  });
});

test('55 reps for 5 are questioned', () => {
  expect(doubtedSet(squats({ reps: 55 }), squats({ reps: 5 }), newcomer).set.reps).toBe(55);
});

test('a squat corrected from 80 kg to 90 kg is taken as typed', () => {
  expect(doubtedSet(squats({ loadKg: 90 }), squats({ loadKg: 80 }), newcomer)).toBeNull();
});

test('a heavy set that was left alone is not questioned again', () => {
  expect(doubtedSet(squats({ loadKg: 300 }), squats({ loadKg: 300 }), newcomer)).toBeNull();
});

test('a lift logged afterwards is held against the last time it was done', () => {
  const trainee = aTrainee({ sessions: [squats({ loadKg: 20 })] });
  expect(doubtedSet(squats({ loadKg: 200 }), empty, trainee).set.loadKg).toBe(200);
});
