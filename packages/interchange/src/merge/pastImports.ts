import { groupBy, oldestFirst, type Session } from '@plimsoll/training';

import { contentsOf, type Contents } from './contents';

export interface PastImport extends Contents {
  importId: string;
}

/** What is left of each import. The one with the latest session comes first. */
export function pastImports(sessions: readonly Session[]): PastImport[] {
  const newestFirst = oldestFirst(sessions).reverse();
  return [...groupBy(newestFirst, ({ importId }) => importId)].flatMap(([importId, imported]) =>
    importId ? [{ importId, ...contentsOf(imported.reverse()) }] : [],
  );
}
