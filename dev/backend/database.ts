import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEBIAN_SOCKETS = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

/** Debian lets a local user in without a password only by its socket. Homebrew does by TCP too. */
function localDatabaseUrl(): string {
  const url = `postgresql://${encodeURIComponent(userInfo().username)}@localhost/plimsoll_dev`;
  return existsSync(`${DEBIAN_SOCKETS}/.s.PGSQL.5432`) ? `${url}?host=${DEBIAN_SOCKETS}` : url;
}

export const DEV_DATABASE_URL = process.env.DATABASE_URL || localDatabaseUrl();

function urlOfDatabase(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runOnce(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function administer(statement: string): Promise<void> {
  return runOnce(urlOfDatabase('postgres'), statement);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  try {
    await runOnce(DEV_DATABASE_URL, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
    await administer(`CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

/** An empty database beside the development one. */
export async function createThrowAwayDatabase() {
  const name = `plimsoll_test_${randomBytes(6).toString('hex')}`;
  await administer(`CREATE DATABASE ${name}`);
  return { url: urlOfDatabase(name), drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
