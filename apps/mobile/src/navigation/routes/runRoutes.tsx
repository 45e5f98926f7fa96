import type { RunPrescription } from '@plimsoll/training';

import { RunScreen } from '../../screens/RunScreen';
import { RunSetupScreen } from '../../screens/RunSetupScreen';
import { RunSummaryScreen } from '../../screens/RunSummaryScreen';
import { RootStack } from '../RootStack';

export type RunRoutes = {
  /** With no prescription it is a free run. */
  RunSetup: { prescription?: RunPrescription };
  Run: undefined;
  RunSummary: { sessionId: string };
};

export const runRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="RunSetup" component={RunSetupScreen} />
    <RootStack.Screen
      name="Run"
      component={RunScreen}
      options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
    />
    <RootStack.Screen
      name="RunSummary"
      component={RunSummaryScreen}
      options={{ gestureEnabled: false }}
    />
  </RootStack.Group>
);
