import { BottomSheet, ListGroup, ListRow } from '../../../ui';
import { useSheetAction } from '../../forms/useSheetAction';
import { setsLeft, type ShownLift } from '../currentSet';
import { usePlayer } from '../player/PlayerContext';
import { takesRecentBest } from './RecentBestSheet';

interface LiftMenuProps extends ShownLift {
  onOpen: (sheet: 'swap' | 'note' | 'recentBest') => void;
  onClose: () => void;
}

export function LiftMenu({ liftIndex, lift, exercise, onOpen, onClose }: LiftMenuProps) {
  const { attempt } = usePlayer();
  const planSets = useSheetAction(
    (count: number) => attempt({ type: 'planSets', liftIndex, count }),
    onClose,
  );
  const isBegun = lift.sets.length > 0;
  const left = setsLeft(lift);
  return (
    <BottomSheet visible title={exercise.name} onClose={onClose} footer={planSets.failure}>
      <ListGroup>
        {left > 0 && (
          <ListRow icon="swap-horizontal" title="Swap exercise" onPress={() => onOpen('swap')} />
        )}
        <ListRow
          icon="create-outline"
          title={lift.note ? 'Edit the note' : 'Add a note'}
          onPress={() => onOpen('note')}
        />
        {!isBegun && takesRecentBest(exercise) && (
          <ListRow
            icon="ribbon-outline"
            title="Enter a recent best"
            onPress={() => onOpen('recentBest')}
          />
        )}
        {left > 1 && (
          <ListRow
            icon="remove"
            title="Remove a set"
            trailing={null}
            onPress={() => planSets.run(lift.setCount - 1)}
          />
        )}
        {left > 0 && (
          <ListRow
            icon="play-skip-forward-outline"
            title={isBegun ? 'Skip what is left' : 'Skip exercise'}
            trailing={null}
            onPress={() => planSets.run(0)}
          />
        )}
      </ListGroup>
    </BottomSheet>
  );
}
