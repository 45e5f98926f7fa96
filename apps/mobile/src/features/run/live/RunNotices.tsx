import { AUTO_PAUSE_MINUTES, formatMinutes } from '@plimsoll/training';

import { useAccount, useServices } from '../../../context/AppContext';
import { useClock } from '../../../context/useClock';
import { Button, Notice } from '../../../ui';
import { withoutGps } from '../guidance/stepChanges';
import { isObstacle, LocationNotice } from '../location/LocationNotice';
import { useLocationAccess } from '../location/useLocationAccess';
import { secondsLostToAutoPause, withAutoPauseUndone } from '../recording/autoPause';
import { saveRun } from '../recording/runStore';
import { useRunChange, useRunReading, type RunOutline } from './useRun';

/** A receiver that has found nothing by then is worth a word. */
const USUAL_SEARCH_SEC = 30;

export function RunNotices({ run }: { run: RunOutline }) {
  const { active } = useAccount();
  const { clock } = useServices();
  const hasNoSignal = useRunReading(
    ({ gps, seconds }) => gps === 'lost' || (gps === 'searching' && seconds > USUAL_SEARCH_SEC),
  );
  return (
    <>
      {run.saveError && (
        <Notice
          kind="error"
          title="Still recording, so don't quit Plimsoll"
          message={run.saveError}
          action={{ label: 'Save now', onPress: () => void saveRun(active, run.id, clock.now()) }}
        />
      )}
      {run.autoPaused && <AutoPaused run={run} />}
      {hasNoSignal && !run.paused && <NoSignal run={run} />}
    </>
  );
}

function AutoPaused({ run }: { run: RunOutline }) {
  const undo = useRunChange(run, withAutoPauseUndone);
  const label = useClock((now) => {
    const lostSec = secondsLostToAutoPause(run, now);
    return lostSec > 0 ? `I kept running: add ${formatMinutes(lostSec)}` : null;
  });
  return (
    <Notice
      kind="warning"
      icon="pause-circle"
      title={`No GPS or no movement for ${AUTO_PAUSE_MINUTES} minutes`}
      message="The clock went back to when GPS last saw you move."
      action={label ? { label, onPress: () => undo.mutate() } : undefined}
    />
  );
}

function NoSignal({ run }: { run: RunOutline }) {
  const { access } = useLocationAccess();
  const dropGps = useRunChange(run, withoutGps);
  const goOn = { label: 'Go on without GPS', onPress: () => dropGps.mutate() };
  if (isObstacle(access)) {
    return (
      <>
        <LocationNotice obstacle={access} />
        <Button {...goOn} variant="outline" compact />
      </>
    );
  }
  return (
    <Notice
      kind="warning"
      title="No GPS signal"
      message="The clock runs on, and you can correct the distance when you finish."
      action={goOn}
    />
  );
}
