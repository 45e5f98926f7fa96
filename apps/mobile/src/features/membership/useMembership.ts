import { useQuery } from '@tanstack/react-query';

import { withTimeout } from '../../api/client';
import { entitlementOf } from '../../api/membershipServer';
import { useAccount, useApp, useUser } from '../../context/AppContext';
import { useClock } from '../../context/useClock';
import { membershipAt, type Membership } from './membership';

const REFRESH_MS = 60 * 60_000;

export const ENTITLEMENT_KEY = ['entitlement'];

export function useMembership(): Membership {
  const user = useUser();
  return useClock((now) => membershipAt(entitlementOf(user), now), 60_000);
}

/** Asks again at launch, on reconnecting, on coming to the foreground, and hourly. */
export function useEntitlementRefresh(): void {
  const { auth } = useApp();
  const account = useAccount();
  useQuery({
    queryKey: ENTITLEMENT_KEY,
    queryFn: async ({ signal }) => {
      const entitlement = await withTimeout(() => account.billing.getEntitlement());
      if (!signal.aborted) await auth.saveEntitlement(account, entitlement);
      return entitlement;
    },
    refetchInterval: REFRESH_MS,
    notifyOnChangeProps: [],
  });
}
