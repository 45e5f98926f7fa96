import type { Fix } from '@plimsoll/training';

import type { Unsubscribe } from './device';

/** Only `granted` can measure a run. `off` is the phone's own location switch. */
export type LocationAccess = 'granted' | 'unasked' | 'denied' | 'approximate' | 'off';

export interface Location {
  checkAccess(): Promise<LocationAccess>;
  /** Shows the system's prompt, where the system still will. */
  requestAccess(): Promise<void>;
  /** Fixes for a screen, which wake the receiver before a run starts. */
  watch(listener: (fix: Fix) => void): Unsubscribe;
  /** Call it once, as the app starts. The system keeps the app awake until `receive` settles. */
  onFixes(receive: (fixes: Fix[]) => Promise<void>): void;
  /** Sends fixes to `onFixes`, also while the phone is locked. It fails in the background. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}

export interface Speech {
  /** Waits its turn behind anything still being said. */
  say(text: string): void;
}
