// The browser's side of the tool: it is bundled and loaded into an empty page.
import type { Muscle } from '@plimsoll/training';
import { Color, Group, Scene, WebGLRenderer } from 'three';

import { detailsOf } from '../figure/details';
import { demoOf } from '../moves';
import { BACKDROP } from '../palette';
import { cameraOn } from './camera';
import { figureMeshes } from './figureMeshes';
import { essentials, travelled, wholeScene } from './framing';
import { shapeMesh } from './shapeMesh';
import { lightsFor, matUnder } from './studio';

export interface Shoot {
  id: string;
  muscles: readonly Muscle[];
  /** The moments to draw, as shares of the way through the movement. They share one framing. */
  shares: number[];
  pixels: number;
  /** Frames the figure and lets large equipment run off the edge. */
  closeUp?: boolean;
}

declare global {
  /** Gives one PNG, in base64, for each share. */
  var photograph: (shoot: Shoot) => string[];
}

const renderer = new WebGLRenderer();
renderer.shadowMap.enabled = true;

globalThis.photograph = ({ id, muscles, shares, pixels, closeUp = false }) => {
  const demo = demoOf(id);
  const moments = shares.map(demo.at);
  const everything = moments.flatMap((moment) => wholeScene(demo, moment));
  const mat = matUnder(everything);
  const framed = closeUp
    ? moments.flatMap((moment) => essentials(demo, moment))
    : [...everything, ...mat.edge];
  const camera = cameraOn(framed, demo.view);
  const lights = lightsFor(demo.view);
  const scene = new Scene().add(mat.mesh, ...lights);
  scene.background = new Color(BACKDROP);
  renderer.setSize(pixels, pixels);

  const pictures = moments.map((moment) => {
    const shapes = [...moment.gear, ...detailsOf(moment.body)];
    const meshes = [
      ...figureMeshes(moment.body, muscles, demo.leftRests),
      ...shapes.map(shapeMesh),
    ];
    for (const mesh of meshes) mesh.castShadow = mesh.receiveShadow = true;
    const subject = new Group().add(...meshes).translateX(-travelled(demo, moment));
    renderer.render(scene.add(subject), camera);
    scene.remove(subject);
    for (const mesh of meshes) mesh.geometry.dispose();
    return renderer.domElement.toDataURL().replace('data:image/png;base64,', '');
  });
  for (const light of lights) light.dispose();
  return pictures;
};
