import {
  formatDay,
  formatRecord,
  formatRecordBasis,
  isAssisted,
  liftProgression,
  personalRecords,
  workingSets,
  type LiftRecord,
} from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { useHistory, useSettings } from '../../context/useRecords';
import { Icon, ListGroup, ListRow } from '../../ui';
import { useSavedSession } from '../session/savedSession';
import { describeSets } from './exerciseWords';

const OUTINGS_SHOWN = 5;
const NOT_LOGGED = {
  title: 'Not logged yet',
  subtitle: 'Your sets will show here after a workout.',
};
const ASSISTED = { title: 'No records', subtitle: 'Its weight is help. Your sets are in History.' };

export function ExerciseHistory({ exerciseId }: { exerciseId: string }) {
  const navigation = useNavigation();
  const { history, status } = useHistory();
  const { weightUnit } = useSettings();
  const outings = liftProgression(history, exerciseId).slice(-OUTINGS_SHOWN).reverse();
  const records = status === 'whole' ? personalRecords(history).lifts : [];
  const best = records.find((record) => record.exerciseId === exerciseId);
  return (
    <ListGroup title="Your history">
      {best && (
        <ListRow
          leading={<Icon name="trophy" tone="gold" />}
          title={`Record: ${formatRecord(best, weightUnit)}`}
          subtitle={formatRecordBasis(best, weightUnit)}
          onPress={() => navigation.navigate('LiftRecord', { exerciseId, kind: best.kind })}
        />
      )}
      {outings.map((outing) => (
        <OutingRow key={outing.sessionId} outing={outing} />
      ))}
      {outings.length === 0 && <ListRow {...(isAssisted(exerciseId) ? ASSISTED : NOT_LOGGED)} />}
    </ListGroup>
  );
}

function OutingRow({ outing: { sessionId, exerciseId, day } }: { outing: LiftRecord }) {
  const navigation = useNavigation();
  const { weightUnit } = useSettings();
  const session = useSavedSession(sessionId);
  if (session?.type !== 'strength') return null;
  const sets = session.lifts.filter((lift) => lift.exerciseId === exerciseId).flatMap(workingSets);
  return (
    <ListRow
      title={describeSets(sets, weightUnit)}
      subtitle={formatDay(day, 'EEE d MMM yyyy')}
      onPress={() => navigation.navigate('SessionDetail', { sessionId })}
    />
  );
}
