import { StyleSheet, View } from 'react-native';

import { colors, sizes, tones, type Tone } from '../theme/tokens';

interface DividerProps {
  vertical?: boolean;
  /** The tone of the card that it lies on. */
  tone?: Tone;
}

export function Divider({ vertical, tone }: DividerProps) {
  const fill = { backgroundColor: tone ? tones[tone].dim : colors.border };
  return <View style={[vertical ? styles.vertical : styles.horizontal, fill]} />;
}

const styles = StyleSheet.create({
  horizontal: { alignSelf: 'stretch', height: sizes.border },
  vertical: { alignSelf: 'stretch', width: sizes.border },
});
