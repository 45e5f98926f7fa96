import { minutesNeeded, prescribe, type CalendarEntry } from '@plimsoll/training';

import { BottomSheet, ChipGroup, ListGroup, ListRow, ToggleRow } from '../../ui';
import { useSheetAction } from '../forms/useSheetAction';
import { useApplyChange } from '../plan/planChange';
import { skip } from '../plan/scheduleChanges';
import { usePlan, type Plan } from '../plan/usePlan';
import { fitInto, goEasier, todaysChoice } from './dayChanges';

const SHORTER_MINUTES = [15, 20, 30, 45];
const NO_LIMIT = 0;

/** Only the limits that would shorten this session, and the one that is already chosen. */
function timeOptions(plan: Plan, { planned }: CalendarEntry) {
  const { trainee, today } = plan;
  const { minutes: chosen, ...otherChoices } = todaysChoice(plan);
  const full = prescribe({ ...trainee, dayChoices: [otherChoices] }, planned, today);
  const shorter = SHORTER_MINUTES.filter(
    (minutes) => minutes < minutesNeeded(full, trainee) || minutes === chosen,
  );
  return [
    ...shorter.map((minutes) => ({ value: minutes, label: `${minutes} min` })),
    { value: NO_LIMIT, label: 'No limit' },
  ];
}

interface AdjustSheetProps {
  next: CalendarEntry;
  onEquipment: () => void;
  onPause: () => void;
  onClose: () => void;
}

/** Mount it to show it. */
export function AdjustSheet({ next, onEquipment, onPause, onClose }: AdjustSheetProps) {
  const plan = usePlan();
  const change = useSheetAction(useApplyChange(), onClose);
  const { easier = false, minutes = NO_LIMIT, equipment } = todaysChoice(plan);
  const isRun = next.planned.type === 'run';
  const times = timeOptions(plan, next);

  return (
    <BottomSheet visible title="Adjust today" footer={change.failure} onClose={onClose}>
      {times.length > 1 && (
        <ChipGroup
          label="I only have"
          inThirds={times.length > SHORTER_MINUTES.length}
          options={times}
          value={minutes}
          onChange={(limit) => change.run(fitInto(plan, limit === NO_LIMIT ? undefined : limit))}
        />
      )}
      <ListGroup>
        <ToggleRow
          title="Go easier today"
          subtitle={isRun ? 'A shorter run at an easy pace' : 'Fewer sets and lighter loads'}
          icon="shield-half-outline"
          value={easier}
          onChange={(value) => change.run(goEasier(plan, value))}
        />
        {!isRun && (
          <ListRow
            title="Different equipment"
            subtitle={equipment ? 'Changed for today' : 'Swaps the lifts that you cannot do'}
            icon="barbell-outline"
            onPress={onEquipment}
          />
        )}
      </ListGroup>
      <ListGroup title="Not training">
        <ListRow
          title="Skip this session"
          subtitle="The plan carries on with the next one"
          icon="play-skip-forward-outline"
          trailing={null}
          disabled={change.isPending}
          onPress={() => change.run(skip(plan, next))}
        />
        <ListRow
          title="Pause the plan"
          subtitle="For illness or travel"
          icon="pause-outline"
          onPress={onPause}
        />
      </ListGroup>
    </BottomSheet>
  );
}
