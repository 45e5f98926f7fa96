import type { Services } from '../services';
import { createApi, type Api } from './client';
import { ApiError, NeedsConnectionError } from './errors';

/** Calls the server as the user who is signed in now, until `close`. */
export function createSignedInApi(
  { network, tokenStore }: Pick<Services, 'network' | 'tokenStore'>,
  onUnauthorized: (error: ApiError) => void,
) {
  let closed = false;

  const call: Api = async (method, path, body) => {
    const token = await tokenStore.read();
    // The token may by now be the next user's, and must never carry this one's records.
    if (closed) throw new NeedsConnectionError();
    try {
      return await createApi(network, token)(method, path, body);
    } catch (error) {
      if (error instanceof ApiError && error.status === 401 && !closed) onUnauthorized(error);
      throw error;
    }
  };

  return {
    call,
    close() {
      closed = true;
    },
  };
}
