import { formatRunTarget, project } from '..';
import {
  aLift,
  anItem,
  aProgram,
  aRun,
  aTrainee,
  CONSERVATIVE,
  dayIn,
  prescribed,
  ran,
  trained,
  workout,
} from './scenes';

const squats = (loadKg) => [aLift('back-squat', { loadKg })];
const squatDay = (...sessions) => workout([anItem('back-squat')], { sessions });

describe('lifting', () => {
  test('after a year away my 100 kg squat starts again at 80 kg', () => {
    expect(squatDay(trained(365, squats(100))).lifts[0]).toMatchObject({
      target: { sets: 2, loadKg: 80 },
      reason:
        'Last trained in January 2026, so it starts again 20% lighter. Today only: one set fewer.',
    });
  });

  test("my second week back follows the first, and not last year's load", () => {
    const { lifts } = squatDay(trained(365, squats(100)), trained(7, squats(70), CONSERVATIVE));
    expect(lifts[0].target).toMatchObject({ sets: 3, loadKg: 70 });
  });

  test('body-weight work starts again with fewer reps', () => {
    const sessions = [trained(365, [aLift('push-up', { loadKg: 0, reps: 10 })])];
    expect(workout([anItem('push-up')], { sessions }).lifts[0].target.reps).toBe(8);
  });

  test('three weeks of only running make my first workout Conservative', () => {
    const runs = [dayIn(-1, 6), dayIn(0, 6), dayIn(1, 6)].map((day) => aRun({ day }));
    expect(squatDay(trained(22, squats(100)), ...runs).decision).toMatchObject({
      kind: 'conservative',
      reason: 'First week back after 21 days without lifting, so you ease in.',
    });
  });

  test('a lift that is older than my recent months is not called a first time', () => {
    const benchOnly = [90, 60, 30, 3].map((daysAgo) => trained(daysAgo, [aLift('bench-press')]));
    expect(squatDay(...benchOnly).lifts[0].reason).toMatch(/^Not trained in recent months: /);
  });
});

describe('running, in the second week back after a year', () => {
  const LONG = { kind: 'long', distanceKm: 16 };

  function secondWeekBack(opening, reached) {
    const sessions = [ran(1, 1, reached), ran(2, 1, opening, { ...CONSERVATIVE, day: dayIn(53) })];
    const { target } = prescribed({ 1: opening }, { sessions, week: 3, day: dayIn(54) });
    return formatRunTarget(target, 'km');
  }

  test('my 16 km long run is 8 km', () => {
    expect(secondWeekBack(LONG, LONG)).toBe('8 km at a talking pace');
  });

  test('my jogs are back at one minute', () => {
    const jogs = (jogSec) => ({ kind: 'easy', minutes: 30, runWalk: { jogSec, walkSec: 90 } });
    expect(secondWeekBack(jogs(60), jogs(420))).toBe('30 min: jog 60 s, walk 90 s');
  });

  test('the plan forecasts only what I can grow to', () => {
    const trainee = aTrainee({ program: aProgram({ 1: LONG }), sessions: [ran(1, 1, LONG)] });
    expect(project(trainee, trainee.program.sessions[2], dayIn(53)).target.distanceKm).toBe(9.7);
  });
});
