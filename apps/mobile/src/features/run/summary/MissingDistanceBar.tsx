import { daysBetween } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useToday } from '../../../context/useClock';
import { useRecords } from '../../../context/useRecords';
import { spacing } from '../../../theme/tokens';
import { ListRow, Stack, surfaces } from '../../../ui';
import { useActiveSession } from '../../session/useActiveSession';

const ASKS_FOR_DAYS = 1;

/** Sits on the tab bar after a run that ended with no distance, as one finished from the wrist. */
export function MissingDistanceBar() {
  const navigation = useNavigation();
  const today = useToday();
  const isTraining = useActiveSession((session) => session !== null);
  const session = useRecords(({ trainee }) =>
    trainee?.sessions.findLast((each) => each.type === 'run' && each.run.awaitsDistance),
  );
  if (!session || isTraining || daysBetween(session.day, today) > ASKS_FOR_DAYS) return null;

  return (
    <Stack style={[styles.bar, surfaces.soft('run')]}>
      <ListRow
        icon="runner"
        tone="run"
        title="How far did you run?"
        value="Add the distance"
        onPress={() => navigation.navigate('RunSummary', { sessionId: session.id })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg },
});
