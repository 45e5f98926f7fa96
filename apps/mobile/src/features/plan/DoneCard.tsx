import type { Session } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { useSettings } from '../../context/useRecords';
import { Card, Icon, Row, Stat, Text } from '../../ui';
import { sessionStats } from '../session/sessionStats';

/** A finished session in three numbers. It opens the whole of it. */
export function DoneCard({ session }: { session: Session }) {
  const navigation = useNavigation();
  const stats = sessionStats(session, useSettings());
  return (
    <Card
      tone="progress"
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    >
      <Row>
        <Icon name="checkmark-circle" size={26} tone="progress" />
        <Text variant="h2" grow>{`${session.title} done`}</Text>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
      <Row wrap justify="space-between">
        {stats.map((stat) => (
          <Stat key={stat.label} {...stat} />
        ))}
      </Row>
    </Card>
  );
}
