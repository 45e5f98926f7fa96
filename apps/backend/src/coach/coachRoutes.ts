import { Router } from 'express';

import { currentUser } from '../auth/requireUser';
import { parseInput } from '../http/input';
import type { Services } from '../services';
import { pageOfMessages, sendMessage } from './conversation';
import { pageQuerySchema, requestSchema } from './request';

export function coachRoutes(services: Services): Router {
  const router = Router();

  router.post('/coach/messages', async (req, res) => {
    res.json(await sendMessage(services, currentUser(res), parseInput(requestSchema, req.body)));
  });

  router.get('/coach/messages', async (req, res) => {
    const { before } = parseInput(pageQuerySchema, req.query);
    res.json(await pageOfMessages(services, currentUser(res).id, before));
  });

  return router;
}
