import { trainingEntities, type ServerEntities, type User } from '@plimsoll/training';

import { allCoachMessagesOf } from '../coach/exchangesRepo';
import type { Db } from '../db/pool';
import { HttpError } from '../http/errors';
import { allCheersOf } from '../partners/cheersRepo';
import { allPartnershipsOf, partnerNameOf } from '../partners/partnersRepo';
import { headSince } from '../sync/marksRepo';
import { liveRecords } from '../sync/recordsRepo';

/** A whole export is built in memory, which a full account would exhaust. */
const MAX_EXPORT_MB = 100;

export async function serverEntities(db: Db, user: User): Promise<ServerEntities> {
  return {
    user,
    coachMessages: await allCoachMessagesOf(db, user.id),
    partnerName: await partnerNameOf(db, user.id),
    partnerships: await allPartnershipsOf(db, user.id),
    cheers: await allCheersOf(db, user.id),
  };
}

export async function allEntities(db: Db, user: User) {
  const { accountBytes } = await headSince(db, user.id, null);
  if (accountBytes > MAX_EXPORT_MB * 1024 ** 2) {
    throw new HttpError(413, 'too_large', `Past ${MAX_EXPORT_MB} MB, export from the app.`);
  }
  const records = await liveRecords(db, user.id);
  return { ...(await serverEntities(db, user)), ...trainingEntities(user.id, records) };
}
