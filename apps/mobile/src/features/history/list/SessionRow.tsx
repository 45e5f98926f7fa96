import {
  DECISION_LABELS,
  formatCount,
  recordsSetBy,
  type History,
  type Session,
} from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Badge, Icon, ListRow, Quantity, Row, Stack, Text, useLargeText } from '../../../ui';
import { DECISION_ICONS } from '../../plan/DecisionBadge';
import { SessionTile } from '../../plan/SessionTile';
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
  const prs = records > 0 && formatCount(records, 'PR');
  const spoken = [
    session.title,
    when,
    remarkOn(session),
    `${figure.value} ${figure.unit}`,
    time,
    prs,
  ];
  const largeText = useLargeText();
  const totals = (
    <Stack gap="none" align={largeText ? 'flex-start' : 'flex-end'}>
      <Quantity size="body" {...figure} />
      <Caption text={time} />
    </Stack>
  );
  return (
    <ListRow
      aria-label={spoken.filter(Boolean).join(', ')}
      title={session.title}
      leading={<SessionTile type={session.type} />}
      badge={prs && <Badge small tone="gold" icon="trophy" label={prs} />}
      subtitle={
        <>
          <Circumstances session={session} when={when} />
          {largeText && totals}
        </>
      }
      trailing={!largeText && totals}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
});

function remarkOn({ state, decision, importId }: Session): string | undefined {
  if (state === 'abandoned') return 'Stopped early';
  if (decision) return DECISION_LABELS[decision.kind];
  return importId && 'Imported';
}

function Circumstances({ session, when }: { session: Session; when: string }) {
  const remark = remarkOn(session);
  if (!remark) return <Caption text={when} />;
  const kind = session.state === 'finished' && session.decision?.kind;
  return (
    <Row gap="xs" wrap>
      <Caption text={`${when} ·`} />
      <Row gap="xs">
        {kind && <Icon name={DECISION_ICONS[kind]} size={13} tone={kind} />}
        <Caption text={remark} />
      </Row>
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
