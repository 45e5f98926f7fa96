import { splitCue, STEPS_DONE } from '@plimsoll/training';
import { useShallow } from 'zustand/react/shallow';

import { Card, Icon, Row, Stack, Text } from '../../../ui';
import type { ActiveSession } from '../../session/activeSession';
import { useActiveSession } from '../../session/useActiveSession';
import type { RunOutline } from './useRun';

function latestSplit(run: ActiveSession | null) {
  return run?.type === 'run' && run.splits.count > 0 ? splitCue(run.splits, run.unit) : null;
}

/** Says that the steps are all done, or on a free run, how the latest split went. */
export function NoStepCard({ run }: { run: RunOutline }) {
  const split = useActiveSession(useShallow(latestSplit));
  const isDone = run.steps.length > 0;
  const news = isDone ? STEPS_DONE : split;
  if (!news) return null;

  const tone = isDone ? 'progress' : 'run';
  return (
    <Card tone={tone}>
      <Row accessible gap="md">
        <Icon name={isDone ? 'checkmark-circle' : 'stopwatch-outline'} size={32} tone={tone} />
        <Stack gap="none" grow>
          <Text variant="h2">{news.title}</Text>
          <Text tone="muted">{news.body}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
