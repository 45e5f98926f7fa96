import { formatMinutes, formatRunSize, sum, timedStep, type RunTarget } from '@plimsoll/training';

import { useToday } from '../../../context/useClock';
import { useTrainee } from '../../../context/useRecords';
import { Card, Divider, Row, Text } from '../../../ui';
import { guideFor, type RunChoices } from '../activeRun';
import { StepList } from '../guidance/StepList';
import { StepProfile } from '../guidance/StepProfile';

interface StepsAheadProps extends Pick<RunChoices, 'mode' | 'usesGps'> {
  target: RunTarget;
}

export function StepsAhead({ target, mode, usesGps }: StepsAheadProps) {
  const guide = guideFor(useTrainee(), useToday(), { target, usesGps });
  const { steps, unit, easySecPerKm } = guide;
  const seconds = sum(steps.map((step) => timedStep(step, easySecPerKm).amount));

  return (
    <Card tone="run">
      <Row align="baseline" justify="space-between">
        <Text variant="title">{formatRunSize(target, unit)}</Text>
        {target.distanceKm !== undefined && (
          <Text weight="semibold" tone="run">{`About ${formatMinutes(seconds)}`}</Text>
        )}
      </Row>
      <StepProfile guide={guide} />
      <Divider tone="run" />
      <StepList guide={guide} onTreadmill={mode === 'treadmill'} />
    </Card>
  );
}
