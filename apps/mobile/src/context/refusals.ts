import { isApiError, type ApiError } from '../api/errors';
import type { ActiveSession } from '../features/session/activeSession';
import type { ActiveStore } from '../store/activeStore';

export type Refusal = 'expired' | 'deleted';

interface Reactions {
  onRefused(refusal: Refusal): void;
  askAgain(): void;
}

/**
 * Passes on the server's 401s, but lets no expired sign-in interrupt a session or its summary.
 * Afterwards it asks the server again, so that no one is signed out where they have no connection.
 */
export function watchRefusals(
  active: ActiveStore<ActiveSession>,
  { onRefused, askAgain }: Reactions,
) {
  let sessionOnScreen = false;
  let heldBack = false;
  const isTraining = () => sessionOnScreen || active.state.getState().session !== null;

  function askIfDue() {
    if (heldBack && !isTraining()) askAgain();
  }
  const stopWatching = active.state.subscribe(askIfDue);

  return {
    hear(error: ApiError) {
      if (isApiError(error, 'account_deleted')) onRefused('deleted');
      else if (isTraining()) heldBack = true;
      else onRefused('expired');
    },

    setSessionOnScreen(onScreen: boolean) {
      sessionOnScreen = onScreen;
      askIfDue();
    },

    stop() {
      heldBack = false;
      stopWatching();
    },
  };
}
