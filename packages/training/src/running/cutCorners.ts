import type { Offset } from './geo';

/** Closer fixes see the corner themselves. A longer wait is a lost signal, with no known shape. */
const SPARSE_SEC = { least: 8, most: 30 };
/** In metres a second. Any slower, and a turn may be only drift. */
const SLOW_JOG = 1.5;
/** In radians. Drift alone bends a straight road by up to this. */
const LEAST_TURN = 0.5;
/** Of a step, for each square radian of turn: a curve hides 1/24, a street corner about 1/9. */
const HIDDEN_SHARE = 1 / 12;

/** The ground that a straight line between sparse fixes leaves out where the runner turned. */
export function metresCutOff(before: Offset, after: Offset, seconds: number): number {
  if (seconds < SPARSE_SEC.least || seconds > SPARSE_SEC.most) return 0;
  const speed = Math.min(Math.hypot(before.x, before.y), Math.hypot(after.x, after.y));
  if (speed < SLOW_JOG) return 0;

  const turn = Math.atan2(
    before.x * after.y - before.y * after.x,
    before.x * after.x + before.y * after.y,
  );
  return Math.abs(turn) < LEAST_TURN ? 0 : speed * seconds * turn ** 2 * HIDDEN_SHARE;
}
