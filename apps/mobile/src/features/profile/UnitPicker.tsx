import { DISTANCE_UNITS, WEIGHT_UNITS, type Units } from '@plimsoll/training';

import { Row, SegmentedControl } from '../../ui';

const WEIGHTS = WEIGHT_UNITS.map((value) => ({ value, label: value }));
const DISTANCES = DISTANCE_UNITS.map((value) => ({ value, label: value }));

type UnitPickerProps = {
  [Name in keyof Units]: { value: Units[Name]; onChange: (unit: Units[Name]) => void };
};

export function UnitPicker({ weightUnit, distanceUnit }: UnitPickerProps) {
  return (
    <Row gap="md">
      <SegmentedControl
        grow
        label="Weight in"
        options={WEIGHTS}
        value={weightUnit.value}
        onChange={weightUnit.onChange}
      />
      <SegmentedControl
        grow
        label="Distance in"
        options={DISTANCES}
        value={distanceUnit.value}
        onChange={distanceUnit.onChange}
      />
    </Row>
  );
}
