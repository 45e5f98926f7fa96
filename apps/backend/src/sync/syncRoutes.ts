import { pullQuerySchema, pushRequestSchema } from '@plimsoll/training';
import { Router } from 'express';

import { currentUser } from '../auth/requireUser';
import { parseInput } from '../http/input';
import type { Services } from '../services';
import { pull } from './pull';
import { push } from './push';

export function syncRoutes({ pool }: Services): Router {
  const router = Router();

  router.put('/sync', async (req, res) => {
    res.json(await push(pool, currentUser(res).id, parseInput(pushRequestSchema, req.body)));
  });

  router.get('/sync', async (req, res) => {
    res.json(await pull(pool, currentUser(res).id, parseInput(pullQuerySchema, req.query)));
  });

  return router;
}
