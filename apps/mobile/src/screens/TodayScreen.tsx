import { formatDay, prescribe } from '@plimsoll/training';

import { SessionCard } from '../features/plan/SessionCard';
import { StartButton } from '../features/plan/StartButton';
import { usePlan } from '../features/plan/usePlan';
import { FreeSessions } from '../features/today/FreeSessions';
import { WeekTotals } from '../features/today/WeekTotals';
import { Row, Screen, ScreenHeader, SectionHeader } from '../ui';

export function TodayScreen() {
  const { trainee, today, calendar } = usePlan();
  const next = calendar.find(({ status }) => status === 'next')?.planned;
  const prescription = next && prescribe(trainee, next, today);

  return (
    <Screen
      aboveTabBar
      header={<ScreenHeader title="Today" trailing={formatDay(today)} />}
      footer={
        prescription && (
          <Row>
            <StartButton prescription={prescription} />
          </Row>
        )
      }
    >
      {next && <SectionHeader title={`Week ${next.week} · Day ${next.dayIndex + 1}`} />}
      {prescription && <SessionCard prescription={prescription} />}
      <WeekTotals />
      <FreeSessions />
    </Screen>
  );
}
