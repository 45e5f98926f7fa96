import { useNavigation } from '@react-navigation/native';

import { Button, Row } from '../../ui';
import { useStartWorkout } from '../workout/useStartWorkout';

/** Training outside the plan. It counts toward history and load. */
export function FreeSessions() {
  const navigation = useNavigation();
  const workout = useStartWorkout();
  return (
    <Row align="stretch">
      <Button
        label="Free workout"
        icon="barbell"
        variant="outline"
        grow
        loading={workout.isPending}
        onPress={() => workout.mutate(null)}
      />
      <Button
        label="Free run"
        icon="runner"
        variant="outline"
        grow
        onPress={() => navigation.navigate('RunSetup', {})}
      />
    </Row>
  );
}
