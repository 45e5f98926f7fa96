import { formatMinutes, type RunSession } from '@plimsoll/training';
import { useState } from 'react';

import { Notice } from '../../../ui';

interface LostTimeProps {
  session: RunSession;
  onRestore: (durationSec: number) => void;
}

/** Offers back the time that an auto-pause took from a runner who never saw it. */
export function LostTime({ session: { run, durationSec }, onRestore }: LostTimeProps) {
  const [isRestored, setRestored] = useState(false);
  const { autoPausedSec } = run;
  if (autoPausedSec === undefined) return null;
  if (isRestored) return <Notice message="The time is back. Now type how far you went in all." />;

  const lost = formatMinutes(autoPausedSec);
  const onPress = () => {
    setRestored(true);
    onRestore(durationSec + autoPausedSec);
  };
  return (
    <Notice
      kind="warning"
      icon="pause-circle"
      message={`The run paused itself for ${lost}, with no GPS or no movement.`}
      action={{ label: `I kept running: add ${lost}`, onPress }}
    />
  );
}
