import {
  instantOn,
  roundTo,
  shiftDay,
  type Day,
  type Entry,
  type Session,
} from '@plimsoll/training';

import { aLift, aRun, aTrainee, aWorkout } from './builders';
import { entriesOf } from './entries';

const WORKOUTS_A_WEEK = 4;
const SETS_A_LIFT = 4;
const WORKOUTS_IN_A_WAVE = 32;

const LOWER_BODY = {
  title: 'Lower body',
  loadsKg: {
    'back-squat': 80,
    'romanian-deadlift': 70,
    'leg-press': 120,
    'leg-curl': 35,
    'cable-crunch': 25,
  },
};
const UPPER_BODY = {
  title: 'Upper body',
  loadsKg: {
    'bench-press': 60,
    'barbell-row': 55,
    'overhead-press': 35,
    'lat-pulldown': 50,
    'triceps-pushdown': 20,
  },
};

/**
 * So many workouts of 20 sets, four a week up to yesterday, and a program that starts today. They
 * are made by arithmetic and not by the rules, which keeps ten thousand of them cheap.
 */
export function longHistory(workouts: number, today: Day, { runs = false } = {}): Entry[] {
  const sessions = Array.from({ length: workouts }, (_, index) => {
    const day = shiftDay(today, -1 - Math.floor(((workouts - 1 - index) * 7) / WORKOUTS_A_WEEK));
    const fitness = fitnessAt(index, workouts);
    const isUpper = index % 2 === 1;
    const workout = workoutOn(day, isUpper ? UPPER_BODY : LOWER_BODY, fitness);
    return runs && isUpper ? [workout, runOn(day, index % 4 === 1 ? 5 : 8, fitness)] : [workout];
  });
  return entriesOf(aTrainee({ startDate: today, sessions: sessions.flat() }));
}

/** From 1 to about 1.6, in waves that build and fall back. */
function fitnessAt(index: number, workouts: number): number {
  const wave = (index % WORKOUTS_IN_A_WAVE) / WORKOUTS_IN_A_WAVE;
  return 1 + 0.5 * Math.sqrt(index / workouts) + 0.1 * wave;
}

function workoutOn(
  day: Day,
  { title, loadsKg }: { title: string; loadsKg: Record<string, number> },
  fitness: number,
): Session {
  const lifts = Object.entries(loadsKg).map(([id, kg]) =>
    aLift(id, { sets: SETS_A_LIFT, reps: 8, loadKg: Math.round((kg * fitness) / 2.5) * 2.5 }),
  );
  return aWorkout({ day, title, lifts, durationSec: 3300 });
}

function runOn(day: Day, baseKm: number, fitness: number): Session {
  const distanceKm = roundTo(baseKm * fitness, 1);
  const durationSec = Math.round(distanceKm * (490 - 100 * fitness));
  return aRun({ day, startedAt: instantOn(day, '18:00'), durationSec, run: { distanceKm } });
}
