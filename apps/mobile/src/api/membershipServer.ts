import type { Entitlement, User } from '@plimsoll/training';

import type { MembershipServer } from '../services';
import type { Api } from './client';

export function entitlementOf(user: User): Entitlement {
  return { active: user.entitlementActive, expiresAt: user.entitlementExpiresAt };
}

export function membershipServer(api: Api): MembershipServer {
  return {
    entitlement: async () => entitlementOf(await api<User>('GET', '/me')),
    redeem: async (receipt) => entitlementOf(await api<User>('POST', '/membership', { receipt })),
  };
}
