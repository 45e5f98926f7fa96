import { useState } from 'react';

import { NeedsConnectionError } from '../../api/errors';
import { useToday } from '../../context/useClock';
import { useOnline } from '../../context/useOnline';
import type { Plan } from '../../services';
import { Button, Notice, Stack, Text } from '../../ui';
import { FailureNotice } from '../signIn/FailureNotice';
import { PlanPicker } from './PlanPicker';
import { callToAction, firstPayment } from './prices';
import { usePurchase } from './useBilling';

export function Checkout({ plans, suggested }: { plans: Plan[]; suggested: Plan }) {
  const today = useToday();
  const isOnline = useOnline();
  const purchase = usePurchase();
  const [chosenId, setChosenId] = useState(suggested.id);
  const chosen = plans.find(({ id }) => id === chosenId) ?? suggested;

  return (
    <Stack gap="sm">
      <FailureNotice
        error={isOnline ? purchase.error : new NeedsConnectionError()}
        offlineAdvice="Try again when you are online. If you have paid, use Restore purchase."
      />
      {purchase.data === 'cancelled' && <Notice message="Cancelled. You have not been charged." />}
      <PlanPicker
        plans={plans}
        chosen={chosen}
        disabled={purchase.isPending}
        onChoose={({ id }) => setChosenId(id)}
      />
      <Button
        label={callToAction(chosen)}
        loading={purchase.isPending}
        onPress={() => purchase.mutate(chosen)}
      />
      <Stack accessible gap="none">
        <Text variant="caption" weight="semibold" align="center">
          {firstPayment(chosen, today)}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          Renews automatically until you cancel.
        </Text>
      </Stack>
    </Stack>
  );
}
