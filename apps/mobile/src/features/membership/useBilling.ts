import type { Entitlement } from '@plimsoll/training';
import { useMutation, useQuery } from '@tanstack/react-query';

import { withTimeout } from '../../api/client';
import { useAccount, useApp } from '../../context/AppContext';
import type { Plan } from '../../services';
import { useSnackbar } from '../../ui';
import { ENTITLEMENT_KEY, useMembership } from './useMembership';

export function usePlans() {
  const { billing } = useAccount();
  return useQuery({
    // Whether there is a trial depends on having been a member.
    queryKey: ['plans', useMembership()],
    queryFn: () => withTimeout(() => billing.getPlans()),
  });
}

function useAdoptEntitlement() {
  const { auth, queryClient } = useApp();
  const account = useAccount();
  return async (entitlement: Entitlement, messageIfInactive: string) => {
    // The store's sheet closing starts a refresh, whose older answer must not land after this one.
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_KEY });
    await auth.saveEntitlement(account, entitlement);
    if (!entitlement.active) throw new Error(messageIfInactive);
  };
}

export function usePurchase() {
  const { billing } = useAccount();
  const adopt = useAdoptEntitlement();
  return useMutation({
    async mutationFn(plan: Plan) {
      // Only reaching the store is timed. On its sheet, the trainee may take as long as they like.
      await withTimeout(() => billing.getPlans());
      const outcome = await billing.purchase(plan.id);
      if (outcome !== 'cancelled') await adopt(outcome, 'The store has not confirmed it yet.');
      return outcome;
    },
  });
}

export function useRestore() {
  const { billing } = useAccount();
  const adopt = useAdoptEntitlement();
  const snackbar = useSnackbar();
  return useMutation({
    async mutationFn() {
      const entitlement = await withTimeout(() => billing.restore());
      await adopt(entitlement, 'There is no active membership to restore.');
    },
    onSuccess: () => snackbar.show({ message: 'Your membership is restored.' }),
    onError: ({ message }) => snackbar.show({ message }),
  });
}
