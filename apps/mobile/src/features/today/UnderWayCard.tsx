import { formatCount, isPaused } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../ui';
import { SESSION_ICONS } from '../plan/planWords';
import type { ActiveSession } from '../session/activeSession';
import { useActiveSession } from '../session/useActiveSession';
import { totalSetsDone, totalSetsLeft } from '../workout/currentSet';
import { StatusCard } from './StatusCard';

function progressOf(session: ActiveSession): string {
  const state = isPaused(session) ? 'Paused' : 'Under way';
  if (session.type === 'run' || session.lifts.length === 0) return state;
  const done = totalSetsDone(session);
  return `${state} · ${done} of ${formatCount(done + totalSetsLeft(session), 'set')}`;
}

export function UnderWayCard() {
  const type = useActiveSession((session) => session?.type);
  const title = useActiveSession((session) => session?.title ?? '');
  const progress = useActiveSession((session) => (session ? progressOf(session) : ''));
  const navigation = useNavigation();
  if (!type) return null;

  return (
    <StatusCard icon={SESSION_ICONS[type]} tone={type} title={title} message={progress}>
      <Button
        label="Resume"
        icon="play"
        tone={type}
        onPress={() => navigation.navigate(type === 'run' ? 'Run' : 'Workout')}
      />
    </StatusCard>
  );
}
