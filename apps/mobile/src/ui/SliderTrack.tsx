import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones, type Tone } from '../theme/tokens';

export const THUMB_SIZE = 24;
const TRACK_HEIGHT = 6;
const STOP_SIZE = 3;

interface SliderTrackProps {
  steps: number;
  /** From 0 to `steps`. */
  position: number;
  tone: Tone;
}

/** The groove under a slider's thumb, with a dot at each stop. Native tracks have none. */
export function SliderTrack({ steps, position, tone }: SliderTrackProps) {
  const fill = {
    width: `${(100 * position) / steps}%`,
    backgroundColor: tones[tone].solid,
  } as const;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, fill]} />
      <View style={styles.stops}>
        {Array.from({ length: steps + 1 }, (_, stop) => (
          <View key={stop} style={[styles.stop, stop < position && styles.passed]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: (sizes.target - TRACK_HEIGHT) / 2,
    width: '100%',
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { position: 'absolute', height: '100%' },
  stops: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: (THUMB_SIZE - STOP_SIZE) / 2,
  },
  stop: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
  },
  passed: { backgroundColor: colors.onSolid },
});
