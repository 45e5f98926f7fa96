import { Router } from 'express';
import { z } from 'zod';

import { currentUser } from '../auth/requireUser';
import { inSnapshot } from '../db/transaction';
import { parseInput } from '../http/input';
import type { Services } from '../services';
import { deleteAccount } from './deleteAccount';
import { allEntities, serverEntities } from './exportAccount';

/** A phone asks for the server's part only, since its own records include unsent work. */
const exportQuerySchema = z.object({ only: z.literal('server').optional() });

export function accountRoutes(services: Services): Router {
  const router = Router();

  router.get('/me', (_req, res) => {
    res.json(currentUser(res));
  });

  router.get('/export', async (req, res) => {
    const user = currentUser(res);
    const { only } = parseInput(exportQuerySchema, req.query);
    await services.limiter.count('exportsPerUser', user.id);
    const collect = only === 'server' ? serverEntities : allEntities;
    res.json(await inSnapshot(services.pool, (db) => collect(db, user)));
  });

  router.delete('/account', async (req, res) => {
    await deleteAccount({ ...services, log: req.log }, currentUser(res).id);
    res.sendStatus(204);
  });

  return router;
}
