import { useQuery } from '@tanstack/react-query';

import { withTimeout } from '../../api/client';
import { useAccount } from '../../context/AppContext';
import { useToday } from '../../context/useClock';
import { useSettings } from '../../context/useRecords';
import type { Recovery } from '../../services';
import { saveIfChanged } from './recoveryRecords';

export type FeedStatus = 'off' | 'reading' | 'read' | 'empty' | 'denied' | 'failed';

/** Reads a connected source on mounting, on coming to the foreground and when the day changes. */
export function useRecoveryFeed(recovery: Recovery): FeedStatus {
  const { records } = useAccount();
  const isConnected = useSettings().connectedSources.includes(recovery.source);

  const { data = 'reading', isError } = useQuery({
    queryKey: ['recovery', recovery.source, useToday()],
    enabled: isConnected,
    async queryFn(): Promise<FeedStatus> {
      const sample = await withTimeout(() => recovery.getToday());
      if (sample === 'denied') return 'denied';
      if (sample === null) return 'empty';
      await saveIfChanged(records, sample);
      return 'read';
    },
  });

  if (!isConnected) return 'off';
  return isError ? 'failed' : data;
}
