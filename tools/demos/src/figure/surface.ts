import { MathUtils } from 'three';

import { cos, sin, v } from '../rig/space';
import { belliesOn, depthIn } from './muscles';
import { profileOf, type PartName } from './profiles';

/** Below 1, a part's ovals fill out towards rectangles. */
const ROUNDNESS: Partial<Record<PartName, number>> = { trunk: 0.92, shoe: 0.7 };

const SYMMETRIC: readonly PartName[] = ['trunk', 'neck', 'head', 'shoe'];

/** Maps a share of the way round a part and a share of the way along it to a spot on its skin. */
export function surfaceOf(part: PartName) {
  const profile = profileOf(part);
  const fill = (unit: number) => Math.sign(unit) * Math.abs(unit) ** (ROUNDNESS[part] ?? 1);
  return (roundShare: number, alongShare: number) => {
    const { along, depth, width, forward } = profile(alongShare);
    const angle = 180 - 360 * roundShare;
    const around = SYMMETRIC.includes(part) ? Math.abs(angle) : angle;
    const bulges = belliesOn(part).map(
      (belly) => belly.bulge * MathUtils.smoothstep(depthIn(belly, along, around), 0, 0.9),
    );
    // Fades out where the part closes, or its tip would open.
    const bulge = Math.max(0, ...bulges) * Math.min(1, depth / 3);
    const x = forward + (depth + bulge) * fill(cos(angle));
    return { along, around, point: v(x, along, (width + bulge) * fill(sin(angle))) };
  };
}
