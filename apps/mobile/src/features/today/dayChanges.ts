import {
  dayChoiceOn,
  exerciseById,
  liftName,
  type DayChoice,
  type Equipment,
  type PrescribedLift,
} from '@plimsoll/training';

import { preferenceFor } from '../exercises/liftPreferences';
import type { PlanChange } from '../plan/planChange';
import type { Plan } from '../plan/usePlan';

export function todaysChoice({ trainee, today }: Plan): DayChoice {
  return dayChoiceOn(trainee, today) ?? { date: today };
}

function choose(plan: Plan, choice: Omit<DayChoice, 'date'>, message: string): PlanChange {
  const before = todaysChoice(plan);
  return {
    message,
    save: [{ kind: 'dayChoice', body: { ...before, ...choice } }],
    undo: [{ kind: 'dayChoice', body: before }],
  };
}

export function goEasier(plan: Plan, easier: boolean): PlanChange {
  return choose(plan, { easier }, easier ? 'Easier for today only.' : 'Back to your usual effort.');
}

/** With no `minutes` the session has its full length again. */
export function fitInto(plan: Plan, minutes?: number): PlanChange {
  const message = minutes ? `Fitted into ${minutes} minutes.` : 'Back to the full session.';
  return choose(plan, { minutes }, message);
}

/** With no `equipment` the profile's counts again. */
export function trainWith(plan: Plan, equipment?: Equipment[]): PlanChange {
  const message = equipment ? 'Equipment changed for today.' : 'Back to your usual equipment.';
  return choose(plan, { equipment }, message);
}

/** Undo also takes back the "for good" that the swap sheet may have saved. */
export function swapLift(
  plan: Plan,
  from: Pick<PrescribedLift, 'exerciseId' | 'swappedFrom'>,
  to: Pick<PrescribedLift, 'exerciseId'>,
): PlanChange {
  const { trainee } = plan;
  const swaps = [...(todaysChoice(plan).swaps ?? []), { from: from.exerciseId, to: to.exerciseId }];
  const name = liftName(exerciseById(to.exerciseId, trainee.ownExercises));
  const change = choose(plan, { swaps }, `Swapped to ${name}.`);
  const preference = preferenceFor(trainee, from.swappedFrom ?? from.exerciseId);
  return { ...change, undo: [...change.undo, { kind: 'liftPreference', body: preference }] };
}
