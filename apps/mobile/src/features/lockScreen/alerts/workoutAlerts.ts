import { formatCount, type Trainee } from '@plimsoll/training';

import type { LocalReminder } from '../../../services';
import type { ActiveWorkout } from '../../workout/activeWorkout';
import { totalSetsDone } from '../../workout/currentSet';
import { FORGOTTEN_AFTER_MS } from '../../workout/idleTime';
import { buttonsFor } from '../remoteButtons';
import { workoutGlance } from '../workoutGlance';

/** The end of a timed set or of a rest, which never run together. */
function timerOver(workout: ActiveWorkout, trainee: Trainee): LocalReminder[] {
  const at = workout.hold?.until ?? workout.restEndsAt;
  if (at === null) return [];
  const { title, detail, buttons } = workoutGlance(workout, trainee, at);
  const body = `${title} · ${detail}`;
  const news = workout.hold ? 'Time is up' : 'Rest is over';
  return [{ id: 'rest', channel: 'rest', at, title: news, body, buttons }];
}

function leftOpen(workout: ActiveWorkout): LocalReminder[] {
  const done = totalSetsDone(workout);
  if (done === 0) return [];
  return [
    {
      id: 'leftOpen',
      channel: 'reminders',
      at: workout.lastActiveAt + FORGOTTEN_AFTER_MS,
      title: 'Your workout is still open',
      body: `Finish it to add ${formatCount(done, 'set')} to your history.`,
      buttons: buttonsFor(workout, ['finish']),
    },
  ];
}

export function workoutAlerts(workout: ActiveWorkout, trainee: Trainee): LocalReminder[] {
  return [...timerOver(workout, trainee), ...leftOpen(workout)];
}
