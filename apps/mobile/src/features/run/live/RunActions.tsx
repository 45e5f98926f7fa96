import { useState } from 'react';

import { Button, IconButton, Row } from '../../../ui';
import { withStepSkipped } from '../stepChanges';
import { RunHurtsSheet } from './RunHurtsSheet';
import { RunOptionsSheet } from './RunOptionsSheet';
import { useRunChange, useRunReading, type RunOutline } from './useRun';

export function RunActions({ run }: { run: RunOutline }) {
  const [sheet, setSheet] = useState<'hurts' | 'options'>();
  const close = () => setSheet(undefined);
  const hasStep = useRunReading(({ current }) => current !== null);
  const skip = useRunChange(run, withStepSkipped);
  return (
    <>
      <Row align="stretch">
        <Button
          label="It hurts"
          icon="bandage"
          variant="outline"
          tone="danger"
          compact
          grow
          onPress={() => setSheet('hurts')}
        />
        {hasStep && (
          <Button
            label="Skip step"
            icon="play-skip-forward"
            variant="outline"
            compact
            grow
            onPress={() => skip.mutate()}
          />
        )}
        <IconButton
          label="Run options"
          icon="ellipsis-horizontal"
          variant="outline"
          onPress={() => setSheet('options')}
        />
      </Row>
      {sheet === 'hurts' && <RunHurtsSheet run={run} onClose={close} />}
      {sheet === 'options' && <RunOptionsSheet run={run} onClose={close} />}
    </>
  );
}
