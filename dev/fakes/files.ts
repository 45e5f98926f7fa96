import type { OutgoingFile, PickedFile } from '@plimsoll/mobile/src/services';

export function createFakeFiles() {
  const offered: PickedFile[] = [];
  const shared: OutgoingFile[] = [];
  return {
    shared,
    /** Adds a file to what the trainee picks next. */
    offer(name: string, text: string, bytes = text.length) {
      offered.push({ name, bytes, readText: async () => text });
    },
    pick: async () => offered.splice(0),
    async share(file: OutgoingFile) {
      shared.push(file);
    },
    removeCopies() {
      shared.length = 0;
    },
  };
}
