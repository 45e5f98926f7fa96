import { capitalised, type Session } from '@plimsoll/training';

import { useAccount, useServices } from '../../../context/AppContext';
import { useAction } from '../../../context/useAction';
import { useSnackbar } from '../../../ui';
import { deleteSession, restoreSession, type WholeSession } from '../sessionChanges';
import { SESSION_NOUNS } from '../sessionWords';

/** Deletes a session, and offers to undo that. */
export function useDeleteSession() {
  const { records } = useAccount();
  const { newId } = useServices();
  const snackbar = useSnackbar();
  const undo = useAction((deleted: WholeSession) => restoreSession(records, deleted, newId()));
  return useAction(
    (session: Session) => deleteSession(records, session),
    (deleted) =>
      snackbar.show({
        message: `${capitalised(SESSION_NOUNS[deleted.session.type])} deleted`,
        action: { label: 'Undo', onPress: () => undo.mutate(deleted) },
      }),
  );
}
