import fc from 'fast-check';

import { simulate } from '../../../../../dev/sample';
import { canEquip, exerciseById, stressOverlap } from '../../catalog';
import { isLoaded, loadableWeights } from '../../loads';
import {
  BODY_AREAS,
  EQUIPMENT,
  EXPERIENCES,
  LOCATIONS,
  RESTRICTIONS,
  WEIGHT_UNITS,
} from '../../model';
import { liftingSeconds } from '../../program';
import { prescribe } from '..';
import { aCheckIn, aTrainee, dayIn } from './scenes';

const date = dayIn(3);
const slider = fc.integer({ min: 1, max: 5 });
const someWeights = fc.uniqueArray(fc.constantFrom(1.25, 2, 5, 7.5, 12, 20, 25), { minLength: 1 });
const handWeights = someWeights.map((weights) => [1, ...weights]);

const twoWeeksIn = EXPERIENCES.flatMap((experience) =>
  LOCATIONS.map((location, index) => {
    const answers = {
      goal: 'hybrid',
      experience,
      location,
      weekdays: [1, 2, 4, 5, 7],
      weeklyRunKm: index * 15,
    };
    const body = { squatKg: 90, potential: 0.3, easySecPerKm: 390 };
    return simulate({ trainee: aTrainee({ answers }), body, until: date }).trainee;
  }),
);

const anyDay = fc.record({
  trained: fc.constantFrom(...twoWeeksIn),
  index: fc.integer({ min: 10, max: 39 }),
  checkIn: fc.record({
    energy: slider,
    soreness: slider,
    stress: slider,
    pain: slider,
    painAreas: fc.subarray([...BODY_AREAS], { minLength: 1 }),
    restrictions: fc.subarray([...RESTRICTIONS]),
  }),
  feelsNormal: fc.boolean(),
  choice: fc.record(
    {
      easier: fc.boolean(),
      minutes: fc.constantFrom(10, 20, 30),
      equipment: fc.subarray([...EQUIPMENT]),
    },
    { requiredKeys: [] },
  ),
  weights: fc.record({
    unit: fc.constantFrom(...WEIGHT_UNITS),
    bar: fc.constantFrom(10, 15, 20),
    plates: someWeights.map((all) => all.map((weight) => ({ weight, pairs: 1 }))),
    dumbbells: handWeights,
    kettlebells: handWeights,
    stackStep: fc.constantFrom(2.5, 5, 7),
  }),
});

const days = fc
  .sample(anyDay, { seed: 4, numRuns: 800 })
  .map(({ trained, index, checkIn, feelsNormal, choice, weights }) => {
    const felt = aCheckIn({ date, ...(feelsNormal ? {} : checkIn) });
    const trainee = { ...trained, weights, checkIns: [felt], dayChoices: [{ date, ...choice }] };
    const prescription = prescribe(trainee, trainee.program.sessions[index], date);
    const lifts = (prescription.lifts ?? []).map((lift) => ({
      ...lift,
      exercise: exerciseById(lift.exerciseId),
    }));
    return { trainee, felt, choice, prescription, lifts };
  });

const firstThatBreaks = (rule) => days.find((day) => !rule(day))?.prescription;

test.each([
  [
    'no lift stresses what hurts or is ruled out',
    ({ lifts, felt }) =>
      lifts.every(
        ({ exercise }) =>
          stressOverlap(exercise, [...felt.painAreas, ...felt.restrictions]).length === 0,
      ),
  ],
  [
    'no lift needs equipment that is not there',
    ({ lifts, choice, trainee }) =>
      lifts.every(({ exercise }) =>
        canEquip(exercise, choice.equipment ?? trainee.profile.equipment),
      ),
  ],
  [
    'no lift comes twice',
    ({ lifts }) => new Set(lifts.map(({ exerciseId }) => exerciseId)).size === lifts.length,
  ],
  [
    'every load can be set up, even after the weights owned change',
    ({ lifts, trainee }) =>
      lifts
        .filter(({ exercise, target }) => isLoaded(exercise) && target.loadKg)
        .every(({ exercise, target }) =>
          loadableWeights(exercise, trainee.weights).includes(target.loadKg),
        ),
  ],
  [
    'a shortened session fits its minutes',
    ({ prescription, lifts, choice }) =>
      (prescription.target?.minutes ?? liftingSeconds(lifts.map(({ target }) => target)) / 60) <=
      (choice.minutes ?? Infinity),
  ],
  [
    'Progress always lists what went up',
    ({ prescription: { decision } }) =>
      decision.kind !== 'progress' || decision.changes.some((change) => /\+|→|New/.test(change)),
  ],
])('on any day, %s', (_, rule) => {
  expect(firstThatBreaks(rule)).toBeUndefined();
});
