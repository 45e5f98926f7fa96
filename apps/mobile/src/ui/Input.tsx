import { useContext, useRef, useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type View } from 'react-native';

import {
  colors,
  fontFamilies,
  maxTextScale,
  radii,
  sizes,
  spacing,
  tones,
  typography,
} from '../theme/tokens';
import { Field } from './Field';
import { FocusedFieldContext } from './FormScroll';
import { Icon, type IconName } from './Icon';
import { inputLook } from './inputLook';
import { Row } from './layout';
import { surfaces } from './surfaces';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where the placeholder says enough. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** A unit, such as `kg`. */
  suffix?: string;
  /** Takes the room left in a row. */
  grow?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  hideLabel,
  hint,
  error,
  icon,
  suffix,
  grow,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const [focused, setFocused] = useState(false);
  const field = useRef<View>(null);
  const keepInSight = useContext(FocusedFieldContext);
  return (
    <Field ref={field} label={hideLabel ? undefined : label} hint={hint} error={error} grow={grow}>
      <Row style={[surfaces.card, styles.box, focused && styles.focused, !!error && styles.wrong]}>
        {icon && <Icon name={icon} size={18} tone="muted" />}
        <TextInput
          aria-label={label}
          {...inputLook}
          maxFontSizeMultiplier={maxTextScale.h3}
          onFocus={(event) => {
            setFocused(true);
            keepInSight?.(field.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            keepInSight?.(null);
            onBlur?.(event);
          }}
          style={[styles.input, rest.multiline && styles.multiline, style]}
          {...rest}
        />
        {suffix ? <Text tone="muted">{suffix}</Text> : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.md, borderRadius: radii.md, borderColor: colors.outline },
  focused: { borderColor: tones.accent.solid },
  wrong: { borderColor: tones.danger.solid },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target + spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.h3.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.target, maxHeight: 4 * sizes.target, textAlignVertical: 'top' },
});
