import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import { StyleSheet } from 'react-native';

import type { SocialSignIn } from '../services';
import { radii, sizes } from '../theme/tokens';

const wasCancelled = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';

export const appleSignIn: SocialSignIn = {
  name: 'Apple',

  Button: ({ onPress }) => (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.md}
      onPress={onPress}
      style={styles.button}
    />
  ),

  async askProvider() {
    // Expo hands Apple the nonce unhashed, so the server finds this same text in the token.
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode } = await signInAsync({
        requestedScopes: [AppleAuthenticationScope.EMAIL],
        nonce,
      });
      if (!identityToken) throw new Error('Apple sent no identity token');
      return { provider: 'apple', idToken: identityToken, nonce, authorizationCode };
    } catch (error) {
      if (wasCancelled(error)) return null;
      throw error;
    }
  },
};

const styles = StyleSheet.create({ button: { width: '100%', height: sizes.target } });
