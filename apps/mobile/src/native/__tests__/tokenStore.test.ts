import { setItemAsync } from 'expo-secure-store';

import { tokenStore } from '../tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  setItemAsync: jest.fn(),
}));

test('the token can be read while the phone is locked', async () => {
  await tokenStore.write('token');
  const [, , options] = setItemAsync.mock.lastCall;
  expect(options).toEqual({ keychainAccessible: 'after first unlock' });
});

test("the token's key has only the characters that the keychain library takes", async () => {
  await tokenStore.write('token');
  const [key] = setItemAsync.mock.lastCall;
  expect(key).toMatch(/^[\w.-]+$/);
});
