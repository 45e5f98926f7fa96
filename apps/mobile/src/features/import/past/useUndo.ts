import { redoEntries, type PastImport } from '@plimsoll/interchange';
import type { Entry } from '@plimsoll/training';

import { useAccount, useServices } from '../../../context/AppContext';
import { describeContents } from '../importWords';
import { saveByMonth } from '../monthByMonth';
import { useLongTask } from '../useLongTask';
import { undoImport } from './undoImport';

/** Undoes an import, then offers to redo it. Show `working` while there is one, and `notice`. */
export function useUndo() {
  const account = useAccount();
  const { newId } = useServices();
  const undo = useLongTask(async (past: PastImport, onProgress) => ({
    message: `Removed ${describeContents(past)}.`,
    // The ids are drawn once, so that a second try at a redo doubles nothing.
    entries: redoEntries(await undoImport(account, past.importId, onProgress), newId),
  }));
  const redo = useLongTask((entries: Entry[], onProgress) =>
    saveByMonth(account, entries, onProgress),
  );

  function working() {
    if (undo.isRunning) return { title: 'Undoing the import', percent: undo.percent };
    if (redo.isRunning) return { title: 'Redoing the import', percent: redo.percent };
    return null;
  }

  function notice() {
    if (undo.failure) return { kind: 'error' as const, message: undo.failure };
    if (!undo.result) return null;
    const { message, entries } = undo.result;
    const action = { label: 'Redo', onPress: () => redo.start(entries, { onSuccess: undo.reset }) };
    if (redo.failure) return { kind: 'error' as const, message: redo.failure, action };
    return { title: 'Import undone', message, action };
  }

  function start(past: PastImport) {
    redo.reset();
    undo.start(past);
  }

  return { start, working: working(), notice: notice() };
}
