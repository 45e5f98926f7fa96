import type { Exercise } from '@plimsoll/training';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../../context/useRecords';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { Field, Icon, Input, Row, Stack, surfaces, Touchable } from '../../../ui';
import { setHeadings } from '../../workout/setLabels';
import { Cell } from '../../workout/sets/SetColumns';
import type { WorkoutFields } from './sessionFields';

export function SetHeadings({ exercise }: { exercise: Exercise }) {
  const { load, amount } = setHeadings(exercise, useSettings().weightUnit);
  return (
    <Row aria-hidden gap="xs">
      <View style={styles.end}>
        <Cell text="SET" variant="tiny" tone="muted" />
      </View>
      {[load, amount, 'RPE'].map((heading) => (
        <Stack key={heading} grow>
          <Cell text={heading.toUpperCase()} variant="tiny" tone="muted" />
        </Stack>
      ))}
      <View style={styles.end} />
    </Row>
  );
}

interface SetInputsProps {
  name: `lifts.${number}.sets.${number}`;
  /** Starts what a screen reader says of each control: `Back squat set 2`. */
  label: string;
  number: string;
  measure: Exercise['measure'];
  warmup: boolean;
  onToggleWarmup: () => void;
  onRemove: () => void;
}

export function SetInputs({
  name,
  label,
  number,
  measure,
  warmup,
  onToggleWarmup,
  onRemove,
}: SetInputsProps) {
  const { control } = useFormContext<WorkoutFields>();
  const cells = [
    { word: 'load', ...useController({ control, name: `${name}.load` }) },
    { word: measure, ...useController({ control, name: `${name}.amount` }) },
    { word: 'RPE', ...useController({ control, name: `${name}.rpe` }) },
  ];
  const error = cells.find(({ fieldState }) => fieldState.error)?.fieldState.error;

  return (
    <Field error={error?.message}>
      <Row gap="xs">
        <Touchable
          role="checkbox"
          aria-label={`${label} is a warm-up`}
          aria-checked={warmup}
          onPress={onToggleWarmup}
          style={[styles.end, surfaces.raised]}
        >
          <Cell text={number} variant="caption" tone={warmup ? 'conservative' : 'text'} />
        </Touchable>
        {cells.map(({ word, field, fieldState }) => (
          <Input
            key={word}
            ref={field.ref}
            label={`${label} ${word}`}
            hideLabel
            grow
            inputMode={word === measure ? 'numeric' : 'decimal'}
            selectTextOnFocus
            placeholder="–"
            value={field.value}
            onChangeText={field.onChange}
            style={[styles.input, fieldState.invalid && surfaces.selected('danger')]}
          />
        ))}
        <Touchable aria-label={`Remove ${label}`} onPress={onRemove} style={styles.end}>
          <Icon name="close" tone="muted" />
        </Touchable>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  end: {
    width: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  // The box's padding is given back, so that 220.462 fits.
  input: {
    minHeight: sizes.target,
    marginHorizontal: -spacing.md,
    paddingVertical: 0,
    borderRadius: radii.md,
    textAlign: 'center',
  },
});
