import type { Muscle } from '@plimsoll/training';
import { DataTexture, LinearFilter, Mesh, MeshPhongMaterial, SRGBColorSpace } from 'three';
import { ParametricGeometry } from 'three/addons/geometries/ParametricGeometry.js';

import { colourAt } from '../figure/paint';
import { partsOf, type Part } from '../figure/parts';
import type { PartName } from '../figure/profiles';
import { surfaceOf } from '../figure/surface';
import { remembered } from '../remembered';
import type { Body } from '../rig/body';
import { directionIn, pointIn } from '../rig/frame';
import { LEFT_SIDE } from '../rig/skeleton';
import { normalTo, v } from '../rig/space';

const facetsOf = (part: PartName) => (part === 'trunk' ? 64 : 32);
const TEXELS_PER_FACET = 6;

const straightGeometry = remembered((part: PartName) => {
  const surface = surfaceOf(part);
  const facets = facetsOf(part);
  // The very tip of a part has no normal, and would show as a black dot.
  const shortOfTips = (share: number) => 0.001 + 0.998 * share;
  return new ParametricGeometry(
    (x, y, target) => target.copy(surface(x, shortOfTips(y)).point),
    facets,
    facets,
  );
});

const paintedMaterial = remembered((part: PartName, working: readonly Muscle[]) => {
  const surface = surfaceOf(part);
  const size = facetsOf(part) * TEXELS_PER_FACET;
  const texels = new Uint8Array(size * size * 4);
  for (let index = 0; index < size * size; index++) {
    const [column, row] = [index % size, Math.floor(index / size)];
    const { along, around } = surface((column + 0.5) / size, (row + 0.5) / size);
    const { r, g, b } = colourAt(part, along, around, working).convertLinearToSRGB();
    texels.set([r * 255, g * 255, b * 255, 255], index * 4);
  }
  const map = new DataTexture(texels, size, size);
  map.colorSpace = SRGBColorSpace;
  map.magFilter = map.minFilter = LinearFilter;
  map.needsUpdate = true;
  return new MeshPhongMaterial({ map, shininess: 18, specular: '#262626' });
});

/** Carries each oval of the straight part to its own frame, which bends spines and shoes. */
function placedGeometry({ name, frameAt }: Part) {
  const geometry = straightGeometry(name).clone();
  const [positions, normals] = [geometry.getAttribute('position'), geometry.getAttribute('normal')];
  for (let index = 0; index < positions.count; index++) {
    const frame = frameAt(positions.getY(index));
    const point = pointIn(frame, v(positions.getX(index), 0, positions.getZ(index)));
    const normal = directionIn(frame, v(0, 0).fromBufferAttribute(normals, index));
    positions.setXYZ(index, point.x, point.y, point.z);
    normals.setXYZ(index, normal.x, normal.y, normal.z);
  }
  // A left limb is the right one mirrored, which turns its triangles inside out.
  const { forward, up, right } = frameAt(0);
  if (normalTo(forward, up).dot(right) < 0) geometry.index?.array.reverse();
  return geometry;
}

export const figureMeshes = (body: Body, working: readonly Muscle[], leftRests: boolean) =>
  partsOf(body).map((part) => {
    const tinted = leftRests && part.side === LEFT_SIDE ? [] : working;
    return new Mesh(placedGeometry(part), paintedMaterial(part.name, tinted));
  });
