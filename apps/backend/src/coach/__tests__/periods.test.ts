import { periodsIn } from '../understanding/periods';

const THURSDAY = '2027-01-07';

test.each([
  ['yesterday', 'past', '2027-01-06', '2027-01-06'],
  ['on monday', 'past', '2027-01-04', '2027-01-04'],
  ['on monday', 'future', '2027-01-11', '2027-01-11'],
  ['last thursday', 'past', '2026-12-31', '2026-12-31'],
  ['thursday 31 dec', 'past', '2026-12-31', '2026-12-31'],
  ['february 2nd', 'future', '2027-02-02', '2027-02-02'],
  ['3 days ago', 'past', '2027-01-04', '2027-01-04'],
  ['last week', 'past', '2026-12-28', '2027-01-03'],
  ['the past two weeks', 'past', '2026-12-25', '2027-01-07'],
  ['last month', 'past', '2026-12-01', '2026-12-31'],
  ['in the last month', 'past', '2026-12-09', '2027-01-07'],
  ['in november', 'past', '2026-11-01', '2026-11-30'],
  ['since october', 'past', '2026-10-01', '2027-01-07'],
  ['the day before yesterday', 'past', '2027-01-05', '2027-01-05'],
  ['the week before last', 'past', '2026-12-21', '2026-12-27'],
  ['20 jan', 'past', '2026-01-20', '2026-01-20'],
  ['4 march 2024', 'past', '2024-03-04', '2024-03-04'],
  ['on the 15th', 'past', '2026-12-15', '2026-12-15'],
  ['on the 15th', 'future', '2027-01-15', '2027-01-15'],
  ['the 3rd set yesterday', 'past', '2027-01-06', '2027-01-06'],
  ['my december', 'past', '2026-12-01', '2026-12-31'],
  ['in may', 'past', '2026-05-01', '2026-05-31'],
  ['in march 2024', 'past', '2024-03-01', '2024-03-31'],
  ['in 2025', 'past', '2025-01-01', '2025-12-31'],
  ['since monday', 'past', '2027-01-04', '2027-01-07'],
  ['since 2025', 'past', '2025-01-01', '2027-01-07'],
  ['i may be busy tomorrow', 'future', '2027-01-08', '2027-01-08'],
  ['this weekend', 'future', '2027-01-09', '2027-01-10'],
])('"%s", said of the %s, is %s to %s', (words, tense, from, to) => {
  expect(periodsIn(words, THURSDAY, tense)).toMatchObject([{ from, to }]);
});
