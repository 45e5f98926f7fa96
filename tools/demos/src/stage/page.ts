// The browser's side of the tool: it is bundled and loaded into an empty page.
import type { Muscle } from '@plimsoll/training';
import { Color, Group, Scene, WebGLRenderer } from 'three';

import { detailsOf } from '../figure/details';
import { outlineOf } from '../figure/outline';
import { cornersOf } from '../gear/corners';
import { demoOf } from '../moves';
import type { Moment } from '../rig/demo';
import { BACKDROP } from '../palette';
import { shift } from '../rig/space';
import { cameraOn } from './camera';
import { figureMeshes } from './figureMeshes';
import { shapeMesh } from './shapeMesh';
import { lightsFor, matUnder } from './studio';

export interface Shoot {
  id: string;
  muscles: readonly Muscle[];
  /** The moments to draw, each a share of the way through the movement. One framing holds them all. */
  shares: number[];
  pixels: number;
  /** Frames the figure and lets large equipment run off the edge. */
  closeUp?: boolean;
}

declare global {
  /** Gives one PNG, in base64, for each share. */
  var photograph: (shoot: Shoot) => string[];
}

/** In a close-up, gear this near a hand still has to fit. */
const IN_HAND = 48;

const renderer = new WebGLRenderer();
renderer.shadowMap.enabled = true;

function pointsOf({ body, gear }: Moment, closeUp: boolean) {
  const corners = gear
    .flatMap(cornersOf)
    .filter((corner) => !closeUp || body.arms.some(({ end }) => end.distanceTo(corner) < IN_HAND));
  return [...outlineOf(body), ...corners];
}

globalThis.photograph = ({ id, muscles, shares, pixels, closeUp = false }) => {
  const { at, view, rhythm } = demoOf(id);
  const moments = shares.map(at);
  const travelled = ({ body }: Moment) => (rhythm === 'walk' ? body.trunk.at(0).x : 0);
  const onStage = (moment: Moment, isClose: boolean) =>
    pointsOf(moment, isClose).map((point) => shift(point, -travelled(moment), 0));

  const everything = moments.flatMap((moment) => onStage(moment, false));
  const mat = matUnder(everything);
  const framed = closeUp
    ? moments.flatMap((each) => onStage(each, true))
    : [...everything, ...mat.edge];
  const camera = cameraOn(framed, view);
  const lights = lightsFor(view);
  const scene = new Scene().add(mat.mesh, ...lights);
  scene.background = new Color(BACKDROP);
  renderer.setSize(pixels, pixels);

  const pictures = moments.map((moment) => {
    const shapes = [...moment.gear, ...detailsOf(moment.body)];
    const meshes = [...figureMeshes(moment.body, muscles), ...shapes.map(shapeMesh)];
    for (const mesh of meshes) mesh.castShadow = mesh.receiveShadow = true;
    const subject = new Group().add(...meshes).translateX(-travelled(moment));
    renderer.render(scene.add(subject), camera);
    scene.remove(subject);
    for (const mesh of meshes) mesh.geometry.dispose();
    return renderer.domElement.toDataURL().replace('data:image/png;base64,', '');
  });
  for (const light of lights) light.dispose();
  return pictures;
};
