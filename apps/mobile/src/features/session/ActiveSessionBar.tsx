import { formatClock, isPaused } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useClock } from '../../context/useClock';
import { spacing } from '../../theme/tokens';
import { Icon, surfaces, Text, Touchable } from '../../ui';
import { SESSION_ICONS } from '../plan/planWords';
import { restSecondsLeft, secondsUntil } from '../workout/currentSet';
import { elapsedSeconds, type ActiveSession } from './activeSession';
import { TimeUpAlert } from './TimeUpAlert';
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
      <Icon name={SESSION_ICONS[session.type]} tone={session.type} />
      <Text weight="semibold" numberOfLines={1} grow>
        {session.title}
      </Text>
      <Status session={session} />
      {/* The tabs stay mounted under the player, so these alerts serve both. */}
      {!isRun && (
        <>
          <TimeUpAlert at={session.restEndsAt} />
          <TimeUpAlert at={session.hold?.from ?? null} />
          <TimeUpAlert at={session.hold?.until ?? null} />
        </>
      )}
      <Icon name="chevron-up" tone={session.type} />
    </Touchable>
  );
}

function statusOf(session: ActiveSession, now: number): string {
  if (session.type === 'strength') {
    const rest = restSecondsLeft(session, now);
    if (rest > 0) return `Rest · ${formatClock(rest)}`;
    const toHold = secondsUntil(session.hold?.until ?? null, now);
    if (toHold > 0) return `Timer · ${formatClock(toHold)}`;
  }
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
