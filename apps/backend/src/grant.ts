import { emailSchema } from '@plimsoll/training';
import { z } from 'zod';

import { migrate } from './db/migrate';
import { createPool } from './db/pool';
import { exitWith } from './exitWith';
import { createLog } from './log';
import { grantMembership } from './membership/membershipRepo';
import { readOrExit, settingsSchema } from './settings';

const grantSchema = settingsSchema.pick({ DATABASE_URL: true }).extend({
  EMAIL: emailSchema,
  LAST_DAY: z.iso.date('After the address, give the last day of membership, like 2030-12-31'),
});

/** The operator's command: `npm run grant -w apps/backend -- EMAIL LAST_DAY`. */
async function main(): Promise<void> {
  const [EMAIL, LAST_DAY] = process.argv.slice(2);
  const given = readOrExit(grantSchema, { ...process.env, EMAIL, LAST_DAY });
  const grant = { email: given.EMAIL, expiresAt: new Date(`${given.LAST_DAY}T23:59:59Z`) };

  const log = createLog('warn');
  // The first members may be granted before the server's first start.
  await migrate(given.DATABASE_URL, log);
  const pool = createPool(given.DATABASE_URL, log);
  await grantMembership(pool, grant, new Date()).finally(() => pool.end());
  console.log(`The membership of ${grant.email} ends at ${grant.expiresAt.toISOString()}`);
}

main().catch(exitWith('Nothing was granted'));
