import type { SyncRecord } from '../model/records';

/** The most that one sync request or reply carries. */
export const SYNC_PAGE_BYTES = 256 * 1024;

export interface PushRequest {
  mark: string | null;
  records: SyncRecord[];
}

export interface PushReply {
  mark: string | null;
  rejected: { kind: string; id: string; reason: string }[];
}

export interface PullReply {
  mark: string | null;
  records: SyncRecord[];
  cursor: number;
  more: boolean;
}
