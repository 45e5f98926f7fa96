import { MAX_FILE_MB, type PickedFile } from '@plimsoll/interchange';
import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/AppContext';
import { useAction } from '../../context/useAction';
import { Button, Headline, Notice, Screen, ScreenHeader, Text } from '../../ui';
import { PastImports } from './past/PastImports';
import { useUndo } from './past/useUndo';
import { Sources } from './Sources';
import { Working } from './Working';

interface PickStepProps {
  /** Why the files picked last cannot be imported. */
  refusal?: { title: string; message: string };
  onPicked: (files: PickedFile[]) => void;
}

export function PickStep({ refusal, onPicked }: PickStepProps) {
  const navigation = useNavigation();
  const undo = useUndo();
  const pick = useAction(useServices().files.pick, (files) => {
    if (files.length > 0) onPicked(files);
  });

  if (undo.working) return <Working {...undo.working} />;
  return (
    <Screen
      header={<ScreenHeader title="Import" onBack={navigation.goBack} />}
      footer={
        <>
          {undo.notice ? (
            <Notice {...undo.notice} />
          ) : (
            refusal && <Notice kind="error" {...refusal} />
          )}
          <Button
            label="Choose files"
            icon="folder-open-outline"
            loading={pick.isPending}
            onPress={() => pick.mutate()}
          />
        </>
      }
    >
      <Headline title="Bring your history" subtitle="Start from your real loads and records." />
      <Sources />
      <Text variant="caption" tone="muted">
        {`Up to ${MAX_FILE_MB} MB a file. You see a preview first.`}
      </Text>
      <PastImports onUndo={undo.start} />
    </Screen>
  );
}
