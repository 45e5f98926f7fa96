import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than a load balancer's usual 60 s, so that it never reuses a socket as we close it. */
const KEEP_ALIVE_MS = 65_000;

/** By now the phone has given up on the request. */
const GRACE_MS = 10_000;

export interface Listening {
  port: number;
  /** Takes no more requests, and lets those under way finish. */
  close(): Promise<void>;
}

export async function listen(
  app: RequestListener,
  port: number,
  host?: string,
): Promise<Listening> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port, host);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // A connection that is busy now would otherwise be kept alive after its reply.
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
