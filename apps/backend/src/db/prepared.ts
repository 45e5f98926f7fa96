import type { QueryConfig } from 'pg';

/** For the statements that every sync runs: each connection plans one once, and not each time. */
export function prepared(name: string, text: string): QueryConfig {
  return { name, text };
}
