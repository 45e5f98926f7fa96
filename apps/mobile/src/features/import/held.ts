import type { Held } from '@plimsoll/interchange';

import type { RecordStore } from '../../store/recordStore';

/** Waits for every month. With only the latest, old sessions would be imported twice. */
export async function heldIn(records: RecordStore): Promise<Held> {
  if (records.state.getState().historyStatus !== 'whole') await records.loadHistory();
  const { history, historyStatus, trainee } = records.state.getState();
  if (historyStatus !== 'whole') throw new Error('Older training could not be read. Try again.');
  return { sessions: history.flat(), ownExercises: trainee?.ownExercises ?? [] };
}
