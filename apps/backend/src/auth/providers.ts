import { createPrivateKey } from 'node:crypto';

import type { Settings } from '../settings';
import { createAppleTokens, type AppleKey } from './appleTokens';
import type { Providers } from './identityVerifier';
import { appleIdTokens, googleIdTokens } from './idTokens';

function appleKeyFrom(settings: Settings): AppleKey | undefined {
  const { APPLE_CLIENT_ID: clientId, APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId } = settings;
  // Many hosts can hold a setting only on one line.
  const pem = settings.APPLE_PRIVATE_KEY?.replaceAll('\\n', '\n');

  if (!teamId && !keyId && !pem) return undefined;
  if (!clientId || !teamId || !keyId || !pem) {
    throw new Error(
      'Set APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY together',
    );
  }
  return { clientId, teamId, keyId, privateKey: createPrivateKey(pem) };
}

export function providersFrom(settings: Settings): Providers {
  const googleClientIds = settings.GOOGLE_CLIENT_IDS?.split(',').map((id) => id.trim());
  const appleKey = appleKeyFrom(settings);
  return {
    google: googleClientIds && googleIdTokens(googleClientIds),
    apple: settings.APPLE_CLIENT_ID ? appleIdTokens(settings.APPLE_CLIENT_ID) : undefined,
    appleTokens: appleKey && createAppleTokens(appleKey),
  };
}
