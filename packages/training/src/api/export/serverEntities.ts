import type { CoachMessage } from '../../coach';
import type { User } from '../account';

export interface Partnership {
  id: string;
  userA: string;
  /** Null until someone accepts. */
  userB: string | null;
  state: 'pending' | 'active' | 'ended';
  inviteCode: string;
}

export interface Cheer {
  id: string;
  fromUser: string;
  toUser: string;
  sessionId: string;
  createdAt: string;
}

/** What a phone does not hold: the answer to GET /export?only=server. */
export interface ServerEntities {
  user: User;
  coachMessages: (CoachMessage & { userId: string })[];
  partnerName: string | null;
  partnerships: Partnership[];
  cheers: Cheer[];
}
