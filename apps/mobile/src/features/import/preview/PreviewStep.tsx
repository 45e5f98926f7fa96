import type { Findings, PickedFile, Preview } from '@plimsoll/interchange';
import { formatCount } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { Button, Notice, Screen, ScreenHeader } from '../../../ui';
import { DiscardEditsDialog } from '../../forms/DiscardEditsDialog';
import { DoneStep } from '../DoneStep';
import { Working } from '../Working';
import { FoundSessions } from './FoundSessions';
import { PlannedRunRows } from './PlannedRunRows';
import { PreviewSummary } from './PreviewSummary';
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
  const navigation = useNavigation();
  const { names, runs, saving, confirm } = useImport(findings, preview);

  if (saving.isDone) return <DoneStep contents={preview} onBack={onBack} />;
  if (saving.isRunning) {
    const stop = { label: 'Stop', onPress: saving.stop };
    return <Working title="Adding your history" percent={saving.percent} stop={stop} />;
  }

  const hasNew = preview.sessions.length > 0;
  const hasMatches = names.matches.size > 0;
  const what = saving.wasStopped ? 'the rest' : formatCount(preview.sessions.length, 'session');
  return (
    <Screen
      header={<ScreenHeader title="Preview" onBack={hasMatches ? navigation.goBack : onBack} />}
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
      <PreviewSummary files={files} preview={preview} />
      <PlannedRunRows {...runs} />
      <UnmatchedNames {...names} />
      <SetAsideRows rows={preview.setAside} namesFiles={files.length > 1} />
      <FoundSessions sessions={preview.sessions} />
      <DiscardEditsDialog hasEdits={hasMatches} />
    </Screen>
  );
}
