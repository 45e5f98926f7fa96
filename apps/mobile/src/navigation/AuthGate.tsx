import { useStore } from 'zustand';

import { AccountContext, useApp, UserContext } from '../context/AppContext';
import { LaunchFailedScreen } from '../screens/LaunchFailedScreen';
import { LeftoverScreen } from '../screens/LeftoverScreen';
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
      return <LaunchFailedScreen error={state.error} />;
    case 'leftover':
      return <LeftoverScreen signedIn={state.signedIn} />;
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
