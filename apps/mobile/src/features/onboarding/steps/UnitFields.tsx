import { DISTANCE_UNITS, WEIGHT_UNITS } from '@plimsoll/training';
import { useController } from 'react-hook-form';

import { Row, SegmentedControl } from '../../../ui';
import type { StepProps } from '../useProfileForm';

const WEIGHTS = WEIGHT_UNITS.map((value) => ({ value, label: value }));
const DISTANCES = DISTANCE_UNITS.map((value) => ({ value, label: value }));

export function UnitFields({ form: { control } }: StepProps) {
  const weight = useController({ control, name: 'weightUnit' }).field;
  const distance = useController({ control, name: 'distanceUnit' }).field;
  return (
    <Row gap="md">
      <SegmentedControl
        grow
        label="Weight in"
        options={WEIGHTS}
        value={weight.value}
        onChange={weight.onChange}
      />
      <SegmentedControl
        grow
        label="Distance in"
        options={DISTANCES}
        value={distance.value}
        onChange={distance.onChange}
      />
    </Row>
  );
}
