import fc from 'fast-check';

import { A_MONDAY, aCheckIn, aRun, aTrainee, aWorkout, entriesOf } from '../../../../../dev/sample';
import {
  moveSession,
  nextProgramEntries,
  pauseProgram,
  planCalendar,
  resumeProgram,
  skipSession,
} from '../../calendar';
import {
  assistedId,
  BODY_AREAS,
  EQUIPMENT,
  MAX_LOAD_KG,
  MAX_REPS,
  MAX_RUN_KM,
  MAX_SET_SECONDS,
  RESTRICTIONS,
  traineeFrom,
} from '../../model';
import { manyProfiles } from '../../program/__tests__/programs';
import { instantOn, shiftDay } from '../../units';
import { prescribe, prescribeLift, project } from '..';

const ownExercises = [
  { id: 'own-lift', resistance: 'barbell', measure: 'reps' },
  { id: 'own-hold', resistance: 'bodyweight', measure: 'seconds' },
  { id: assistedId('dip'), resistance: 'stack', measure: 'reps' },
].map((own) => ({ ...own, name: own.id.padEnd(100, 'x'), pattern: 'push', perSide: false }));

const sometimes = (value) => fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, value);
const slider = fc.integer({ min: 1, max: 5 });
const someAreas = fc.subarray([...BODY_AREAS], { minLength: 1 });
const anyLoad = fc.constantFrom(0, 0.25, 11.25, 102.06, MAX_LOAD_KG);
const anyRpe = fc.constantFrom(undefined, 1, 7, 8.5, 10);
const anyExercise = fc.constantFrom(
  ...ownExercises.map(({ id }) => id),
  'not-synced-yet',
  'back-squat',
  'push-up',
  'plank',
);
const anySets = fc.array(
  fc.record({
    reps: fc.constantFrom(0, 1, 8, 20, MAX_REPS),
    seconds: sometimes(fc.constantFrom(0, 45, MAX_SET_SECONDS)),
    loadKg: anyLoad,
    rpe: anyRpe,
    warmup: sometimes(fc.constant(true)),
  }),
  { maxLength: 4 },
);

const anyDay = fc.record({
  daysLater: fc.oneof({ weight: 9, arbitrary: fc.nat(3) }, fc.constantFrom(9, 20, 100)),
  upset: sometimes(fc.constantFrom('move', 'skip', 'pause', 'resume', 'regenerate')),
  feel: sometimes(
    fc.record({
      energy: slider,
      soreness: slider,
      stress: slider,
      pain: slider,
      painAreas: someAreas,
      restrictions: fc.subarray([...RESTRICTIONS]),
    }),
  ),
  choice: fc.record({
    easier: sometimes(fc.boolean()),
    minutes: sometimes(fc.constantFrom(10, 20, 180)),
    equipment: sometimes(fc.subarray([...EQUIPMENT])),
  }),
  swapTo: sometimes(anyExercise),
  replacedBy: sometimes(anyExercise),
  best: sometimes(fc.record({ loadKg: anyLoad, reps: fc.constantFrom(1, 30) })),
  added: anyExercise,
  addedSets: anySets,
  loggedSets: sometimes(anySets),
  loggedRun: sometimes(
    fc.record({ distanceKm: fc.constantFrom(0, 0.4, 2, 42, MAX_RUN_KM), rpe: anyRpe }),
  ),
  ending: fc.record({
    state: fc.constantFrom('finished', 'finished', 'finished', 'abandoned'),
    durationSec: fc.constantFrom(0, 900, 1800, 1800, 36_000),
    hurts: sometimes(someAreas),
  }),
  pick: fc.nat(47),
});

function onTheMorningOf(trainee, date, { feel, choice, swapTo, replacedBy, best }, planned) {
  const exerciseId = planned.items?.[0].exerciseId ?? 'back-squat';
  const recentBest = best && { ...best, enteredAt: instantOn(date, '06:00') };
  return {
    ...trainee,
    checkIns: [aCheckIn({ date, ...feel })],
    dayChoices: [{ date, ...choice, swaps: swapTo && [{ from: exerciseId, to: swapTo }] }],
    liftPreferences: [{ exerciseId, replacedBy, recentBest }],
  };
}

function sessionFrom({ type, title, planned, decision, lifts, target }, day, events) {
  const common = { day, title, planned, decision, ...events.ending };
  if (type === 'run') {
    const { kind, distanceKm = 3 } = target;
    return aRun({ ...common, run: { kind, distanceKm, target, ...events.loggedRun } });
  }
  const asPrescribed = ({ sets, reps, seconds, loadKg = 40 }) =>
    Array(sets).fill({ reps, seconds, loadKg, rpe: 7 });
  const logged = lifts.map((lift) => ({
    ...lift,
    sets: events.loggedSets ?? asPrescribed(lift.target),
  }));
  const extra = { exerciseId: events.added, sets: events.addedSets };
  return aWorkout({ ...common, lifts: [...logged, extra] });
}

function rescheduled(trainee, later, day, { upset, pick }) {
  const reschedule = {
    move: () => moveSession(trainee, later.id, shiftDay(day, pick % 7), day),
    skip: () => skipSession(trainee.schedule, later.id),
    pause: () => pauseProgram(trainee.schedule, pick % 2 ? 'illness' : 'travel', day),
    resume: () => resumeProgram(trainee.schedule, day),
  }[upset];
  return reschedule?.() ?? trainee.schedule;
}

function live(answers, days) {
  const imperial = answers.weekdays.length % 2 === 0;
  const settings = imperial ? { weightUnit: 'lb', distanceUnit: 'mi' } : {};
  let trainee = aTrainee({ answers, settings, ownExercises });
  let today = A_MONDAY;

  return days.map((events, index) => {
    today = shiftDay(today, events.daysLater);
    const calendar = planCalendar(trainee, today);
    const later = calendar[events.pick % calendar.length].planned;
    const next = calendar.find(({ status }) => status === 'next')?.planned ?? later;
    trainee = onTheMorningOf(trainee, today, events, next);
    const shown = {
      schedule: trainee.schedule,
      prescription: prescribe(trainee, next, today),
      preview: project(trainee, later, today),
      addedLift: prescribeLift(trainee, events.added, today),
    };

    const session = { ...sessionFrom(shown.prescription, today, events), id: `session-${index}` };
    trainee = { ...trainee, sessions: [...trainee.sessions, session] };
    const nextProgram =
      events.upset === 'regenerate'
        ? nextProgramEntries(trainee, trainee.profile, { id: `next-${index}`, today })
        : [];
    const schedule = rescheduled(trainee, later, today, events);
    trainee = traineeFrom([...nextProgram, ...entriesOf({ ...trainee, schedule })]);
    return { ...shown, nextProgram };
  });
}

/**
 * Takes 119 random profiles through random days, and returns what the rules gave on each. They log
 * anything that the record schemas allow, however unlikely.
 */
export function daysOfRandomLives(daysEach, seed) {
  const profiles = manyProfiles(1, seed);
  const days = fc.sample(anyDay, { seed, numRuns: profiles.length * daysEach, unbiased: true });
  return profiles.flatMap((answers, index) =>
    live(answers, days.slice(index * daysEach, (index + 1) * daysEach)),
  );
}
