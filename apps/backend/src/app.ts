import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { accountRoutes } from './account/accountRoutes';
import { authRoutes } from './auth/authRoutes';
import { requireUser } from './auth/requireUser';
import { coachRoutes } from './coach/coachRoutes';
import { jsonBody } from './http/body';
import { noSuchRoute, sendError } from './http/errors';
import { healthRoutes } from './http/healthRoutes';
import { requestLog } from './http/requestLog';
import { membershipRoutes } from './membership/membershipRoutes';
import { pageRoutes } from './pages/pageRoutes';
import { inviteRoutes } from './partners/inviteRoutes';
import { partnerRoutes } from './partners/partnerRoutes';
import type { Services } from './services';
import { syncRoutes } from './sync/syncRoutes';

const SIGNED_IN_PATHS = [
  '/account',
  '/auth/sign-out',
  '/coach',
  '/export',
  '/me',
  '/membership',
  '/partners',
  '/sync',
];

export interface AppOptions {
  /** How many proxies stand in front, each adding to X-Forwarded-For. */
  proxyHops?: number;
}

export function createApp(services: Services, { proxyHops = 0 }: AppOptions = {}): Express {
  const app = express();
  app.set('trust proxy', proxyHops);
  app.set('etag', false);

  app.use(requestLog(services.log), helmet(), compression({ threshold: '4kb' }));
  app.use(SIGNED_IN_PATHS, requireUser(services));
  app.use(jsonBody);

  app.use(
    healthRoutes(services),
    syncRoutes(services),
    authRoutes(services),
    accountRoutes(services),
    membershipRoutes(services),
    coachRoutes(services),
    inviteRoutes(services),
    partnerRoutes(services),
    pageRoutes(services),
  );

  app.use(noSuchRoute, sendError);
  return app;
}
