import type { PrescribedLift, Prescription } from '@plimsoll/training';

import { useTrainee } from '../../context/useRecords';
import { Badge, Card, Divider, Notice, Row, Stack, Text } from '../../ui';
import { DecisionBadge } from './DecisionBadge';
import { DecisionReason } from './DecisionReason';
import { LiftList } from './LiftList';
import { otherChanges } from './otherChanges';
import { describeSize } from './planWords';
import { callsForRest } from './preview';
import { RunPreview } from './RunPreview';

interface SessionCardProps {
  prescription: Prescription;
  /** A later day's session, which has no decision yet. */
  projected?: boolean;
  onSwapLift?: (lift: PrescribedLift) => void;
}

export function SessionCard({ prescription, projected, onSwapLift }: SessionCardProps) {
  const trainee = useTrainee();
  const { type, title, decision } = prescription;
  const isEmptied = type === 'strength' && callsForRest(prescription);

  return (
    <Card tone={type}>
      <Row align="flex-start">
        <Stack gap="none" grow>
          <Text role="heading" variant="h2">
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {isEmptied ? 'Nothing to lift today' : describeSize(prescription, trainee)}
          </Text>
        </Stack>
        {projected ? <Badge label="Preview" icon="eye" /> : <DecisionBadge kind={decision.kind} />}
      </Row>
      <DecisionReason decision={{ ...decision, changes: otherChanges(prescription, trainee) }} />
      {callsForRest(prescription) && (
        <Notice kind="warning" message="If pain is sharp, or does not settle, seek medical care." />
      )}
      {!isEmptied && (
        <>
          <Divider tone={type} />
          {prescription.type === 'run' ? (
            <RunPreview target={prescription.target} />
          ) : (
            <LiftList lifts={prescription.lifts} onSwap={onSwapLift} />
          )}
        </>
      )}
    </Card>
  );
}
