import { groupBy, isWaiting, pauseOn } from '@plimsoll/training';
import { useState } from 'react';

import { PauseSheet } from '../features/plan/PauseSheet';
import { PlanWeek } from '../features/plan/PlanWeek';
import { ProgramNotes } from '../features/plan/ProgramNotes';
import { usePlan } from '../features/plan/usePlan';
import type { ScreenProps } from '../navigation/types';
import { ListGroup, ListRow, Screen, ScreenHeader, Stack } from '../ui';

export function PlanScreen({ navigation }: ScreenProps<'Plan'>) {
  const plan = usePlan();
  const [pausing, setPausing] = useState(false);
  const canPause = plan.calendar.some(isWaiting) && !pauseOn(plan.trainee.schedule, plan.today);
  const weeks = [...groupBy(plan.calendar, ({ planned }) => planned.week)].sort(
    ([a], [b]) => a - b,
  );

  return (
    <Screen header={<ScreenHeader title="Your plan" onBack={() => navigation.goBack()} />}>
      <Stack gap="sm">
        {weeks.map(([week, entries]) => (
          <PlanWeek key={week} plan={plan} week={week} entries={entries} />
        ))}
      </Stack>
      <ProgramNotes />
      <ListGroup>
        {canPause && (
          <ListRow
            title="Pause the plan"
            subtitle="For illness or travel"
            icon="pause-outline"
            onPress={() => setPausing(true)}
          />
        )}
        <ListRow
          title="Change the plan"
          subtitle="Goal, days, equipment and limitations"
          icon="create-outline"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </ListGroup>
      {pausing && <PauseSheet onClose={() => setPausing(false)} />}
    </Screen>
  );
}
