import type { Units } from '@plimsoll/training';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  apiUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  watchOnline(listener: (online: boolean) => void): Unsubscribe;
}

export interface Device {
  localeUnits(): Units;
  inForeground(): boolean;
  watchForeground(listener: (inForeground: boolean) => void): Unsubscribe;
  /** Android's. A listener that returns true keeps the press from the navigator. */
  watchBackButton(listener: () => boolean): Unsubscribe;
  /** Keeps the screen on until the result is called. */
  keepAwake(): Unsubscribe;
  vibrate(kind: 'tap' | 'success' | 'alert'): void;
  openSettings(): void;
  openPage(url: string): void;
  shareText(text: string): void;
}
