import { zodResolver } from '@hookform/resolvers/zod';
import {
  isAssisted,
  isLoaded,
  liftPreferenceSchema,
  type Exercise,
  type SetLog,
  type Trainee,
} from '@plimsoll/training';
import { useForm } from 'react-hook-form';

import { useAccount, useServices } from '../../../context/AppContext';
import { useTrainee } from '../../../context/useRecords';
import { Text } from '../../../ui';
import { changedPreference } from '../../exercises/liftPreferences';
import { FormSheet } from '../../forms/FormSheet';
import { useSheetAction } from '../../forms/useSheetAction';
import { setFieldsSchema } from '../setFields';
import { SetFormFields } from './SetFormFields';

const bestReps = liftPreferenceSchema.shape.recentBest.unwrap().shape.reps;

export function takesRecentBest(exercise: Exercise): boolean {
  return isLoaded(exercise) && exercise.measure === 'reps' && !isAssisted(exercise.id);
}

interface RecentBestSheetProps {
  exercise: Exercise;
  /** Is given the trainee with the new best. */
  onSaved?: (trainee: Trainee) => Promise<void>;
  onClose: () => void;
}

export function RecentBestSheet({ exercise, onSaved, onClose }: RecentBestSheetProps) {
  const { records } = useAccount();
  const { clock } = useServices();
  const trainee = useTrainee();
  const schema = setFieldsSchema(exercise, trainee.settings.weightUnit)
    .refine(({ loadKg }) => loadKg > 0, { path: ['load'], error: 'Enter a load above 0' })
    .refine(({ reps }) => bestReps.safeParse(reps).success, {
      path: ['amount'],
      error: `Enter ${bestReps.minValue} to ${bestReps.maxValue} reps`,
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { load: '', amount: '' },
  });

  const save = useSheetAction(async ({ loadKg, reps }: SetLog) => {
    const recentBest = { loadKg, reps, enteredAt: clock.now() };
    await records.save([changedPreference(trainee, exercise.id, { recentBest })]);
    await onSaved?.(records.state.getState().trainee ?? trainee);
  }, onClose);

  return (
    <FormSheet
      title="A recent best"
      subtitle={exercise.name}
      saveLabel="Set my load"
      isDirty={formState.isDirty}
      onSave={handleSubmit(save.run)}
      saving={save}
      onClose={onClose}
    >
      <SetFormFields control={control} exercise={exercise} />
      <Text variant="caption" tone="muted">
        Enter a hard set from the last few weeks. You start a little below it, and build from there.
      </Text>
    </FormSheet>
  );
}
