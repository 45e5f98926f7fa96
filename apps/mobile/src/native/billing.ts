import type { Billing, MembershipServer } from '../services';

/** Billing with no store behind it. It sells nothing, and honours what the server has granted. */
export function createBilling(server: MembershipServer): Billing {
  return {
    getPlans: async () => [],
    purchase: () => Promise.reject(new Error('The store is not available.')),
    restore: server.entitlement,
    getEntitlement: server.entitlement,
  };
}
