import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { StyleSheet } from 'react-native';

import type { SocialSignIn } from '../services';

export interface GoogleClientIds {
  webClientId?: string;
  iosClientId?: string;
}

export function googleSignIn(clientIds: GoogleClientIds): SocialSignIn {
  return {
    name: 'Google',

    Button: ({ onPress }) => (
      <GoogleSigninButton color="light" onPress={onPress} style={styles.button} />
    ),

    // This library cannot pass Google a nonce.
    async askProvider() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices();
      const { data } = await GoogleSignin.signIn();
      if (!data) return null;
      // Otherwise Android would sign the next person in to this account without asking.
      await GoogleSignin.signOut();
      if (!data.idToken) throw new Error('Google sent no identity token');
      return { provider: 'google', idToken: data.idToken };
    },
  };
}

const styles = StyleSheet.create({ button: { width: '100%' } });
