import { useUser } from '../context/AppContext';
import { AccountContents } from '../features/account/AccountContents';
import { DeletionForm } from '../features/account/DeletionForm';
import type { ScreenProps } from '../navigation/types';
import { Headline, ListGroup, ListRow, Notice, Screen, ScreenHeader, Text } from '../ui';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { email } = useUser();
  return (
    <Screen
      header={<ScreenHeader title="Delete account" onBack={navigation.goBack} />}
      footer={<DeletionForm />}
    >
      <Headline title="This can’t be undone" subtitle={`You are signed in as ${email}.`} />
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
      <AccountContents title="What is erased" />
      <Text variant="caption" tone="muted">
        It all leaves our server and this phone at once. Any other phone that is signed in erases
        its copy when it next connects.
      </Text>
    </Screen>
  );
}
