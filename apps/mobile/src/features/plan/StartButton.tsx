import type { Prescription } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { Button, useSnackbar } from '../../ui';
import { useStartWorkout } from '../workout/useStartWorkout';

interface StartButtonProps {
  prescription: Prescription;
  label?: string;
  /** For when something else is the better choice. */
  quiet?: boolean;
}

export function StartButton({ prescription, label = 'Start', quiet }: StartButtonProps) {
  const navigation = useNavigation();
  const workout = useStartWorkout();
  const snackbar = useSnackbar();
  const start = () => {
    // A session keeps the targets that it starts with, so an Undo on offer could not change them.
    snackbar.hide();
    if (prescription.type === 'run') navigation.navigate('RunSetup', { prescription });
    else workout.mutate(prescription);
  };

  return quiet ? (
    <Button label={label} variant="secondary" loading={workout.isPending} onPress={start} />
  ) : (
    <Button
      label={label}
      icon="play"
      tone={prescription.type}
      grow
      loading={workout.isPending}
      onPress={start}
    />
  );
}
