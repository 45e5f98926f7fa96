import { dayOf, formatDay, formatInviteCode, type Invite } from '@plimsoll/training';

export function inviteTerms({ expiresAt }: Invite): string {
  return `Works once, and expires ${formatDay(dayOf(Date.parse(expiresAt)))}`;
}

export function inviteMessage(invite: Invite): string {
  const code = formatInviteCode(invite.inviteCode);
  return `Train with me on Plimsoll. Open Profile, then Train Together, and enter this code: ${code}\n${inviteTerms(invite)}.`;
}
