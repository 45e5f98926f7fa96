import type { SetLog } from '@plimsoll/training';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { colors, maxTextScale, radii, sizes, tones, typography } from '../../../theme/tokens';
import { inputLook, surfaces } from '../../../ui';
import type { SetFields } from '../setFields';

interface SetInputProps {
  control: Control<SetFields, unknown, SetLog>;
  name: keyof SetFields;
  label: string;
  onBlur: () => void;
}

export function SetInput({ control, name, label, onBlur }: SetInputProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextInput
      ref={field.ref}
      aria-label={label}
      inputMode={name === 'load' ? 'decimal' : 'numeric'}
      {...inputLook}
      selectTextOnFocus
      maxLength={7}
      maxFontSizeMultiplier={maxTextScale.big}
      placeholder="–"
      value={field.value}
      onChangeText={field.onChange}
      onBlur={onBlur}
      style={[styles.input, surfaces.sunken, fieldState.invalid && styles.wrong]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    minHeight: sizes.target,
    padding: 0,
    borderRadius: radii.md,
    color: colors.text,
    fontFamily: typography.h3.fontFamily,
    fontSize: typography.h3.fontSize,
    textAlign: 'center',
  },
  wrong: { borderColor: tones.danger.solid },
});
