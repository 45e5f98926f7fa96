import type { Exercise } from '../../model/exercise';
import type { ProfileAnswers } from '../../model/profile';
import type { LiftDay } from '../week/layout';
import { briefDoseOf, doseOf } from './doses';
import { fitsIn } from './limits';
import { hasLegDays, patternsOn, slotsOn } from './outline';
import { fillSlots } from './selection';
import { FEWEST_SETS, liftsIn, MAIN_PATTERNS, ofPattern, type Lift, type Workout } from './workout';

const SHORTEST_SESSION_MINUTES = 20;

/** Whether a day starts from two lifts of each main pattern, in place of one. */
function startsDoubled(
  day: LiftDay,
  week: readonly LiftDay[],
  repertoire: readonly Exercise[],
  sessionMinutes: number,
): boolean {
  if (day.focus === 'full' || sessionMinutes === SHORTEST_SESSION_MINUTES) return false;
  const alike = week.filter(({ focus }) => focus === day.focus);
  // It may be the only day that its patterns get.
  if (alike.length === 1) return true;
  // Push days and pull days start small, so that they can grow in balance.
  if (!hasLegDays(repertoire)) return false;
  // Three doubled days would pass a beginner's weekly limit.
  return alike.length === 2 || day === alike[0];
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
  const doubled = startsDoubled(day, week, repertoire, answers.sessionMinutes);
  const sets = doubled ? 2 * FEWEST_SETS : FEWEST_SETS;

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
