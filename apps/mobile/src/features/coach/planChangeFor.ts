import { exerciseById, isWaiting, liftName, type CoachChange } from '@plimsoll/training';

import { changedPreference, preferenceFor } from '../exercises/liftPreferences';
import type { PlanChange } from '../plan/planChange';
import { move, pause, skip } from '../plan/scheduleChanges';
import type { Plan } from '../plan/usePlan';
import { fitInto, goEasier, swapLift, trainWith } from '../today/dayChanges';

function swapForGood({ trainee }: Plan, from: string, to: string): PlanChange {
  return {
    message: `Swapped to ${liftName(exerciseById(to))} for good.`,
    save: [changedPreference(trainee, from, { replacedBy: to })],
    undo: [{ kind: 'liftPreference', body: preferenceFor(trainee, from) }],
  };
}

/** The same change that Today would make. Undefined where the plan has since moved on. */
export function planChangeFor(plan: Plan, change: CoachChange): PlanChange | undefined {
  const waiting = plan.calendar.filter(isWaiting);
  const waitingWith = (id: string) => waiting.find(({ planned }) => planned.id === id);

  switch (change.type) {
    case 'goEasier':
      return goEasier(plan, true);
    case 'shorten':
      return fitInto(plan, change.minutes);
    case 'useEquipment':
      return trainWith(plan, change.equipment);
    case 'swap':
      return swapLift(plan, { exerciseId: change.from }, { exerciseId: change.to });
    case 'swapForGood':
      return swapForGood(plan, change.from, change.to);
    case 'pause':
      return pause(plan, change.cause);
    case 'skip': {
      const entry = waitingWith(change.sessionId);
      return entry && skip(plan, entry);
    }
    case 'move': {
      const entry = waitingWith(change.sessionId);
      const displaced = waiting.find(({ day }) => day === change.to)?.planned;
      return entry && move(plan, entry, { day: change.to, displaced });
    }
  }
}
