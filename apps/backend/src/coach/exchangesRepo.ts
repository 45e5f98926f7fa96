import type { CoachExchange, CoachMessage, CoachReply } from '@plimsoll/training';

import { onlyRow } from '../db/onlyRow';
import type { Db } from '../db/pool';
import type { Count } from './allowance';
import type { Question } from './understanding/question';

export interface Exchange extends Count {
  seq: number;
  messageId: string;
  message: string;
  replyId: string;
  reply: CoachReply;
  question: Question | null;
  createdAt: Date;
}

const COLUMNS = `seq, message_id AS "messageId", message, reply_id AS "replyId", reply, question,
  created_at AS "createdAt", number_in_day AS "numberInDay", resets_at AS "resetsAt"`;

export function messagesOf(exchange: Exchange): Pick<CoachExchange, 'message' | 'reply'> {
  const createdAt = exchange.createdAt.toISOString();
  return {
    message: { id: exchange.messageId, role: 'user', text: exchange.message, createdAt },
    reply: { id: exchange.replyId, role: 'coach', ...exchange.reply, createdAt },
  };
}

export async function findExchange(
  db: Db,
  userId: string,
  messageId: string,
): Promise<Exchange | undefined> {
  const { rows } = await db.query<Exchange>(
    `SELECT ${COLUMNS} FROM coach_exchanges WHERE user_id = $1 AND message_id = $2`,
    [userId, messageId],
  );
  return rows[0];
}

/** Newest first. With no limit, all of them. */
export async function latestExchanges(
  db: Db,
  userId: string,
  { limit, before }: { limit?: number; before?: number } = {},
): Promise<Exchange[]> {
  const { rows } = await db.query<Exchange>(
    `SELECT ${COLUMNS} FROM coach_exchanges
     WHERE user_id = $1 AND ($2::int IS NULL OR seq < $2) ORDER BY seq DESC LIMIT $3`,
    [userId, before, limit],
  );
  return rows;
}

/** The caller holds the lock on the user. */
export async function saveExchange(
  db: Db,
  userId: string,
  exchange: Omit<Exchange, 'replyId'>,
): Promise<Exchange> {
  const { seq, messageId, message, reply, question, createdAt, numberInDay, resetsAt } = exchange;
  return onlyRow(
    await db.query<Exchange>(
      `INSERT INTO coach_exchanges
         (user_id, seq, message_id, message, reply, question, created_at, number_in_day, resets_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING ${COLUMNS}`,
      [userId, seq, messageId, message, reply, question, createdAt, numberInDay, resetsAt],
    ),
  );
}

/** Oldest first, for the export. */
export async function allCoachMessagesOf(
  db: Db,
  userId: string,
): Promise<(CoachMessage & { userId: string })[]> {
  const exchanges = await latestExchanges(db, userId);
  return exchanges
    .reverse()
    .map(messagesOf)
    .flatMap(({ message, reply }) => [message, reply])
    .map((message) => ({ ...message, userId }));
}
