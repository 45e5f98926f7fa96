import { useNavigation } from '@react-navigation/native';

import { Icon, Row, Stack, Text, Touchable } from '../../../ui';
import { ExerciseDemo } from '../../exercises/ExerciseDemo';
import type { ShownLift } from '../currentSet';
import { usePlayer } from './PlayerContext';

const DEMO_SIZE = 84;

export function LiftHeading({ liftIndex, lift, exercise }: ShownLift) {
  const { workout } = usePlayer();
  const navigation = useNavigation();
  // One cue for each set is as much as anyone can hold in mind.
  const cue = exercise.cues[lift.sets.length % exercise.cues.length];
  return (
    <Touchable
      accessibilityHint="Shows how it is done"
      onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}
    >
      <Row gap="md">
        <ExerciseDemo exerciseId={exercise.id} size={DEMO_SIZE} animated />
        <Stack gap="xxs" grow>
          <Text variant="label" tone="muted">
            {`Exercise ${liftIndex + 1} of ${workout.lifts.length}`}
          </Text>
          <Text role="heading" variant="h2">
            {exercise.name}
          </Text>
          {cue ? (
            <Text variant="caption" tone="muted">
              {cue}
            </Text>
          ) : null}
        </Stack>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
    </Touchable>
  );
}
