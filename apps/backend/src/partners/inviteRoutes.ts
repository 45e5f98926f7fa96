import { inviteCodeSchema } from '@plimsoll/training';
import { Router, type Request, type Response } from 'express';

import { asUser } from '../auth/asUser';
import { currentUser } from '../auth/requireUser';
import type { Db } from '../db/pool';
import { parseInput } from '../http/input';
import type { Services } from '../services';
import { acceptInvite, createInvite, declineInvite, previewInvite, type Attempt } from './invites';

export function inviteRoutes({ pool, limiter, clock }: Services): Router {
  const router = Router();

  /** Every use of a code could be a guess, so all of them share one count. */
  async function tryCode<T>(
    req: Request,
    res: Response,
    action: (db: Db, attempt: Attempt) => Promise<T>,
  ): Promise<T> {
    const userId = currentUser(res).id;
    await limiter.count('inviteTriesPerUser', userId);
    await limiter.count('inviteTriesPerIp', String(req.ip));
    const { inviteCode } = parseInput(inviteCodeSchema, req.body);
    return asUser(pool, userId, (db) => action(db, { userId, inviteCode, now: clock() }));
  }

  router.post('/partners/invite', async (_req, res) => {
    const userId = currentUser(res).id;
    await limiter.count('invitesPerUser', userId);
    res.json(await asUser(pool, userId, (db) => createInvite(db, userId, clock())));
  });

  router.post('/partners/preview', async (req, res) => {
    res.json(await tryCode(req, res, previewInvite));
  });

  router.post('/partners/accept', async (req, res) => {
    res.json(await tryCode(req, res, acceptInvite));
  });

  router.post('/partners/decline', async (req, res) => {
    await tryCode(req, res, declineInvite);
    res.sendStatus(204);
  });

  return router;
}
