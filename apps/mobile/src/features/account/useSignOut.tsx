import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

import type { Account } from '../../context/account';
import { useAccount, useApp, useUser } from '../../context/AppContext';
import { useAction } from '../../context/useAction';
import { ConfirmDialog } from '../../ui';
import { SESSION_NOUNS } from '../history/sessionWords';

interface Warning {
  title: string;
  message: string;
}

function warningFor(account: Account, email: string): Warning | null {
  const { session } = account.active.state.getState();
  const untilThen = `on this phone only, until you sign in here again as ${email}.`;
  if (session) {
    return {
      title: `Your ${SESSION_NOUNS[session.type]} is still open`,
      message: `What you have done so far stays ${untilThen}`,
    };
  }
  if (account.hasUnsentWork()) {
    return { title: 'Some work has not synced', message: `It stays ${untilThen}` };
  }
  if (!onlineManager.isOnline()) {
    return {
      title: 'You are offline',
      message: 'Your training is synced, but you need a connection to sign in and train again.',
    };
  }
  return null;
}

/** Signs out, asking first where the trainee might regret it. Put `dialog` outside any sheet. */
export function useSignOut() {
  const { auth } = useApp();
  const account = useAccount();
  const { email } = useUser();
  const [warning, setWarning] = useState<Warning | null>(null);
  const signOut = useAction(() => auth.signOut(account));

  function request() {
    const found = warningFor(account, email);
    if (found) setWarning(found);
    else signOut.mutate();
  }

  function confirm() {
    setWarning(null);
    signOut.mutate();
  }

  const dialog = warning && (
    <ConfirmDialog
      visible
      {...warning}
      destructive
      confirmLabel="Sign out anyway"
      cancelLabel="Stay signed in"
      onConfirm={confirm}
      onCancel={() => setWarning(null)}
    />
  );
  return { request, dialog };
}
