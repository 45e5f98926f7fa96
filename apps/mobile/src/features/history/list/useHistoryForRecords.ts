import { personalRecords, type History } from '@plimsoll/training';
import { useEffect, useState } from 'react';

import { useAccount } from '../../../context/AppContext';
import { useHistory } from '../../../context/useRecords';

const MONTHS_A_TURN = 12;

/**
 * The whole history, once asking it for records is cheap, and null until then. A record is measured
 * against every month before it, and each month's bests are remembered. Working them out a year at
 * a time, after the first frame, keeps a long history from holding up the list.
 */
export function useHistoryForRecords(): History | null {
  const { records } = useAccount();
  const { history, status } = useHistory();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (status !== 'whole') return;
    // Read once, so that a sync under way does not start the work again.
    const months = records.state.getState().history;
    let timer = setTimeout(() => workFrom(0));
    function workFrom(month: number) {
      const next = month + MONTHS_A_TURN;
      personalRecords(months.slice(month, next));
      if (next < months.length) timer = setTimeout(() => workFrom(next));
      else setIsReady(true);
    }
    return () => clearTimeout(timer);
  }, [records, status]);

  return isReady ? history : null;
}
