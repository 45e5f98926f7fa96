import { exerciseById } from '../../catalog';
import type { Exercise } from '../../model/exercise';
import type { PlannedItem } from '../../model/program';
import { formatList } from '../../units/format';
import { isDoable, isSafe, type Situation } from '../situation';
import { liftName } from '../words';
import { allAlternatives, listedAlternatives } from './alternatives';
import { obstaclesTo } from './obstacles';
import { outingsOf } from './outings';
import { harderVariation } from './variations';

/** What is trained in one planned lift's place. */
export interface Selection {
  exercise: Exercise;
  /** Why it is not the planned one. */
  note?: string;
  /** What would have been trained, but for pain, a restriction or missing equipment. */
  ruledOut?: Exercise;
  /** Nothing could take its place. */
  removed?: boolean;
  /** A harder variation, for the first time. */
  promoted?: boolean;
}

export interface SelectedLift extends Selection {
  item: PlannedItem;
}

type IsFree = (exercise: Exercise) => boolean;

export function selectLifts(items: readonly PlannedItem[], situation: Situation): SelectedLift[] {
  const inSession = new Set(items.map(({ exerciseId }) => exerciseId));
  const isFree: IsFree = ({ id }) => !inSession.has(id);

  return items.map((item) => {
    inSession.delete(item.exerciseId);
    const planned = exerciseById(item.exerciseId);
    const preferred = swappedForGood(planned, situation, isFree);
    const usual = atCurrentLevel(preferred, situation, isFree);
    const possible = aroundObstacles(usual, situation, isFree);
    const pick = swappedForToday(possible, planned, situation, isFree);
    inSession.add(pick.exercise.id);
    return { ...pick, item };
  });
}

function swappedForGood(planned: Exercise, situation: Situation, isFree: IsFree): Selection {
  const { liftPreferences, ownExercises } = situation.trainee;
  const chosenId = liftPreferences.find(({ exerciseId }) => exerciseId === planned.id)?.replacedBy;
  if (!chosenId || chosenId === planned.id) return { exercise: planned };

  const exercise = exerciseById(chosenId, ownExercises);
  // An own exercise lists no stresses, so it is taken to share those of the lift that it replaced.
  const isOwn = ownExercises.some(({ id }) => id === chosenId);
  const usable = isOwn ? isSafe(planned, situation) : isDoable(exercise, situation);
  return usable && isFree(exercise)
    ? { exercise, note: `Your choice in place of ${liftName(planned)}.` }
    : { exercise: planned };
}

function atCurrentLevel(pick: Selection, situation: Situation, isFree: IsFree): Selection {
  const exercise = harderVariation(pick.exercise, situation);
  if (!exercise || !isDoable(exercise, situation) || !isFree(exercise)) return pick;

  const promoted = outingsOf(situation.trainee.sessions, exercise).length === 0;
  const note = `You have outgrown ${liftName(pick.exercise)}.`;
  return atCurrentLevel({ exercise, note, promoted }, situation, isFree);
}

function aroundObstacles(pick: Selection, situation: Situation, isFree: IsFree): Selection {
  const ruledOut = pick.exercise;
  if (isDoable(ruledOut, situation)) return pick;

  const options = isSafe(ruledOut, situation)
    ? allAlternatives(ruledOut)
    : listedAlternatives(ruledOut);
  const exercise = options.find((option) => isDoable(option, situation) && isFree(option));
  if (!exercise) return { exercise: ruledOut, ruledOut, removed: true };

  const cause = formatList(obstaclesTo([ruledOut], situation));
  return { exercise, ruledOut, note: `Replaces ${liftName(ruledOut)} because of ${cause}.` };
}

/** A swap can name the planned lift, or whichever the trainee was being shown. */
function swappedForToday(
  pick: Selection,
  planned: Exercise,
  situation: Situation,
  isFree: IsFree,
): Selection {
  return (situation.choice?.swaps ?? []).reduce((shown, { from, to }) => {
    const exercise = exerciseById(to, situation.trainee.ownExercises);
    const applies = from === shown.exercise.id || from === planned.id;
    if (!applies || !isSafe(exercise, situation) || !isFree(exercise)) return shown;
    if (exercise === planned) return { exercise };
    return { exercise, note: `Your choice today in place of ${liftName(planned)}.` };
  }, pick);
}
