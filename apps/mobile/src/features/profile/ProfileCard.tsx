import { EXPERIENCE_LABELS, GOAL_LABELS, LOCATION_LABELS } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { useTrainee } from '../../context/useRecords';
import { Card, Mark, Row, Stack, Text } from '../../ui';

export function ProfileCard() {
  const { goal, experience, location, weekdays, sessionMinutes } = useTrainee().profile;
  const { navigate } = useNavigation();
  return (
    <Card tone="accent" onPress={() => navigate('EditProfile')}>
      <Row gap="md">
        <Mark size={44} />
        <Stack gap="xxs" grow>
          <Text variant="label" tone="accent">
            Training profile
          </Text>
          <Text variant="h3">
            {GOAL_LABELS[goal]} · {EXPERIENCE_LABELS[experience]}
          </Text>
          <Text variant="caption" tone="muted">
            {LOCATION_LABELS[location]} · {weekdays.length} days · {sessionMinutes} min
          </Text>
        </Stack>
        <Text weight="semibold" tone="accent">
          Edit
        </Text>
      </Row>
    </Card>
  );
}
