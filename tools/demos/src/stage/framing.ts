import type { Vector3 } from 'three';

import { outlineOf } from '../figure/outline';
import { cornersOf } from '../gear/corners';
import type { Demo, Moment } from '../rig/demo';
import { shift } from '../rig/space';

const WITHIN_REACH = 66;
const BELOW_HIPS = 12;

/** How far a walking figure has come. The scene is moved back by this much to keep it in view. */
export const travelled = ({ rhythm }: Demo, { body }: Moment) =>
  rhythm === 'walk' ? body.trunk.at(0).x : 0;

const movedBack = (points: Vector3[], distance: number) =>
  points.map((point) => shift(point, -distance, 0));

export function wholeScene(demo: Demo, moment: Moment) {
  const points = [...outlineOf(moment.body), ...moment.gear.flatMap(cornersOf)];
  return movedBack(points, travelled(demo, moment));
}

/** What a close-up must hold: the figure and the gear near its hands. */
export function essentials(demo: Demo, moment: Moment) {
  const { body, gear } = moment;
  const isHeld = (corner: Vector3) =>
    body.arms.some(({ end }) => end.distanceTo(corner) < WITHIN_REACH);
  const points = [...outlineOf(body), ...gear.flatMap(cornersOf).filter(isHeld)];
  const lowest = demo.hipsUp ? body.trunk.at(0).y - BELOW_HIPS : -Infinity;
  return movedBack(
    points.filter(({ y }) => y > lowest),
    travelled(demo, moment),
  );
}
