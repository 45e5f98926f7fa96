import { HttpError } from '../http/errors';
import type { Services } from '../services';
import type { AppleTokens } from './appleTokens';
import type { IdentityVerifier } from './identity';
import type { IdTokenReader } from './idTokens';

/** Each is absent where its settings are. */
export interface Providers {
  apple?: IdTokenReader;
  google?: IdTokenReader;
  appleTokens?: AppleTokens;
}

const USE_EMAIL = 'That way of signing in is not available now. Sign in by e-mail.';

export function createIdentityVerifier(
  providers: Providers,
  { clock, log }: Pick<Services, 'clock' | 'log'>,
): IdentityVerifier {
  /** Sign-in does not depend on it, so a failure only goes to the log. */
  async function refreshTokenFor(authorizationCode: string): Promise<string | undefined> {
    try {
      return await providers.appleTokens?.exchange(authorizationCode);
    } catch (failure) {
      log.warn({ failure }, "could not exchange Apple's authorization code");
      return undefined;
    }
  }

  return {
    async verify(request) {
      const read = providers[request.provider];
      if (!read) throw new HttpError(400, 'provider_unavailable', USE_EMAIL);

      const identity = await read(request, clock()).catch((failure) => {
        log.error({ failure }, "could not fetch a sign-in provider's keys");
        throw new HttpError(503, 'provider_unavailable', USE_EMAIL);
      });
      if (identity?.provider !== 'apple' || !request.authorizationCode) return identity;
      return { ...identity, refreshToken: await refreshTokenFor(request.authorizationCode) };
    },

    async revoke(refreshToken) {
      await providers.appleTokens?.revoke(refreshToken);
    },
  };
}
