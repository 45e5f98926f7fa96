import { MAX_LIMITATION_NOTE } from '@plimsoll/training';
import { useController, useWatch } from 'react-hook-form';

import { ChipGroup, FormInput } from '../../../ui';
import { AREA_OPTIONS } from '../../session/painParts';
import type { StepProps } from '../useProfileForm';

export function LimitationsStep({ form: { control } }: StepProps) {
  const { field } = useController({ control, name: 'limitations' });
  const note = useWatch({ control, name: 'limitationNote' });
  return (
    <>
      <ChipGroup
        multiple
        label="Areas to spare, if any"
        options={AREA_OPTIONS}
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
