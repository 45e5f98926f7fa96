import {
  exerciseById,
  formatRunTarget,
  type DistanceUnit,
  type PlannedSession,
  type Program,
} from '@plimsoll/training';

import { useSettings } from '../../context/useRecords';
import { Card, IconTile, Row, Stack, Text } from '../../ui';
import { SESSION_ICONS } from '../plan/planWords';
import { shortWeekdayName } from './weekdays';

function contentsOf(session: PlannedSession, unit: DistanceUnit): string {
  if (session.type === 'run') return formatRunTarget(session.runTarget, unit);
  return session.items.map(({ exerciseId }) => exerciseById(exerciseId, []).name).join(', ');
}

export function FirstWeek({ title, program }: { title: string; program: Program }) {
  const { distanceUnit } = useSettings();
  const sessions = program.sessions.filter(({ week }) => week === 1);
  return (
    <Card>
      <Row justify="space-between">
        <Text role="heading" variant="label" tone="muted">
          {title}
        </Text>
        <Text variant="label" tone="muted" align="right">
          {program.sessions.length} sessions in all
        </Text>
      </Row>
      {sessions.map((session) => (
        <Row key={session.id} accessible gap="md">
          <IconTile icon={SESSION_ICONS[session.type]} tone={session.type} />
          <Stack grow gap="none">
            <Text weight="semibold">{session.title}</Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {contentsOf(session, distanceUnit)}
            </Text>
          </Stack>
          <Text variant="caption" tone="muted">
            {shortWeekdayName(session.weekday)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
