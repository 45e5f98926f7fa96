import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount, useApp } from '../../context/AppContext';
import { Button, Input, Stack } from '../../ui';
import { FailureNotice } from '../signIn/FailureNotice';

const CONFIRMATION = 'DELETE';

export function DeletionForm() {
  const { auth } = useApp();
  const account = useAccount();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({ mutationFn: () => auth.deleteAccount(account) });
  return (
    <Stack>
      <FailureNotice error={deletion.error} />
      <Input
        label={`Type ${CONFIRMATION} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={typed}
        onChangeText={setTyped}
      />
      <Button
        label="Delete my account"
        variant="danger"
        // Some keyboards ignore the request for capitals.
        disabled={typed.trim().toUpperCase() !== CONFIRMATION}
        loading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </Stack>
  );
}
