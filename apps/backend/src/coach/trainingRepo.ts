import {
  bodiesOf,
  historyOf,
  RECENT_MONTHS,
  traineeFrom,
  type History,
  type SyncRecord,
  type Trainee,
} from '@plimsoll/training';

import type { Db } from '../db/pool';

type Stored = Pick<SyncRecord, 'kind' | 'id' | 'body'>;

/** The phone's copy wins, a deletion included, because it is the one that Today is showing. */
function underneath(fromPhone: readonly Stored[], synced: readonly Stored[]): Stored[] {
  return [
    ...new Map(
      [...synced, ...fromPhone].map((record) => [`${record.kind}/${record.id}`, record]),
    ).values(),
  ];
}

/** Reads the set-up, the active program and the recent months, however long the history is. */
export async function readTrainee(
  db: Db,
  userId: string,
  fromPhone: readonly SyncRecord[],
): Promise<Trainee | null> {
  const deleted = fromPhone
    .filter(({ kind, body }) => kind === 'session' && body === null)
    .map(({ id }) => id);
  const { rows } = await db.query<Stored>(
    `WITH live AS NOT MATERIALIZED (
       SELECT kind, id, day, body FROM records WHERE user_id = $1 AND body IS NOT NULL
     ), recent_months AS (
       SELECT DISTINCT left(day, 7) AS month FROM live
       WHERE kind = 'session' AND id <> ALL ($2) ORDER BY month DESC LIMIT $3
     )
     SELECT kind, id, body FROM live
     WHERE kind IN ('profile', 'settings', 'weights', 'ownExercise', 'liftPreference')
     UNION ALL
     SELECT kind, id, body FROM live
     WHERE kind IN ('program', 'schedule')
       AND id = coalesce($4, (SELECT body ->> 'activeProgramId' FROM live WHERE kind = 'profile'))
     UNION ALL
     SELECT kind, id, body FROM live
     WHERE kind IN ('session', 'checkIn', 'recovery', 'dayChoice')
       AND day >= (SELECT coalesce(min(month) || '-01', '') FROM recent_months)`,
    [userId, deleted, RECENT_MONTHS, bodiesOf('profile', fromPhone)[0]?.activeProgramId],
  );
  return traineeFrom(underneath(fromPhone, rows));
}

/** The runs, or the workouts with one lift, as the part of a session that they have in common. */
export type SessionsWanted = { type: 'run' } | { lifts: [{ exerciseId: string }] };

/** At least the sessions wanted, which spares reading ten years of the rest. */
export async function readHistory(
  db: Db,
  userId: string,
  fromPhone: readonly SyncRecord[],
  wanted?: SessionsWanted,
): Promise<History> {
  const { rows } = await db.query<Stored>(
    `SELECT kind, id, body - 'decision' - 'notes' AS body FROM records
     WHERE user_id = $1 AND kind = 'session' AND body @> $2`,
    [userId, wanted ?? {}],
  );
  return historyOf(bodiesOf('session', underneath(fromPhone, rows)));
}
