import type { QueryConfig } from 'pg';

/**
 * For the statements that every sync runs, so that each connection plans them once. Name the columns
 * that one returns: with `*`, it fails when a newer replica's migration adds a column.
 */
export function prepared(name: string, text: string): QueryConfig {
  return { name, text };
}
