import { StyleSheet, View } from 'react-native';

import { radii, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { surfaces } from './surfaces';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps) {
  const square = { width: size, height: size };
  return (
    <View style={[styles.tile, surfaces.soft(tone), square]}>
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
});
