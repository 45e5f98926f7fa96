import type { LiftRecord, RecordDistanceKm, Session } from '@plimsoll/training';

import { EditSessionScreen } from '../../screens/EditSessionScreen';
import { LiftRecordScreen } from '../../screens/LiftRecordScreen';
import { LogSessionScreen } from '../../screens/LogSessionScreen';
import { RunRecordScreen } from '../../screens/RunRecordScreen';
import { SessionDetailScreen } from '../../screens/SessionDetailScreen';
import { RootStack } from '../RootStack';

export type ProgressRoutes = {
  SessionDetail: { sessionId: string };
  EditSession: { sessionId: string };
  /** `plannedId` is the planned session that it counts as. */
  LogSession: { type: Session['type']; plannedId?: string };
  /** With no `kind`, it shows the lift the way that it was last done. */
  LiftRecord: { exerciseId: string; kind?: LiftRecord['kind'] };
  RunRecord: { distanceKm: RecordDistanceKm };
};

export const progressRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="SessionDetail" component={SessionDetailScreen} />
    <RootStack.Screen name="EditSession" component={EditSessionScreen} />
    <RootStack.Screen name="LogSession" component={LogSessionScreen} />
    {/* From iOS 26 a swipe anywhere goes back, and would take a drag along the chart. */}
    <RootStack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
      <RootStack.Screen name="LiftRecord" component={LiftRecordScreen} />
      <RootStack.Screen name="RunRecord" component={RunRecordScreen} />
    </RootStack.Group>
  </RootStack.Group>
);
