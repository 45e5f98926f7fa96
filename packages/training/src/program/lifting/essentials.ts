import type { Exercise } from '../../model/exercise';
import type { ProfileAnswers } from '../../model/profile';
import type { Pattern } from '../../model/vocabulary';
import type { LiftDay } from '../week/layout';
import { briefDoseOf, doseOf } from './doses';
import { fitsIn } from './limits';
import { patternsOn, slotsOn } from './outline';
import { fillSlots } from './selection';
import { FEWEST_SETS, liftsIn, MAIN_PATTERNS, ofPattern, type Lift, type Workout } from './workout';

const LEAST_WEEKLY_SETS = 4;
/** Too short to hold a pattern's weekly sets in one go. */
const SHORTEST_SESSION_MINUTES = 20;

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
  const chosen = fillSlots(slotsOn(day, week, answers.goal, repertoire), suitable);
  const others = suitable.filter((exercise) => !chosen.includes(exercise));

  function leastSets(pattern: Pattern): number {
    if (week.length === 1 || answers.sessionMinutes === SHORTEST_SESSION_MINUTES)
      return FEWEST_SETS;
    const days = week.filter((other) => patternsOn(other, repertoire).includes(pattern));
    return days.length === 1 ? LEAST_WEEKLY_SETS : FEWEST_SETS;
  }

  function dosedWith(dosing: typeof doseOf): Workout {
    const toLift = (exercise: Exercise) => ({
      exercise,
      dose: dosing(exercise, answers.experience),
      sets: 0,
    });
    const planned = chosen.map(toLift);
    const spare = others.map(toLift);
    for (const pattern of MAIN_PATTERNS) {
      shareSets(leastSets(pattern), ofPattern(pattern, [...planned, ...spare]));
    }
    return { ...day, planned, spare };
  }

  const usual = dosedWith(doseOf);
  return fitsIn(answers.sessionMinutes, liftsIn(usual)) ? usual : dosedWith(briefDoseOf);
}
