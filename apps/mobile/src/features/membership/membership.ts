import type { Entitlement } from '@plimsoll/training';

// A membership that runs out while the phone is offline has most likely renewed.
const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

export type Membership = 'active' | 'lapsed' | 'none';

/** `entitlement` is the server's last answer. */
export function membershipAt({ active, expiresAt }: Entitlement, now: number): Membership {
  if (expiresAt === null) return active ? 'active' : 'none';
  return active && now < Date.parse(expiresAt) + OFFLINE_GRACE_MS ? 'active' : 'lapsed';
}
