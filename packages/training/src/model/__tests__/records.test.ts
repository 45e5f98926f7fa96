import { keyOf, storableText, supersedes } from '..';

const aRecord = (fields) => ({ version: 1, editId: 'm', body: {}, ...fields });

test('a deletion beats any later edit', () => {
  expect(supersedes(aRecord({ version: 9 }), aRecord({ version: 2, body: null }))).toBe(false);
});

test('the record that was edited more often wins', () => {
  expect(supersedes(aRecord({ version: 2, editId: 'a' }), aRecord({ editId: 'z' }))).toBe(true);
});

test('the edit id settles a tie', () => {
  expect(supersedes(aRecord({ editId: 'z' }), aRecord({ editId: 'a' }))).toBe(true);
});

test('a repeated record changes nothing', () => {
  expect(supersedes(aRecord(), aRecord())).toBe(false);
});

test('a check-in is filed under its date', () => {
  expect(keyOf({ kind: 'checkIn', body: { date: '2027-01-07' } })).toEqual({
    kind: 'checkIn',
    id: '2027-01-07',
    day: '2027-01-07',
  });
});

test('a note keeps its emoji and loses what the database cannot store', () => {
  expect(storableText('good\0 lift 💪\uD83D')).toBe('good lift 💪');
});
