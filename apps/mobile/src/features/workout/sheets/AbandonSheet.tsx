import { formatCount } from '@plimsoll/training';
import { useState } from 'react';

import { BottomSheet, Button, ChoiceCard, Stack } from '../../../ui';
import { totalSetsDone } from '../currentSet';
import { usePlayer } from '../player/PlayerContext';

export function AbandonSheet({ onClose }: { onClose: () => void }) {
  const { workout, send } = usePlayer();
  const [keep, setKeep] = useState(true);
  const logged = formatCount(totalSetsDone(workout), 'set');

  function abandon() {
    onClose();
    send({ type: keep ? 'abandon' : 'discard' });
  }

  return (
    <BottomSheet
      visible
      title="Abandon workout?"
      subtitle={workout.planned ? 'It stays in your plan, to do another time.' : undefined}
      onClose={onClose}
      footer={
        <>
          <Button
            label={keep ? 'Abandon' : 'Abandon and discard'}
            variant="danger"
            onPress={abandon}
          />
          <Button label="Keep going" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Stack gap="sm" role="radiogroup" aria-label="Logged sets">
        <ChoiceCard
          title={`Keep my ${logged}`}
          subtitle="Saved to History. No target changes."
          selected={keep}
          onPress={() => setKeep(true)}
        />
        <ChoiceCard
          title="Discard everything"
          subtitle="Nothing is saved."
          tone="danger"
          selected={!keep}
          onPress={() => setKeep(false)}
        />
      </Stack>
    </BottomSheet>
  );
}
