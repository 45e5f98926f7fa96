import path from 'node:path';

import { concurrently } from 'concurrently';
import { DatabaseError } from 'pg';

import { createDevDatabaseIfMissing } from './backend/database';

const hasDisplay =
  process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY;

const EXPO_ENV = {
  // A development build and the preview need no Expo account, and so no network.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise Expo installs its desktop debugger, which cannot start without a display.
  EXPO_UNSTABLE_HEADLESS: hasDisplay ? '0' : '1',
};

const COMMANDS = [
  { name: 'api', command: 'node --import tsx dev/backend/main.ts', env: { PORT: '4000' } },
  {
    name: 'preview',
    command: 'expo start dev/preview --web --port 8082',
    env: { ...EXPO_ENV, BROWSER: 'none' },
  },
  // It gets the terminal itself, for its QR code and keys.
  {
    name: 'phone',
    command: 'expo start dev/phone --dev-client --port 8081',
    env: EXPO_ENV,
    raw: true,
  },
];

function adviceFor(error: unknown): string {
  return error instanceof DatabaseError
    ? `PostgreSQL refused (${error.message}). Run "sudo -u postgres createuser --createdb $USER", or set DATABASE_URL.`
    : "PostgreSQL can't be reached. Start it, or set DATABASE_URL, like postgresql://user:password@localhost/plimsoll_dev.";
}

async function main(): Promise<void> {
  await createDevDatabaseIfMissing().catch((error) => {
    console.error(adviceFor(error));
    process.exit(1);
  });

  const { result } = concurrently(COMMANDS, {
    cwd: path.join(__dirname, '..'),
    prefixColors: 'auto',
    killOthersOn: ['success', 'failure'],
    successCondition: 'first',
  });
  await result.catch(() => process.exit(1));
}

void main();
