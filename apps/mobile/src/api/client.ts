import type { ErrorBody } from '@plimsoll/training';

import type { Network } from '../services';
import { ApiError, NeedsConnectionError } from './errors';

const TIMEOUT_MS = 10_000;

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

/** Rejects with `NeedsConnectionError` or `ApiError`. */
export type Api = <Reply = undefined>(
  method: Method,
  path: string,
  body?: unknown,
) => Promise<Reply>;

/** Gives up on a call that takes over 10 s. */
export async function withTimeout<T>(call: (signal: AbortSignal) => Promise<T>): Promise<T> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const timedOut = new Promise<never>((_, reject) => {
    controller.signal.addEventListener('abort', () => reject(new NeedsConnectionError()));
  });
  try {
    return await Promise.race([call(controller.signal), timedOut]);
  } finally {
    clearTimeout(timer);
  }
}

async function exchange(network: Network, path: string, init: RequestInit) {
  try {
    const response = await network.fetch(network.apiUrl + path, init);
    const reply: unknown = response.status === 204 ? undefined : await response.json();
    return { response, reply };
  } catch (cause) {
    // An answer that is not JSON came from something in between, such as a hotel's login page.
    throw new NeedsConnectionError({ cause });
  }
}

export function createApi(network: Network, token: string | null = null): Api {
  const headers = {
    'Content-Type': 'application/json',
    ...(token && { Authorization: `Bearer ${token}` }),
  };

  return async <Reply>(method: Method, path: string, body?: unknown) => {
    const { response, reply } = await withTimeout((signal) =>
      exchange(network, path, { method, headers, body: JSON.stringify(body), signal }),
    );
    if (!response.ok) throw new ApiError(response.status, reply as ErrorBody);
    return reply as Reply;
  };
}
