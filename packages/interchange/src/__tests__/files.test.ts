import { readImport } from '..';
import { aFile, hevyCsv, imported, NOW, read, strongCsv } from './fixtures';

const CLEAN = strongCsv({ Weight: 62.5, 'Set Order': 'W' }).replaceAll('"', '');
const withHeadings = (headings) => CLEAN.replace(/.*/, headings);

test.each([
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['capitals', CLEAN.toUpperCase()],
  ['empty rows', CLEAN.replaceAll('\n', '\n\n,,,\n')],
  ['a title row', `My training; 2024\n\n${CLEAN}`],
  ['units in its cells', CLEAN.replace('62.5', '62.5 kg')],
  ['scientific numbers', CLEAN.replace('62.5', '6.25E+01')],
  [
    'French headings',
    withHeadings(
      "Date,Titre,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps,Distance,Secondes",
    ),
  ],
  [
    'German headings',
    withHeadings(
      'Datum,Titel,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden',
    ),
  ],
  [
    'headings in another language, in Strong’s order',
    withHeadings(
      'Data,Treino,Duração,Exercício,Ordem,Peso,Reps,Distância,Segundos,Notas,Notas do treino,RPE',
    ),
  ],
])('a file with %s reads like a clean one', async (_, text) => {
  const { lifts, setAside } = await imported(text);
  expect(lifts).toEqual([
    { exerciseId: 'bench-press', sets: [{ reps: 5, loadKg: 62.5, warmup: true }] },
  ]);
  expect(setAside).toEqual([]);
});

test.each([
  ['an empty file', '', 'This file is empty.'],
  ['headings alone', strongCsv(), 'This file holds no workouts or runs.'],
  ['a bank statement', 'Date,Payee,Amount\n2024-03-15,Gym,30', 'not a Strong or Hevy CSV'],
  ['a zip file', 'PK\u0003\u0004\u0000\uFFFD', 'not a Strong or Hevy CSV'],
  ['a TCX file', '<?xml version="1.0"?><TrainingCenterDatabase/>', 'not a Strong or Hevy CSV'],
  ['a log of one’s own', 'Date,Lift,Sets,Reps,RPE\n', 'Pick a file as Strong or Hevy exports it'],
  ['a file without weights', 'Date,Exercise Name,Set Order,Reps\n', 'no column for “weight”'],
])('%s is refused', async (_, text, message) => {
  expect(await read(text)).toEqual({
    status: 'refused',
    message: expect.stringContaining(message),
  });
});

test('a file of 25 MB is read', async () => {
  const reading = await readImport([{ ...aFile(hevyCsv({})), bytes: 26_214_400 }], { now: NOW });
  expect(reading.status).toBe('ready');
});

test('a larger file is refused without being read', async () => {
  const file = { name: 'huge.csv', bytes: 26_214_401, readText: jest.fn() };
  expect((await readImport([file], { now: NOW })).message).toContain('over the limit of 25 MB');
  expect(file.readText).not.toHaveBeenCalled();
});

test('a file that the phone cannot read as text is refused', async () => {
  const file = { name: 'run.fit', bytes: 900, readText: () => Promise.reject(new Error()) };
  expect((await readImport([file], { now: NOW })).message).toContain('could not be read as text');
});

test('a decimal comma that shifts the columns sets its row aside', async () => {
  const { setAside } = await imported(`${CLEAN}\n2024-03-15,Push,1h,Dip,1,7,5,8,0,0,,,9`);
  expect(setAside).toEqual(['3: This row has more values than headings.']);
});

test('a quotation mark that is never closed names the lines it swallows', async () => {
  const { setAside } = await imported(`${CLEAN}\n2024-03-15,Push,1h,"Dip,1,0,8\na\nb`);
  expect(setAside).toEqual(['3: A stray quotation mark runs lines 3 to 5 together.']);
});

test('a number with a million digits is set aside unread', async () => {
  const { setAside } = await imported(strongCsv({}, { Weight: `${'1'.repeat(1_000_000)}!` }));
  expect(setAside).toEqual(['3: This row has a value that is too long to read.']);
});

describe('a long file', () => {
  const rows = Array.from({ length: 3000 }, () => ({ Notes: 'two\n"lines"' }));
  const text = strongCsv(...rows, { Weight: 9000 });

  test('keeps every set, past what one lift and one session hold', async () => {
    expect((await imported(text)).sets).toHaveLength(3000);
  });

  test('counts the line breaks in notes when it names a line', async () => {
    expect((await imported(text)).preview.setAside).toMatchObject([{ line: 6002 }]);
  });

  test('reports rising progress that ends at 1', async () => {
    const seen = [];
    await read(text, { onProgress: (fraction) => void seen.push(fraction) });
    expect(seen.length).toBeGreaterThan(5);
    expect(seen).toEqual([...seen].sort());
    expect(seen.at(-1)).toBe(1);
  });

  test('can be cancelled', async () => {
    const onProgress = () => Promise.reject(new Error('Cancelled'));
    await expect(read(text, { onProgress })).rejects.toThrow('Cancelled');
  });
});

test('among several files, the question about units names the one that states none', async () => {
  const files = [aFile(hevyCsv({})), { ...aFile(strongCsv({})), name: 'strong.csv' }];
  expect((await readImport(files, { now: NOW })).message).toMatch(
    /^strong\.csv does not state its units/,
  );
});
