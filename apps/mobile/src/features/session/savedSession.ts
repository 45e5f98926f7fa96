import type { History, Session } from '@plimsoll/training';

import { useAccount } from '../../context/AppContext';
import { useAction } from '../../context/useAction';
import { useRecords } from '../../context/useRecords';
import { createQueue } from '../../store/queue';

function findSession(history: History, sessionId: string): Session | undefined {
  const isIt = ({ id }: Session) => id === sessionId;
  return history.findLast((month) => month.some(isIt))?.find(isIt);
}

/** Undefined once the session has been deleted. */
export function useSavedSession(sessionId: string): Session | undefined {
  return useRecords(({ history }) => findSession(history, sessionId));
}

const inTurn = createQueue();

/** Each edit starts from what the one before it saved, so a note never overwrites a rating. */
export function useSessionEdit(sessionId: string) {
  const { records } = useAccount();
  return useAction((revise: (session: Session) => Session) =>
    inTurn(async () => {
      const session = findSession(records.state.getState().history, sessionId);
      if (!session) return;
      const body = revise(session);
      if (body !== session) await records.save([{ kind: 'session', body }]);
    }),
  );
}
