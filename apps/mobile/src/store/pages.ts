import { groupBy, identityOf, monthOf, type RecordKey, type SyncRecord } from '@plimsoll/training';

export interface StoredRecord extends SyncRecord {
  /** The server has not taken this edit yet. */
  unsent?: true;
  /** Why the server refused it. */
  rejected?: string;
}

/** The records that share one storage key. */
export type Page = readonly StoredRecord[];

export const INDEX = 'index';
export const ACTIVE = 'active';
export const SETUP_PAGE = 'setup';

export function pageNameOf({ kind, id, day }: RecordKey): string {
  if (kind === 'route') return `route/${id}`;
  if (kind === 'program' || kind === 'schedule') return `program/${id}`;
  return day === null ? SETUP_PAGE : `month/${monthOf(day)}`;
}

export const isMonthPage = (name: string) => name.startsWith('month/');
export const isRoutePage = (name: string) => name.startsWith('route/');

const SAFE_ORDER = ['route', 'program', SETUP_PAGE, 'month'];

export const isPage = (name: string) => SAFE_ORDER.some((family) => name.startsWith(family));

/**
 * Puts a page before the pages that refer to it. Writing and sending in this order means that an
 * interruption never leaves a profile without its program, or a run without its route.
 */
export function inSafeOrder(names: Iterable<string>): string[] {
  const rank = (name: string) => SAFE_ORDER.findIndex((family) => name.startsWith(family));
  return [...names].sort((a, b) => rank(a) - rank(b));
}

export function byPage<T extends RecordKey>(records: readonly T[]): [string, T[]][] {
  const groups = groupBy(records, pageNameOf);
  return inSafeOrder(groups.keys()).map((name) => [name, groups.get(name) ?? []]);
}

/** Decides what a page holds for one incoming record. Returning `held` leaves it alone. */
export type Resolve<T> = (incoming: T, held: StoredRecord | undefined) => StoredRecord | undefined;

/** Returns the same page where nothing changed. */
export function mergeInto<T extends RecordKey>(
  page: Page,
  incoming: readonly T[],
  resolve: Resolve<T>,
): Page {
  const records = new Map(page.map((record) => [identityOf(record), record]));
  let changed = false;
  for (const record of incoming) {
    const held = records.get(identityOf(record));
    const next = resolve(record, held);
    if (next && next !== held) {
      records.set(identityOf(record), next);
      changed = true;
    }
  }
  return changed ? [...records.values()] : page;
}
