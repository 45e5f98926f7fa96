import { dayOf } from '@plimsoll/training';
import { addYears } from 'date-fns/addYears';

import { grantMembership } from '../../apps/backend/src/membership/membershipRepo';
import type { Services } from '../../apps/backend/src/services';
import { pull } from '../../apps/backend/src/sync/pull';
import { push } from '../../apps/backend/src/sync/push';
import { SAMPLE_EMAIL } from '../fakes/testLogin';
import { sampleEntries } from '../sample';
import { asRecord } from './asRecord';

/** Leaves a sample trainee who has records as they are. Delete the account for a fresh one. */
export async function seedSample({ pool, clock }: Services): Promise<void> {
  const now = clock();
  const userId = await grantMembership(
    pool,
    { email: SAMPLE_EMAIL, expiresAt: addYears(now, 1) },
    now,
  );

  const held = await pull(pool, userId, { mark: null, after: 0 });
  if (held.records.length > 0) return;

  const records = sampleEntries(dayOf(now)).map((entry) => asRecord(entry));
  const { rejected } = await push(pool, userId, { mark: null, records });
  if (rejected.length > 0) throw new Error(`Bad sample record: ${JSON.stringify(rejected[0])}`);
}
