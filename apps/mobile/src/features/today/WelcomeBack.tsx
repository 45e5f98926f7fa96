import { isProgramStale, timeOffBefore } from '@plimsoll/training';

import { NewProgramButton } from '../plan/NewProgramButton';
import type { Plan } from '../plan/usePlan';
import { StatusCard } from './StatusCard';
import type { TodayState } from './todayState';

/** Greets a trainee who has been away, until they have trained again. */
export function WelcomeBack({ plan, state }: { plan: Plan; state: TodayState }) {
  const { trainee, today } = plan;
  if (state.kind === 'paused' || state.kind === 'programFinished') return null;

  if (isProgramStale(trainee, today)) {
    return (
      <StatusCard
        icon="sunny"
        title="Welcome back"
        message="After so long a break, a new program will fit you better. Or carry on with this one."
      >
        <NewProgramButton label="Start a new program" variant="secondary" tone="accent" compact />
      </StatusCard>
    );
  }

  const last = trainee.sessions.findLast((session) => session.state === 'finished');
  if (!last || !timeOffBefore([last], today)) return null;
  return (
    <StatusCard
      icon="sunny"
      title="Welcome back"
      message="Your plan waited for you. There is nothing to catch up on."
    />
  );
}
