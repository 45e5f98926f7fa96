import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '../../ui';
import { timeTaken } from '../history/sessionWords';
import { SessionTile } from '../plan/SessionTile';
import type { Plan } from '../plan/usePlan';
import { finishedOn } from '../plan/week';
import type { TodayState } from './todayState';

/** What was finished today and has no card of its own, such as a free run. */
export function AlsoDone({ plan, state }: { plan: Plan; state: TodayState }) {
  const navigation = useNavigation();
  const shown = state.kind === 'done' ? state.session : undefined;
  const sessions = finishedOn(plan.trainee, plan.today).filter((session) => session !== shown);
  if (sessions.length === 0) return null;

  return (
    <ListGroup title={shown ? 'Also done today' : 'Done today'}>
      {sessions.map(({ id, type, title, durationSec }) => (
        <ListRow
          key={id}
          title={title}
          leading={<SessionTile type={type} />}
          value={timeTaken({ durationSec })}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
        />
      ))}
    </ListGroup>
  );
}
