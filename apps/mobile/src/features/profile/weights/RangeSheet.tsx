import { zodResolver } from '@hookform/resolvers/zod';
import type { WeightUnit } from '@plimsoll/training';
import { useForm } from 'react-hook-form';

import { FormInput, Row, Stack, useLargeText } from '../../../ui';
import { FormSheet } from '../../forms/FormSheet';
import { useSheetAction } from '../../forms/useSheetAction';
import { rangeSchema } from './weightFields';

interface RangeSheetProps {
  unit: WeightUnit;
  onSave: (sizes: number[]) => Promise<void>;
  onClose: () => void;
}

export function RangeSheet({ unit, onSave, onClose }: RangeSheetProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(rangeSchema),
    defaultValues: { lightest: '', heaviest: '', step: '' },
  });
  const save = useSheetAction(onSave, onClose);
  const largeText = useLargeText();
  const Fields = largeText ? Stack : Row;
  const field = { control, suffix: unit, inputMode: 'decimal', grow: !largeText } as const;
  return (
    <FormSheet
      title="Set a range"
      subtitle="It replaces the sizes that you have listed."
      saveLabel="Use this range"
      isDirty={formState.isDirty}
      onSave={handleSubmit(save.run)}
      saving={save}
      onClose={onClose}
    >
      <Fields align="stretch">
        <FormInput {...field} name="lightest" label="Lightest" />
        <FormInput {...field} name="heaviest" label="Heaviest" />
        <FormInput {...field} name="step" label="Step" />
      </Fields>
    </FormSheet>
  );
}
