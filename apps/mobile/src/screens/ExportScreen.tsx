import { AccountContents } from '../features/account/AccountContents';
import { useExport } from '../features/account/useExport';
import type { ScreenProps } from '../navigation/types';
import { Button, Headline, Notice, Screen, ScreenHeader, Text } from '../ui';

export function ExportScreen({ navigation }: ScreenProps<'Export'>) {
  const { share, isPending, isPartial } = useExport();
  return (
    <Screen
      header={<ScreenHeader title="Export data" onBack={navigation.goBack} />}
      footer={
        <>
          {isPartial && (
            <Notice
              kind="warning"
              icon="cloud-offline"
              title="The file is not complete"
              message="Coach messages, partners and cheers need a connection. This phone’s training is all there."
            />
          )}
          <Button
            label="Share JSON file"
            icon="share-outline"
            loading={isPending}
            onPress={share}
          />
        </>
      }
    >
      <Headline
        title="Take it with you"
        subtitle="Your whole account in one file, with work that has not synced yet."
      />
      <AccountContents title="In the file" phoneOnly={isPartial} />
      <Text variant="caption" tone="muted">
        The file shows your health and where you run, so take care who gets it.
      </Text>
    </Screen>
  );
}
