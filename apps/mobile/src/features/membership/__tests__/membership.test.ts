import { membershipAt } from '../membership';

const expiresAt = '2027-01-04T09:00:00Z';

test('a membership that runs out offline holds for three days', () => {
  expect(membershipAt({ active: true, expiresAt }, Date.parse('2027-01-07T08:59Z'))).toBe('active');
});

test('after three days without word of a renewal it lapses', () => {
  expect(membershipAt({ active: true, expiresAt }, Date.parse('2027-01-07T09:01Z'))).toBe('lapsed');
});

test('an answer of "expired" locks at once', () => {
  expect(membershipAt({ active: false, expiresAt }, Date.parse('2027-01-04T09:01Z'))).toBe(
    'lapsed',
  );
});
