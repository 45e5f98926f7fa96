import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ScreenProps } from '../../../navigation/types';
import { useSnackbar } from '../../../ui';
import { useSavedSession } from '../../session/savedSession';
import type { ActiveWorkout } from '../activeWorkout';

/** However the workout ends, on screen or from the wrist, the player gives way to what follows. */
export function useLeaveWhenEnded(
  workout: ActiveWorkout | null,
  navigation: ScreenProps<'Workout'>['navigation'],
) {
  const [sessionId] = useState(workout?.id ?? '');
  const wasFinished = useSavedSession(sessionId)?.state === 'finished';
  const mustLeave = useIsFocused() && workout === null;
  const snackbar = useSnackbar();

  useEffect(() => {
    if (!mustLeave) return;
    // Its Undo has nothing left to act on.
    snackbar.hide();
    if (wasFinished) navigation.replace('WorkoutSummary', { sessionId });
    else navigation.popTo('Tabs');
  }, [mustLeave, wasFinished, sessionId, navigation, snackbar]);
}
