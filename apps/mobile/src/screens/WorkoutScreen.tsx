import { useActiveSession } from '../features/session/useActiveSession';
import { useLeaveWhenEnded } from '../features/session/useLeaveWhenEnded';
import { Player } from '../features/workout/player/Player';
import { PlayerProvider } from '../features/workout/player/PlayerContext';
import type { ScreenProps } from '../navigation/types';

export function WorkoutScreen({ navigation }: ScreenProps<'Workout'>) {
  const workout = useActiveSession((session) => (session?.type === 'strength' ? session : null));
  useLeaveWhenEnded(workout, navigation);
  if (!workout) return null;
  return (
    <PlayerProvider workout={workout}>
      <Player />
    </PlayerProvider>
  );
}
