import type { Vector3 } from 'three';

import type { Arm } from '../rig/arms';
import { betweenHands, type Body } from '../rig/body';
import { along, atZ, RIGHT, squareTo } from '../rig/space';
import { ball, eitherSide, handle, rod, roller, type Gear } from './shapes';

const BAR_RADIUS = 1.5;

export const plate = (centre: Vector3, radius: number): Gear => [
  roller(centre, [5, radius], 'weight'),
  roller(centre, [5.4, radius - 3], 'plate'),
  roller(centre, [9, 4], 'steel'),
];

/** A steel bar to hold. It lies across the body unless it has another axis. */
export const bar = (centre: Vector3, length: number, axis = RIGHT) =>
  handle(roller(centre, [length, BAR_RADIUS], 'steel', axis));

const loadedBar = (centre: Vector3, shaft: number, plateRadius: number): Gear => [
  bar(centre, shaft),
  eitherSide(atZ(centre, shaft / 2 + 4), (hub) => plate(hub, plateRadius)),
  eitherSide(atZ(centre, shaft / 2 + 12), (sleeve) => roller(sleeve, [22, 2.4], 'steel')),
];

export const heavyBarbell = (body: Body) => loadedBar(betweenHands(body), 128, 22.5);
export const lightBarbell = (body: Body) => loadedBar(betweenHands(body), 128, 17);
export const shortBarbell = (body: Body) => loadedBar(betweenHands(body), 92, 12);

export const dumbbell = (centre: Vector3, axis: Vector3): Gear => [
  bar(centre, 28.6, axis),
  [10.5, -10.5].map((end) => roller(along(centre, axis, end), [7, 6.2], 'weight', axis)),
];

export const dumbbellIn = ({ end, thumb }: Arm) => dumbbell(end, thumb);
export const dumbbells = ({ arms }: Body) => arms.map(dumbbellIn);

export const HALF_KETTLEBELL_HANDLE = 8.5;

/** `top` is the middle of the handle, and `hangs` the way from there to the bell. */
export function kettlebell(top: Vector3, hangs: Vector3, axis = RIGHT): Gear {
  const down = squareTo(hangs, axis);
  const bell = along(top, down, 17);
  const horns = [1, -1].map((side) => {
    const corner = along(top, axis, side * HALF_KETTLEBELL_HANDLE);
    const root = along(bell, axis, side * 6);
    return [ball(corner, 1.9, 'weight'), handle(rod(corner, root, 1.9, 'weight'))];
  });
  const grip = roller(top, [2 * HALF_KETTLEBELL_HANDLE, 1.8], 'weight', axis);
  return [handle(grip), horns, ball(bell, 10.5, 'weight')];
}

/** For presses: the bell rests on the back of the forearm. */
export const rackedKettlebell = ({ end, fingers, palm, thumb }: Arm) =>
  kettlebell(end, along(fingers, palm, 0.85).negate(), thumb);
