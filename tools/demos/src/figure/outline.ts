import type { Vector3 } from 'three';

import { cornersOf } from '../gear/corners';
import { remembered } from '../remembered';
import type { Body } from '../rig/body';
import { pointIn } from '../rig/frame';
import { sharesIn } from '../rig/space';
import { detailsOf } from './details';
import { partsOf, type Part } from './parts';
import type { PartName } from './profiles';
import { surfaceOf } from './surface';

const ringsOf = remembered((part: PartName) => {
  const surface = surfaceOf(part);
  return sharesIn(10).map((row) => ({
    along: surface(0, row).along,
    points: sharesIn(8)
      .slice(1)
      .map((column) => surface(column, row).point.setY(0)),
  }));
});

const skinPoints = ({ name, frameAt }: Part) =>
  ringsOf(name).flatMap(({ along, points }) => {
    const frame = frameAt(along);
    return points.map((point) => pointIn(frame, point));
  });

/** Enough points on the skin to tell how much room the figure takes. */
export const outlineOf = (body: Body): Vector3[] => [
  ...partsOf(body).flatMap(skinPoints),
  ...detailsOf(body).flatMap(cornersOf),
];
