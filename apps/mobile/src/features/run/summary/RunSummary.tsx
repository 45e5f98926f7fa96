import { formatDay, type RunSession } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { Button, Screen, ScreenHeader } from '../../../ui';
import { NewRecords } from '../../session/NewRecords';
import { NotesField } from '../../session/NotesField';
import { useSessionEdit } from '../../session/savedSession';
import { DoubtDialog } from './DoubtDialog';
import { EffortPicker } from './EffortPicker';
import { MeasuredResult, TypedResult } from './RunResult';
import { SplitsCard } from './SplitsCard';
import { useRunSize } from './useRunSize';

/** The run is in history before this opens, and each change here is saved as it is made. */
export function RunSummary({ session, onDone }: { session: RunSession; onDone: () => void }) {
  const navigation = useNavigation();
  const size = useRunSize(session, onDone);
  const edit = useSessionEdit(session.id);
  const Result = session.run.hasRoute ? MeasuredResult : TypedResult;

  const rate = (rpe: number) =>
    edit.mutate((saved) =>
      saved.type === 'run' ? { ...saved, run: { ...saved.run, rpe } } : saved,
    );

  // Android's back button saves too, so that it cannot skip a question about the distance.
  useEffect(() =>
    navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      size.submit();
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title={`${session.title} done`} trailing={formatDay(session.day)} />}
      footer={<Button label="Save run" tone="run" onPress={size.submit} />}
    >
      <Result session={session} size={size} />
      <NewRecords session={session} />
      <EffortPicker value={session.run.rpe} onChange={rate} />
      <SplitsCard session={session} />
      <NotesField session={session} />
      <DoubtDialog size={size} />
    </Screen>
  );
}
