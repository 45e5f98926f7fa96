import { emailSchema } from '@plimsoll/training';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose';

import { APPLE_URL } from './appleTokens';
import type { Identity } from './identity';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

/** Null for a bad token. Throws if the provider's keys can't be fetched. */
export type IdTokenReader = (
  signIn: { idToken: string; nonce?: string | null },
  now: Date,
) => Promise<Identity | null>;

interface Provider {
  name: Identity['provider'];
  issuers: string[];
  clientIds: string[];
  keysUrl: string;
  vouchesFor(email: string, claims: JWTPayload): boolean;
}

/** The errors that are the token's fault, and not the key server's. */
const BAD_TOKEN = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

function readerFor({ name, issuers, clientIds, keysUrl, vouchesFor }: Provider): IdTokenReader {
  const keys = createRemoteJWKSet(new URL(keysUrl));
  const expected = {
    issuer: issuers,
    audience: clientIds,
    algorithms: ['RS256'],
    requiredClaims: ['exp'],
  };

  return async ({ idToken, nonce }, now) => {
    try {
      const { payload } = await jwtVerify(idToken, keys, { ...expected, currentDate: now });
      if (!payload.sub || (nonce && payload.nonce !== nonce)) return null;

      const email = emailSchema.safeParse(payload.email).data;
      const emailVerified = email !== undefined && vouchesFor(email, payload);
      return { provider: name, subject: payload.sub, email, emailVerified };
    } catch (error) {
      if (BAD_TOKEN.some((kind) => error instanceof kind)) return null;
      throw error;
    }
  };
}

export function appleIdTokens(clientId: string, keysUrl = `${APPLE_URL}/auth/keys`): IdTokenReader {
  return readerFor({
    name: 'apple',
    issuers: [APPLE_URL],
    clientIds: [clientId],
    keysUrl,
    // Apple sends either a boolean or a string.
    vouchesFor: (_email, claims) => String(claims.email_verified) === 'true',
  });
}

export function googleIdTokens(clientIds: string[], keysUrl = GOOGLE_KEYS_URL): IdTokenReader {
  return readerFor({
    name: 'google',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    clientIds,
    keysUrl,
    // A mailbox that Google does not host may have changed hands since Google verified it.
    vouchesFor: (email, claims) =>
      claims.email_verified === true && (email.endsWith('@gmail.com') || Boolean(claims.hd)),
  });
}
