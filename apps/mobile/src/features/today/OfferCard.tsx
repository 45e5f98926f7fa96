import type { PrescribedLift } from '@plimsoll/training';
import { useState } from 'react';

import { Row, Stack, Text } from '../../ui';
import { SwapSheet } from '../exercises/SwapSheet';
import { ChangeButton } from '../plan/ChangeButton';
import { useApplyChange } from '../plan/planChange';
import { PlanHeading } from '../plan/PlanHeading';
import { skip } from '../plan/scheduleChanges';
import { SessionCard } from '../plan/SessionCard';
import type { Plan } from '../plan/usePlan';
import { swapLift } from './dayChanges';
import type { Offer } from './todayState';
import { whatWasPutBack } from './waitingWords';

/** The session on offer. Its lifts can be swapped before it starts. */
export function OfferCard({ plan, offer }: { plan: Plan; offer: Offer }) {
  const { next, prescription } = offer;
  const wasMissed = next.plannedDay < plan.today;
  const putBack = whatWasPutBack(plan, next);
  const apply = useApplyChange();
  const [swapping, setSwapping] = useState<PrescribedLift | null>(null);

  return (
    <>
      <Stack gap="sm">
        <Row>
          <Stack grow>
            <PlanHeading entry={next} />
          </Stack>
          {wasMissed && (
            <ChangeButton label="Skip" variant="outline" compact change={() => skip(plan, next)} />
          )}
        </Row>
        {putBack ? (
          <Text variant="caption" tone="muted">
            {putBack}
          </Text>
        ) : null}
        <SessionCard prescription={prescription} onSwapLift={setSwapping} />
      </Stack>
      {swapping && prescription.type === 'strength' && (
        <SwapSheet
          lift={swapping}
          day={plan.today}
          inSession={prescription.lifts.map(({ exerciseId }) => exerciseId)}
          onSwap={(to) => apply(swapLift(plan, swapping, to))}
          onClose={() => setSwapping(null)}
        />
      )}
    </>
  );
}
