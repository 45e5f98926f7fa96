import { useState } from 'react';

import { Button, IconButton, Row } from '../../../ui';
import { RunHurtsSheet } from './RunHurtsSheet';
import { RunOptionsSheet } from './RunOptionsSheet';
import { SkipStepButton } from './SkipStepButton';
import type { RunOutline } from './useRun';

export function RunActions({ run }: { run: RunOutline }) {
  const [sheet, setSheet] = useState<'hurts' | 'options'>();
  const close = () => setSheet(undefined);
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
        <SkipStepButton run={run} />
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
