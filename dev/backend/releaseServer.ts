import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const ENTRY = path.join(__dirname, '../../apps/backend/src/main.ts');

export interface ReleaseServer {
  url: string;
  /** Gives the exit code, which is null if the signal killed it. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

async function portFromLog(log: Readable): Promise<number> {
  for await (const line of createInterface(log)) {
    const { msg, port } = JSON.parse(line);
    if (msg === 'listening') return port;
  }
  throw new Error('The release server ended before it listened');
}

/** The release entry as its own process, on a free port. */
export async function startReleaseServer(
  databaseUrl: string,
  smtpUrl: string,
): Promise<ReleaseServer> {
  const settings = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'plimsoll@example.com',
  };
  const server = spawn(process.execPath, ['--import', 'tsx', ENTRY], {
    env: { ...process.env, ...settings, PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  process.once('exit', () => server.kill('SIGKILL'));

  const port = await portFromLog(server.stdout);
  // A log that no one reads would fill its pipe.
  server.stdout.resume();

  return {
    url: `http://127.0.0.1:${port}`,
    async stop(signal) {
      server.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}
