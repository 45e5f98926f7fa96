import { useServices } from '../../../context/AppContext';
import { IconButton } from '../../../ui';
import { wouldBeDoubleTap } from '../doubleTap';
import { usePlayer } from '../player/PlayerContext';

interface TickProps {
  label: string;
  done?: boolean;
  onPress: () => void;
}

export function Tick({ label, done, onPress }: TickProps) {
  const { clock } = useServices();
  const { workout } = usePlayer();
  return (
    <IconButton
      icon="checkmark-sharp"
      label={label}
      variant={done ? 'primary' : 'outline'}
      tone={done ? 'progress' : 'accent'}
      onPress={() => {
        if (!wouldBeDoubleTap(workout, clock.now())) onPress();
      }}
    />
  );
}
