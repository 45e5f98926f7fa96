import { Chat, darkTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import { sum } from '@plimsoll/training';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones, typography } from '../../theme/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { Bubble } from './Bubble';
import type { ChatRow } from './chatRows';
import { SteeredScrollView } from './SteeredScrollView';
import type { Conversation } from './useConversation';

const TRAINEE = { id: 'trainee' };
const COACH = { id: 'coach' };

const ROOM_AROUND = spacing.xxl;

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
  const [listHeight, setListHeight] = useState(Infinity);
  const [heights, setHeights] = useState<Record<string, number>>({});

  // A reply too tall for the list is shown from its start, which is where any urgent advice is.
  const newest = rows.slice(0, rows.findIndex(({ part }) => part !== 'button') + 1);
  const overflow = sum(newest.map(({ id }) => heights[id] ?? 0)) + ROOM_AROUND - listHeight;
  useAnnouncement(newest.find((row) => row.part === 'answer')?.text);

  return (
    <Chat
      theme={THEME}
      user={TRAINEE}
      messages={rows.map(asChatMessage)}
      renderBubble={({ message: { id, metadata }, nextMessageInGroup }) => (
        <View
          onLayout={({ nativeEvent: { layout } }) => {
            if (newest.some((row) => row.id === id))
              setHeights((known) => ({ ...known, [id]: layout.height }));
          }}
        >
          <Bubble row={metadata as ChatRow} continues={nextMessageInGroup} />
        </View>
      )}
      customDateHeaderText={(instant) => format(instant, 'EEE d MMM, HH:mm')}
      flatListProps={{
        style: styles.list,
        contentContainerStyle: styles.content,
        keyboardShouldPersistTaps: 'handled',
        onLayout: ({ nativeEvent }) => setListHeight(nativeEvent.layout.height),
        renderScrollComponent: (props) => (
          <SteeredScrollView {...props} y={Math.max(overflow, 0)} occasion={rows[0]?.id} />
        ),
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
