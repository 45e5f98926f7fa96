import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../services';

const EXPORTS_FOLDER = 'exports';
/** Where expo-document-picker puts its copies. */
const PICKED_FOLDER = 'DocumentPicker';

export const files: Files = {
  async pick() {
    // Phones disagree on the types of CSV and GPX files, so the content decides.
    const { assets } = await getDocumentAsync({ type: '*/*', multiple: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, bytes: file.size, readText: () => file.text() };
    });
  },

  async share({ name, mimeType, text }) {
    // The file stays afterwards: on Android the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, EXPORTS_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  removeCopies() {
    for (const name of [EXPORTS_FOLDER, PICKED_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
