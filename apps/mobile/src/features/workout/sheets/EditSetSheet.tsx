import { zodResolver } from '@hookform/resolvers/zod';
import type { Exercise, SetLog } from '@plimsoll/training';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSettings } from '../../../context/useRecords';
import { Field, NumberGrid } from '../../../ui';
import { FormSheet } from '../../forms/FormSheet';
import { useSheetAction } from '../../forms/useSheetAction';
import { isLikelyTypo } from '../likelyTypo';
import { setFieldsOf, setFieldsSchema } from '../setFields';
import { TypoDialog } from '../sets/TypoDialog';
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
  const [doubted, setDoubted] = useState<SetLog | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(setFieldsSchema(exercise, weightUnit, set.loadKg)),
    defaultValues: setFieldsOf(set, weightUnit),
  });
  const save = useSheetAction((typed: SetLog) => onSave({ ...set, ...typed, rpe }), onClose);
  const submit = handleSubmit((typed) =>
    isLikelyTypo(typed, set, exercise.resistance) ? setDoubted(typed) : save.run(typed),
  );

  function saveAsTyped(typed: SetLog) {
    setDoubted(null);
    save.run(typed);
  }

  return (
    <>
      <FormSheet
        title={title}
        subtitle={exercise.name}
        saveLabel="Save set"
        isDirty={formState.isDirty || rpe !== set.rpe}
        onSave={submit}
        saving={save}
        onClose={onClose}
      >
        <SetFormFields control={control} exercise={exercise} />
        <Field label="How hard was it? (RPE)">
          <NumberGrid label="RPE" value={rpe} onChange={setRpe} />
        </Field>
      </FormSheet>
      {doubted && (
        <TypoDialog
          set={doubted}
          onConfirm={() => saveAsTyped(doubted)}
          onCancel={() => setDoubted(null)}
        />
      )}
    </>
  );
}
