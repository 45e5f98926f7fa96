import {
  formatNumber,
  fromKg,
  fromKm,
  PROGRAM_WEEKS,
  type ProgramReview,
} from '@plimsoll/training';
import type { ReactNode } from 'react';

import { useSettings } from '../../context/useRecords';
import { Card, Divider, Mark, Row, Stack, Stat, Text } from '../../ui';

/** A whole program in three numbers. */
export function ReviewSummary({
  review,
  children,
}: {
  review: ProgramReview;
  children?: ReactNode;
}) {
  const { weightUnit, distanceUnit } = useSettings();
  const { sessionsDone, sessionsPlanned, volumeKg, distanceKm } = review;
  return (
    <Card tone="accent">
      <Row gap="md">
        <Mark size={48} />
        <Stack gap="none" grow>
          <Text role="heading" variant="h2">{`${PROGRAM_WEEKS} weeks complete`}</Text>
          <Text variant="caption" tone="muted">
            What you have built carries over.
          </Text>
        </Stack>
      </Row>
      <Divider tone="accent" />
      <Row wrap gap="xxl">
        <Stat label="Sessions" value={sessionsDone} unit={`of ${sessionsPlanned}`} />
        {volumeKg > 0 && (
          <Stat
            label="Lifted"
            value={formatNumber(fromKg(volumeKg, weightUnit))}
            unit={weightUnit}
          />
        )}
        {distanceKm > 0 && (
          <Stat
            label="Run"
            value={formatNumber(fromKm(distanceKm, distanceUnit))}
            unit={distanceUnit}
          />
        )}
      </Row>
      {children}
    </Card>
  );
}
