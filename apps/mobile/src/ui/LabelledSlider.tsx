import { clamp } from '@plimsoll/training';
import Slider from '@react-native-community/slider';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { colors, sizes, spacing, type Tone } from '../theme/tokens';
import { Row } from './layout';
import { SliderTrack, THUMB_SIZE } from './SliderTrack';
import { Text } from './Text';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LabelledSliderProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  /** What each end means, such as `Drained` and `Full of energy`. */
  minLabel: string;
  maxLabel: string;
  tone?: Tone;
}

/** Picks a whole number on a short scale. */
export function LabelledSlider({
  label,
  value,
  onChange,
  min,
  max,
  minLabel,
  maxLabel,
  tone,
}: LabelledSliderProps) {
  const step = ({ nativeEvent }: AccessibilityActionEvent) =>
    onChange(clamp(value + (nativeEvent.actionName === 'increment' ? 1 : -1), min, max));

  return (
    <View>
      <Row justify="space-between" align="baseline">
        <Text weight="semibold">{label}</Text>
        <Text variant="h3" tone={tone} tabular>
          {value}
          <Text variant="caption" tone="muted">
            /{max}
          </Text>
        </Text>
      </Row>
      {/* Screen readers get this view in place of the native slider, which speaks in percent. */}
      <View
        accessible
        // iOS derives no adjustable trait from `role="slider"`.
        accessibilityRole="adjustable"
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={step}
        aria-label={label}
        aria-valuetext={`${value} of ${max}`}
        style={styles.control}
      >
        <View aria-hidden>
          <SliderTrack steps={max - min} position={value - min} tone={tone ?? 'accent'} />
          <Slider
            tapToSeek
            step={1}
            value={value}
            minimumValue={min}
            maximumValue={max}
            onValueChange={onChange}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            thumbTintColor={colors.text}
            thumbSize={THUMB_SIZE}
            style={styles.slider}
          />
        </View>
      </View>
      <Row justify="space-between" style={styles.ends}>
        <Text variant="tiny" tone="muted">
          {minLabel}
        </Text>
        <Text variant="tiny" tone="muted">
          {maxLabel}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The labels tuck into the empty edges of the 44-point target.
  control: { marginVertical: -spacing.sm },
  slider: { height: sizes.target },
  ends: { pointerEvents: 'none' },
});
