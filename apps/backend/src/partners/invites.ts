import { randomInt } from 'node:crypto';

import { INVITE_DAYS, type Invite, type InvitePreview, type Partner } from '@plimsoll/training';
import { addDays } from 'date-fns/addDays';

import type { Db } from '../db/pool';
import { HttpError } from '../http/errors';
import {
  insertInvite,
  lockInvite,
  markAccepted,
  markDeclined,
  type FoundInvite,
} from './invitesRepo';
import { shownName } from './names';

/** No look-alikes (0 and O, 1 and L, 5 and S, 8 and B, 2 and Z), and no vowels to spell a word. */
const CODE_ALPHABET = 'CDFGHJKMNPQRTVWXY34679';
const CODE_LENGTH = 8;

/** One trainee's use of a code. */
export interface Attempt {
  userId: string;
  inviteCode: string;
  now: Date;
}

export function createInvite(db: Db, userId: string, now: Date): Promise<Invite> {
  const randomCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  const code = Array.from({ length: CODE_LENGTH }, randomCharacter).join('');
  return insertInvite(db, userId, code, addDays(now, INVITE_DAYS));
}

async function usableInvite(db: Db, { userId, inviteCode, now }: Attempt): Promise<FoundInvite> {
  const invite = await lockInvite(db, inviteCode);
  if (!invite) {
    throw new HttpError(404, 'invite_unknown', 'No invite has that code. Check it and try again.');
  }
  if (invite.user_a === userId) {
    throw new HttpError(409, 'invite_own', 'That is your own code. Send it to your partner.');
  }
  if (invite.state !== 'pending') {
    throw new HttpError(410, 'invite_used', 'That code was used or withdrawn. Ask for a new one.');
  }
  if (invite.invite_expires_at <= now) {
    throw new HttpError(410, 'invite_expired', 'That code has expired. Ask for a new one.');
  }
  return invite;
}

export async function previewInvite(db: Db, attempt: Attempt): Promise<InvitePreview> {
  const invite = await usableInvite(db, attempt);
  return { name: shownName(invite.inviter_name) };
}

export async function acceptInvite(db: Db, attempt: Attempt): Promise<Partner> {
  const invite = await usableInvite(db, attempt);
  if (!(await markAccepted(db, invite.id, attempt.userId))) {
    throw new HttpError(409, 'already_partners', 'You two are partners already.');
  }
  return { partnershipId: invite.id, name: shownName(invite.inviter_name) };
}

export async function declineInvite(db: Db, attempt: Attempt): Promise<void> {
  const invite = await usableInvite(db, attempt);
  await markDeclined(db, invite.id);
}
