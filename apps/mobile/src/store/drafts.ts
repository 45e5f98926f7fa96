import type { UserStorage } from './userStorage';

const nameOf = (form: string) => `draft/${form}`;

/** Forms that are half filled in. They outlive a restart, never sync, and go with the account. */
export function createDrafts(storage: UserStorage) {
  return {
    read: <T>(form: string) => storage.inOrder(() => storage.read<T>(nameOf(form))),
    write: (form: string, draft: unknown) =>
      storage.inOrder(() => storage.write(nameOf(form), draft)),
    remove: (form: string) => storage.inOrder(() => storage.remove([nameOf(form)])),
  };
}
