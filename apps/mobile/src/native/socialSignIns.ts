import { Platform } from 'react-native';

import type { SocialSignIn } from '../services';
import { appleSignIn } from './appleSignIn';
import { googleSignIn, type GoogleClientIds } from './googleSignIn';

const GOOGLE_CLIENT_IDS: GoogleClientIds = {
  webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};

/** Apple on iOS, and Google where the build has the client ids that this platform needs. */
export function socialSignIns(clientIds = GOOGLE_CLIENT_IDS): SocialSignIn[] {
  const onIos = Platform.OS === 'ios';
  const offered = onIos ? [appleSignIn] : [];
  const hasGoogle = clientIds.webClientId && (clientIds.iosClientId || !onIos);
  return hasGoogle ? [...offered, googleSignIn(clientIds)] : offered;
}
