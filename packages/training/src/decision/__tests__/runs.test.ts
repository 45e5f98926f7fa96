import { formatRunTarget, project } from '..';
import {
  aCheckIn,
  aLift,
  aPlannedRef,
  aProgram,
  aRun,
  aTrainee,
  CONSERVATIVE,
  dayIn,
  prescribed,
  ran,
  trained,
} from './scenes';

const easy = (distanceKm = 5) => ({ kind: 'easy', distanceKm });
const LONG = { kind: 'long', distanceKm: 10 };
const INTERVALS = {
  kind: 'interval',
  distanceKm: 6,
  intervals: { count: 6, fastM: 400, recoveryM: 200 },
};
const answers = { goal: 'running', weeklyRunKm: 15, longRunMinutes: 90 };

const aWeek = (week, run = {}) => [ran(week, 1, easy(), { run }), ran(week, 2, LONG)];
const run = (scene = {}, first = easy()) =>
  prescribed({ 1: first, 3: LONG }, { answers, sessions: aWeek(1), ...scene });
const read = ({ target }) => formatRunTarget(target, 'km');

describe('Progress', () => {
  test('a finished run grows by 10%', () => {
    const { decision, target } = run();
    expect(target).toEqual({ kind: 'easy', distanceKm: 5.5, minutes: 33 });
    expect(decision).toEqual({
      kind: 'progress',
      reason: 'Readiness 72, and you finished your last easy run at RPE 4.',
      changes: ['5 km → 5.5 km'],
    });
  });

  test('the change is told in miles to those who use them', () => {
    expect(run({ settings: { distanceUnit: 'mi' } }).decision.changes).toEqual(['3.1 mi → 3.4 mi']);
  });

  test.each([
    ['95% of the distance', { distanceKm: 4.75 }, 'progress'],
    ['less than that', { distanceKm: 4.7 }, 'hold'],
    ['RPE 9', { rpe: 9 }, 'hold'],
    ['no effort rating', { rpe: undefined }, 'hold'],
  ])('after %s', (_, last, kind) => {
    expect(run({ sessions: aWeek(1, last) }).decision.kind).toBe(kind);
  });

  test('running far past the target does not inflate the next one', () => {
    expect(run({ sessions: aWeek(1, { distanceKm: 12 }) }).target.distanceKm).toBe(5.5);
  });

  test('two short runs bring the target down to what was managed', () => {
    const sessions = [...aWeek(1, { distanceKm: 4 }), ...aWeek(2, { distanceKm: 3.8 })];
    expect(run({ sessions, week: 3 }).target.distanceKm).toBe(4);
  });
});

describe('limits', () => {
  test('an extra run uses up the room in the week', () => {
    const extra = aRun({ day: dayIn(2, 2), run: { distanceKm: 4 } });
    const { decision, target } = run({
      sessions: [...aWeek(1), ran(2, 1, easy()), extra],
      place: 2,
      day: dayIn(2, 3),
    });
    expect(target.distanceKm).toBe(10);
    expect(decision).toMatchObject({
      kind: 'hold',
      reason: expect.stringContaining('10% over your usual 15 km'),
    });
  });

  test('week 1 is capped by the stated weekly distance', () => {
    const scene = { answers: { ...answers, weeklyRunKm: 10 }, week: 1, place: 2, day: dayIn(1, 3) };
    const sessions = [ran(1, 1, easy(), { run: { distanceKm: 5.7 } })];
    expect(prescribed({ 1: easy(), 3: easy() }, { ...scene, sessions }).target.distanceKm).toBe(
      5.3,
    );
  });

  test.each([
    ['a missed run', [ran(2, 2, LONG)]],
    ['an easier run', [ran(2, 1, easy(4), CONSERVATIVE), ran(2, 2, LONG)]],
    [
      'a shortened run',
      [ran(2, 1, easy(3), { planned: { ...aPlannedRef(2, 1), cut: true } }), ran(2, 2, LONG)],
    ],
  ])('a week with %s does not cap the next', (_, secondWeek) => {
    expect(run({ sessions: [...aWeek(1), ...secondWeek], week: 3 }).target.distanceKm).toBe(5.5);
  });

  test('growth stops at the time available', () => {
    const { decision } = run({ answers: { ...answers, sessionMinutes: 30 } });
    expect(decision).toMatchObject({
      kind: 'hold',
      reason: expect.stringContaining('30-minute limit'),
    });
  });

  test('growth stops 25% over week 1', () => {
    const { decision, target } = run({ sessions: [ran(2, 1, easy(6)), ran(2, 2, LONG)], week: 3 });
    expect(target.distanceKm).toBe(6.2);
    expect(decision.reason).toContain('25% over week 1');
  });

  test('the light week is three quarters of what was reached', () => {
    expect(run({ sessions: [ran(3, 1, easy(6))], week: 4 }).target.distanceKm).toBe(4.5);
  });
});

test('a very short run is made up to 15 minutes with walking', () => {
  expect(read(run({ sessions: [] }, easy(1.5)))).toBe(
    '1.5 km at a talking pace, then walk to 15 min',
  );
});

