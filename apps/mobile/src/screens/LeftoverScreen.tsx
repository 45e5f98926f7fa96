import type { SignedIn } from '@plimsoll/training';
import { useState } from 'react';

import type { LeftoverChoice } from '../auth/leftovers';
import { useApp } from '../context/AppContext';
import { useAction } from '../context/useAction';
import { Button, ConfirmDialog, EmptyState, Screen, Stack } from '../ui';

/** Only the trainee knows whether their earlier account went by choice or by accident. */
export function LeftoverScreen({ signedIn }: { signedIn: SignedIn }) {
  const { auth } = useApp();
  const [asking, setAsking] = useState(false);
  const settle = useAction((choice: LeftoverChoice) => auth.signIn(signedIn, choice));

  function deleteIt() {
    setAsking(false);
    settle.mutate('delete');
  }

  return (
    <Screen
      footer={
        <Stack gap="sm">
          <Button
            label="Keep my training"
            loading={settle.isPending}
            onPress={() => settle.mutate('keep')}
          />
          <Button
            variant="ghost"
            label="Start afresh"
            disabled={settle.isPending}
            onPress={() => setAsking(true)}
          />
        </Stack>
      }
    >
      <EmptyState
        icon="archive-outline"
        title="Your earlier training is here"
        message={`This is a new account, but this phone still holds training from an earlier one for ${signedIn.user.email}.`}
      />
      <ConfirmDialog
        visible={asking}
        title="Delete your earlier training?"
        message="The server no longer has it, so this cannot be undone."
        destructive
        confirmLabel="Delete training"
        onConfirm={deleteIt}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}
