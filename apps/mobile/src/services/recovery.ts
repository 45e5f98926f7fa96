import type { RecoverySample, RecoverySource } from '@plimsoll/training';

/** The phone's health store, or a ring's service. */
export interface Recovery {
  source: RecoverySource;
  /** Asks for access. It rejects with an error whose message can be shown to the trainee. */
  connect(): Promise<'granted' | 'denied'>;
  /** Null until the source has something for today. It never shows a prompt. */
  getToday(): Promise<RecoverySample | null | 'denied'>;
}
