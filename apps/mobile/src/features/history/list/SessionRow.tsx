import {
  DECISION_LABELS,
  formatCount,
  recordsSetBy,
  type History,
  type Session,
} from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Badge, Icon, ListRow, Quantity, Row, Stack, Text } from '../../../ui';
import { SessionTile } from '../../plan/SessionTile';
import { DECISION_ICONS } from '../../today/DecisionBadge';
import type { HistoryRow } from './historyPage';

interface SessionRowProps {
  row: HistoryRow;
  /** Null until every month has been read. */
  wholeHistory: History | null;
}

export const SessionRow = memo(function SessionRow({ row, wholeHistory }: SessionRowProps) {
  const navigation = useNavigation();
  const { session, when, figure, time } = row;
  const records = wholeHistory ? recordsSetBy(session, wholeHistory).length : 0;
  return (
    <ListRow
      title={session.title}
      leading={<SessionTile type={session.type} />}
      badge={
        records > 0 && <Badge small tone="gold" icon="trophy" label={formatCount(records, 'PR')} />
      }
      subtitle={<Circumstances session={session} when={when} />}
      trailing={
        <Stack gap="none" align="flex-end">
          <Quantity size="body" {...figure} />
          <Caption text={time} />
        </Stack>
      }
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
});

function Circumstances({ session, when }: { session: Session; when: string }) {
  const kind = session.decision?.kind;
  if (session.state === 'abandoned') return <Caption text={`${when} · Stopped early`} />;
  if (!kind) return <Caption text={session.importId ? `${when} · Imported` : when} />;
  return (
    <Row gap="xs" wrap>
      <Caption text={`${when} ·`} />
      <Icon name={DECISION_ICONS[kind]} size={13} tone={kind} />
      <Caption text={DECISION_LABELS[kind]} />
    </Row>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <Text variant="caption" tone="muted">
      {text}
    </Text>
  );
}
