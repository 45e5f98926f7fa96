import { Box2, Box3, PerspectiveCamera, Vector2, type Vector3 } from 'three';

import type { View } from '../rig/demo';
import { along, cos, sin, v } from '../rig/space';

/** Far enough that near plates don't loom, near enough to show depth. */
const DISTANCE = 800;
const USUAL_TILT = 10;
const MARGIN = 0.035;

/** The direction from the scene to someone who has this view of it. */
export const bearingOf = ({ turn, tilt = USUAL_TILT }: View) =>
  v(sin(turn) * cos(tilt), sin(tilt), cos(turn) * cos(tilt));

/** A camera cropped to the smallest square that holds all the points. */
export function cameraOn(points: Vector3[], view: View) {
  const centre = new Box3().setFromPoints(points).getCenter(v(0, 0));
  const camera = new PerspectiveCamera(30, 1, DISTANCE / 2, DISTANCE * 2);
  camera.position.copy(along(centre, bearingOf(view), DISTANCE));
  camera.lookAt(centre);
  camera.updateMatrixWorld();

  const projected = points.map((point) => point.clone().project(camera));
  const seen = new Box2().setFromPoints(projected.map(({ x, y }) => new Vector2(x, y)));
  const side = Math.max(...seen.getSize(new Vector2())) / (1 - 2 * MARGIN);
  const middle = seen.getCenter(new Vector2());
  // Projected points run from -1 to 1 with y up; the offset is measured from the top left.
  camera.setViewOffset(2, 2, 1 + middle.x - side / 2, 1 - middle.y - side / 2, side, side);
  return camera;
}
