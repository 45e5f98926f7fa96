import type { AccountServices } from './account';
import type { Billing, MembershipServer } from './billing';
import type { DateTimePicker } from './dateTimePicker';
import type { Clock, Device, KeyValueStorage, Network, TokenStore } from './device';
import type { Files } from './files';
import type { LockScreenServices } from './lockScreen';
import type { RunServices } from './run';
import type { SocialSignIn } from './socialSignIn';

export type * from './account';
export type * from './billing';
export type * from './dateTimePicker';
export type * from './device';
export type * from './files';
export type * from './lockScreen';
export type * from './run';
export type * from './socialSignIn';

/** All that the app needs of the world outside it. An entry point hands these in. */
export interface Services extends AccountServices, LockScreenServices, RunServices {
  clock: Clock;
  newId(): string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: Network;
  device: Device;
  files: Files;
  DateTimePicker: DateTimePicker;
  socialSignIns: readonly SocialSignIn[];
  createBilling(server: MembershipServer): Billing;
}
