import { codeRequestSchema, codeSignInSchema } from '@plimsoll/training';
import { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { z } from 'zod';

import { deleteAccount } from '../account/deleteAccount';
import { findVerifiedUser } from '../account/usersRepo';
import { proveAddress, sendCode } from '../auth/emailSignIn';
import { formBody } from '../http/body';
import { HttpError } from '../http/errors';
import { limitByIp } from '../http/limitByIp';
import type { Services } from '../services';
import { askForEmailPage, confirmPage, DELETED_PAGE, NO_ACCOUNT_PAGE } from './deletionPages';
import { PRIVACY_PAGE } from './privacyPage';
import { TERMS_PAGE } from './termsPage';

const confirmationSchema = codeSignInSchema.extend({
  confirmation: z.string().trim().pipe(z.literal('DELETE', 'Type DELETE, in capitals.')),
});

/** Shows the form again, with what went wrong. */
function backTo(formPage: (email: string, problem?: string) => string): ErrorRequestHandler {
  return (error, req, res, next) => {
    const email = z.string().catch('').parse(req.body?.email);
    if (error instanceof HttpError) {
      res.status(error.status).send(formPage(email, error.message));
    } else if (error instanceof z.ZodError) {
      res.status(400).send(formPage(email, error.issues[0]?.message));
    } else {
      next(error);
    }
  };
}

export function pageRoutes(services: Services): Router {
  const form = [limitByIp(services.limiter, 'signInsPerIp'), ...formBody];

  const mailCode: RequestHandler = async (req, res) => {
    const { email } = codeRequestSchema.parse(req.body);
    await sendCode({ ...services, log: req.log }, email);
    res.send(confirmPage(email));
  };

  const confirmDeletion: RequestHandler = async (req, res) => {
    const proof = confirmationSchema.parse(req.body);
    await proveAddress(services, proof);
    const user = await findVerifiedUser(services.pool, proof.email);
    if (user) await deleteAccount({ ...services, log: req.log }, user.id);
    res.send(user ? DELETED_PAGE : NO_ACCOUNT_PAGE);
  };

  return Router()
    .get('/privacy', (_req, res) => res.send(PRIVACY_PAGE))
    .get('/terms', (_req, res) => res.send(TERMS_PAGE))
    .get('/delete-account', (_req, res) => res.send(askForEmailPage()))
    .post('/delete-account', form, mailCode, backTo(askForEmailPage))
    .post('/delete-account/confirm', form, confirmDeletion, backTo(confirmPage));
}
