import { newId } from '../newId';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(0x11) }));

test("an id is made of the phone's random bytes, not those of a global that only Node has", () => {
  expect(newId()).toBe('11111111-1111-4111-9111-111111111111');
});