describe('a bad day', () => {
  const knee = (pain) => ({ feel: { energy: 5, soreness: 1, pain, painAreas: ['knee'] } });

  test('Conservative makes intervals an easy run, 20% shorter', () => {
    const prescription = run({ choice: { easier: true }, sessions: [] }, INTERVALS);
    expect(prescription.title).toBe('Easy run');
    expect(read(prescription)).toBe('4.8 km at a talking pace');
  });

  test('and takes the strides out of an easy run and its title', () => {
    const strides = { ...easy(), intervals: { count: 4, fastM: 100, recoveryM: 200 } };
    expect(read(run({}, strides))).toBe('5.5 km with 4 × 100 m strides');
    expect(run({ choice: { easier: true } }, strides).title).toBe('Easy run');
  });

  test('any knee pain stops the increase', () => {
    expect(run(knee(1))).toMatchObject({
      decision: { kind: 'hold' },
      target: { distanceKm: 5 },
      restAdvised: false,
    });
  });

  test('knee pain 4 advises rest, beside the Conservative run', () => {
    expect(run(knee(4))).toMatchObject({
      decision: { kind: 'conservative' },
      target: { distanceKm: 4 },
      restAdvised: true,
    });
  });

  test('a sore wrist does not hold a run back', () => {
    expect(run({ feel: { energy: 5, pain: 1, painAreas: ['wrist'] } }).decision.kind).toBe(
      'progress',
    );
  });

  test('no impact makes it a walk, which later targets pass over', () => {
    const prescription = run({ feel: { restrictions: ['impact'] } });
    expect(read(prescription)).toBe('30 min brisk walk');
    expect(prescription.planned.cut).toBe(true);
  });

  test('a leg limitation keeps the run, without intervals', () => {
    expect(
      read(run({ answers: { ...answers, limitations: ['ankle'] }, sessions: [] }, INTERVALS)),
    ).toBe('6 km at a talking pace');
  });

  test('20 minutes cuts the distance to fit', () => {
    expect(run({ choice: { minutes: 20 } })).toMatchObject({
      target: { distanceKm: 3.3, minutes: 20 },
      planned: { cut: true },
    });
  });

  test('a run cut short is not called Progress', () => {
    expect(run({ choice: { minutes: 20 } }).decision).toEqual({
      kind: 'hold',
      reason: 'You have 20 minutes today. The full run is back next time.',
      changes: ['5 km → 3.3 km', 'Cut to 20 min'],
    });
  });

  test('three weeks of lifting alone make the first run back Conservative', () => {
    const lifting = [-2, -8, -14, -20].map((daysAgo) => trained(daysAgo, [aLift('bench-press')]));
    expect(run({ sessions: [...aWeek(1), ...lifting], week: 5 }).decision.reason).toBe(
      'First week back after 25 days without a run, so you ease in.',
    );
  });
});

describe('run and walk', () => {
  const jogs = (jogSec, walkSec = 90) => ({
    kind: 'easy',
    minutes: 30,
    runWalk: { jogSec, walkSec },
  });
  const jog = (sessions, scene = {}) =>
    read(prescribed({ 1: jogs(60), 3: jogs(60), 5: jogs(60) }, { sessions, ...scene }));
  const weekOf = (target) => [1, 2, 3].map((place) => ran(1, place, target));

  test('the jogs stay as they are for a week of runs', () => {
    expect(jog(weekOf(jogs(60)).slice(1))).toBe('30 min: jog 60 s, walk 90 s');
  });

  test('then walking is traded for jogging, in the same time', () => {
    expect(jog(weekOf(jogs(60)))).toBe('30 min: jog 90 s, walk 90 s');
  });

  test('a steady jog grows in time', () => {
    expect(jog(weekOf(jogs(1800, 0)))).toBe('33 min at a talking pace');
  });

  test('Conservative takes 20% off the time', () => {
    expect(jog(weekOf(jogs(60)), { choice: { easier: true } })).toBe('24 min: jog 60 s, walk 90 s');
  });

  test('stopping early twice steps back down', () => {
    const sessions = [1, 2].map((place) => ran(1, place, jogs(180), { durationSec: 900 }));
    expect(jog(sessions)).toBe('30 min: jog 2 min, walk 90 s');
  });
});

describe('a preview', () => {
  const today = dayIn(1);
  const trainee = aTrainee({
    answers: { goal: 'running' },
    checkIns: [aCheckIn({ date: today, pain: 5, painAreas: ['knee'] })],
  });
  const previewOf = (week) =>
    read(
      project(
        trainee,
        trainee.program.sessions.findLast((session) => session.week === week),
        today,
      ),
    );

  test("leaves out today's pain", () => {
    expect(previewOf(1)).toBe('30 min: jog 60 s, walk 90 s');
  });

  test('of a later week shows where the plan is heading', () => {
    expect(previewOf(3)).toBe('30 min: jog 2 min, walk 90 s');
  });
});

describe('the preview of a run in week 8', () => {
  const SURGES = { ...easy(6), intervals: { count: 4, fastM: 200, recoveryM: 200 } };
  const program = aProgram({ 1: easy(3.5) });
  const preview = (limitations) =>
    project(
      aTrainee({ program, answers: { limitations } }),
      { ...program.sessions[7], runTarget: SURGES },
      dayIn(1),
    );

  test('is named for the surges that it will have by then', () => {
    expect(preview([]).title).toBe('Easy + surges');
  });

  test('has nothing fast once I list a knee limitation', () => {
    expect(read(preview(['knee']))).toBe('6 km at a talking pace');
  });
});

test('a sore knee takes the fast repeats out of my intervals', () => {
  const feel = { pain: 2, painAreas: ['knee'] };
  expect(read(run({ feel, sessions: [] }, INTERVALS))).toBe('6 km at a talking pace');
});
