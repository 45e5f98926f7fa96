import type { User } from '@plimsoll/training';
import type { Request, RequestHandler, Response } from 'express';

import { toUser } from '../account/usersRepo';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { ownerOf } from './tokensRepo';

function unauthorized(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in to continue.');
}

/** A phone that hears this wipes what it holds of the account. */
export function accountDeleted(): HttpError {
  return new HttpError(401, 'account_deleted', 'This account has been deleted.');
}

export function bearerToken(req: Request): string {
  const token = req.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw unauthorized();
  return token;
}

export function requireUser({ pool, limiter, clock }: Services): RequestHandler {
  return async (req, res, next) => {
    const owner = await ownerOf(pool, bearerToken(req));
    if (owner === 'unknown') throw unauthorized();
    if (owner === 'deleted') throw accountDeleted();

    await limiter.count('requestsPerUser', owner.id);
    res.locals.user = toUser(owner, clock());
    res.set('Cache-Control', 'no-store');
    next();
  };
}

/** The user whom `requireUser` let in. */
export function currentUser(res: Response): User {
  if (!res.locals.user) throw unauthorized();
  return res.locals.user;
}
