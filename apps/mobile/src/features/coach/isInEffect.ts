import { pauseOn, type CoachChange } from '@plimsoll/training';

import { preferenceFor } from '../exercises/liftPreferences';
import type { Plan } from '../plan/usePlan';
import { todaysChoice } from '../today/dayChanges';

/** Read from the plan itself, so that a button is right after Undo or a restart too. */
export function isInEffect(plan: Plan, change: CoachChange): boolean {
  const { trainee, calendar, today } = plan;
  const { easier = false, minutes, equipment, swaps = [] } = todaysChoice(plan);

  switch (change.type) {
    case 'goEasier':
      return easier;
    case 'shorten':
      return minutes === change.minutes;
    case 'useEquipment':
      return equipment?.join() === change.equipment.join();
    case 'swap':
      return swaps.some(({ from, to }) => from === change.from && to === change.to);
    case 'swapForGood':
      return preferenceFor(trainee, change.from).replacedBy === change.to;
    case 'pause':
      return pauseOn(trainee.schedule, today) !== undefined;
    case 'skip':
      return trainee.schedule.skipped.includes(change.sessionId);
    case 'move':
      return calendar.some(
        ({ planned, day }) => planned.id === change.sessionId && day === change.to,
      );
  }
}
