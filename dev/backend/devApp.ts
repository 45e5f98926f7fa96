import { emailSchema } from '@plimsoll/training';
import cors from 'cors';
import express, { type Express } from 'express';

import { createApp } from '../../apps/backend/src/app';
import { topicClassifier } from '../../apps/backend/src/coach/understanding/classifiers';
import type { Services } from '../../apps/backend/src/services';
import type { MailCatcher } from './mailCatcher';

/** The real app, open to the browser preview, with an inbox to read sign-in codes from. */
export function createDevApp(services: Services, mail: MailCatcher): Express {
  const app = express();
  app.use(cors({ exposedHeaders: ['Retry-After'], maxAge: 3600 }));

  app.get('/dev/inbox', (req, res) => {
    const code = mail.latestCode(emailSchema.catch('').parse(req.query.email));
    res.set('Cache-Control', 'no-store');
    res.status(code ? 200 : 404).json({ code: code ?? null });
  });

  app.use(createApp(services));
  // As in the release, so that no request waits for the coach's training.
  topicClassifier();
  return app;
}
