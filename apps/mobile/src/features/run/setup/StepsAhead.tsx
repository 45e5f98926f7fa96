import {
  formatMinutes,
  formatRunSize,
  groupBy,
  stepAim,
  stepLength,
  stepName,
  sum,
  timedStep,
  type RunTarget,
} from '@plimsoll/training';

import { useToday } from '../../../context/useClock';
import { useTrainee } from '../../../context/useRecords';
import { Card, Divider, Row, Stack, Text } from '../../../ui';
import { guideFor, type RunChoices } from '../activeRun';
import { beltSpeed } from '../runWords';
import { StepProfile } from '../StepProfile';

interface StepsAheadProps extends Pick<RunChoices, 'mode' | 'usesGps'> {
  target: RunTarget;
}

export function StepsAhead({ target, mode, usesGps }: StepsAheadProps) {
  const guide = guideFor(useTrainee(), useToday(), { target, usesGps });
  const { steps, unit, best5kSec, easySecPerKm } = guide;
  const seconds = sum(steps.map((step) => timedStep(step, easySecPerKm).amount));
  const alike = [...groupBy(steps, ({ role, amount }) => `${role} ${amount}`)];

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
      {alike.map(
        ([key, [step, ...repeats]]) =>
          step && (
            <Row key={key} accessible align="baseline">
              <Stack gap="none" grow>
                <Text weight="semibold">{stepName(step)}</Text>
                <Text variant="caption" tone="muted">
                  {(mode === 'treadmill' && beltSpeed(step, guide)) ||
                    stepAim(step, unit, best5kSec)}
                </Text>
              </Stack>
              <Text weight="semibold">
                {`${repeats.length > 0 ? `${repeats.length + 1} × ` : ''}${stepLength(step, unit)}`}
              </Text>
            </Row>
          ),
      )}
    </Card>
  );
}
