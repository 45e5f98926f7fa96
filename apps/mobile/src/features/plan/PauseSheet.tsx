import { BottomSheet, IconTile, ListGroup, ListRow } from '../../ui';
import { useSheetAction } from '../forms/useSheetAction';
import { PAUSE_CAUSES } from './pauseCauses';
import { useApplyChange } from './planChange';
import { pause } from './scheduleChanges';
import { usePlan } from './usePlan';

const CAUSES = ['illness', 'travel'] as const;

/** Mount it to show it. */
export function PauseSheet({ onClose }: { onClose: () => void }) {
  const plan = usePlan();
  const change = useSheetAction(useApplyChange(), onClose);

  return (
    <BottomSheet
      visible
      title="Pause the plan"
      subtitle="Your sessions wait until you resume, so none is missed."
      footer={change.failure}
      onClose={onClose}
    >
      <ListGroup>
        {CAUSES.map((cause) => (
          <ListRow
            key={cause}
            title={PAUSE_CAUSES[cause].label}
            subtitle={PAUSE_CAUSES[cause].comingBack}
            leading={<IconTile icon={PAUSE_CAUSES[cause].icon} tone="hold" />}
            disabled={change.isPending}
            onPress={() => change.run(pause(plan, cause))}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
