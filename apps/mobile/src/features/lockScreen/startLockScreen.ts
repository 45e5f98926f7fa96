import type { Account } from '../../context/account';
import type { App } from '../../context/createApp';
import { handleCommand, type SessionCommand } from '../session/commands';
import { wouldBeDoubleTap } from '../workout/doubleTap';
import { followAccount } from './followAccount';
import { createMirror } from './mirror';
import { readCommand } from './remoteButtons';

/** A watch is slow to show a logged set, and a second tap lands on the button that follows. */
const IMPATIENT_TAP_MS = 3000;

function isImpatientTap({ active }: Account, { action }: SessionCommand, now: number): boolean {
  const { session } = active.state.getState();
  return (
    session?.type === 'strength' &&
    (action.type === 'logSet' || action.type === 'finish') &&
    wouldBeDoubleTap(session, now, IMPATIENT_TAP_MS)
  );
}

/** Runs the lock screen, the wrist and the alerts, whether or not a screen is mounted. */
export function startLockScreen(app: App) {
  const { liveActivity, push, clock } = app.services;
  const mirror = createMirror(app);

  async function receive(pressed: string): Promise<void> {
    const command = readCommand(pressed);
    const account = await app.account();
    if (account && command && !isImpatientTap(account, command, clock.now())) {
      const before = account.active.state.getState();
      mirror.clearFailure();
      await handleCommand(account, command, clock.now()).catch(mirror.showFailure);
      // A press that changes nothing came from a button that is out of date.
      if (account.active.state.getState() === before) mirror.refreshSession();
    }
    await mirror.settled();
  }
  liveActivity.onPress(receive);
  push.onPress(receive);

  app.whileSignedIn((account) => followAccount(account, app, mirror));
  app.auth.state.subscribe(({ status }) => {
    // A store that cannot be read just now may still hold a session, so what shows is left alone.
    if (status !== 'failed') mirror.refreshAll();
  });

  return { settled: mirror.settled };
}
