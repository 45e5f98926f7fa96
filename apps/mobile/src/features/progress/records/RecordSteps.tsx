import { formatDay, formatRecord, type PersonalRecord } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSettings } from '../../../context/useRecords';
import { ListGroup, ListRow } from '../../../ui';
import { describeOuting } from './recordWords';

/** Years of training make hundreds, which would hold the screen up. */
const SHOWN_AT_FIRST = 10;

/** Each time that a record moved, given latest first. */
export function RecordSteps({ steps }: { steps: PersonalRecord[] }) {
  const navigation = useNavigation();
  const units = useSettings();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <ListGroup title="How the record moved">
      {steps.slice(0, shown).map((step) => (
        <ListRow
          key={step.sessionId}
          title={formatRecord(step, units.weightUnit)}
          subtitle={
            step.kind === 'run' || step.set.loadKg > 0 ? describeOuting(step, units) : undefined
          }
          value={formatDay(step.day, 'd MMM yyyy')}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: step.sessionId })}
        />
      ))}
      {steps.length > shown && (
        <ListRow
          title={`Show all ${steps.length}`}
          tone="accent"
          trailing={null}
          onPress={() => setShown(Infinity)}
        />
      )}
    </ListGroup>
  );
}
