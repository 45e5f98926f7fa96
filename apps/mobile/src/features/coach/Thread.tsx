import { ScrollView, StyleSheet } from 'react-native';

import { NeedsConnectionError } from '../../api/errors';
import { useToday } from '../../context/useClock';
import { EmptyState, Loading } from '../../ui';
import { outgoingRows, storedRows } from './chatRows';
import { Messages } from './Messages';
import type { Conversation } from './useConversation';

function NoMessages({ history }: Pick<Conversation, 'history'>) {
  if (history.isPending) return <Loading label="Loading your messages" />;
  if (history.isError) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="hold"
        title={
          history.error instanceof NeedsConnectionError
            ? 'Needs connection'
            : 'Messages didn’t load'
        }
        message="The coach can’t be reached just now. Your training works without it."
        action={{ label: 'Try again', onPress: () => void history.refetch() }}
      />
    );
  }
  return (
    <EmptyState
      icon="chatbubble-ellipses"
      title="Ask about your training"
      message="I know your plan, your history and today’s check-in. I can explain a number, swap a lift or move a session."
    />
  );
}

export function Thread({
  conversation: { history, messages, outgoing, failure },
}: {
  conversation: Conversation;
}) {
  const today = useToday();
  const rows = [
    ...(outgoing ? outgoingRows(outgoing, failure) : []),
    ...storedRows(messages, today),
  ];
  if (rows.length > 0) return <Messages rows={rows} history={history} />;

  return (
    <ScrollView contentContainerStyle={styles.fill} keyboardShouldPersistTaps="handled">
      <NoMessages history={history} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
