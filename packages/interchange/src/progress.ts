/**
 * Called with 0 to 1 after each slice of work, and awaited: resolve it from a timer and the screen
 * gets its turn. Throwing from it ends the work.
 */
export type OnProgress = (fraction: number) => void | Promise<void>;

/** How much is done between two calls. */
export const SLICE_CHARS = 64 * 1024;
export const SLICE_SESSIONS = 40;
