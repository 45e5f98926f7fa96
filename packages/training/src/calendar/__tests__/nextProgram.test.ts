import { aLift, aPlannedRef, aProgram, aRun, aTrainee, aWorkout } from '../../../../../dev/sample';
import { CONSERVATIVE, dayIn, ran } from '../../decision/__tests__/scenes';
import { assistedId, traineeFrom } from '../../model';
import { nextProgramEntries, pauseProgram, reviewProgram } from '..';

const easy = (distanceKm) => ({ kind: 'easy', distanceKm });
const jogs = (jogSec, walkSec) => ({ kind: 'easy', minutes: 30, runWalk: { jogSec, walkSec } });

function runner({ first = easy(5), reached = easy(6), week = 8, weeklyRunKm = 10 } = {}) {
  return aTrainee({
    answers: { goal: 'running', weekdays: [1, 3], weeklyRunKm },
    program: aProgram({ 1: first, 3: first }),
    sessions: [ran(week, 1, reached), ran(week, 2, reached)],
  });
}

const next = (trainee, { today = dayIn(9), ...answers } = {}) =>
  traineeFrom(
    nextProgramEntries(trainee, { ...trainee.profile, ...answers }, { id: 'next', today }),
  );

describe('the next program', () => {
  test('starts today and becomes the active one', () => {
    expect(next(runner())).toMatchObject({
      profile: { activeProgramId: 'next' },
      program: { startDate: '2027-03-01' },
    });
  });

  test("starts tomorrow where today's session is already done", () => {
    expect(next(runner(), { today: '2027-02-24' }).program.startDate).toBe('2027-02-25');
  });

  test('starts from the weekly distance reached', () => {
    expect(next(runner()).profile.weeklyRunKm).toBe(12);
  });

  test('or from a newly stated one', () => {
    expect(next(runner(), { weeklyRunKm: 20 }).profile.weeklyRunKm).toBe(20);
  });

  test('regenerating in the first weeks keeps a stated distance that the plan had no room for', () => {
    expect(
      next(runner({ week: 1, weeklyRunKm: 40 }), { today: dayIn(2) }).profile.weeklyRunKm,
    ).toBe(40);
  });

  test('a month without running takes 30% off', () => {
    expect(next(runner(), { today: dayIn(14) }).profile.weeklyRunKm).toBe(8.4);
  });

  test('a month of only free runs takes nothing off', () => {
    const trainee = runner();
    const sessions = [...trainee.sessions, aRun({ day: dayIn(11) })];
    expect(next({ ...trainee, sessions }, { today: dayIn(14) }).profile.weeklyRunKm).toBe(12);
  });

  test('a year without running takes half', () => {
    expect(next(runner(), { today: dayIn(60) }).profile.weeklyRunKm).toBe(6);
  });

  test("does not open with the muscles of yesterday's workout", () => {
    const lifter = aTrainee({ sessions: [aWorkout({ planned: aPlannedRef(1, 1) })] });
    const { program } = next(lifter, { today: dayIn(1, 2), weekdays: [2, 4, 6] });
    expect(program.sessions[0].weekday).toBe(4);
  });

  test('remembers that I am coming back from illness', () => {
    const schedule = pauseProgram(runner().schedule, 'illness', '2027-02-25');
    expect(next({ ...runner(), schedule }).schedule.pauses).toEqual([
      { cause: 'illness', from: '2027-02-25', until: '2027-03-01' },
    ]);
  });

  test('someone who jogs the whole way becomes a runner', () => {
    expect(
      next(runner({ first: jogs(60, 90), reached: jogs(1800, 0), weeklyRunKm: 0 })).profile
        .weeklyRunKm,
    ).toBe(10);
  });

  test('someone who still walks does not yet', () => {
    expect(
      next(runner({ first: jogs(60, 90), reached: jogs(300, 90), weeklyRunKm: 0 })).profile
        .weeklyRunKm,
    ).toBe(0);
  });
});

describe('the review', () => {
  const lifted = (week, ...lifts) =>
    aWorkout({ day: dayIn(week, 5), planned: aPlannedRef(week, 3), lifts });
  const review = reviewProgram(
    aTrainee({
      sessions: [
        ran(1, 1, easy(4), CONSERVATIVE),
        ran(1, 2, easy(6)),
        lifted(
          1,
          aLift('back-squat', { loadKg: 80 }),
          aLift('bench-press'),
          aLift('push-up', { loadKg: 0, reps: 8 }),
        ),
        ran(8, 1, easy(5)),
        ran(8, 2, easy(7.5)),
        lifted(
          8,
          aLift('back-squat', { loadKg: 100 }),
          aLift('bench-press'),
          aLift('push-up', { loadKg: 0, reps: 12 }),
        ),
      ],
    }),
  );

  test('lists the lifts that improved, and no others', () => {
    expect(review.lifting).toEqual([
      { name: 'Back squat', from: '80 kg × 5', to: '100 kg × 5', percent: 25 },
      { name: 'Push-up', from: '8 reps', to: '12 reps', percent: 50 },
    ]);
  });

  test('more help on an assisted lift is no improvement', () => {
    const assisted = (loadKg) => aLift(assistedId('pull-up'), { loadKg });
    const sessions = [lifted(1, assisted(20)), lifted(8, assisted(30))];
    expect(reviewProgram(aTrainee({ sessions })).lifting).toEqual([]);
  });

  test('compares whole weeks of running, easier runs included', () => {
    expect(review.running).toEqual([
      { name: 'Weekly distance', from: '10 km', to: '12.5 km', percent: 25 },
      { name: 'Longest run', from: '6 km', to: '7.5 km', percent: 25 },
    ]);
  });

  test('adds up the work', () => {
    expect(review).toMatchObject({
      sessionsDone: 6,
      sessionsPlanned: 24,
      volumeKg: 4500,
      distanceKm: 22.5,
    });
  });
});
