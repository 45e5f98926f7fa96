import { handleCommand } from '@plimsoll/mobile/src/features/session/commands';
import { openWorkout } from '@plimsoll/mobile/src/features/workout/activeWorkout';

import { aTrainee, entriesOf } from '../../dev/sample';
import { lockFor, openApp, settle, tap } from './screens';

/** Opens the player on a workout of these lifts, for a trainee with these overrides. */
export async function openPlayer(lifts, trainee = {}) {
  const opened = await openApp({ entries: entriesOf(aTrainee(trainee)) });
  const { phone, account } = opened;
  await settle(() => account.active.start(openWorkout({ title: 'Full body', lifts }, phone)));
  await tap('Return to Full body');

  const workout = () => account.active.state.getState().session;
  return {
    ...opened,
    workout,
    trainee: () => account.records.state.getState().trainee,
    fromWrist(action) {
      const command = { sessionId: workout().id, turn: workout().turn, action };
      return settle(() => handleCommand(account, command, phone.clock.now()));
    },
  };
}

/** Logs a set, and lets a second pass so that the next tap is no double tap. */
export async function logSet(phone, number, rpe = 7) {
  await tap(`Log set ${number} at RPE ${rpe}`);
  await lockFor(phone, 1);
}

export async function finishEarly() {
  await tap('Finish');
  await tap('Finish workout');
}
