import type { KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

export const APPLE_URL = 'https://appleid.apple.com';

const TIMEOUT_MS = 4_000;

/** A "Sign in with Apple" key from the developer account. */
export interface AppleKey {
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface AppleTokens {
  /** Trades a sign-in's authorization code for a refresh token. */
  exchange(authorizationCode: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

const tokenReplySchema = z.object({ refresh_token: z.string() });

function clientSecret({ clientId, teamId, keyId, privateKey }: AppleKey): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE_URL)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

export function createAppleTokens(key: AppleKey, appleUrl = APPLE_URL): AppleTokens {
  async function post(path: string, fields: Record<string, string>): Promise<Response> {
    const client = { client_id: key.clientId, client_secret: await clientSecret(key) };
    const response = await fetch(new URL(path, appleUrl), {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw Object.assign(new Error('Apple refused'), { code: response.status });
    return response;
  }

  return {
    async exchange(code) {
      const response = await post('/auth/token', { grant_type: 'authorization_code', code });
      return tokenReplySchema.parse(await response.json()).refresh_token;
    },
    async revoke(token) {
      await post('/auth/revoke', { token_type_hint: 'refresh_token', token });
    },
  };
}
