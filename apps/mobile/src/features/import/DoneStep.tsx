import type { Contents } from '@plimsoll/interchange';
import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState, Screen, ScreenHeader, Stack } from '../../ui';
import { ContentsCard } from './ContentsCard';
import { describeContents } from './importWords';

export function DoneStep({ contents, onBack }: { contents: Contents; onBack: () => void }) {
  const navigation = useNavigation();
  const openTab = (screen: 'Today' | 'Progress') =>
    navigation.navigate('Tabs', { screen }, { pop: true });
  return (
    <Screen
      header={<ScreenHeader title="Import" onBack={onBack} />}
      footer={
        <>
          <Button label="See your history" onPress={() => openTab('Progress')} />
          <Button label="Go to Today" variant="secondary" onPress={() => openTab('Today')} />
        </>
      }
    >
      <Stack grow justify="center">
        <Stack gap="none">
          <EmptyState
            icon="checkmark"
            tone="progress"
            title={`${describeContents(contents)} added`}
            message="Your records, charts and next targets are up to date."
          />
          <ContentsCard contents={contents} />
        </Stack>
      </Stack>
    </Screen>
  );
}
