import { useRef } from 'react';

import { useServices } from '../../../context/AppContext';
import { Button } from '../../../ui';
import { DOUBLE_TAP_MS } from '../../workout/doubleTap';
import { withStepSkipped } from '../guidance/stepChanges';
import { useRunChange, useRunReading, type RunOutline } from './useRun';

export function SkipStepButton({ run }: { run: RunOutline }) {
  const { clock } = useServices();
  const hasStep = useRunReading(({ current }) => current !== null);
  const skip = useRunChange(run, withStepSkipped);
  const skippedAt = useRef(0);
  if (!hasStep) return null;

  // A running thumb bounces, and a skipped step cannot be had back.
  function skipOnce() {
    const now = clock.now();
    if (Math.abs(now - skippedAt.current) < DOUBLE_TAP_MS) return;
    skippedAt.current = now;
    skip.mutate();
  }

  return (
    <Button
      label="Skip step"
      icon="play-skip-forward"
      variant="outline"
      compact
      grow
      onPress={skipOnce}
    />
  );
}
