import type { Entry } from '@plimsoll/training';

import { useAccount } from '../../context/AppContext';
import { useSave } from '../../context/useSave';
import { useSnackbar } from '../../ui';

/** Something that the trainee does to their plan, with the records that take it back. */
export interface PlanChange {
  message: string;
  save: Entry[];
  undo: Entry[];
}

/** Saves a change and says so, with Undo. Hand it to `useAction` or `useSheetAction`. */
export function useApplyChange(): (change: PlanChange) => Promise<void> {
  const { records } = useAccount();
  const snackbar = useSnackbar();
  const restore = useSave();
  return async ({ message, save, undo }) => {
    await records.save(save);
    snackbar.show({ message, action: { label: 'Undo', onPress: () => restore.mutate(undo) } });
  };
}
