import { groupBy, stepAim, stepLength, stepName } from '@plimsoll/training';

import { Row, Stack, Text } from '../../../ui';
import type { RunGuide } from '../activeRun';
import { beltSpeed } from '../runWords';

/** A run's steps and their paces. Steps that repeat are told once, with their count. */
export function StepList({ guide, onTreadmill }: { guide: RunGuide; onTreadmill?: boolean }) {
  const { steps, unit, best5kSec } = guide;
  const alike = [...groupBy(steps, ({ role, amount }) => `${role} ${amount}`)];
  return alike.map(
    ([key, [step, ...repeats]]) =>
      step && (
        <Row key={key} accessible align="baseline">
          <Stack gap="none" grow>
            <Text weight="semibold">{stepName(step)}</Text>
            <Text variant="caption" tone="muted">
              {(onTreadmill && beltSpeed(step, guide)) || stepAim(step, unit, best5kSec)}
            </Text>
          </Stack>
          <Text weight="semibold">
            {`${repeats.length > 0 ? `${repeats.length + 1} × ` : ''}${stepLength(step, unit)}`}
          </Text>
        </Row>
      ),
  );
}
