import type { z } from 'zod';

import { HttpError } from './errors';

const MAX_MESSAGE_LENGTH = 300;

/** `energy: Too big: expected number to be <=5` */
export function firstProblem({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message]
    .filter(Boolean)
    .join(': ')
    .slice(0, MAX_MESSAGE_LENGTH);
}

/** Refuses with a 400 that names the field at fault. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  if (input === undefined) {
    throw new HttpError(400, 'invalid_request', 'Send a body of type application/json.');
  }
  const result = schema.safeParse(input);
  if (!result.success) throw new HttpError(400, 'invalid_request', firstProblem(result.error));
  return result.data;
}
