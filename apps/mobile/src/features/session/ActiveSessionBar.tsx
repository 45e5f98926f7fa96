import { formatClock } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useClock } from '../../context/useClock';
import { spacing } from '../../theme/tokens';
import { Icon, surfaces, Text, Touchable } from '../../ui';
import { elapsedSeconds, type ActiveSession } from './activeSession';
import { isPaused } from './sessionClock';
import { useActiveSession } from './useActiveSession';

/** Sits on the tab bar while a session is under way, and leads back to it. */
export function ActiveSessionBar() {
  const session = useActiveSession((active) => active);
  const navigation = useNavigation();
  if (!session) return null;

  const isRun = session.type === 'run';
  return (
    <Touchable
      aria-label={`Return to ${session.title}`}
      onPress={() => navigation.navigate(isRun ? 'Run' : 'Workout')}
      style={[styles.bar, surfaces.soft(session.type)]}
    >
      <Icon name={isRun ? 'runner' : 'barbell'} tone={session.type} />
      <Text weight="semibold" numberOfLines={1} grow>
        {session.title}
      </Text>
      <Elapsed session={session} />
      <Icon name="chevron-up" tone={session.type} />
    </Touchable>
  );
}

function Elapsed({ session }: { session: ActiveSession }) {
  const time = useClock((now) => formatClock(elapsedSeconds(session, now)));
  return (
    <Text weight="semibold" tabular>
      {isPaused(session) ? `Paused · ${time}` : time}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
