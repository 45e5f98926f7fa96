import { DECISION_KINDS, formatCount, reviewProgram } from '@plimsoll/training';
import { useState } from 'react';

import { useTrainee } from '../context/useRecords';
import { DecisionBadge } from '../features/plan/DecisionBadge';
import { Improvements } from '../features/plan/Improvements';
import { NewProgramButton } from '../features/plan/NewProgramButton';
import { ReviewSummary } from '../features/plan/ReviewSummary';
import type { ScreenProps } from '../navigation/types';
import { Card, Notice, Row, Screen, ScreenHeader, SectionHeader, Stack, Text } from '../ui';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>) {
  const trainee = useTrainee();
  // Kept from the first render, or the new program's empty review would show as the screen leaves.
  const [review] = useState(() => reviewProgram(trainee));
  const { lifting, running, decisions } = review;
  const close = () => navigation.goBack();

  return (
    <Screen
      header={<ScreenHeader title="Your review" onBack={close} />}
      footer={<NewProgramButton label="Start the next program" onDone={close} />}
    >
      <ReviewSummary review={review} />
      <Improvements title="Lifts that improved" items={lifting} />
      <Improvements title="Running that improved" items={running} />
      {lifting.length + running.length === 0 && (
        <Notice message="No number went up this time. Check in before each session and rate your effort, so that the next program can progress." />
      )}
      <Stack gap="sm">
        <SectionHeader title="How the plan adapted" />
        <Card>
          {DECISION_KINDS.map((kind) => (
            <Row key={kind} accessible justify="space-between">
              <DecisionBadge kind={kind} />
              <Text weight="semibold">{formatCount(decisions[kind], 'session')}</Text>
            </Row>
          ))}
        </Card>
      </Stack>
    </Screen>
  );
}
