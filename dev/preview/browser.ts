import type { Files, KeyValueStorage, TokenStore } from '@plimsoll/mobile/src/services';
import { delMany, get, keys, set } from 'idb-keyval';

const TOKEN_KEY = 'token';

/** IndexedDB, because years of history do not fit in localStorage. */
export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  multiRemove: (unwanted) => delMany([...unwanted]),
  getAllKeys: () => keys<string>(),
};

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

export const files: Files = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
      });
      input.onchange = input.oncancel = () =>
        resolve(
          Array.from(input.files ?? [], (file) => ({
            name: file.name,
            bytes: file.size,
            readText: () => file.text(),
          })),
        );
      input.click();
    }),

  async share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },

  // A browser's downloads are out of the page's reach.
  removeCopies() {},
};
