import type { Findings, PickedFile, Preview } from '@plimsoll/interchange';
import { formatCount } from '@plimsoll/training';

import { Button, Notice, Screen, ScreenHeader, Stack, Text } from '../../../ui';
import { ContentsCard } from '../ContentsCard';
import { DoneStep } from '../DoneStep';
import { describeDays, describeFiles } from '../importWords';
import { Working } from '../Working';
import { PlannedRunRows } from './PlannedRunRows';
import { SetAsideRows } from './SetAsideRows';
import { UnmatchedNames } from './UnmatchedNames';
import { useImport } from './useImport';

const CARRY_ON = 'What was added so far stays. Import the rest, or go back to undo it.';

interface PreviewStepProps {
  files: readonly PickedFile[];
  findings: Findings;
  preview: Preview;
  onBack: () => void;
}

export function PreviewStep({ files, findings, preview, onBack }: PreviewStepProps) {
  const { names, runs, saving, confirm } = useImport(findings, preview);

  if (saving.isDone) return <DoneStep contents={preview} onBack={onBack} />;
  if (saving.isRunning) {
    const stop = { label: 'Stop', onPress: saving.stop };
    return <Working title="Adding your history" percent={saving.percent} stop={stop} />;
  }

  const hasNew = preview.sessions.length > 0;
  const what = saving.wasStopped ? 'the rest' : formatCount(preview.sessions.length, 'session');
  return (
    <Screen
      header={<ScreenHeader title="Preview" onBack={onBack} />}
      footer={
        <>
          {saving.failure && <Notice kind="error" message={saving.failure} />}
          {saving.wasStopped && <Notice title="Stopped" message={CARRY_ON} />}
          {hasNew ? (
            <Button label={saving.failure ? 'Try again' : `Import ${what}`} onPress={confirm} />
          ) : (
            <Button label="Choose other files" variant="secondary" onPress={onBack} />
          )}
        </>
      }
    >
      <Stack gap="xs">
        <Text role="heading" variant="h2">
          {hasNew ? describeDays(preview) : 'Nothing new to add'}
        </Text>
        <Text tone="muted">{`From ${describeFiles(files)}`}</Text>
      </Stack>
      {hasNew && <ContentsCard contents={preview} />}
      {preview.repeats > 0 && (
        <Notice
          message={`Left out: ${formatCount(preview.repeats, 'session')} that you already have.`}
        />
      )}
      <PlannedRunRows {...runs} />
      <UnmatchedNames {...names} />
      <SetAsideRows rows={preview.setAside} namesFiles={files.length > 1} />
    </Screen>
  );
}
