import { formatDay, type CalendarEntry } from '@plimsoll/training';

import { ListGroup } from '../../ui';
import { DoneCard } from '../plan/DoneCard';
import { PAUSE_CAUSES } from '../plan/pauseCauses';
import { PlanRow } from '../plan/PlanRow';
import type { Plan } from '../plan/usePlan';
import { OfferCard } from './OfferCard';
import { OutlookCard } from './OutlookCard';
import { ProgramFinishedCard } from './ProgramFinishedCard';
import { RestDayCard } from './RestDayCard';
import { StatusCard } from './StatusCard';
import type { TodayState } from './todayState';

/** The heart of Today: what the plan holds for this kind of day. */
export function DayCards({ plan, state }: { plan: Plan; state: TodayState }) {
  const upNext = (entry: CalendarEntry) => (
    <ListGroup title="Up next">
      <PlanRow plan={plan} entry={entry} />
    </ListGroup>
  );

  switch (state.kind) {
    case 'trainingDay':
    case 'restAdvised':
      return <OfferCard plan={plan} offer={state} />;
    case 'restDay':
      return (
        <>
          <RestDayCard plan={plan} next={state.next} />
          <OfferCard plan={plan} offer={state} />
        </>
      );
    case 'recovering':
      return (
        <>
          <StatusCard
            icon="moon"
            tone="hold"
            title="Rest day"
            message="Going by your check-in, rest is the better choice today."
          />
          {upNext(state.next)}
        </>
      );
    case 'done':
      return (
        <>
          <DoneCard session={state.session} />
          <OutlookCard plan={plan} session={state.session} />
          {upNext(state.next)}
        </>
      );
    case 'paused': {
      const { cause, from } = state.pause;
      return (
        <>
          <StatusCard
            icon={PAUSE_CAUSES[cause].icon}
            tone="hold"
            title={`Paused for ${cause}`}
            message={`Since ${formatDay(from)}. ${PAUSE_CAUSES[cause].comingBack}`}
          />
          {upNext(state.next)}
        </>
      );
    }
    case 'programFinished':
      return <ProgramFinishedCard />;
  }
}
