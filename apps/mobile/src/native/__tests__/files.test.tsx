import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '../files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const share = (text) => files.share({ name: 'history.csv', mimeType: 'text/csv', text });
const lastShared = () => new File(shareAsync.mock.lastCall[0]);

function pickersCopy(name, text) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  copy.create({ intermediates: true, overwrite: true });
  copy.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: copy.uri }] });
  return copy;
}

test('closing the picker picks nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toEqual([]);
});

test('a picked file has its own name, its size and its text', async () => {
  pickersCopy('strong.csv', 'Date,Reps');
  const [{ name, bytes, readText }] = await files.pick();
  expect([name, bytes, await readText()]).toEqual(['strong.csv', 9, 'Date,Reps']);
});

test('a second export on the same day shares the newer text', async () => {
  await share('older');
  await share('newer');
  expect(await lastShared().text()).toBe('newer');
});

test('signing out leaves no export and no picked file behind', async () => {
  const copy = pickersCopy('strong.csv', 'Date,Reps');
  await share('history');
  files.removeCopies();
  expect([copy.exists, lastShared().exists]).toEqual([false, false]);
});
