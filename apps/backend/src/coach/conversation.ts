import { randomUUID } from 'node:crypto';

import {
  COACH_MESSAGES_A_DAY,
  type CoachExchange,
  type CoachPage,
  type Day,
  type User,
} from '@plimsoll/training';
import { addMinutes } from 'date-fns/addMinutes';

import { asUser } from '../auth/asUser';
import type { Services } from '../services';
import { allowanceAfter, nextCount } from './allowance';
import { findExchange, latestExchanges, messagesOf, saveExchange } from './exchangesRepo';
import { limitReached, membershipLapsed } from './refusals';
import { replyTo } from './replyTo';
import type { Request } from './request';
import { readHistory, readTrainee } from './trainingRepo';

const EXCHANGES_A_PAGE = 20;

function localDay(now: Date, utcOffsetMinutes: number): Day {
  return addMinutes(now, utcOffsetMinutes).toISOString().slice(0, 10);
}

export async function sendMessage(
  { pool, clock }: Services,
  user: User,
  request: Request,
): Promise<CoachExchange> {
  const { text, records, utcOffsetMinutes, id = randomUUID() } = request;
  if (!user.entitlementActive) throw membershipLapsed(text);

  // One user's messages take turns, which keeps the daily count exact.
  return asUser(pool, user.id, async (db) => {
    const now = clock();
    const [last] = await latestExchanges(db, user.id, { limit: 1 });
    const repeated = await findExchange(db, user.id, id);
    if (repeated) return { ...messagesOf(repeated), allowance: allowanceAfter(last, now) };

    const count = nextCount(last, now, utcOffsetMinutes);
    if (count.numberInDay > COACH_MESSAGES_A_DAY) throw limitReached(text, count.resetsAt, now);

    const today = request.today ?? localDay(now, utcOffsetMinutes);
    const { reply, question = null } = await replyTo(text, {
      today,
      readTrainee: () => readTrainee(db, user.id, records),
      readHistory: (wanted) => readHistory(db, user.id, records, wanted),
      previous: (last?.reply.day === today && last.question) || undefined,
    });

    const seq = (last?.seq ?? 0) + 1;
    const saved = await saveExchange(db, user.id, {
      ...count,
      seq,
      messageId: id,
      message: text,
      reply,
      question,
      createdAt: now,
    });
    return { ...messagesOf(saved), allowance: allowanceAfter(saved, now) };
  });
}

export async function pageOfMessages(
  { pool, clock }: Services,
  userId: string,
  before?: number,
): Promise<CoachPage> {
  const page = await latestExchanges(pool, userId, { limit: EXCHANGES_A_PAGE, before });
  const [last] = before ? await latestExchanges(pool, userId, { limit: 1 }) : page;
  const oldest = page.at(-1)?.seq ?? 1;
  return {
    messages: page.map(messagesOf).flatMap(({ message, reply }) => [reply, message]),
    older: oldest > 1 ? oldest : null,
    allowance: allowanceAfter(last, clock()),
  };
}
