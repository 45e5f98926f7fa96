import { exerciseById, MAX_LIFT_NOTE, MAX_SETS_PER_LIFT } from '@plimsoll/training';
import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useTrainee } from '../../../context/useRecords';
import { spacing } from '../../../theme/tokens';
import { Button, Card, FormInput, IconButton, Row, Text } from '../../../ui';
import { ExercisePickerSheet } from '../../exercises/ExercisePickerSheet';
import { setNumbers } from '../sessionWords';
import type { TypedLift, TypedSet } from './liftFields';
import type { WorkoutFields } from './sessionFields';
import { SetHeadings, SetInputs } from './SetInputs';

interface LiftInputsProps {
  lift: TypedLift;
  index: number;
  firstSets: (exerciseId: string) => TypedSet[];
  onReplace: (lift: TypedLift) => void;
  onRemove: () => void;
}

export function LiftInputs({ lift, index, firstSets, onReplace, onRemove }: LiftInputsProps) {
  const exercise = exerciseById(lift.exerciseId, useTrainee().ownExercises);
  const { control, getValues } = useFormContext<WorkoutFields>();
  const name = `lifts.${index}.sets` as const;
  const { fields, append, remove, update } = useFieldArray({ control, name });
  const numbers = setNumbers(fields);
  const [picking, setPicking] = useState(false);

  function addSet() {
    const last = getValues(name).at(-1);
    append(last ? { ...last, warmup: false } : firstSets(exercise.id), { shouldFocus: false });
  }

  function toggleWarmup(setIndex: number) {
    const set = getValues(`${name}.${setIndex}`);
    update(setIndex, { ...set, warmup: !set.warmup });
  }

  // The sets move to the other exercise. The target was this one's, so it stays behind.
  function replaceBy(exerciseId: string) {
    const { sets, note } = getValues(`lifts.${index}`);
    const [first] = firstSets(exerciseId);
    const counting = first && { measure: first.measure, resistance: first.resistance };
    onReplace({ exerciseId, note, sets: sets.map((set) => ({ ...set, ...counting })) });
  }

  return (
    <Card padding="sm" gap="xs">
      <Row gap="none" style={styles.heading}>
        <Text role="heading" variant="h3" grow>
          {exercise.name}
        </Text>
        <IconButton
          icon="swap-horizontal"
          tone="hold"
          label={`Change ${exercise.name}`}
          onPress={() => setPicking(true)}
        />
        <IconButton
          icon="trash-outline"
          tone="hold"
          label={`Remove ${exercise.name}`}
          onPress={onRemove}
        />
      </Row>
      {fields.length > 0 && (
        <SetHeadings exercise={{ ...exercise, measure: fields[0]?.measure ?? exercise.measure }} />
      )}
      {fields.map(({ id, measure, warmup }, setIndex) => (
        <SetInputs
          key={id}
          name={`${name}.${setIndex}`}
          label={`${exercise.name} set ${setIndex + 1}`}
          number={numbers[setIndex] ?? ''}
          measure={measure}
          warmup={warmup}
          onToggleWarmup={() => toggleWarmup(setIndex)}
          onRemove={() => remove(setIndex)}
        />
      ))}
      <Button
        label="Add set"
        aria-label={`Add a set of ${exercise.name}`}
        icon="add"
        variant="ghost"
        tone="accent"
        compact
        disabled={fields.length >= MAX_SETS_PER_LIFT}
        onPress={addSet}
      />
      {lift.note !== undefined && (
        <FormInput
          control={control}
          name={`lifts.${index}.note`}
          label={`${exercise.name} note`}
          hideLabel
          icon="create-outline"
          maxLength={MAX_LIFT_NOTE}
        />
      )}
      {picking && (
        <ExercisePickerSheet
          title="Change exercise"
          except={[exercise.id]}
          onPick={replaceBy}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.sm },
});
