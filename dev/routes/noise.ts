import { positionAt, type Fix, type Offset } from '@plimsoll/training';
import { randomLcg, randomNormal } from 'd3-random';

const DRIFT_MEMORY_MS = 30_000;
const JUMP_M = 80;
const JUMP_EVERY_MS = 600_000;

export function displaced(fix: Fix, offset: Offset): Fix {
  return { ...fix, ...positionAt(fix, offset) };
}

/** GPS error wanders: each fix keeps most of the error of the one before. */
export function withDrift(fixes: readonly Fix[], seed: number, metresPerAxis = 4): Fix[] {
  const draw = randomNormal.source(randomLcg(seed))(0, metresPerAxis);
  let error = { x: 0, y: 0 };
  return fixes.map((fix, i) => {
    const kept = Math.exp(((fixes[i - 1]?.t ?? -Infinity) - fix.t) / DRIFT_MEMORY_MS);
    const fresh = Math.sqrt(1 - kept ** 2);
    error = { x: kept * error.x + fresh * draw(), y: kept * error.y + fresh * draw() };
    return displaced(fix, error);
  });
}

/** Throws one fix 80 m off every 10 minutes, as a reflection from a building does. */
export function withJumps(fixes: readonly Fix[], seed: number): Fix[] {
  const random = randomLcg(seed);
  let due = (fixes[0]?.t ?? 0) + JUMP_EVERY_MS;
  return fixes.map((fix) => {
    if (fix.t < due) return fix;
    due = fix.t + JUMP_EVERY_MS;
    const angle = 2 * Math.PI * random();
    return displaced(fix, { x: JUMP_M * Math.cos(angle), y: JUMP_M * Math.sin(angle) });
  });
}

/** An error with no memory, as from a receiver that does no smoothing of its own. */
export function withScatter(fixes: readonly Fix[], seed: number, metresPerAxis: number): Fix[] {
  const draw = randomNormal.source(randomLcg(seed))(0, metresPerAxis);
  return fixes.map((fix) => displaced(fix, { x: draw(), y: draw() }));
}
