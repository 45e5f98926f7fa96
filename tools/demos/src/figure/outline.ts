import type { Vector3 } from 'three';

import { cornersOf } from '../gear/corners';
import type { Body } from '../rig/body';
import { pointIn } from '../rig/frame';
import { sharesIn, v } from '../rig/space';
import { detailsOf } from './details';
import { partsOf, type Part } from './parts';
import { surfaceOf } from './surface';

const ROWS = sharesIn(12);
const COLUMNS = sharesIn(8).slice(1);

function skinPoints({ name, frameAt }: Part) {
  const surface = surfaceOf(name);
  const spots = ROWS.flatMap((row) => COLUMNS.map((column) => surface(column, row)));
  return spots.map(({ along, point }) => pointIn(frameAt(along), v(point.x, 0, point.z)));
}

/** Enough points on the skin to tell how much room the figure takes. */
export const outlineOf = (body: Body): Vector3[] => [
  ...partsOf(body).flatMap(skinPoints),
  ...detailsOf(body).flatMap(cornersOf),
];
