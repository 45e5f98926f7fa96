import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ScreenProps } from '../../navigation/types';
import { useSnackbar } from '../../ui';
import { useSavedSession } from './savedSession';

const SUMMARIES = { strength: 'WorkoutSummary', run: 'RunSummary' } as const;

/** However a session ends, on screen or from the wrist, its screen gives way to what follows. */
export function useLeaveWhenEnded(
  session: { id: string } | null,
  navigation: Pick<ScreenProps<'Workout' | 'Run'>['navigation'], 'replace' | 'popTo'>,
) {
  const [sessionId] = useState(session?.id ?? '');
  const saved = useSavedSession(sessionId);
  const summary = saved?.state === 'finished' ? SUMMARIES[saved.type] : null;
  const mustLeave = useIsFocused() && session === null;
  const snackbar = useSnackbar();

  useEffect(() => {
    if (!mustLeave) return;
    // A Try again that is still showing has nothing left to act on.
    snackbar.hide();
    if (summary) navigation.replace(summary, { sessionId });
    else navigation.popTo('Tabs');
  }, [mustLeave, summary, sessionId, navigation, snackbar]);
}
