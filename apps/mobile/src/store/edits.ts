import {
  BODY_SCHEMAS,
  keyOf,
  type Entry,
  type RecordKey,
  type SyncRecord,
} from '@plimsoll/training';

import { StorageError } from './jsonStorage';
import type { StoredRecord } from './pages';
import type { StoreIndex } from './storeIndex';

export type Edit = Omit<SyncRecord, 'version' | 'editId'>;

/** What a change that takes several writes works with. */
export interface Editor {
  index(): StoreIndex;
  changeIndex(fields: Partial<StoreIndex>): Promise<void>;
  find(key: RecordKey): Promise<StoredRecord | undefined>;
  edit(edits: readonly Edit[]): Promise<void>;
}

/** Refuses what the server would refuse, while the trainee can still put it right. */
export function checkedEdit(entry: Entry): Edit {
  const checked = BODY_SCHEMAS[entry.kind].safeParse(entry.body);
  if (checked.success) return { ...keyOf(entry), body: checked.data };
  const [issue] = checked.error.issues;
  throw new StorageError(`Not saved. ${issue?.path.join('.')}: ${issue?.message}`);
}

export const alreadyDeleted = () => new StorageError('Not saved. This has been deleted.');

export const deletionOf = ({ kind, id, day }: RecordKey): Edit => ({ kind, id, day, body: null });

export function applyEdit(
  edit: Edit,
  held: StoredRecord | undefined,
  editId: string,
): StoredRecord {
  if (held?.body === null) {
    if (edit.body === null) return held;
    throw alreadyDeleted();
  }
  return { ...edit, version: (held?.version ?? 0) + 1, editId, unsent: true };
}
