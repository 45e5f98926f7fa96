import { capitalised, isWaiting, pauseOn, type CalendarEntry } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { Badge, ListRow } from '../../ui';
import { timeTaken } from '../history/sessionWords';
import { dayName, describeSize } from './planWords';
import { previewOf } from './preview';
import { SessionTile } from './SessionTile';
import type { Plan } from './usePlan';

/** One session of the plan. It opens what was done, or else a preview. */
export function PlanRow({ plan, entry }: { plan: Plan; entry: CalendarEntry }) {
  const navigation = useNavigation();
  const { trainee, today } = plan;
  const { planned, day, status, session } = entry;

  const hasNoDay = isWaiting(entry) && pauseOn(trainee.schedule, day);
  const when = hasNoDay ? 'Waiting' : capitalised(dayName(day, today));
  const size = session
    ? timeTaken(session)
    : describeSize(previewOf(plan, entry).prescription, trainee);
  const open = () =>
    session
      ? navigation.navigate('SessionDetail', { sessionId: session.id })
      : navigation.navigate('PlanDay', { sessionId: planned.id });

  return (
    <ListRow
      title={planned.title}
      subtitle={size ? `${when} · ${size}` : when}
      leading={<SessionTile type={planned.type} />}
      badge={
        <>
          {status === 'done' && <Badge small label="Done" tone="progress" icon="checkmark" />}
          {status === 'skipped' && <Badge small label="Skipped" />}
        </>
      }
      onPress={open}
    />
  );
}
