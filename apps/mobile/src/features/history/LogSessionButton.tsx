import type { Session } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useToday } from '../../context/useClock';
import { useTrainee } from '../../context/useRecords';
import { BottomSheet, Button, ListGroup, ListRow } from '../../ui';
import { SessionTile } from '../plan/SessionTile';
import { openSessions } from './countAsPlanned';
import { PlannedRows } from './PlannedRows';

const TITLE = 'Log a past session';

export function LogSessionButton() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label="Log"
        aria-label={TITLE}
        icon="add"
        variant="outline"
        tone="accent"
        compact
        onPress={() => setAsking(true)}
      />
      {asking && <LogSessionSheet onClose={() => setAsking(false)} />}
    </>
  );
}

function LogSessionSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const open = openSessions(useTrainee(), useToday());

  function log(type: Session['type'], plannedId?: string) {
    onClose();
    navigation.navigate('LogSession', { type, plannedId });
  }

  return (
    <BottomSheet
      visible
      title={TITLE}
      subtitle="For training that you did without the app."
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          title="Extra workout"
          leading={<SessionTile type="strength" />}
          onPress={() => log('strength')}
        />
        <ListRow
          title="Extra run"
          leading={<SessionTile type="run" />}
          onPress={() => log('run')}
        />
      </ListGroup>
      <PlannedRows sessions={open} onPick={({ type, id }) => log(type, id)} />
    </BottomSheet>
  );
}
