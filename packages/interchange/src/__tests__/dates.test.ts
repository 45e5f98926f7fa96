import { imported, read, strongCsv } from './fixtures';

test.each([
  '2024-08-17 15:05:00',
  '2024-08-17 3:05:00\u202fpm',
  '2024-08-17T15:05',
  '17 Aug 2024, 15:05',
  'Aug 17, 2024, 3:05 PM',
  '17 ago 2024, 3:05 p. m.',
  '17 août 2024 à 15:05',
  '17. Aug. 2024, 15:05',
  '17 de ago. de 2024, 15:05',
  '17 Ağu 2024 15:05',
  '17 авг. 2024 г., 15:05',
  '17 sie 2024, 15:05',
  '2024年8月17日 15:05',
  '17 8月 2024, 15:05',
  '2024년 8월 17일 오후 3:05',
  '17.08.2024 15:05',
  '17/08/2024 15:05',
  '8/17/24 3:05 PM',
  '17-Aug-24 15:05',
  '45521.62847222',
])('%s is five past three on 17 August', async (written) => {
  const { sessions } = await imported(strongCsv({ Date: written }));
  expect(sessions[0].startedAt).toBe(new Date(2024, 7, 17, 15, 5).getTime());
});

test('12:30 am is just after midnight', async () => {
  const { sessions } = await imported(strongCsv({ Date: '2024-08-17 12:30:00 am' }));
  expect(sessions[0].startedAt).toBe(new Date(2024, 7, 17, 0, 30).getTime());
});

test('a time with a zone stays on the day that it names', async () => {
  const { sessions } = await imported(strongCsv({ Date: '2024-06-05T00:30:00+05:30' }));
  expect(sessions[0]).toMatchObject({ day: '2024-06-05', startedAt: Date.UTC(2024, 5, 4, 19) });
});

test.each([
  'en-GB',
  'de',
  'fr',
  'es',
  'pt-BR',
  'it',
  'ca',
  'nl',
  'sv',
  'da',
  'nb',
  'pl',
  'tr',
  'ru',
  'uk',
  'ja',
  'ko',
  'zh',
])('every month is read as a phone set to %s writes it', async (locale) => {
  const format = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const months = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
  const rows = months.map((month) => ({
    Date: format.format(new Date(2024, month, 9)),
    Weight: month,
  }));
  const { sessions, sets } = await imported(strongCsv(...rows));
  expect(sessions.map(({ startedAt }) => new Date(startedAt).getMonth())).toEqual(months);
  expect(sets.map(({ loadKg }) => loadKg)).toEqual(months);
});

test('one date that reads only one way settles the others', async () => {
  const { preview } = await imported(
    strongCsv({ Date: '3/4/2024 18:00' }, { Date: '3/14/2024 18:00' }),
  );
  expect(preview.days).toEqual({ first: '2024-03-04', last: '2024-03-14' });
});

test('dates that all read both ways are refused, naming one', async () => {
  const { message } = await read(strongCsv({ Date: '03/04/2024 18:00' }));
  expect(message).toContain('“03/04/2024 18:00” on line 2 could be 3 April or 4 March');
});

test('dates that disagree on their order are refused', async () => {
  const { message } = await read(strongCsv({ Date: '13/04/2024' }, { Date: '04/15/2024' }));
  expect(message).toContain('line 2 has the day first, but “04/15/2024” on line 3 has the month');
});

test.each([
  ['55s', 55],
  ['35min', 2100],
  ['1h 23min', 4980],
  ['1 Std. 5 Min.', 3900],
  ['1:05:00', 3900],
  ['4848', 4848],
  ['', 0],
])('a length of "%s" is %i seconds', async (Duration, seconds) => {
  expect((await imported(strongCsv({ Duration }))).sessions[0].durationSec).toBe(seconds);
});
