import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/tokens';
import { surfaces, Text } from '../../ui';

const SIZE = 40;

export function Avatar({ name, own }: { name: string; own?: boolean }) {
  const tone = own ? 'accent' : 'hold';
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.circle, surfaces.tinted(tone)]}>
      <Text variant="h3" tone={tone} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
