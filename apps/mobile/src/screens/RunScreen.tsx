import { useEffect } from 'react';

import { useServices } from '../context/AppContext';
import { AlertPermission } from '../features/lockScreen/alerts/AlertPermission';
import { RunActions } from '../features/run/live/RunActions';
import { RunClock } from '../features/run/live/RunClock';
import { RunFigures } from '../features/run/live/RunFigures';
import { RunFooter } from '../features/run/live/RunFooter';
import { RunHeader } from '../features/run/live/RunHeader';
import { RunNotices } from '../features/run/live/RunNotices';
import { StepCard } from '../features/run/live/StepCard';
import { useRunOutline } from '../features/run/live/useRun';
import { useLeaveWhenEnded } from '../features/session/useLeaveWhenEnded';
import type { ScreenProps } from '../navigation/types';
import { Screen } from '../ui';

export function RunScreen({ navigation }: ScreenProps<'Run'>) {
  const { device } = useServices();
  const run = useRunOutline();
  useLeaveWhenEnded(run, navigation);

  // Without GPS nothing keeps a locked phone's app awake to call out the steps.
  const staysLit = run !== null && !run.usesGps && !run.paused;
  useEffect(() => (staysLit ? device.keepAwake() : undefined), [staysLit, device]);

  if (!run) return null;
  return (
    <Screen header={<RunHeader run={run} />} footer={<RunFooter run={run} />}>
      <RunNotices run={run} />
      <AlertPermission missed="when a step ends or the run pauses" />
      <RunClock paused={run.paused} />
      <RunFigures run={run} />
      <StepCard run={run} />
      <RunActions run={run} />
    </Screen>
  );
}
