import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { surfaces, Text } from '../../ui';
import { ActionButton } from './ActionButton';
import { AnswerText } from './AnswerText';
import type { ChatRow } from './chatRows';

/** The chat library caps a bubble's width at less than this, so every reply takes all it can. */
const WIDEST = 440;
/** Closes the gap that the library leaves between one sender's rows. */
const ROW_OVERLAP = -5;

/** An answer and its buttons are separate rows, drawn as one card. */
export function Bubble({ row, continues }: { row: ChatRow; continues: boolean }) {
  if (row.part === 'question') {
    return (
      <View style={[surfaces.tinted('accent'), styles.question]}>
        <Text>{row.text}</Text>
      </View>
    );
  }

  const tone = row.part === 'answer' && row.tone;
  return (
    <View
      style={[
        styles.answer,
        tone && surfaces.tinted(tone),
        continues && styles.openBelow,
        row.part === 'button' && styles.openAbove,
      ]}
    >
      {row.part === 'answer' ? (
        <AnswerText text={row.text} facts={row.facts} />
      ) : (
        <ActionButton action={row.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { padding: spacing.md, borderRadius: radii.lg, borderBottomRightRadius: spacing.xs },
  answer: {
    ...surfaces.card,
    width: WIDEST,
    maxWidth: '100%',
    padding: spacing.md,
    borderRadius: radii.lg,
    borderBottomLeftRadius: spacing.xs,
  },
  openBelow: {
    marginBottom: ROW_OVERLAP,
    paddingBottom: spacing.sm,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  openAbove: {
    paddingTop: spacing.xxs,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
