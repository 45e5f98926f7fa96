import { zodResolver } from '@hookform/resolvers/zod';
import type { Exercise, SetLog } from '@plimsoll/training';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSettings } from '../../../context/useRecords';
import { BottomSheet, Button, Field, NumberGrid } from '../../../ui';
import { useSheetAction } from '../../exercises/useSheetAction';
import { setFieldsOf, setFieldsSchema } from '../setFields';
import { SetFormFields } from './SetFormFields';

interface EditSetSheetProps {
  title: string;
  exercise: Exercise;
  set: SetLog;
  onSave: (set: SetLog) => Promise<void>;
  onClose: () => void;
}

export function EditSetSheet({ title, exercise, set, onSave, onClose }: EditSetSheetProps) {
  const { weightUnit } = useSettings();
  const [rpe, setRpe] = useState(set.rpe);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(setFieldsSchema(exercise, weightUnit, set.loadKg)),
    defaultValues: setFieldsOf(set, weightUnit),
  });
  const save = useSheetAction((typed: SetLog) => onSave({ ...set, ...typed, rpe }), onClose);
  return (
    <BottomSheet
      visible
      title={title}
      subtitle={exercise.name}
      onClose={onClose}
      footer={
        <>
          {save.failure}
          <Button label="Save set" loading={save.isPending} onPress={handleSubmit(save.run)} />
        </>
      }
    >
      <SetFormFields control={control} exercise={exercise} />
      <Field label="How hard was it? (RPE)">
        <NumberGrid label="RPE" value={rpe} onChange={setRpe} />
      </Field>
    </BottomSheet>
  );
}
