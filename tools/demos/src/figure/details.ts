import { cord, shapesOf, slab, type Gear } from '../gear/shapes';
import type { Arm } from '../rig/arms';
import type { Body } from '../rig/body';
import { pointIn, type Frame } from '../rig/frame';
import { cos, sin, v } from '../rig/space';

const FINGER_OFFSETS = [-3, -1, 1, 3];
const FINGER_RADIUS = 1.1;
const THUMB_RADIUS = 1.3;
const FIST_RADIUS = 2.6;

/** In a hand's frame x leaves the palm, y runs to the fingertips and z to the thumb. */
function placesOn({ end, palm, fingers, thumb }: Arm) {
  const frame = { origin: end, forward: palm, up: fingers, right: thumb };
  return (x: number, y: number, z = 0) => pointIn(frame, v(x, y, z));
}

function fist(arm: Arm): Gear {
  const at = placesOn(arm);
  const curled = (z: number) =>
    [-80, -20, 40, 100, 150].map((turn) => at(FIST_RADIUS * sin(turn), FIST_RADIUS * cos(turn), z));
  return [
    slab(arm.wrist, at(-2.4, 2), [8, 3.6], 'skin', arm.thumb),
    FINGER_OFFSETS.map((z) => cord(curled(z), FINGER_RADIUS, 'skin')),
    cord([arm.wrist, at(1.4, -3.4, 3.6), at(3, 0, 4.2)], THUMB_RADIUS, 'skin'),
  ];
}

function openHand(arm: Arm): Gear {
  const at = placesOn(arm);
  const straight = (z: number) => [at(1.2, 8, z), at(1.8, 16.5 - Math.abs(z - 0.6) / 2, z)];
  const cupped = (z: number) => [at(1.2, 8, z), at(2.8, 12.4, z), at(7.4, 14.4, z)];
  const finger = arm.pose.open?.cupped ? cupped : straight;
  return [
    slab(at(0.4, -0.5), at(1.4, 10), [8.2, 3.2], 'skin', arm.thumb),
    FINGER_OFFSETS.map((z) => cord(finger(z), FINGER_RADIUS, 'skin')),
    cord([at(0.8, 1.5, 2), at(1.4, 5, 5.2), at(1.7, 8.6, 6.6)], THUMB_RADIUS, 'skin'),
  ];
}

function face(head: Frame): Gear {
  const at = (x: number, y: number, z = 0) => pointIn(head, v(x, y, z));
  const nose = cord([at(9, 18), at(10.3, 14.4)], 1.15, 'skin');
  const ears = [7, -7].map((z) => cord([at(-0.4, 17.2, z), at(0.3, 15, z * 0.95)], 1.35, 'skin'));
  return [nose, ears];
}

/** The hands, nose and ears: too small to need a profile of their own. */
export const detailsOf = ({ arms, trunk }: Body) =>
  shapesOf([face(trunk.head), arms.map((arm) => (arm.pose.open ? openHand(arm) : fist(arm)))]);
