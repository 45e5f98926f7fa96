export interface CrashReports {
  /** For an error that the app caught. One that nothing catches reports itself. */
  report(error: unknown): void;
}
