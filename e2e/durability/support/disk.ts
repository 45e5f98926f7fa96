import { ANDROID_ROW_LIMIT } from '../../../dev/fakes/storage';

const IOS_INLINE_LIMIT = 1024;
const IN_A_FILE = null;

/** What outlives the app's process. */
export function aDisk({ files = [], manifest = [] } = {}) {
  return { files: new Map(files), manifest: new Map(manifest) };
}

/**
 * AsyncStorage as one process sees it, with the worst of both platforms: Android's row limit, and
 * the separate steps of iOS (RNCAsyncStorage.mm). Each step goes through `io`, which may throw.
 */
export function mount(disk, io) {
  const manifest = new Map(disk.manifest);
  const cachedButUnsaved = new Map();
  const saveManifest = () => io('write', () => (disk.manifest = new Map(manifest)));

  function removeFile(key) {
    cachedButUnsaved.delete(key);
    if (manifest.get(key) === IN_A_FILE) io('remove', () => disk.files.delete(key));
  }

  function readFile(key) {
    try {
      return cachedButUnsaved.get(key) ?? io('read', () => disk.files.get(key));
    } catch (error) {
      manifest.delete(key);
      throw Object.assign(error, { key });
    }
  }

  return {
    getAllKeys: async () => [...manifest.keys()],

    async getItem(key) {
      const value = manifest.get(key) === IN_A_FILE ? readFile(key) : manifest.get(key);
      if (Buffer.byteLength(value ?? '') > ANDROID_ROW_LIMIT) throw new Error('Row too big');
      return value ?? null;
    },

    async setItem(key, value) {
      if (value.length <= IOS_INLINE_LIMIT) {
        removeFile(key);
        manifest.set(key, value);
        return void saveManifest();
      }
      cachedButUnsaved.set(key, value);
      io('write', () => disk.files.set(key, value));
      cachedButUnsaved.delete(key);
      if (manifest.get(key) === IN_A_FILE) return;
      manifest.set(key, IN_A_FILE);
      saveManifest();
    },

    async multiRemove(keys) {
      const held = keys.filter((key) => manifest.has(key));
      held.forEach(removeFile);
      held.forEach((key) => manifest.delete(key));
      if (held.length > 0) saveManifest();
    },
  };
}
