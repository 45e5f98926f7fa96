import { formatDay } from '@plimsoll/training';

import { useMembership } from '../features/membership/useMembership';
import { DoneCard } from '../features/plan/DoneCard';
import { PlanDayActions } from '../features/plan/PlanDayActions';
import { PlanHeading } from '../features/plan/PlanHeading';
import { previewOf } from '../features/plan/preview';
import { SessionCard } from '../features/plan/SessionCard';
import { usePlan } from '../features/plan/usePlan';
import { useActiveSession } from '../features/session/useActiveSession';
import type { ScreenProps } from '../navigation/types';
import { EmptyState, Screen, ScreenHeader } from '../ui';

export function PlanDayScreen({ navigation, route }: ScreenProps<'PlanDay'>) {
  const plan = usePlan();
  const underWay = useActiveSession((session) => session !== null);
  const canAct = useMembership() === 'active' && !underWay;
  const entry = plan.calendar.find(({ planned }) => planned.id === route.params.sessionId);
  const title = entry ? formatDay(entry.day, 'EEEE d MMMM') : 'Your plan';

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}
      footer={entry && entry.status !== 'done' && canAct && <PlanDayActions entry={entry} />}
    >
      {entry ? (
        <>
          <PlanHeading entry={entry} />
          {entry.session ? (
            <DoneCard session={entry.session} />
          ) : (
            <SessionCard {...previewOf(plan, entry)} />
          )}
        </>
      ) : (
        <EmptyState
          icon="calendar"
          title="No longer in your plan"
          message="Your program has changed. Go back to see the new one."
        />
      )}
    </Screen>
  );
}
