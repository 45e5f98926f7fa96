import { MAX_COACH_TEXT } from '@plimsoll/training';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { Divider, IconButton, Input, Row, useLargeText } from '../../ui';
import { Suggestions } from './Suggestions';
import type { Conversation } from './useConversation';

const TALLEST_INPUT = 2.5 * sizes.target;

/** It sends offline and past the limit too, so that an emergency always gets its advice. */
export function Composer({
  conversation: { send, isSending, messages },
}: {
  conversation: Conversation;
}) {
  const [draft, setDraft] = useState('');
  const placeholder = useLargeText() ? 'Ask me' : 'Ask about your training';

  function ask(text: string) {
    if (text === '' || isSending) return;
    setDraft('');
    Keyboard.dismiss();
    send(text, () => setDraft((typedSince) => `${text} ${typedSince}`.trim()));
  }

  return (
    <>
      {draft === '' && <Suggestions messages={messages} onPick={ask} />}
      <Divider />
      <Row align="flex-end" style={styles.bar}>
        <Input
          grow
          hideLabel
          multiline
          label="Message"
          placeholder={placeholder}
          maxLength={MAX_COACH_TEXT}
          returnKeyType="send"
          submitBehavior="submit"
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={() => ask(draft.trim())}
          numberOfLines={draft === '' ? 1 : undefined}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant={draft.trim() ? 'primary' : 'secondary'}
          disabled={!draft.trim() || isSending}
          onPress={() => ask(draft.trim())}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  input: { minHeight: sizes.target, maxHeight: TALLEST_INPUT },
});
