import type { Decision } from '@plimsoll/training';

import { Card, Row, Text } from '../../../ui';
import { DecisionBadge } from '../../plan/DecisionBadge';
import { DecisionReason } from '../../plan/DecisionReason';

export function DecisionCard({ decision }: { decision: Decision }) {
  return (
    <Card padding="md" gap="sm">
      <Row justify="space-between">
        <Text role="heading" variant="label" tone="muted">
          The decision that day
        </Text>
        <DecisionBadge kind={decision.kind} />
      </Row>
      <DecisionReason decision={decision} />
    </Card>
  );
}
