import type { Partner } from '@plimsoll/training';
import { useState } from 'react';

import { useAction } from '../../context/useAction';
import { Button, ConfirmDialog, ListRow, useLargeText } from '../../ui';
import { Avatar } from './Avatar';
import { useChange } from './usePartners';

export function PartnerRow({ partner: { partnershipId, name } }: { partner: Partner }) {
  const change = useChange();
  const largeText = useLargeText();
  const [asking, setAsking] = useState(false);
  const end = useAction(() => change('DELETE', `/partners/${partnershipId}`));
  return (
    <>
      <ListRow
        title={name}
        leading={!largeText && <Avatar name={name} />}
        trailing={
          <Button
            label="End"
            aria-label={`End partnership with ${name}`}
            variant="outline"
            compact
            loading={end.isPending}
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmDialog
        visible={asking}
        title={`Stop training with ${name}?`}
        message="You leave each other’s feeds at once, cheers too. Linking up again takes a new invite."
        confirmLabel="End partnership"
        destructive
        onConfirm={() => {
          setAsking(false);
          end.mutate();
        }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
