import {
  Box3,
  DirectionalLight,
  HemisphereLight,
  Mesh,
  MeshLambertMaterial,
  Shape,
  ShapeGeometry,
  type Vector3,
} from 'three';

import { MAT } from '../palette';
import type { View } from '../rig/demo';
import { v } from '../rig/space';
import { bearingOf } from './camera';

const LIGHT_DISTANCE = 500;
const SHADOW_REACH = 190;

function lightFrom(view: View, colour: string, strength: number) {
  const light = new DirectionalLight(colour, strength);
  light.position.copy(bearingOf(view).setLength(LIGHT_DISTANCE));
  return light;
}

/** Key, fill and rim lights that turn with the camera, so that every demo is lit alike. */
export function lightsFor({ turn }: View) {
  const key = lightFrom({ turn: turn + 32, tilt: 62 }, '#FFFFFF', 1.75);
  key.castShadow = true;
  key.shadow.mapSize.set(1024, 1024);
  key.shadow.normalBias = 1.2;
  key.shadow.radius = 2.5;
  const { camera } = key.shadow;
  camera.left = camera.bottom = -SHADOW_REACH;
  camera.right = camera.top = SHADOW_REACH;
  camera.far = 2 * LIGHT_DISTANCE;
  return [
    key,
    lightFrom({ turn: turn + 28, tilt: 8 }, '#FFFFFF', 1),
    lightFrom({ turn: turn - 130, tilt: 20 }, '#BFD6FF', 1.2),
    new HemisphereLight('#DCE6F5', '#55627C', 1.05),
  ];
}

const NEAR_FLOOR = 30;
const MAT_BORDER = 12;
const MAT_CORNER = 34;

/** A mat with round corners under everything that comes near the floor. */
export function matUnder(points: Vector3[]) {
  const footprint = new Box3().setFromPoints(points.filter(({ y }) => y < NEAR_FLOOR));
  const size = footprint.expandByScalar(MAT_BORDER).getSize(v(0, 0));
  const corner = Math.min(MAT_CORNER, size.x / 2, size.z / 2);
  const { min, max } = footprint.expandByScalar(-corner);
  const quarter = Math.PI / 2;
  const edge = new Shape()
    .absarc(max.x, -min.z, corner, 0, quarter)
    .absarc(min.x, -min.z, corner, quarter, 2 * quarter)
    .absarc(min.x, -max.z, corner, 2 * quarter, 3 * quarter)
    .absarc(max.x, -max.z, corner, 3 * quarter, 4 * quarter);
  const geometry = new ShapeGeometry(edge).rotateX(-quarter);
  const mesh = new Mesh(geometry, new MeshLambertMaterial(MAT));
  mesh.receiveShadow = true;
  return { mesh, edge: edge.getPoints().map(({ x, y }) => v(x, 0, -y)) };
}
