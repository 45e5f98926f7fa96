import express, { type ErrorRequestHandler, type RequestHandler } from 'express';

import { HttpError } from './errors';

const MAX_BODY_KB = 1024;
const MAX_DEPTH = 16;

const explainUnreadable: ErrorRequestHandler = (error, _req, _res, next) => {
  // The parser marks the errors that are the sender's fault with `expose`.
  if (!error.expose) return next(error);
  throw error.status === 413
    ? new HttpError(413, 'too_large', `A request can carry at most ${MAX_BODY_KB} KB.`)
    : new HttpError(error.status, 'invalid_json', 'The body is not a JSON object in UTF-8.');
};

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeperThan(levels - 1, inner));
}

const refuseDeepNesting: RequestHandler = (req, _res, next) => {
  if (nestsDeeperThan(MAX_DEPTH, req.body)) {
    throw new HttpError(400, 'too_deep', `JSON can nest at most ${MAX_DEPTH} levels deep.`);
  }
  next();
};

export const jsonBody = [
  express.json({ limit: `${MAX_BODY_KB}kb` }),
  explainUnreadable,
  refuseDeepNesting,
];

export const formBody = [express.urlencoded({ limit: `${MAX_BODY_KB}kb` }), explainUnreadable];
