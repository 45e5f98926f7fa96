import {
  easyPaceSecPerKm,
  groupBy,
  recentBest5kSec,
  runSteps,
  stepAim,
  stepLength,
  stepTitle,
  type RunTarget,
} from '@plimsoll/training';

import { useToday } from '../../context/useClock';
import { useTrainee } from '../../context/useRecords';
import { Row, Stack, Text } from '../../ui';

/** A run's steps and their paces. Steps that repeat are told once, with their count. */
export function RunOutline({ target }: { target: RunTarget }) {
  const trainee = useTrainee();
  const unit = trainee.settings.distanceUnit;
  const best5kSec = recentBest5kSec(trainee, useToday());
  const steps = runSteps(target, easyPaceSecPerKm(trainee.profile), unit);
  const rows = [...groupBy(steps, ({ role }) => role).values()].flatMap((alike) =>
    alike[0] ? { step: alike[0], count: alike.length } : [],
  );

  return (
    <Stack gap="sm">
      {rows.map(({ step, count }) => (
        <Stack key={step.role} accessible gap="none">
          <Row justify="space-between">
            <Text weight="semibold">{stepTitle({ ...step, repeat: undefined })}</Text>
            <Text weight="semibold" tabular>
              {count > 1 ? `${count} × ${stepLength(step, unit)}` : stepLength(step, unit)}
            </Text>
          </Row>
          <Text variant="caption" weight="regular" tone="muted">
            {stepAim(step, unit, best5kSec)}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
