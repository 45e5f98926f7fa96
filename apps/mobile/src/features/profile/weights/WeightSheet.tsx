import { zodResolver } from '@hookform/resolvers/zod';
import type { WeightUnit } from '@plimsoll/training';
import { useForm } from 'react-hook-form';

import { FormInput } from '../../../ui';
import { FormSheet } from '../../forms/FormSheet';
import { useSheetAction } from '../../forms/useSheetAction';
import { oneWeightSchema } from './weightFields';

interface WeightSheetProps {
  title: string;
  unit: WeightUnit;
  initial?: number;
  onSave: (weight: number) => Promise<void>;
  onClose: () => void;
}

export function WeightSheet({ title, unit, initial, onSave, onClose }: WeightSheetProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(oneWeightSchema),
    defaultValues: { weight: initial?.toString() ?? '' },
  });
  const save = useSheetAction(onSave, onClose);
  return (
    <FormSheet
      title={title}
      saveLabel="Save weight"
      isDirty={formState.isDirty}
      onSave={handleSubmit(save.run)}
      saving={save}
      onClose={onClose}
    >
      <FormInput
        control={control}
        name="weight"
        label="Weight"
        suffix={unit}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
