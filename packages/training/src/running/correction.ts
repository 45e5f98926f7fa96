import type { RunSession } from '../model/session';

/** In seconds a kilometre: world-class running, and a dawdle. */
const BELIEVABLE_PACE = { fastest: 150, slowest: 1200 };

export interface RunSize {
  distanceKm: number;
  durationSec: number;
}

/** False for what is more likely a slip of the thumb, such as 52 km for 5.2. */
export function isBelievable({ distanceKm, durationSec }: RunSize): boolean {
  const pace = durationSec / distanceKm;
  return pace >= BELIEVABLE_PACE.fastest && pace <= BELIEVABLE_PACE.slowest;
}

/**
 * The run with a typed distance and time. Its route stays. Its splits and best efforts go, since
 * they were measured for other totals. Where nothing differs, it is the same object.
 */
export function correctRun(session: RunSession, { distanceKm, durationSec }: RunSize): RunSession {
  const { measured, gapSec, autoPausedSec, awaitsDistance, ...run } = session.run;
  const isSame = distanceKm === run.distanceKm && durationSec === session.durationSec;
  if (isSame && !awaitsDistance) return session;
  const endedAt = Math.max(session.endedAt, session.startedAt + durationSec * 1000);
  return { ...session, durationSec, endedAt, run: { ...run, distanceKm } };
}
