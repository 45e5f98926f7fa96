import { formatClock, isPaused } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useClock } from '../../context/useClock';
import { spacing } from '../../theme/tokens';
import { Icon, surfaces, Text, Touchable } from '../../ui';
import { restSecondsLeft } from '../workout/currentSet';
import { TimeUpAlert } from '../workout/TimeUpAlert';
import { elapsedSeconds, type ActiveSession } from './activeSession';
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
      <Status session={session} />
      {/* The tabs stay mounted under the player, so this one alert serves both. */}
      {!isRun && <TimeUpAlert at={session.restEndsAt} />}
      <Icon name="chevron-up" tone={session.type} />
    </Touchable>
  );
}

function statusOf(session: ActiveSession, now: number): string {
  const rest = session.type === 'strength' ? restSecondsLeft(session, now) : 0;
  if (rest > 0) return `Rest · ${formatClock(rest)}`;
  const time = formatClock(elapsedSeconds(session, now));
  return isPaused(session) ? `Paused · ${time}` : time;
}

function Status({ session }: { session: ActiveSession }) {
  const status = useClock((now) => statusOf(session, now));
  return (
    <Text weight="semibold" tabular>
      {status}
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
