import type { PlannedSession, Session } from '@plimsoll/training';
import { useState } from 'react';

import { useAccount } from '../../../context/AppContext';
import { useToday } from '../../../context/useClock';
import { useTrainee } from '../../../context/useRecords';
import { BottomSheet, Button, ListGroup, ListRow } from '../../../ui';
import { useSheetAction } from '../../forms/useSheetAction';
import { useSessionEdit } from '../../session/savedSession';
import { couldCountAs, countAsExtra, countAsPlanned } from '../countAsPlanned';
import { PlannedRows } from '../PlannedRows';
import { planPlace } from '../sessionWords';

/** Lets a session that was not started from the plan count as one of its own, or stop counting. */
export function PlanPlace({ session }: { session: Session }) {
  const { records } = useAccount();
  const trainee = useTrainee();
  const open = couldCountAs(session, trainee, useToday());
  const [picking, setPicking] = useState(false);
  const edit = useSessionEdit(session.id);
  const count = useSheetAction(
    (planned: PlannedSession) =>
      records.save([{ kind: 'session', body: countAsPlanned(session, planned, trainee) }]),
    () => setPicking(false),
  );

  const { program } = trainee;
  const wasCounted = !session.decision && session.planned?.programId === program.id;
  const countsAs =
    wasCounted && program.sessions.find(({ id }) => id === session.planned?.sessionId);
  if (countsAs) {
    return (
      <ListGroup>
        <ListRow
          icon="checkmark-circle"
          title={`Counts as ${countsAs.title}`}
          subtitle={planPlace(countsAs)}
          trailing={
            <Button
              label="Unlink"
              aria-label="Unlink from the plan"
              variant="ghost"
              tone="accent"
              compact
              onPress={() => edit.mutate(countAsExtra)}
            />
          }
        />
      </ListGroup>
    );
  }
  if (open.length === 0) return null;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title="Count it as a planned session"
          subtitle="Your plan then moves on to the next."
          onPress={() => setPicking(true)}
        />
      </ListGroup>
      <BottomSheet
        visible={picking}
        title="Count it as"
        footer={count.failure}
        onClose={() => setPicking(false)}
      >
        <PlannedRows sessions={open} onPick={count.run} />
      </BottomSheet>
    </>
  );
}
