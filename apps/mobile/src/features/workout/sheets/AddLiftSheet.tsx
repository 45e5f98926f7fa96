import { useTrainee } from '../../../context/useRecords';
import { ExercisePickerSheet } from '../../exercises/ExercisePickerSheet';
import { extraLift } from '../extraLift';
import { usePlayer } from '../player/PlayerContext';

export function AddLiftSheet({ onClose }: { onClose: () => void }) {
  const trainee = useTrainee();
  const { workout, attempt } = usePlayer();
  return (
    <ExercisePickerSheet
      except={workout.lifts.map(({ exerciseId }) => exerciseId)}
      onPick={(id) => attempt({ type: 'addLift', lift: extraLift(trainee, id, workout.day) })}
      onClose={onClose}
    />
  );
}
