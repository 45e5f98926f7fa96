import type { Offset } from '@plimsoll/training';

/** Where a runner is after covering a distance. */
export type Course = (metres: number) => Offset;

/** Straight lines through the corners and back to the first, lap after lap. */
function lapsOf(corners: readonly Offset[]): Course {
  let lap = 0;
  const sides = corners.map((from, i) => {
    const to = corners[(i + 1) % corners.length] ?? from;
    const start = lap;
    lap += Math.hypot(to.x - from.x, to.y - from.y);
    return { from, to, start, end: lap };
  });
  return (metres) => {
    const along = metres % lap;
    const side = sides.find(({ end }) => along < end);
    if (!side) throw new Error('A course needs two corners that differ');
    const { from, to, start, end } = side;
    const share = (along - start) / (end - start);
    return { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
  };
}

/** North first, then east. */
export function block(northM: number, eastM: number): Course {
  return lapsOf([
    { x: 0, y: 0 },
    { x: 0, y: northM },
    { x: eastM, y: northM },
    { x: eastM, y: 0 },
  ]);
}

function curve(corners: number, cornerAt: (angle: number) => Offset): Course {
  const angles = Array.from({ length: corners }, (_, i) => (2 * Math.PI * (i + 0.5)) / corners);
  return lapsOf(angles.map(cornerAt));
}

export const straightRoad: Course = (metres) => ({ x: 0, y: metres });

const TRACK_RADIUS_M = 36.8;
const TRACK_STRAIGHT_M = 84.39;

/** Lane one of a 400 m track. */
export const athleticsTrack = curve(120, (angle) => ({
  x: TRACK_RADIUS_M * Math.cos(angle) + (Math.sign(Math.cos(angle)) * TRACK_STRAIGHT_M) / 2,
  y: TRACK_RADIUS_M * Math.sin(angle),
}));

/** A winding lap of about 3 km. Each seed gives another shape. */
export function parkLoop(seed: number): Course {
  return curve(400, (angle) => {
    const wave = (bends: number) => Math.sin(bends * (angle + seed * bends));
    const radius = 380 + 110 * wave(2) + 60 * wave(3) + 25 * wave(7) + 8 * wave(19);
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
}
