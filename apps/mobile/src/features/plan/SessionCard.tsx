import type { PrescribedLift, Prescription } from '@plimsoll/training';

import { useTrainee } from '../../context/useRecords';
import { Badge, Card, Divider, Row, Stack, Text } from '../../ui';
import { DecisionBadge } from '../today/DecisionBadge';
import { DecisionReason } from '../today/DecisionReason';
import { LiftRow } from './LiftRow';
import { describeSize } from './planWords';
import { RunOutline } from './RunOutline';

interface SessionCardProps {
  prescription: Prescription;
  /** A later day's session, which has no decision yet. */
  projected?: boolean;
  onSwapLift?: (lift: PrescribedLift) => void;
}

export function SessionCard({ prescription, projected, onSwapLift }: SessionCardProps) {
  const trainee = useTrainee();
  const { type, title, decision } = prescription;

  return (
    <Card tone={type}>
      <Row align="flex-start">
        <Stack gap="none" grow>
          <Text role="heading" variant="h2">
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {describeSize(prescription, trainee)}
          </Text>
        </Stack>
        {projected ? <Badge label="Preview" icon="eye" /> : <DecisionBadge kind={decision.kind} />}
      </Row>
      <DecisionReason decision={decision} />
      <Divider tone={type} />
      {prescription.type === 'run' ? (
        <RunOutline target={prescription.target} />
      ) : (
        <Stack gap="xxs">
          {prescription.lifts.map((lift) => (
            <LiftRow key={lift.exerciseId} lift={lift} onSwap={onSwapLift} />
          ))}
        </Stack>
      )}
    </Card>
  );
}
