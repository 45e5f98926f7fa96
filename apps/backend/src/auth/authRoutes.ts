import { codeRequestSchema, codeSignInSchema, socialSignInSchema } from '@plimsoll/training';
import { Router, type RequestHandler } from 'express';

import { parseInput } from '../http/input';
import type { Services } from '../services';
import { sendCode, signInByCode } from './emailSignIn';
import { bearerToken } from './requireUser';
import { signInByProvider } from './socialSignIn';
import { deleteToken } from './tokensRepo';

export function authRoutes(services: Services): Router {
  const router = Router();

  const limitByIp: RequestHandler = async (req, _res, next) => {
    await services.limiter.count('signInsPerIp', String(req.ip));
    next();
  };

  router.post('/auth/email', limitByIp, async (req, res) => {
    const { email } = parseInput(codeRequestSchema, req.body);
    await sendCode({ ...services, log: req.log }, email);
    res.json({ sent: true });
  });

  router.post('/auth/verify', limitByIp, async (req, res) => {
    res.json(await signInByCode(services, parseInput(codeSignInSchema, req.body)));
  });

  router.post('/auth/social', limitByIp, async (req, res) => {
    res.json(await signInByProvider(services, parseInput(socialSignInSchema, req.body)));
  });

  router.post('/auth/sign-out', async (req, res) => {
    await deleteToken(services.pool, bearerToken(req));
    res.sendStatus(204);
  });

  return router;
}
