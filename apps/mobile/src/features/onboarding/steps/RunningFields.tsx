import { useController, useWatch } from 'react-hook-form';

import { ChipGroup, FormInput, Row } from '../../../ui';
import type { StepProps } from '../useProfileForm';

const RUNS_NOW = [
  { value: 'no', label: 'I don’t run yet' },
  { value: 'yes', label: 'I run already' },
] as const;

export function RunningFields({ form: { control } }: StepProps) {
  const { field, fieldState } = useController({ control, name: 'runsNow' });
  const distanceUnit = useWatch({ control, name: 'distanceUnit' });
  return (
    <>
      <ChipGroup
        label="Do you run now?"
        tone="run"
        options={RUNS_NOW}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {field.value === 'yes' && (
        <Row gap="md" align="flex-start">
          <FormInput
            grow
            control={control}
            name="weeklyDistance"
            label="Weekly distance"
            hint="In a usual week"
            suffix={distanceUnit}
            keyboardType="decimal-pad"
          />
          <FormInput
            grow
            control={control}
            name="recent5k"
            label="Recent 5 km time"
            placeholder="Optional"
            hint="27.30 means 27:30"
            keyboardType="decimal-pad"
          />
        </Row>
      )}
    </>
  );
}
