import type { ErrorBody } from '@plimsoll/training';

/** The server was not reached, or did not answer in time. */
export class NeedsConnectionError extends Error {
  constructor(options?: ErrorOptions) {
    super('Needs connection', options);
  }
}

/** The server answered with a refusal. Its message is written for the trainee. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export function isApiError(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}
