import { stepLength, stepName, type RunStep } from '@plimsoll/training';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../../theme/tokens';
import { Card, Divider, Icon, Quantity, Row, Stack, Text, useLargeText } from '../../../ui';
import { StepProfile } from '../guidance/StepProfile';
import { NoStepCard } from './NoStepCard';
import { StepAim } from './StepAim';
import { useRunReading, type RunOutline } from './useRun';

/** The current step, what is left of it, and the next. */
export function StepCard({ run }: { run: RunOutline }) {
  const { steps, unit } = run;
  const index = useRunReading((view) => view.stepIndex) ?? 0;
  const largeText = useLargeText();
  const [step, next] = steps.slice(index);
  if (!step) return <NoStepCard run={run} />;

  return (
    <Card tone="run">
      <Stack gap="xs">
        <Row accessible>
          <Icon name={step.effort === 'walk' ? 'walk' : 'runner'} size={22} tone="run" />
          <Text variant="h2" grow>{`${stepName(step)} ${stepLength(step, unit)}`}</Text>
          {step.repeat && (
            <Text variant="h3" tone="run">{`${step.repeat.number} of ${step.repeat.of}`}</Text>
          )}
        </Row>
        <Row accessible gap="md">
          <LeftOfStep step={step} run={run} />
          {!largeText && <StepAim step={step} run={run} />}
        </Row>
        {largeText && (
          <Row accessible>
            <StepAim step={step} run={run} />
          </Row>
        )}
      </Stack>
      <StepProfile guide={run} currentIndex={index}>
        <StepFill />
      </StepProfile>
      <Divider tone="run" />
      <Row accessible align="baseline">
        <Text variant="label" tone="muted">
          Next
        </Text>
        <Text variant="h3" grow>
          {next ? stepName(next) : 'Finish'}
        </Text>
        {next && <Text variant="h3">{stepLength(next, unit)}</Text>}
      </Row>
    </Card>
  );
}

function LeftOfStep({ step, run }: { step: RunStep; run: RunOutline }) {
  const left = useRunReading(({ current }) =>
    stepLength(current?.step ?? step, run.unit, current?.left ?? 0),
  );
  const [amount = '', unit] = left?.split(' ') ?? [];
  return <Quantity size="big" value={amount} unit={unit ? `${unit} to go` : 'to go'} />;
}

function StepFill() {
  const percent = useRunReading(({ current }) => Math.round(100 * (current?.done ?? 1))) ?? 0;
  const width = { width: `${percent}%` } as const;
  return <View style={[styles.fill, width]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.text },
});
