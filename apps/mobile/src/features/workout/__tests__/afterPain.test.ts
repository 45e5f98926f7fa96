import { prescribe } from '@plimsoll/training';

import { A_MONDAY, aCheckIn, aProgram, aTrainee } from '../../../../../../dev/sample';
import { after, logged, planned, saved, squatThenBench } from './workouts';

const WEDNESDAY = '2027-01-06';
const item = (exerciseId) => ({ exerciseId, sets: 3, reps: 5, restSec: 180 });
const program = aProgram({
  3: [item('back-squat'), item('bench-press')],
  5: { kind: 'easy', distanceKm: 5, minutes: 30 },
});
const [WORKOUT, RUN] = program.sessions;

const SET = logged(80, 5);
const KNEE_HURTS = { type: 'stopForPain', liftIndex: 0, area: 'knee', to: planned('hip-thrust') };
const RACK_IS_TAKEN = { type: 'swapLift', liftIndex: 0, to: planned('leg-press') };

/** On Monday they did one set of squats, left them, and finished everything else. */
function traineeAfter(leavingSquats, checkIns = []) {
  const workout = after(squatThenBench(), SET, leavingSquats, ...Array(6).fill(SET));
  return aTrainee({ program, sessions: [saved(workout)], checkIns });
}

const wednesdayAfter = (leavingSquats) =>
  prescribe(traineeAfter(leavingSquats, [aCheckIn({ date: WEDNESDAY })]), WORKOUT, WEDNESDAY);

describe('the next workout', () => {
  test('a lift that hurt keeps its load, and says why', () => {
    expect(wednesdayAfter(KNEE_HURTS).lifts[0]).toMatchObject({
      target: { loadKg: 80 },
      reason: 'No increase: back squat hurt last time.',
    });
  });

  test('stopping for pain costs the other lifts no progress', () => {
    expect(wednesdayAfter(KNEE_HURTS).lifts[1].target.loadKg).toBe(82.5);
  });

  test('a lift that was swapped partway stays, and the others go up', () => {
    expect(wednesdayAfter(RACK_IS_TAKEN).lifts.map(({ target }) => target.loadKg)).toEqual([
      80, 82.5,
    ]);
  });
});

describe('the rest of the day', () => {
  test('a second workout spares the knee', () => {
    expect(prescribe(traineeAfter(KNEE_HURTS), WORKOUT, A_MONDAY).decision).toMatchObject({
      reason: 'Adjusted for knee pain earlier today. No check-in today',
      changes: ['Back squat swapped'],
    });
  });

  test('a run does not grow', () => {
    const { decision } = prescribe(traineeAfter(KNEE_HURTS, [aCheckIn()]), RUN, A_MONDAY);
    expect(decision.reason).toBe(
      'Your knee hurt earlier today, so the run is easy and gets no longer.',
    );
  });
});
