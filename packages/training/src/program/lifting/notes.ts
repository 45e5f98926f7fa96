import { stressNames, stressOverlap } from '../../catalog';
import { PATTERN_LABELS } from '../../model/labels';
import type { ProfileAnswers } from '../../model/profile';
import type { Pattern } from '../../model/vocabulary';
import { fallsShortOf } from './limits';
import { repertoireOf } from './selection';
import { liftsIn, MAIN_PATTERNS, ofPattern, type Workout } from './workout';

/** The limitations that stand between this trainee and the pattern's big lifts. */
function areasSpared(pattern: Pattern, answers: ProfileAnswers): string {
  const areas = repertoireOf({ ...answers, limitations: [] })
    .filter((exercise) => exercise.pattern === pattern && exercise.compound)
    .flatMap((exercise) => stressOverlap(exercise, answers.limitations));
  return stressNames([...new Set(areas)]);
}

function droppedPatternNotes(week: readonly Workout[], answers: ProfileAnswers): string[] {
  return MAIN_PATTERNS.flatMap((pattern) => {
    const lifts = ofPattern(pattern, week.flatMap(liftsIn));
    if (lifts.some(({ exercise }) => exercise.compound)) return [];
    const dropped = `${PATTERN_LABELS[pattern]} lifts are left out to spare your ${areasSpared(pattern, answers)}.`;
    return [lifts.length > 0 ? `${dropped} Smaller exercises take their place.` : dropped];
  });
}

/** What the lifting gives up, and why. */
export function liftingNotes(week: readonly Workout[], answers: ProfileAnswers): string[] {
  if (week.length === 0) return [];

  const notes = droppedPatternNotes(week, answers);
  if (week.some(({ focus }) => focus !== 'full')) {
    notes.push(
      'Lifting days in a row train different muscles, so that each gets a day to recover.',
    );
  }
  if (week.some(({ lightLegs }) => lightLegs)) {
    notes.push('Leg work is kept light the day before intervals or a long run.');
  }
  if (week.some((workout) => fallsShortOf(answers.sessionMinutes, liftsIn(workout)))) {
    const cause = answers.limitations.length > 0 ? 'experience and limitations' : 'experience';
    notes.push(
      `Some workouts take well under ${answers.sessionMinutes} minutes: your week already holds all the lifting that suits your ${cause}.`,
    );
  }
  return notes;
}
