import { paceRange, stepAim, type RunStep } from '@plimsoll/training';

import { Icon, Row, Stack, Text, useLargeText } from '../../../ui';
import { beltSpeed } from '../runWords';
import { useRunReading, type RunOutline } from './useRun';

const LOOKS = {
  onPace: { words: 'On pace', icon: 'checkmark-circle', tone: 'progress' },
  tooFast: { words: 'Ease off', icon: 'arrow-down-circle', tone: 'conservative' },
  tooSlow: { words: 'Speed up', icon: 'arrow-up-circle', tone: 'conservative' },
} as const;

/** The step's pace, or its effort in words, under the belt's speed or how the runner is doing. */
export function StepAim({ step, run }: { step: RunStep; run: RunOutline }) {
  const speed = run.mode === 'treadmill' ? beltSpeed(step, run) : null;
  const hasPace = paceRange(step.effort, run.best5kSec) !== null;
  const largeText = useLargeText();
  const align = largeText ? undefined : 'right';
  return (
    <Stack gap="none" align={largeText ? 'flex-start' : 'flex-end'} grow>
      {speed ? (
        <Text weight="semibold" align={align}>
          {speed}
        </Text>
      ) : (
        <PaceAdvice />
      )}
      <Text variant={hasPace ? 'body' : 'caption'} align={align}>
        {stepAim(step, run.unit, run.best5kSec)}
      </Text>
    </Stack>
  );
}

function PaceAdvice() {
  const verdict = useRunReading((view) => view.verdict);
  if (!verdict) return null;
  const { words, icon, tone } = LOOKS[verdict];
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} tone={tone} />
      <Text weight="semibold" tone={tone}>
        {words}
      </Text>
    </Row>
  );
}
