import { zodResolver } from '@hookform/resolvers/zod';
import {
  assistedId,
  ownExerciseSchema,
  PATTERN_LABELS,
  PATTERNS,
  RESISTANCES,
  soundsAssisted,
  type OwnExercise,
} from '@plimsoll/training';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAccount, useServices } from '../../context/AppContext';
import { ChipGroup, FormInput, SegmentedControl, ToggleRow } from '../../ui';
import { FormSheet } from '../forms/FormSheet';
import { useSheetAction } from '../forms/useSheetAction';
import { RESISTANCE_LABELS } from './exerciseWords';
import { useAllExercises } from './useAllExercises';

const USUAL = { pattern: 'push', resistance: 'dumbbell', measure: 'reps', perSide: false } as const;
const MOVEMENTS = PATTERNS.map((value) => ({ value, label: PATTERN_LABELS[value] }));
const LOADS = RESISTANCES.map((value) => ({ value, label: RESISTANCE_LABELS[value] }));
const MEASURES = [
  { value: 'reps', label: 'Reps' },
  { value: 'seconds', label: 'Seconds' },
] as const;

interface OwnExerciseSheetProps {
  /** A whole exercise to edit, or only the name for a new one. */
  initial: OwnExercise | Pick<OwnExercise, 'name'>;
  onSaved?: (exerciseId: string) => unknown;
  onClose: () => void;
}

export function OwnExerciseSheet({ initial, onSaved, onClose }: OwnExerciseSheetProps) {
  const { records } = useAccount();
  const { newId } = useServices();
  const isNew = !('id' in initial);
  const exercises = useAllExercises();
  const schema = ownExerciseSchema.refine(
    ({ id, name }) =>
      !exercises.some(
        (other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase(),
      ),
    { path: ['name'], error: 'Another exercise has that name' },
  );
  const [defaultValues] = useState<OwnExercise>(() => ({ id: newId(), ...USUAL, ...initial }));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const pattern = useController({ control, name: 'pattern' }).field;
  const resistance = useController({ control, name: 'resistance' }).field;
  const measure = useController({ control, name: 'measure' }).field;
  const perSide = useController({ control, name: 'perSide' }).field;

  const save = useSheetAction(async (typed: OwnExercise) => {
    const body =
      isNew && soundsAssisted(typed.name) ? { ...typed, id: assistedId(typed.id) } : typed;
    await records.save([{ kind: 'ownExercise', body }]);
    await onSaved?.(body.id);
  }, onClose);

  return (
    <FormSheet
      title={isNew ? 'Your own exercise' : 'Edit exercise'}
      saveLabel="Save exercise"
      isDirty={formState.isDirty}
      onSave={handleSubmit(save.run)}
      saving={save}
      onClose={onClose}
    >
      <FormInput control={control} name="name" label="Name" placeholder="Landmine press" />
      <ChipGroup
        label="Movement"
        options={MOVEMENTS}
        inThirds
        value={pattern.value}
        onChange={pattern.onChange}
      />
      <ChipGroup
        label="Load"
        options={LOADS}
        inThirds
        value={resistance.value}
        onChange={resistance.onChange}
      />
      {/* Sets that are already logged would lose their meaning in another measure. */}
      {isNew && (
        <SegmentedControl
          label="Counted in"
          options={MEASURES}
          value={measure.value}
          onChange={measure.onChange}
        />
      )}
      <ToggleRow title="One side at a time" value={perSide.value} onChange={perSide.onChange} />
    </FormSheet>
  );
}
