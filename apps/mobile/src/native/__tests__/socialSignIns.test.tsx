import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { socialSignIns } from '../socialSignIns';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'a-nonce' }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const BOTH_IDS = { webClientId: 'web', iosClientId: 'ios' };
const [apple, google] = socialSignIns(BOTH_IDS);

test.each([
  ['ios', {}, ['Apple']],
  ['ios', { webClientId: 'web' }, ['Apple']],
  ['ios', BOTH_IDS, ['Apple', 'Google']],
  ['android', {}, []],
  ['android', { webClientId: 'web' }, ['Google']],
])('%s with the client ids %j offers %j', (platform, clientIds, names) => {
  const replaced = jest.replaceProperty(Platform, 'OS', platform);
  expect(socialSignIns(clientIds).map(({ name }) => name)).toEqual(names);
  replaced.restore();
});

test('the server is sent the very nonce that Apple was given', async () => {
  signInAsync.mockImplementation(async ({ nonce }) => ({
    identityToken: `token with ${nonce}`,
    authorizationCode: 'code',
  }));
  expect(await apple.askProvider()).toEqual({
    provider: 'apple',
    idToken: 'token with a-nonce',
    nonce: 'a-nonce',
    authorizationCode: 'code',
  });
});

test("closing Apple's sheet is no failure", async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
  expect(await apple.askProvider()).toBeNull();
});

test("closing Google's sheet is no failure", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  expect(await google.askProvider()).toBeNull();
});

test('Google gives its token, and then forgets the account', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
  expect(await google.askProvider()).toEqual({ provider: 'google', idToken: 'token' });
  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});
