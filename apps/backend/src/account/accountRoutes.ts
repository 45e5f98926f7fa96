import { Router } from 'express';

import { currentUser } from '../auth/requireUser';

export function accountRoutes(): Router {
  return Router().get('/me', (_req, res) => {
    res.json(currentUser(res));
  });
}
