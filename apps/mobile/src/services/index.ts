import type { Billing, MembershipServer } from './billing';
import type { CrashReports } from './crashReports';
import type { DateTimePicker } from './dateTimePicker';
import type { Clock, Device, KeyValueStorage, Network, TokenStore } from './device';
import type { Files } from './files';
import type { LiveActivity, Push } from './lockScreen';
import type { Recovery } from './recovery';
import type { Location, Speech } from './run';
import type { SocialSignIn } from './socialSignIn';

export type * from './billing';
export type * from './crashReports';
export type * from './dateTimePicker';
export type * from './device';
export type * from './files';
export type * from './lockScreen';
export type * from './recovery';
export type * from './run';
export type * from './socialSignIn';

/** All that the app needs of the world outside it. An entry point hands these in. */
export interface Services {
  crashReports: CrashReports;
  clock: Clock;
  newId(): string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: Network;
  device: Device;
  files: Files;
  DateTimePicker: DateTimePicker;
  location: Location;
  speech: Speech;
  liveActivity: LiveActivity;
  push: Push;
  recoverySources: readonly Recovery[];
  socialSignIns: readonly SocialSignIn[];
  createBilling(server: MembershipServer): Billing;
}
