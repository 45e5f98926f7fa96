import {
  totalsOf,
  type FeedItem,
  type FeedPage,
  type Session,
  type SharedSession,
} from '@plimsoll/training';
import { z } from 'zod';

import type { Db } from '../db/pool';
import { feedRows, type FeedRow, type Position } from './feedRepo';
import { shownName } from './names';

const PAGE_SIZE = 20;
const TOP: Position = { startedAt: Number.MAX_SAFE_INTEGER, key: '' };

function writePosition({ body, key }: FeedRow): string {
  return `${body.startedAt}~${key}`;
}

function readPosition(text: string): Position {
  const [startedAt, key = ''] = text.split('~');
  return { startedAt: Number(startedAt), key };
}

export const feedQuerySchema = z.object({
  before: z
    .string()
    .regex(/^\d{1,15}~[\w.:-]+$/, 'Pass the `next` of the page before')
    .transform(readPosition)
    .default(TOP),
});

/** Fields are picked one by one, so that a new field of a session stays private. */
function shared(session: Session): SharedSession {
  const { id, title, day, durationSec } = session;
  const common = { id, title, day, durationSec };
  if (session.type === 'run') return { ...common, type: 'run', distanceKm: session.run.distanceKm };

  const { sets, volumeKg } = totalsOf([session]);
  return { ...common, type: 'strength', sets, volumeKg };
}

function toItem(row: FeedRow): FeedItem {
  const item = { key: row.key, session: shared(row.body) };
  if (!row.partnership_id) return { ...item, own: true, cheeredBy: row.cheered_by.map(shownName) };

  const partner = { partnershipId: row.partnership_id, name: shownName(row.partner_name) };
  return { ...item, own: false, partner, cheered: row.cheered };
}

export async function feedPage(db: Db, userId: string, before: Position): Promise<FeedPage> {
  const rows = await feedRows(db, userId, before, PAGE_SIZE + 1);
  const page = rows.slice(0, PAGE_SIZE);
  const last = page.at(-1);
  return {
    items: page.map(toItem),
    next: last && rows.length > PAGE_SIZE ? writePosition(last) : null,
  };
}
