import { z } from 'zod';

import { idSchema, textSchema, type Day } from '../model/fields';

export const MAX_PARTNER_NAME = 30;
export const INVITE_DAYS = 7;

/** PUT /partners/name */
export const partnerNameSchema = z.object({
  name: z
    .string()
    .overwrite((name) => name.replace(/\s+/g, ' ').trim())
    .pipe(textSchema(MAX_PARTNER_NAME).min(1, 'Enter the name that partners will see')),
});

/** `CDFG-HJKM`: two halves are easier to read out. */
export const formatInviteCode = (code: string) => `${code.slice(0, 4)}-${code.slice(4)}`;

const CODE_IN_MESSAGE = /\b[A-Z0-9]{4}-[A-Z0-9]{4}\b/;

/**
 * POST /partners/preview, /accept and /decline. Case, spaces and dashes don't matter, and the whole
 * message that carried the code may be pasted.
 */
export const inviteCodeSchema = z.object({
  inviteCode: z
    .string()
    .overwrite((text) => CODE_IN_MESSAGE.exec(text)?.[0] ?? text)
    .overwrite((code) => code.toUpperCase().replace(/[^A-Z0-9]/g, ''))
    .min(1, 'Enter the code that your partner sent')
    .max(100, 'Enter only the code'),
});

/** POST /partners/cheers */
export const cheerRequestSchema = z.object({ partnershipId: z.uuid(), sessionId: idSchema });
export type CheerRequest = z.infer<typeof cheerRequestSchema>;

/** The answer to POST /partners/invite. DELETE /partners/:partnershipId withdraws it. */
export interface Invite {
  partnershipId: string;
  inviteCode: string;
  expiresAt: string;
}

/** The answer to POST /partners/preview: who is asking. */
export interface InvitePreview {
  name: string;
}

/** The answer to POST /partners/accept. DELETE /partners/:partnershipId ends it. */
export interface Partner {
  partnershipId: string;
  name: string;
}

/** The answer to GET /partners. */
export interface PartnersOverview {
  /** The trainee's own, or null until they pick one. */
  name: string | null;
  partners: Partner[];
  /** Those still open, newest first. */
  invites: Invite[];
}

/** All that a partner ever sees of a session. */
export type SharedSession = {
  id: string;
  title: string;
  day: Day;
  durationSec: number;
} & ({ type: 'strength'; sets: number; volumeKg: number } | { type: 'run'; distanceKm: number });

/** A partner's session, or one of the trainee's own that has been cheered. */
export type FeedItem = { key: string; session: SharedSession } & (
  { own: false; partner: Partner; cheered: boolean } | { own: true; cheeredBy: string[] }
);

/** The answer to GET /partners/feed?before=, newest first. */
export interface FeedPage {
  items: FeedItem[];
  /** The next page's `before`, or null on the last page. */
  next: string | null;
}
