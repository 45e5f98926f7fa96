import type { Day } from '../model/fields';
import type { SyncRecord } from '../model/records';
import type { Equipment } from '../model/vocabulary';

export const MAX_COACH_TEXT = 2000;
export const COACH_MESSAGES_A_DAY = 50;

export const COACH_TOPICS = [
  'emergency',
  'medical',
  'pain',
  'today',
  'why',
  'plan',
  'schedule',
  'swap',
  'form',
  'history',
  'records',
  'recovery',
  'pace',
  'basics',
  'app',
  'other',
] as const;
export type CoachTopic = (typeof COACH_TOPICS)[number];

/** Changes the training. It was worked out for the reply's day, and holds on that day only. */
export type CoachChange =
  | { type: 'goEasier' }
  | { type: 'shorten'; minutes: number }
  | { type: 'useEquipment'; equipment: Equipment[] }
  | { type: 'swap'; from: string; to: string }
  | { type: 'swapForGood'; from: string; to: string }
  | { type: 'move'; sessionId: string; to: Day }
  | { type: 'skip'; sessionId: string }
  | { type: 'pause'; cause: 'illness' | 'travel' };

export type CoachLink =
  | { type: 'openToday' }
  | { type: 'openCheckIn' }
  | { type: 'openPlanned'; sessionId: string }
  | { type: 'openFinished'; sessionId: string }
  | { type: 'openExercise'; exerciseId: string };

/** A button under a reply. */
export type CoachAction = (CoachChange | CoachLink) & { label: string };

/** One row of the small table that follows a reply's first paragraph. */
export interface CoachFact {
  label: string;
  value: string;
}

export interface CoachReply {
  text: string;
  topic: CoachTopic;
  urgent: boolean;
  /** The trainee's local day that it was worked out for. */
  day: Day;
  facts: CoachFact[];
  actions: CoachAction[];
  /** Questions to ask next. When the coach is unsure, these are its guesses. */
  suggestions: string[];
}

interface Stored {
  id: string;
  createdAt: string;
}

export type TraineeMessage = Stored & { role: 'user'; text: string };
export type ReplyMessage = Stored & CoachReply & { role: 'coach' };
export type CoachMessage = TraineeMessage | ReplyMessage;

/** The body of POST /coach/messages. With `text` alone, the reply comes from synced records. */
export interface CoachRequest {
  text: string;
  /** A UUID. Sending it again returns the first reply, and uses up no message. */
  id?: string;
  today?: Day;
  /** Minutes ahead of UTC, so that the daily limit resets at the trainee's midnight. */
  utcOffsetMinutes?: number;
  /** The profile, the last 14 days and whatever is unsent. They count over the synced copies. */
  records?: SyncRecord[];
}

export interface CoachAllowance {
  left: number;
  /** Null until the day's first message. */
  resetsAt: string | null;
}

/** The answer to POST /coach/messages. */
export interface CoachExchange {
  message: TraineeMessage;
  reply: ReplyMessage;
  allowance: CoachAllowance;
}

/** The answer to GET /coach/messages?before= */
export interface CoachPage {
  /** Newest first. */
  messages: CoachMessage[];
  /** The `before` of the next, older page, or null at the start of the conversation. */
  older: number | null;
  allowance: CoachAllowance;
}
