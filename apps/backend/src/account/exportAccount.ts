import { trainingEntities, type ServerEntities, type User } from '@plimsoll/training';

import { allCoachMessagesOf } from '../coach/exchangesRepo';
import type { Db } from '../db/pool';
import { allCheersOf } from '../partners/cheersRepo';
import { allPartnershipsOf, partnerNameOf } from '../partners/partnersRepo';
import { liveRecords } from '../sync/recordsRepo';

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
  const records = await liveRecords(db, user.id);
  return { ...(await serverEntities(db, user)), ...trainingEntities(user.id, records) };
}
