import { useStore } from 'zustand';

import { NeedsConnectionError } from '../api/errors';
import { useAccount, useApp } from '../context/AppContext';
import { useAction } from '../context/useAction';
import { RepairButton } from '../features/repair/RepairButton';
import { Button, EmptyState, Loading, Screen } from '../ui';

/** Until the first pull ends, there is no telling a new trainee from a returning one. */
export function FirstSyncScreen() {
  const { auth } = useApp();
  const account = useAccount();
  const { problem } = useStore(account.sync.state);
  const signOut = useAction(() => auth.signOut(account));

  if (!problem) {
    return (
      <Screen>
        <Loading label="Fetching your training" />
      </Screen>
    );
  }
  const offline = problem instanceof NeedsConnectionError;
  return (
    <Screen>
      <EmptyState
        icon="cloud-offline-outline"
        title={offline ? 'Needs connection' : 'Your training did not arrive'}
        message={
          offline
            ? 'Connect once to fetch your training. After that, it all works offline.'
            : problem.message
        }
        action={{ label: 'Try again', onPress: account.sync.request }}
      />
      {account.isDamaged() && <RepairButton />}
      <Button variant="ghost" label="Sign out" onPress={() => signOut.mutate()} />
    </Screen>
  );
}
