import { programWeekOn } from '@plimsoll/training';
import { useMemo, useState } from 'react';

import { ReadinessCard } from '../features/checkIn/ReadinessCard';
import { ProgramNotes } from '../features/plan/ProgramNotes';
import { usePlan } from '../features/plan/usePlan';
import { useActiveSession } from '../features/session/useActiveSession';
import { AlsoDone } from '../features/today/AlsoDone';
import { DayCards } from '../features/today/DayCards';
import { FreeSessions } from '../features/today/FreeSessions';
import { ImportOffer } from '../features/today/ImportOffer';
import { todayActions } from '../features/today/todayActions';
import { TodayHeader } from '../features/today/TodayHeader';
import { TodaySheets, type TodaySheet } from '../features/today/TodaySheets';
import { todayState } from '../features/today/todayState';
import { UnderWayCard } from '../features/today/UnderWayCard';
import { WeekStrip } from '../features/today/WeekStrip';
import { WeekTotals } from '../features/today/WeekTotals';
import { WelcomeBack } from '../features/today/WelcomeBack';
import { Screen } from '../ui';

export function TodayScreen() {
  const plan = usePlan();
  const state = useMemo(() => todayState(plan), [plan]);
  const underWay = useActiveSession((session) => session !== null);
  const [sheet, setSheet] = useState<TodaySheet | null>(null);

  return (
    <Screen
      aboveTabBar
      header={<TodayHeader plan={plan} />}
      footer={!underWay && todayActions(state, setSheet)}
    >
      <WeekStrip plan={plan} />
      {underWay ? (
        <UnderWayCard />
      ) : (
        <>
          <WelcomeBack plan={plan} state={state} />
          <ReadinessCard />
          <DayCards plan={plan} state={state} />
          <AlsoDone plan={plan} state={state} />
        </>
      )}
      {plan.trainee.sessions.length === 0 && <ImportOffer />}
      <WeekTotals />
      {!underWay && <FreeSessions />}
      {programWeekOn(plan.trainee, plan.today) === 1 && <ProgramNotes />}
      {sheet && 'next' in state && (
        <TodaySheets sheet={sheet} next={state.next} onChange={setSheet} />
      )}
    </Screen>
  );
}
