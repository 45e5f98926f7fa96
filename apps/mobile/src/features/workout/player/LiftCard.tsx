import { exerciseById, MAX_SETS_PER_LIFT } from '@plimsoll/training';

import { useTrainee } from '../../../context/useRecords';
import { Button, Card, Divider, IconButton, Row } from '../../../ui';
import type { ActiveLift } from '../activeWorkout';
import type { EntrySlot } from '../sets/SetEntry';
import { SetTable } from '../sets/SetTable';
import { Warmups } from '../sets/Warmups';
import type { LiftSheetName } from '../sheets/LiftSheet';
import { LiftHeading } from './LiftHeading';
import { LiftNotes } from './LiftNotes';
import { LiftTarget } from './LiftTarget';
import { usePlayer } from './PlayerContext';

interface LiftCardProps {
  lift: ActiveLift;
  entry: EntrySlot;
  onOpen: (sheet: LiftSheetName) => void;
}

/** The lift on show. */
export function LiftCard({ lift, entry, onOpen }: LiftCardProps) {
  const { workout, send } = usePlayer();
  const { liftIndex } = workout;
  const exercise = exerciseById(lift.exerciseId, useTrainee().ownExercises);
  const shown = { liftIndex, lift, exercise };
  return (
    <Card padding="md">
      <LiftHeading {...shown} />
      <Divider />
      <LiftTarget {...shown} onRecentBest={() => onOpen('recentBest')} />
      <LiftNotes lift={lift} onEdit={() => onOpen('note')} />
      <Warmups {...shown} />
      <SetTable {...shown} entry={entry} />
      <Row>
        <Button
          label="It hurts"
          icon="bandage"
          variant="outline"
          tone="danger"
          compact
          grow
          onPress={() => onOpen('hurts')}
        />
        <Button
          label="Add set"
          icon="add"
          variant="outline"
          compact
          grow
          disabled={lift.setCount >= MAX_SETS_PER_LIFT}
          onPress={() => send({ type: 'planSets', liftIndex, count: lift.setCount + 1 })}
        />
        <IconButton
          icon="ellipsis-horizontal"
          label="Swap, skip or note"
          variant="outline"
          onPress={() => onOpen('menu')}
        />
      </Row>
    </Card>
  );
}
