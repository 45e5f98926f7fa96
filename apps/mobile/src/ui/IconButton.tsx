import { StyleSheet } from 'react-native';

import { radii, type Tone } from '../theme/tokens';
import { buttonLook, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: ButtonVariant;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  variant = 'ghost',
  tone,
  style,
  ...rest
}: IconButtonProps) {
  const { surface, ink } = buttonLook(variant, tone);
  return (
    <Touchable aria-label={label} style={[styles.button, surface, style]} {...rest}>
      <Icon name={icon} size={variant === 'ghost' ? 24 : 20} tone={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
