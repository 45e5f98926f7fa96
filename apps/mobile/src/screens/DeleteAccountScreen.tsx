import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount, useApp, useUser } from '../context/AppContext';
import { FailureNotice } from '../features/signIn/FailureNotice';
import type { ScreenProps } from '../navigation/types';
import { Button, Headline, Input, ListGroup, ListRow, Notice, Screen, ScreenHeader } from '../ui';

const CONFIRMATION = 'DELETE';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { auth } = useApp();
  const account = useAccount();
  const { email } = useUser();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({ mutationFn: () => auth.deleteAccount(account) });

  return (
    <Screen
      header={<ScreenHeader title="Delete account" onBack={navigation.goBack} />}
      footer={
        <>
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
            disabled={typed.trim() !== CONFIRMATION}
            loading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
        </>
      }
    >
      <Headline
        title="This can’t be undone"
        subtitle={`Every workout, run, program, check-in, coach message and partner of ${email} is erased from our server and this phone. Your other phones follow when they next connect.`}
      />
      <Notice
        kind="warning"
        title="This does not cancel your membership"
        message="If you bought one, the store goes on billing you until you cancel it there."
      />
      <ListGroup>
        <ListRow
          icon="share-outline"
          title="Keep a copy first"
          onPress={() => navigation.navigate('Export')}
        />
      </ListGroup>
    </Screen>
  );
}
