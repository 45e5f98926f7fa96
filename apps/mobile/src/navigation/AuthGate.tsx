import { useStore } from 'zustand';

import { AccountContext, useApp, UserContext } from '../context/AppContext';
import { EmptyState, Screen } from '../ui';
import { RootNavigator } from './RootNavigator';
import { SignInNavigator } from './SignInNavigator';

export function AuthGate() {
  const { auth } = useApp();
  const state = useStore(auth.state);

  switch (state.status) {
    case 'starting':
      return null;
    case 'signedOut':
      return <SignInNavigator />;
    case 'failed':
      return (
        <Screen>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="Plimsoll could not open"
            message={state.error.message}
            action={{ label: 'Try again', onPress: () => void auth.launch() }}
          />
        </Screen>
      );
    case 'signedIn':
      return (
        <AccountContext value={state.account}>
          <UserContext value={state.user}>
            <RootNavigator />
          </UserContext>
        </AccountContext>
      );
  }
}
