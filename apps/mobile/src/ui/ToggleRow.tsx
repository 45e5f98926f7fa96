import { StyleSheet, Switch, View } from 'react-native';

import { colors, tones } from '../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

const TRACK = { false: colors.outline, true: tones.accent.solid };

interface ToggleRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function ToggleRow({ value, onChange, ...row }: ToggleRowProps) {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.picture}>
          <Switch
            value={value}
            trackColor={TRACK}
            thumbColor={colors.text}
            ios_backgroundColor={TRACK.false}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
