import type { LiftRecord } from '@plimsoll/training';

import { LiftRecordScreen } from '../../screens/LiftRecordScreen';
import { RootStack } from '../RootStack';

export type ProgressRoutes = {
  SessionDetail: { sessionId: string };
  /** With no `kind`, it shows the lift the way that it was last done. */
  LiftRecord: { exerciseId: string; kind?: LiftRecord['kind'] };
};

export const progressRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="LiftRecord" component={LiftRecordScreen} />
  </RootStack.Group>
);
