import { situationOn } from '@plimsoll/training';

import { useTrainee } from '../../../context/useRecords';
import { ExercisePickerSheet } from '../../exercises/ExercisePickerSheet';
import { extraLift } from '../extraLift';
import { swapContext } from '../liftChanges';
import { usePlayer } from '../player/PlayerContext';

export function AddLiftSheet({ onClose }: { onClose: () => void }) {
  const trainee = useTrainee();
  const { workout, attempt } = usePlayer();
  const { day, avoid, inSession } = swapContext(workout);
  return (
    <ExercisePickerSheet
      except={inSession}
      avoid={[...situationOn(trainee, day).avoid, ...avoid]}
      onPick={(id) => attempt({ type: 'addLift', lift: extraLift(trainee, id, day) })}
      onClose={onClose}
    />
  );
}
