import { Chat, darkTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';

import { colors, tones, typography } from '../../theme/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { Bubble } from './Bubble';
import type { ChatRow } from './chatRows';
import type { Conversation } from './useConversation';

const TRAINEE = { id: 'trainee' };
const COACH = { id: 'coach' };

const THEME: Theme = {
  ...darkTheme,
  colors: {
    ...darkTheme.colors,
    background: colors.bg,
    primary: tones.accent.solid,
    error: tones.danger.solid,
  },
  fonts: { ...darkTheme.fonts, dateDividerTextStyle: { ...typography.tiny, color: colors.muted } },
};

function asChatMessage(row: ChatRow): MessageType.Custom {
  const sender =
    row.part === 'question' ? { author: TRAINEE, status: row.status } : { author: COACH };
  return {
    ...sender,
    type: 'custom',
    id: row.id,
    createdAt: Date.parse(row.createdAt),
    metadata: row,
  };
}

export function Messages({ rows, history }: { rows: ChatRow[]; history: Conversation['history'] }) {
  const latest = rows.find((row) => row.part === 'answer');
  useAnnouncement(latest?.text);

  return (
    <Chat
      // Starting afresh brings a new answer into view, however far up the trainee had scrolled.
      key={latest?.id}
      theme={THEME}
      user={TRAINEE}
      messages={rows.map(asChatMessage)}
      renderBubble={({ message, nextMessageInGroup }) => (
        <Bubble row={message.metadata as ChatRow} continues={nextMessageInGroup} />
      )}
      customDateHeaderText={(instant) => format(instant, 'EEE d MMM, HH:mm')}
      flatListProps={{
        style: styles.list,
        contentContainerStyle: styles.content,
        keyboardShouldPersistTaps: 'handled',
      }}
      isLastPage={!history.hasNextPage}
      onEndReached={async () => void (await history.fetchNextPage())}
      // The library's own input sits under Android's keyboard, so the screen brings its own.
      customBottomComponent={() => null}
      onSendPress={() => undefined}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1 },
});
