import { useStore } from 'zustand';

import { NeedsConnectionError } from '../../../api/errors';
import { useAccount } from '../../../context/AppContext';
import { useRecords } from '../../../context/useRecords';
import type { Tone } from '../../../theme/tokens';
import type { IconName } from '../../../ui';

interface SyncStatus {
  label: string;
  icon: IconName;
  tone: Tone;
  advice?: string;
}

export function useSyncStatus(): SyncStatus {
  const { syncing, problem } = useStore(useAccount().sync.state);
  const hasUnsent = useRecords(({ index }) => index.unsentPages.length > 0);

  if (problem instanceof NeedsConnectionError) {
    const advice = 'Keep training. It is all saved on this phone, and syncs once you are online.';
    return { label: 'Needs connection', icon: 'cloud-offline-outline', tone: 'hold', advice };
  }
  if (problem) {
    return {
      label: 'Could not sync',
      icon: 'warning-outline',
      tone: 'conservative',
      advice: problem.message,
    };
  }
  if (syncing) return { label: 'Syncing…', icon: 'cloud-upload-outline', tone: 'hold' };
  if (hasUnsent) return { label: 'Not all synced', icon: 'warning-outline', tone: 'conservative' };
  return { label: 'Up to date', icon: 'cloud-done-outline', tone: 'progress' };
}
