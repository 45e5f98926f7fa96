import { useState } from 'react';

import { BottomSheet, Button, ConfirmDialog } from '../../../ui';
import { useCommand } from '../../session/useActiveSession';
import { CueToggles } from '../guidance/CueToggles';
import { commandFor, type RunOutline } from './useRun';

export function RunOptionsSheet({ run, onClose }: { run: RunOutline; onClose: () => void }) {
  const [discarding, setDiscarding] = useState(false);
  const command = useCommand();

  function discard() {
    command.mutate(commandFor(run, 'discard'));
    onClose();
  }

  return (
    <>
      <BottomSheet visible title="Run options" onClose={onClose}>
        <CueToggles />
        <Button
          label="Discard run"
          icon="trash-outline"
          variant="outline"
          tone="danger"
          onPress={() => setDiscarding(true)}
        />
      </BottomSheet>
      <ConfirmDialog
        visible={discarding}
        title="Discard this run?"
        message={`Nothing of it is saved.${run.planned ? ' It stays in your plan, still to do.' : ''}`}
        confirmLabel="Discard"
        cancelLabel="Keep running"
        destructive
        onConfirm={discard}
        onCancel={onClose}
      />
    </>
  );
}
