import { formatDay, isWaiting, pauseOn, PROGRAM_WEEKS, reviewProgram } from '@plimsoll/training';

import { ProgressSegments, Quantity, Row, Stack, Text } from '../../../ui';
import { Improvements } from '../../plan/Improvements';
import { usePlan } from '../../plan/usePlan';
import { TabPage } from '../TabPage';
import { Adaptations } from './Adaptations';
import { ProgramGrid } from './ProgramGrid';

export function ProgramTab() {
  const plan = usePlan();
  const { trainee, today, calendar } = plan;
  const review = reviewProgram(trainee);
  const next = calendar.find(({ status }) => status === 'next');
  const week = next?.planned.week ?? PROGRAM_WEEKS;
  const lastDay = formatDay(calendar.at(-1)?.day ?? today, 'd MMM');
  const ending = pauseOn(trainee.schedule, today) ? 'paused' : `ends ${lastDay}`;
  const done = `${review.sessionsDone} of ${review.sessionsPlanned} done`;
  const shareBehind = 1 - calendar.filter(isWaiting).length / calendar.length;

  return (
    <TabPage>
      <Stack gap="sm">
        <Row wrap align="baseline" justify="space-between">
          <Quantity size="title" value={`Week ${week}`} unit={`of ${PROGRAM_WEEKS}`} />
          <Text variant="caption" tone="muted">{`${done} · ${next ? ending : 'finished'}`}</Text>
        </Row>
        <ProgressSegments label={done} count={PROGRAM_WEEKS} filled={shareBehind * PROGRAM_WEEKS} />
      </Stack>
      <ProgramGrid plan={plan} currentWeek={week} />
      <Adaptations plan={plan} counts={review.decisions} />
      <Improvements title="Gains so far" items={[...review.lifting, ...review.running]} />
    </TabPage>
  );
}
