import type { StrengthPrescription } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { useAccount, useServices } from '../../context/AppContext';
import { useAction } from '../../context/useAction';
import { openSession } from '../session/openSession';

/** Starts the prescribed workout, or an empty one for null, and opens the player. */
export function useStartWorkout() {
  const { active } = useAccount();
  const services = useServices();
  const navigation = useNavigation();
  return useAction(
    (prescription: StrengthPrescription | null) =>
      active.start({
        ...openSession(prescription ?? { title: 'Workout' }, services),
        type: 'strength',
        lifts: (prescription?.lifts ?? []).map((lift) => ({ ...lift, sets: [] })),
        restEndsAt: null,
      }),
    () => navigation.navigate('Workout'),
  );
}
