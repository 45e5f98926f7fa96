import { DECISION_LABELS, type DecisionKind } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { Badge, IconTile, ListGroup, ListRow, Row, SectionHeader, Stack, Text } from '../../../ui';
import { DECISION_ICONS } from '../../plan/DecisionBadge';
import type { Plan } from '../../plan/usePlan';
import { pastDayName } from '../dayWords';

const KINDS = ['progress', 'hold', 'conservative'] as const;
const CHANGES_SHOWN = 3;

/** How often each decision was made in this program, and the reasons for the latest changes. */
export function Adaptations({
  plan,
  counts,
}: {
  plan: Plan;
  counts: Record<DecisionKind, number>;
}) {
  const navigation = useNavigation();
  const latestChanges = plan.calendar
    .flatMap(({ session }) => (session?.decision ? { ...session, ...session.decision } : []))
    .filter(({ kind }) => kind !== 'hold')
    .slice(-CHANGES_SHOWN)
    .reverse();

  return (
    <Stack gap="sm">
      <SectionHeader title="How your plan adapted" />
      <Row wrap gap="xs">
        {KINDS.map((kind) => (
          <Badge
            key={kind}
            tone={kind}
            icon={DECISION_ICONS[kind]}
            label={`${DECISION_LABELS[kind]} · ${counts[kind]}`}
          />
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        {`Each session follows your check-in and how the last one went. Week ${plan.trainee.program.lightWeek} is lighter, so that you recover.`}
      </Text>
      {latestChanges.length > 0 && (
        <ListGroup>
          {latestChanges.map(({ id, title, day, kind, reason }) => (
            <ListRow
              key={id}
              title={`${title} · ${pastDayName(day, plan.today)}`}
              subtitle={reason}
              leading={<IconTile icon={DECISION_ICONS[kind]} tone={kind} />}
              onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
            />
          ))}
        </ListGroup>
      )}
    </Stack>
  );
}
