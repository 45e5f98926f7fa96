import { BODY_AREAS, MAX_LIMITATION_NOTE, STRESS_LABELS } from '@plimsoll/training';
import { useController, useWatch } from 'react-hook-form';

import { ChipGroup, FormInput } from '../../../ui';
import type { StepProps } from '../useProfileForm';

const AREAS = BODY_AREAS.map((value) => ({ value, label: STRESS_LABELS[value] }));

export function LimitationsStep({ form: { control } }: StepProps) {
  const { field } = useController({ control, name: 'limitations' });
  const note = useWatch({ control, name: 'limitationNote' });
  return (
    <>
      <ChipGroup
        multiple
        label="Areas to spare, if any"
        options={AREAS}
        value={field.value}
        onChange={field.onChange}
      />
      <FormInput
        multiline
        control={control}
        name="limitationNote"
        label="Note"
        placeholder="Optional"
        hint={`${note.length} of ${MAX_LIMITATION_NOTE}. Only the areas above change your plan.`}
      />
    </>
  );
}
