import { FEWEST_SETS, liftsIn, type Lift, type Workout } from './workout';

const SOLID_SETS = 3;
const REST_STEP_SEC = 30;
const LONGEST_REST_SEC = { compound: 180, other: 90 };

/** One way to make a workout longer: the lifts that it may change, best first, and the change. */
export interface Step {
  candidates: (workout: Workout) => Lift[];
  change: (lift: Lift) => Lift;
}

const addSets = (lift: Lift): Lift => ({ ...lift, sets: Math.max(lift.sets + 1, FEWEST_SETS) });

const addRest = (lift: Lift): Lift => ({
  ...lift,
  dose: { ...lift.dose, restSec: lift.dose.restSec + REST_STEP_SEC },
});

const roomToRest = ({ exercise, dose }: Lift) =>
  LONGEST_REST_SEC[exercise.compound ? 'compound' : 'other'] - dose.restSec;

const canRestLonger = (lift: Lift) => roomToRest(lift) >= REST_STEP_SEC;

/** The essential lifts reach three sets, and then the template is worked through in order. */
export const BUILD_UP: Step[] = [
  {
    candidates: (workout) => liftsIn(workout).filter(({ sets }) => sets < SOLID_SETS),
    change: addSets,
  },
  {
    candidates: ({ planned }) => planned.filter(({ sets, dose }) => sets < dose.usualSets),
    change: addSets,
  },
];

/**
 * A workout that is still short gets extra sets, then extra lifts, then longer rests. Last comes a
 * lift of one set, where the week has room for only that.
 */
export const TOP_UP: Step[] = [
  {
    candidates: ({ planned }) => planned.filter(({ sets, dose }) => sets < dose.mostSets),
    change: addSets,
  },
  {
    candidates: ({ spare }) => spare.filter(({ sets, dose }) => sets < dose.mostSets),
    change: addSets,
  },
  {
    candidates: (workout) =>
      liftsIn(workout)
        .filter(canRestLonger)
        .sort((a, b) => roomToRest(b) - roomToRest(a)),
    change: addRest,
  },
  {
    candidates: ({ planned, spare }) => [...planned, ...spare].filter(({ sets }) => sets === 0),
    change: (lift) => ({ ...lift, sets: 1 }),
  },
];
