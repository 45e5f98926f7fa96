import { purchaseRequestSchema } from '@plimsoll/training';
import { Router } from 'express';

import { toUser } from '../account/usersRepo';
import { accountDeleted, currentUser } from '../auth/requireUser';
import { HttpError } from '../http/errors';
import { parseInput } from '../http/input';
import type { Services } from '../services';
import { setMembershipExpiry } from './membershipRepo';

export function membershipRoutes({ pool, verifyPurchase, clock }: Services): Router {
  return Router().post('/membership', async (req, res) => {
    const { id } = currentUser(res);
    const { receipt } = parseInput(purchaseRequestSchema, req.body);

    const purchase = await verifyPurchase(receipt, id);
    if (!purchase) {
      throw new HttpError(402, 'purchase_refused', 'The store did not confirm that purchase.');
    }

    const member = await setMembershipExpiry(pool, id, purchase.expiresAt);
    if (!member) throw accountDeleted();
    res.json(toUser(member, clock()));
  });
}
