import type { PlannedSession } from '@plimsoll/training';

import { ListGroup, ListRow } from '../../ui';
import { SessionTile } from '../plan/SessionTile';
import { planPlace } from './sessionWords';

interface PlannedRowsProps {
  sessions: readonly PlannedSession[];
  onPick: (planned: PlannedSession) => void;
}

export function PlannedRows({ sessions, onPick }: PlannedRowsProps) {
  if (sessions.length === 0) return null;
  return (
    <ListGroup title="Still open in your plan">
      {sessions.map((planned) => (
        <ListRow
          key={planned.id}
          title={planned.title}
          subtitle={planPlace(planned)}
          leading={<SessionTile type={planned.type} />}
          onPress={() => onPick(planned)}
        />
      ))}
    </ListGroup>
  );
}
