import { zodResolver } from '@hookform/resolvers/zod';
import type { WeightUnit } from '@plimsoll/training';
import { useForm } from 'react-hook-form';

import { FormInput, Row } from '../../../ui';
import { FormSheet } from '../../exercises/FormSheet';
import { useSheetAction } from '../../exercises/useSheetAction';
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
  const field = { control, suffix: unit, inputMode: 'decimal', grow: true } as const;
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
      <Row align="flex-start">
        <FormInput {...field} name="lightest" label="Lightest" />
        <FormInput {...field} name="heaviest" label="Heaviest" />
        <FormInput {...field} name="step" label="Step" />
      </Row>
    </FormSheet>
  );
}
