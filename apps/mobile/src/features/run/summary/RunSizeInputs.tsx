import type { Control, FieldPath } from 'react-hook-form';

import { useSettings } from '../../../context/useRecords';
import { FormInput, Row } from '../../../ui';
import type { RunSizeFields } from './runSizeFields';

interface RunSizeInputsProps<Typed extends RunSizeFields, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  onEndEditing?: () => void;
}

/** For any form that has a distance and a time among its fields. */
export function RunSizeInputs<Typed extends RunSizeFields, Parsed>(
  props: RunSizeInputsProps<Typed, Parsed>,
) {
  const unit = useSettings().distanceUnit;
  const field = (name: keyof RunSizeFields) => ({
    ...props,
    name: name as FieldPath<Typed>,
    keyboardType: 'decimal-pad' as const,
    maxLength: 9,
    selectTextOnFocus: true,
    grow: true,
  });
  return (
    <Row align="flex-start" gap="md">
      <FormInput {...field('distance')} label="Distance" placeholder="0.00" suffix={unit} />
      <FormInput {...field('time')} label="Time" placeholder="mm.ss" />
    </Row>
  );
}
