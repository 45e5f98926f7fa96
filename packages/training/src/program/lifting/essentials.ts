import type { Exercise } from '../../model/exercise';
import type { ProfileAnswers } from '../../model/profile';
import type { LiftDay } from '../week/layout';
import { briefDoseOf, doseOf } from './doses';
import { fitsIn } from './limits';
import { patternsOn, slotsOn } from './outline';
import { fillSlots } from './selection';
import { FEWEST_SETS, liftsIn, MAIN_PATTERNS, ofPattern, type Lift, type Workout } from './workout';

const SHORTEST_SESSION_MINUTES = 20;

/**
 * The sets of each main pattern that a day starts from. A half-body day may be its patterns' only
 * day, so it starts from two lifts of each. Three such days would pass a beginner's weekly limit.
 */
function leastSets(day: LiftDay, week: readonly LiftDay[], sessionMinutes: number): number {
  if (day.focus === 'full' || sessionMinutes === SHORTEST_SESSION_MINUTES) return FEWEST_SETS;
  const alike = week.filter(({ focus }) => focus === day.focus);
  return alike.length < 3 || day === alike[0] ? 2 * FEWEST_SETS : FEWEST_SETS;
}

/** Shares sets between the first lifts, two each if there are lifts enough. */
function shareSets(sets: number, lifts: readonly Lift[]): void {
  const sharing = lifts.slice(0, sets / FEWEST_SETS);
  for (const lift of sharing) lift.sets = Math.min(sets / sharing.length, lift.dose.mostSets);
}

/** A day's workout with only what it cannot do without: the least sets of each main pattern. */
export function essentialWorkout(
  day: LiftDay,
  week: readonly LiftDay[],
  repertoire: readonly Exercise[],
  answers: ProfileAnswers,
): Workout {
  const patterns = patternsOn(day, repertoire);
  const suitable = repertoire.filter(({ pattern }) => patterns.includes(pattern));
  const chosen = fillSlots(
    slotsOn(day, week, answers.goal, repertoire),
    suitable,
    answers.experience,
  );
  const others = suitable.filter((exercise) => !chosen.includes(exercise));
  const sets = leastSets(day, week, answers.sessionMinutes);

  function dosedWith(dosing: typeof doseOf): Workout {
    const toLift = (exercise: Exercise) => ({
      exercise,
      dose: dosing(exercise, answers.experience),
      sets: 0,
    });
    const planned = chosen.map(toLift);
    const spare = others.map(toLift);
    for (const pattern of MAIN_PATTERNS) {
      shareSets(sets, ofPattern(pattern, [...planned, ...spare]));
    }
    return { ...day, planned, spare };
  }

  const usual = dosedWith(doseOf);
  return fitsIn(answers.sessionMinutes, liftsIn(usual)) ? usual : dosedWith(briefDoseOf);
}
