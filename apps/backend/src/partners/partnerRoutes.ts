import { cheerRequestSchema, partnerNameSchema, type PartnersOverview } from '@plimsoll/training';
import { Router } from 'express';
import { z } from 'zod';

import { asUser } from '../auth/asUser';
import { currentUser } from '../auth/requireUser';
import { HttpError } from '../http/errors';
import { parseInput } from '../http/input';
import type { Services } from '../services';
import { addCheer } from './cheersRepo';
import { feedPage, feedQuerySchema } from './feed';
import { openInvitesOf } from './invitesRepo';
import { endPartnership, partnerNameOf, partnersOf, setPartnerName } from './partnersRepo';

const partnershipParamsSchema = z.object({ partnershipId: z.uuid() });

export function partnerRoutes({ pool, clock }: Services): Router {
  const router = Router();

  router.get('/partners', async (_req, res) => {
    const { id } = currentUser(res);
    res.json({
      name: await partnerNameOf(pool, id),
      partners: await partnersOf(pool, id),
      invites: await openInvitesOf(pool, id, clock()),
    } satisfies PartnersOverview);
  });

  router.put('/partners/name', async (req, res) => {
    const { name } = parseInput(partnerNameSchema, req.body);
    await setPartnerName(pool, currentUser(res).id, name);
    res.sendStatus(204);
  });

  router.get('/partners/feed', async (req, res) => {
    const { before } = parseInput(feedQuerySchema, req.query);
    res.json(await feedPage(pool, currentUser(res).id, before));
  });

  router.post('/partners/cheers', async (req, res) => {
    const { id } = currentUser(res);
    const cheer = parseInput(cheerRequestSchema, req.body);
    if (!(await asUser(pool, id, (db) => addCheer(db, id, cheer, clock())))) {
      throw new HttpError(404, 'not_found', 'That session is no longer in your feed.');
    }
    res.sendStatus(204);
  });

  router.delete('/partners/:partnershipId', async (req, res) => {
    const { partnershipId } = parseInput(partnershipParamsSchema, req.params);
    if (!(await endPartnership(pool, currentUser(res).id, partnershipId))) {
      throw new HttpError(404, 'not_found', 'You have no such partner or invite.');
    }
    res.sendStatus(204);
  });

  return router;
}
