import type { RunSize } from '@plimsoll/training';
import type { Control } from 'react-hook-form';

import { useSettings } from '../../context/useRecords';
import { FormInput, Row } from '../../ui';
import type { RunSizeFields } from './runSizeFields';

interface RunSizeInputsProps {
  control: Control<RunSizeFields, unknown, RunSize>;
  onEndEditing?: () => void;
}

export function RunSizeInputs(props: RunSizeInputsProps) {
  const unit = useSettings().distanceUnit;
  const shared = {
    ...props,
    keyboardType: 'decimal-pad',
    maxLength: 9,
    selectTextOnFocus: true,
  } as const;
  return (
    <Row align="flex-start" gap="md">
      <FormInput
        {...shared}
        name="distance"
        label="Distance"
        placeholder="0.00"
        suffix={unit}
        grow
      />
      <FormInput {...shared} name="time" label="Time" grow />
    </Row>
  );
}
