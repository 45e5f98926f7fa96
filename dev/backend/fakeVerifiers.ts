import { emailSchema } from '@plimsoll/training';
import { z } from 'zod';

import type { IdentityVerifier } from '../../apps/backend/src/auth/identity';
import type { PurchaseVerifier } from '../../apps/backend/src/membership/purchaseVerifier';

function afterPrefix(text: string): string | undefined {
  return text.match(/^dev:(.+)$/)?.[1];
}

/** Takes the token `dev:<email>` from either provider. */
export const fakeIdentities: IdentityVerifier = {
  async verify({ provider, idToken }) {
    const email = emailSchema.safeParse(afterPrefix(idToken)).data;
    return email ? { provider, subject: email, email, emailVerified: true } : null;
  },
  async revoke() {},
};

/** Takes the receipt `dev:<ISO expiry>`. One in the past ends the membership. */
export const verifyFakePurchase: PurchaseVerifier = async (receipt) => {
  const expiresAt = z.coerce.date().safeParse(afterPrefix(receipt)).data;
  return expiresAt ? { expiresAt } : null;
};
