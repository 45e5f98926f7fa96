import type { StrengthPrescription } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { useAccount, useServices } from '../../context/AppContext';
import { useAction } from '../../context/useAction';
import { openWorkout } from './activeWorkout';

/** Starts the prescribed workout, or an empty one for null, and opens the player. */
export function useStartWorkout() {
  const { active } = useAccount();
  const services = useServices();
  const navigation = useNavigation();
  return useAction(
    (prescription: StrengthPrescription | null) =>
      active.start(openWorkout(prescription, services)),
    () => navigation.navigate('Workout'),
  );
}
