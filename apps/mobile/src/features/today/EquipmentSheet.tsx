import { EQUIPMENT, EQUIPMENT_AT, EQUIPMENT_LABELS, type Equipment } from '@plimsoll/training';
import { useState } from 'react';

import { BottomSheet, Button, ChipGroup, ListGroup, ListRow, type IconName } from '../../ui';
import { useSheetAction } from '../forms/useSheetAction';
import { useApplyChange } from '../plan/planChange';
import { usePlan } from '../plan/usePlan';
import { todaysChoice, trainWith } from './dayChanges';

const KITS: { title: string; icon: IconName; equipment: Equipment[] }[] = [
  { title: 'No equipment', icon: 'body-outline', equipment: [] },
  { title: 'Dumbbells and a bench', icon: 'barbell-outline', equipment: ['dumbbells', 'bench'] },
  { title: 'A full gym', icon: 'business-outline', equipment: EQUIPMENT_AT.gym },
];
const OPTIONS = EQUIPMENT.map((value) => ({ value, label: EQUIPMENT_LABELS[value] }));

/** Mount it to show it. */
export function EquipmentSheet({ onClose }: { onClose: () => void }) {
  const plan = usePlan();
  const change = useSheetAction(useApplyChange(), onClose);
  const chosen = todaysChoice(plan).equipment;
  const [picked, setPicked] = useState(chosen ?? plan.trainee.profile.equipment);
  const choose = (equipment?: Equipment[]) => change.run(trainWith(plan, equipment));

  return (
    <BottomSheet
      visible
      title="Equipment today"
      onClose={onClose}
      footer={
        <>
          {change.failure}
          <Button
            label="Use these today"
            loading={change.isPending}
            onPress={() => choose(picked)}
          />
        </>
      }
    >
      <ListGroup>
        {chosen && (
          <ListRow title="My usual equipment" icon="arrow-undo-outline" onPress={() => choose()} />
        )}
        {KITS.map(({ title, icon, equipment }) => (
          <ListRow key={title} title={title} icon={icon} onPress={() => choose(equipment)} />
        ))}
      </ListGroup>
      <ChipGroup
        multiple
        inThirds
        label="Or pick what you have"
        options={OPTIONS}
        value={picked}
        onChange={setPicked}
      />
    </BottomSheet>
  );
}
