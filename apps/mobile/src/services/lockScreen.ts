export type LockScreenServices = object;
