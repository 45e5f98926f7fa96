import { suggestedQuestions, type CoachMessage } from '@plimsoll/training';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useToday } from '../../context/useClock';
import { useTrainee } from '../../context/useRecords';
import { spacing } from '../../theme/tokens';
import { Chip, Stack, Text, useLargeText } from '../../ui';

interface SuggestionsProps {
  /** Newest first. */
  messages: readonly CoachMessage[];
  onPick: (question: string) => void;
}

/** What follows from the last reply, and then what fits the day. */
export function Suggestions({ messages: [reply, question], onPick }: SuggestionsProps) {
  const trainee = useTrainee();
  const today = useToday();
  const hasRoomForLabel = !useLargeText();
  const forTheDay = useMemo(() => suggestedQuestions(trainee, today), [trainee, today]);

  const isLive = reply?.role === 'coach' && reply.day === today;
  // Urgent advice says to stop training, so nothing beside it invites more.
  if (isLive && reply.urgent) return null;

  const suggestions = isLive
    ? [...new Set([...reply.suggestions, ...forTheDay])].filter((text) => text !== question?.text)
    : forTheDay;

  return (
    <Stack gap="sm" style={styles.frame}>
      {hasRoomForLabel && (
        <Text variant="label" tone="muted" style={styles.inset}>
          {isLive ? 'Ask next' : 'Try asking'}
        </Text>
      )}
      <ScrollView
        key={reply?.id}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.inset, styles.chips]}
      >
        {suggestions.map((text) => (
          <Chip key={text} label={text} onPress={() => onPick(text)} />
        ))}
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
  chips: { gap: spacing.sm },
});
