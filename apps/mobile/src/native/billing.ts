import type { Billing, MembershipServer } from '../services';

const storeUnavailable = () =>
  Promise.reject(new Error('The store is not available in this version of Plimsoll.'));

/** Billing with no store behind it. It sells nothing, and honours what the server has granted. */
export function createBilling(server: MembershipServer): Billing {
  return {
    getPlans: storeUnavailable,
    purchase: storeUnavailable,
    restore: server.entitlement,
    getEntitlement: server.entitlement,
  };
}
