import type { ErrorBody } from '@plimsoll/training';
import type { ErrorRequestHandler, RequestHandler } from 'express';

/** A refusal. Its message is fit to show to the trainee. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSec?: number,
  ) {
    super(message);
  }
}

export const noSuchRoute: RequestHandler = () => {
  throw new HttpError(404, 'not_found', 'There is nothing at this address.');
};

function asHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof URIError) {
    return new HttpError(400, 'invalid_request', 'The address is not properly encoded.');
  }
  return new HttpError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export const sendError: ErrorRequestHandler = (error, req, res, _next) => {
  const { status, code, message, retryAfterSec } = asHttpError(error);
  if (status === 500) req.log.error({ failure: error }, 'unexpected error');
  if (retryAfterSec) res.set('Retry-After', String(retryAfterSec));
  res.status(status).json({ code, message, requestId: String(req.id) } satisfies ErrorBody);
};
