import type { Ref } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type Space } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room left in its parent. */
  grow?: boolean;
  ref?: Ref<View>;
}

/** Children from top to bottom. */
export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps) {
  const flow = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[flow, grow && styles.grow, style]} {...rest} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Children side by side. */
export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }: RowProps) {
  return (
    <Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
