import { generateKeyPairSync } from 'node:crypto';

import express from 'express';
import { SignJWT } from 'jose';

import { listen } from '../../http/listen';

export const anRsaKey = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** A key set on loopback, with the two calls of Apple's that the server makes. */
export async function startFakeProvider() {
  const { publicKey, privateKey } = anRsaKey();
  const revoked = [];

  const app = express().use(express.urlencoded());
  app.get('/keys', (_req, res) =>
    res.json({ keys: [{ ...publicKey.export({ format: 'jwk' }), kid: 'k1' }] }),
  );
  app.post('/auth/token', ({ body }, res) =>
    body.code === 'stale'
      ? res.status(400).json({ error: 'invalid_grant' })
      : res.json({ refresh_token: `refresh-${body.code}` }),
  );
  app.post('/auth/revoke', ({ body }, res) => {
    revoked.push(body);
    res.status(body.token === 'refresh-outage' ? 503 : 200).end();
  });

  const { port, close } = await listen(app, 0, '127.0.0.1');
  const sign = (claims, key = privateKey) =>
    new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: 'k1' }).sign(key);

  return { url: `http://127.0.0.1:${port}`, sign, revoked, close };
}
