import { codeRequestSchema, codeSignInSchema, socialSignInSchema } from '@plimsoll/training';
import { Router } from 'express';

import { parseInput } from '../http/input';
import { limitByIp } from '../http/limitByIp';
import type { Services } from '../services';
import { sendCode, signInByCode } from './emailSignIn';
import { bearerToken } from './requireUser';
import { signInByProvider } from './socialSignIn';
import { deleteToken } from './tokensRepo';

export function authRoutes(services: Services): Router {
  const router = Router();
  const limited = limitByIp(services.limiter, 'signInsPerIp');

  router.post('/auth/email', limited, async (req, res) => {
    const { email } = parseInput(codeRequestSchema, req.body);
    await sendCode({ ...services, log: req.log }, email);
    res.json({ sent: true });
  });

  router.post('/auth/verify', limited, async (req, res) => {
    res.json(await signInByCode(services, parseInput(codeSignInSchema, req.body)));
  });

  router.post('/auth/social', limited, async (req, res) => {
    res.json(await signInByProvider(services, parseInput(socialSignInSchema, req.body)));
  });

  router.post('/auth/sign-out', async (req, res) => {
    await deleteToken(services.pool, bearerToken(req));
    res.sendStatus(204);
  });

  return router;
}
