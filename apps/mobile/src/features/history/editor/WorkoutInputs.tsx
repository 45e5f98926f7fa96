import { MAX_LIFTS } from '@plimsoll/training';
import { useState } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';

import { useAccount } from '../../../context/AppContext';
import { useToday } from '../../../context/useClock';
import { Button, Field, FormInput } from '../../../ui';
import { ExercisePickerSheet } from '../../exercises/ExercisePickerSheet';
import { extraLift } from '../../workout/extraLift';
import { asIfDone } from '../forgottenSession';
import { liftFieldsOf, type TypedSet } from './liftFields';
import { LiftInputs } from './LiftInputs';
import type { WorkoutFields } from './sessionFields';

export function WorkoutInputs() {
  const { records } = useAccount();
  const today = useToday();
  const { control } = useFormContext<WorkoutFields>();
  const { fields, append, remove, update } = useFieldArray({ control, name: 'lifts' });
  const error = useFormState({ control }).errors.lifts;
  const [picking, setPicking] = useState(false);

  /** A first guess at a lift: one set of what the trainee would be given today. */
  function firstSets(exerciseId: string): TypedSet[] {
    // Read afresh, since the picker may have made the exercise a moment ago.
    const { trainee } = records.state.getState();
    if (!trainee) return [];
    const lift = asIfDone(extraLift(trainee, exerciseId, today));
    return liftFieldsOf(lift, trainee, true).sets.slice(0, 1);
  }

  return (
    <>
      <FormInput
        control={control}
        name="minutes"
        label="Duration"
        inputMode="numeric"
        suffix="min"
        selectTextOnFocus
      />
      {fields.map(({ id, ...lift }, index) => (
        <LiftInputs
          key={id}
          lift={lift}
          index={index}
          firstSets={firstSets}
          onReplace={(other) => update(index, other)}
          onRemove={() => remove(index)}
        />
      ))}
      <Field
        hint={fields.length > 0 ? 'Tap the number of a set to make it a warm-up.' : undefined}
        error={error?.root?.message ?? error?.message}
      >
        <Button
          label="Add exercise"
          icon="add"
          variant="outline"
          tone="accent"
          disabled={fields.length >= MAX_LIFTS}
          onPress={() => setPicking(true)}
        />
      </Field>
      {picking && (
        <ExercisePickerSheet
          onPick={(exerciseId) =>
            append({ exerciseId, sets: firstSets(exerciseId) }, { shouldFocus: false })
          }
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
