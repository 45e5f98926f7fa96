import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../../theme/tokens';
import { Row, surfaces, Text, Touchable } from '../../../ui';

const EASY = { range: '1–5', word: 'Easier', ratings: [1, 2, 3, 4, 5] };
const HARD = { range: '6–10', word: 'Harder', ratings: [6, 7, 8, 9, 10] };
const MEANINGS = {
  reps: ['Idle', 'Light', 'Light', 'Easy', '5 left', '4 left', '3 left', '2 left', '1 left', 'Max'],
  seconds: ['Idle', 'Light', 'Light', 'Easy', 'Easy', 'Steady', 'Firm', 'Hard', 'Shaky', 'Max'],
};

interface RpeBarProps {
  /** A screen reader says it before each number: "Log set 2 at RPE 7". */
  label: string;
  measure: keyof typeof MEANINGS;
  value?: number;
  disabled?: boolean;
  onPick: (rpe: number) => void;
}

/** Most sets fall from 6 to 10, so the lower half waits behind the first tile. */
export function RpeBar({ label, measure, value, disabled, onPick }: RpeBarProps) {
  const [shown, setShown] = useState(HARD);
  const other = shown === HARD ? EASY : HARD;
  return (
    <Row gap="xs" align="stretch">
      <Touchable
        aria-label={`Show RPE ${other.range}`}
        onPress={() => setShown(other)}
        style={[styles.tile, surfaces.raised]}
      >
        <Text weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
          {other.range}
        </Text>
        <Text variant="tiny" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
          {other.word}
        </Text>
      </Touchable>
      {shown.ratings.map((rpe) => {
        const chosen = rpe === value;
        return (
          <Touchable
            key={rpe}
            aria-label={`${label} ${rpe}`}
            aria-selected={chosen}
            disabled={disabled}
            onPress={() => onPick(rpe)}
            style={[styles.tile, chosen ? surfaces.solid('accent') : surfaces.tinted('accent')]}
          >
            <Text variant="h2" tone={chosen ? 'onSolid' : 'accent'} tabular>
              {rpe}
            </Text>
            <Text
              variant="tiny"
              tone={chosen ? 'onSolid' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {MEANINGS[measure][rpe - 1]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button + spacing.xs,
    borderRadius: radii.md,
  },
});
