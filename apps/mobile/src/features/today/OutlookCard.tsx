import { capitalised, type Session } from '@plimsoll/training';

import { Card, Row, SectionHeader, Stack, Text } from '../../ui';
import { DecisionBadge } from '../plan/DecisionBadge';
import { DecisionReason } from '../plan/DecisionReason';
import { dayName } from '../plan/planWords';
import type { Plan } from '../plan/usePlan';
import { outlookAfter } from './outlook';

export function OutlookCard({ plan, session }: { plan: Plan; session: Session }) {
  const outlook = outlookAfter(plan, session);
  if (!outlook) return null;

  const { entry, decision } = outlook;
  return (
    <Stack gap="sm">
      <SectionHeader title="How the plan adapts" />
      <Card>
        <Row align="flex-start">
          <Stack gap="none" grow>
            <Text variant="h3">{entry.planned.title}</Text>
            <Text variant="caption" tone="muted">
              {`${capitalised(dayName(entry.day, plan.today))}, if you feel normal`}
            </Text>
          </Stack>
          <DecisionBadge kind={decision.kind} />
        </Row>
        <DecisionReason decision={decision} />
      </Card>
    </Stack>
  );
}
