import {
  CatmullRomCurve3,
  LatheGeometry,
  Matrix4,
  Mesh,
  MeshPhongMaterial,
  SphereGeometry,
  TubeGeometry,
  Vector2,
  type BufferGeometry,
  type Vector3,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

import { frameOf } from '../gear/corners';
import type { Cord, Rod, Shape, Slab } from '../gear/shapes';
import { FINISHES } from '../palette';

const MATERIALS = new Map(
  Object.entries(FINISHES).map(([finish, color]) => [
    finish,
    new MeshPhongMaterial({ color, shininess: 24, specular: '#262626' }),
  ]),
);

const sidesFor = (radius: number) => Math.ceil(8 + 2 * radius);

function sphere({ x, y, z }: Vector3, radius: number) {
  const sides = sidesFor(radius);
  return new SphereGeometry(radius, sides, sides / 2).translate(x, y, z);
}

function bevelledRod({ from, to, radius }: Rod) {
  const half = from.distanceTo(to) / 2;
  const bevel = Math.min(1, radius / 4, half / 2);
  // The second point on each face keeps its shading flat up to the bevel.
  const top = [
    new Vector2(radius, half - 1.1 * bevel),
    new Vector2(radius, half - bevel),
    new Vector2(radius - bevel, half),
    new Vector2(radius - 1.1 * bevel, half),
    new Vector2(0, half),
  ];
  const bottom = top.map(({ x, y }) => new Vector2(x, -y)).reverse();
  return new LatheGeometry([...bottom, ...top], sidesFor(radius));
}

function roundedSlab({ from, to, width, thickness, finish }: Slab) {
  const isSoft = finish === 'pad' || finish === 'skin' || finish === 'cloth';
  const rounding = isSoft ? Math.min(width, thickness) * 0.42 : 0.8;
  return new RoundedBoxGeometry(thickness, from.distanceTo(to), width, 2, rounding);
}

function cappedCord({ points, radius }: Cord) {
  const path = new CatmullRomCurve3(points);
  const caps = [0, 1].map((end) => sphere(path.getPoint(end), radius));
  return mergeGeometries([new TubeGeometry(path, 4 * (points.length - 1), radius, 8), ...caps]);
}

function geometryOf(shape: Shape): BufferGeometry {
  if (shape.kind === 'ball') return sphere(shape.centre, shape.radius);
  if (shape.kind === 'cord') return cappedCord(shape);
  const { origin, forward, up, right } = frameOf(shape);
  const placing = new Matrix4().makeBasis(forward, up, right).setPosition(origin);
  return (shape.kind === 'rod' ? bevelledRod(shape) : roundedSlab(shape)).applyMatrix4(placing);
}

export const shapeMesh = (shape: Shape) => new Mesh(geometryOf(shape), MATERIALS.get(shape.finish));
