import { Router } from 'express';

import type { Services } from '../services';
import { HttpError } from './errors';

export function healthRoutes({ pool }: Services): Router {
  return Router().get('/health', async (req, res) => {
    await pool.query('SELECT 1').catch((failure) => {
      req.log.error({ failure }, 'the database is unreachable');
      throw new HttpError(503, 'database_unavailable', 'The database is unreachable.');
    });
    res.json({ status: 'ok' });
  });
}
