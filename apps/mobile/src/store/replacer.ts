import { keyOf, type Entry, type RecordKey } from '@plimsoll/training';

import { checkedEdit, deletionOf, type Editor } from './edits';

/**
 * Moving a session to another day takes two writes, and between them it is there twice. The index
 * notes the move beforehand, so that the next launch finishes one that was cut short.
 */
export async function openReplacer({ index, changeIndex, find, edit }: Editor) {
  async function finish(): Promise<void> {
    const { replacing } = index();
    if (!replacing) return;
    if ((await find(replacing.by))?.body) await edit(replacing.old.map(deletionOf));
    await changeIndex({ replacing: null });
  }
  // A full disk must not stop the app from opening.
  await finish().catch(() => undefined);

  /** Saves `by` with the entries that belong to it, then deletes `old`. */
  return async (old: readonly RecordKey[], [by, ...belongings]: readonly [Entry, ...Entry[]]) => {
    const edits = [by, ...belongings].map(checkedEdit);
    await finish();
    await changeIndex({ replacing: { old, by: keyOf(by) } });
    await edit(edits);
    await finish();
  };
}
