import type { Units } from '@plimsoll/training';

import { useTrainee } from '../context/useRecords';
import { useSave } from '../context/useSave';
import { unitEntries } from '../features/profile/unitEntries';
import { UnitPicker } from '../features/profile/UnitPicker';
import { OtherUnitNotice } from '../features/profile/weights/standardSet';
import { WeightsLink } from '../features/profile/weights/WeightsLink';
import type { ScreenProps } from '../navigation/types';
import { ListGroup, Screen, ScreenHeader, Text } from '../ui';

export function UnitsScreen({ navigation }: ScreenProps<'Units'>) {
  const trainee = useTrainee();
  const { settings } = trainee;
  const save = useSave();
  const change = (units: Partial<Units>) => save.mutate(unitEntries(trainee, units));
  return (
    <Screen header={<ScreenHeader title="Units" onBack={navigation.goBack} />}>
      <UnitPicker
        weightUnit={{
          value: settings.weightUnit,
          onChange: (weightUnit) => change({ weightUnit }),
        }}
        distanceUnit={{
          value: settings.distanceUnit,
          onChange: (distanceUnit) => change({ distanceUnit }),
        }}
      />
      <Text variant="caption" tone="muted">
        Your history and targets show in these units. What you logged is kept exactly, so you can
        switch back at any time.
      </Text>
      <ListGroup title="Targets are built from">
        <WeightsLink />
      </ListGroup>
      <OtherUnitNotice />
    </Screen>
  );
}
