import { capitalised, type CalendarEntry } from '@plimsoll/training';

import { BottomSheet, Icon, IconTile, ListGroup, ListRow, Row, Text } from '../../ui';
import { useSheetAction } from '../forms/useSheetAction';
import { moveOptions, type MoveOption } from './moveOptions';
import { useApplyChange } from './planChange';
import { dayName } from './planWords';
import { move } from './scheduleChanges';
import { SessionTile } from './SessionTile';
import { usePlan } from './usePlan';

/** Mount it to show it. */
export function MoveSheet({ entry, onClose }: { entry: CalendarEntry; onClose: () => void }) {
  const plan = usePlan();
  const change = useSheetAction(useApplyChange(), onClose);

  return (
    <BottomSheet
      visible
      title="Swap day"
      subtitle={`Pick a new day for ${entry.planned.title}.`}
      footer={change.failure}
      onClose={onClose}
    >
      <ListGroup>
        {moveOptions(plan, entry).map((option) => (
          <ListRow
            key={option.day}
            title={capitalised(dayName(option.day, plan.today))}
            subtitle={<Outcome {...option} />}
            leading={
              option.displaced ? (
                <SessionTile type={option.displaced.type} />
              ) : (
                <IconTile icon="moon" tone="hold" />
              )
            }
            disabled={change.isPending}
            onPress={() => change.run(move(plan, entry, option))}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

function Outcome({ displaced, warning }: MoveOption) {
  return (
    <>
      <Text variant="caption" tone="muted">
        {displaced ? `Swaps with ${displaced.title}` : 'Free day'}
      </Text>
      {warning ? (
        <Row gap="xs" align="baseline">
          <Icon name="warning" size={12} tone="conservative" />
          <Text variant="caption" tone="conservative" grow>
            {warning}
          </Text>
        </Row>
      ) : null}
    </>
  );
}
