import type { Muscle } from '@plimsoll/training';

import type { PartName } from './profiles';

type Span = readonly [middle: number, half: number];

/** An oval on the skin. Around a part, 0 is its front, 90 its outer side and 180 its back. */
interface Belly {
  muscle: Muscle;
  along: Span;
  around: Span;
  /** Centimetres that it stands proud. */
  bulge: number;
}

const BELLIES: Partial<Record<PartName, readonly Belly[]>> = {
  trunk: [
    { muscle: 'chest', along: [40, 5.5], around: [32, 34], bulge: 0.6 },
    { muscle: 'chest', along: [45, 5.2], around: [36, 38], bulge: 0.5 },
    { muscle: 'abs', along: [29.5, 3.6], around: [13, 13], bulge: 0.35 },
    { muscle: 'abs', along: [22.8, 3.6], around: [13.5, 13.5], bulge: 0.35 },
    { muscle: 'abs', along: [14.5, 5.2], around: [12.5, 12.5], bulge: 0.35 },
    { muscle: 'obliques', along: [20, 10.5], around: [66, 34], bulge: 0.3 },
    { muscle: 'lats', along: [31, 13], around: [128, 36], bulge: 0.8 },
    { muscle: 'upperBack', along: [46, 10], around: [163, 17], bulge: 0.6 },
    { muscle: 'upperBack', along: [46.5, 5.5], around: [134, 18], bulge: 0.4 },
    { muscle: 'upperBack', along: [54, 2.6], around: [120, 58], bulge: 0.2 },
    { muscle: 'lowerBack', along: [20, 12], around: [166, 13.5], bulge: 0.6 },
    { muscle: 'glutes', along: [-1.5, 12], around: [132, 48], bulge: 1 },
  ],
  thigh: [
    { muscle: 'glutes', along: [-4, 13], around: [150, 85], bulge: 0.3 },
    { muscle: 'quads', along: [21, 17], around: [0, 32], bulge: 0.6 },
    { muscle: 'quads', along: [23, 15.5], around: [60, 33], bulge: 0.6 },
    { muscle: 'quads', along: [31, 9.5], around: [-52, 27], bulge: 0.7 },
    { muscle: 'hamstrings', along: [24, 15.5], around: [140, 42], bulge: 0.5 },
    { muscle: 'hamstrings', along: [24, 15.5], around: [-144, 38], bulge: 0.5 },
  ],
  shin: [
    { muscle: 'calves', along: [14, 12], around: [132, 52], bulge: 0.5 },
    { muscle: 'calves', along: [15, 12.5], around: [-132, 52], bulge: 0.6 },
  ],
  upperArm: [
    { muscle: 'shoulders', along: [0, 13], around: [90, 145], bulge: 0.45 },
    { muscle: 'shoulders', along: [-1, 9], around: [-90, 130], bulge: 0.1 },
    { muscle: 'biceps', along: [19, 9], around: [0, 72], bulge: 0.6 },
    { muscle: 'triceps', along: [18, 10], around: [172, 80], bulge: 0.55 },
  ],
  forearm: [
    { muscle: 'forearms', along: [9, 10], around: [55, 85], bulge: 0.25 },
    { muscle: 'forearms', along: [10, 10], around: [-125, 85], bulge: 0.2 },
  ],
};

export const belliesOn = (part: PartName) => BELLIES[part] ?? [];

/** How deep inside the belly a spot lies: 1 at its middle, 0 at its edge and beyond. */
export function depthIn(belly: Belly, along: number, around: number) {
  const lengthwise = (along - belly.along[0]) / belly.along[1];
  const crosswise = (((around - belly.around[0] + 540) % 360) - 180) / belly.around[1];
  return Math.max(0, 1 - Math.abs(lengthwise) ** 2.5 - Math.abs(crosswise) ** 2.5);
}
