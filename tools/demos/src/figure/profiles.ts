import { CubicInterpolant } from 'three';

/** One oval of a part: how far along it, its half depth and half width, and its forward offset. */
type Section = readonly [along: number, depth: number, width: number, forward: number];

// prettier-ignore
const PROFILES = {
  trunk: [
    [-10.5, 0, 0, -1], [-9.6, 5, 8, -1.5], [-6, 9.2, 14, -1.8], [0, 10.8, 16, -1.6],
    [7, 10.4, 15.4, -0.8], [14, 9.3, 13.9, 0.5], [21, 9.2, 13.4, 1], [29, 10.3, 14.8, 1],
    [37, 11.3, 16.4, 1.1], [44, 10.6, 17.2, 0.4], [49.5, 8.4, 17.4, -0.7], [53, 6.4, 13, -1.3],
    [56, 4.8, 6.8, -1.5], [58, 0, 0, -1.4],
  ],
  neck: [[-5, 0, 0, -1], [-3, 5.2, 5.6, -1], [2, 5.3, 5.4, -0.7], [7, 5.1, 5.1, -0.2], [14, 5.2, 5.2, 0]],
  head: [
    [5.4, 0, 0, 6.4], [6, 2.4, 2.6, 6], [8, 5.2, 4.9, 3.9], [11, 7.6, 6.3, 1.8], [15, 9, 7.2, 0.6],
    [19.5, 9.9, 7.7, 0.1], [23.5, 9.3, 7.4, 0.2], [26.4, 7, 5.7, 0.3], [28, 3.6, 3, 0.3],
    [28.4, 0, 0, 0.3],
  ],
  thigh: [
    [-8.2, 0, 0, 0], [-7.2, 4.2, 3.4, 0], [-4, 7.6, 6.3, 0], [2, 9.1, 7.8, 0], [11, 9.1, 8.2, 0.4],
    [22, 8, 7.3, 0.7], [32, 6.3, 5.9, 0.5], [39, 5.3, 5.1, 0.1], [43, 5.2, 5, 0],
    [46, 4.2, 4, 0], [47.7, 2.2, 2.1, 0], [48.2, 0, 0, 0],
  ],
  shin: [
    [-5, 0, 0, 0], [-4.5, 2.2, 2.1, 0], [-2.8, 4.2, 4, 0], [0, 5.1, 4.9, 0], [5, 4.9, 4.8, -0.4],
    [13, 5.8, 5.3, -1.2], [22, 4.8, 4.4, -0.8], [31, 3.4, 3.1, -0.1], [38, 3.1, 2.8, 0],
    [43, 3.4, 3.1, 0], [46, 0, 0, 0],
  ],
  upperArm: [
    [-5.9, 0, 0, 0], [-5.3, 2.6, 2.5, 0], [-3.2, 4.9, 4.7, 0], [1, 5.9, 5.6, 0], [6, 5.5, 5.2, 0],
    [12, 5, 4.5, 0], [19, 4.9, 4.2, 0], [26, 3.9, 3.7, 0], [30, 3.7, 3.6, 0], [32.2, 3, 2.9, 0],
    [33.3, 1.6, 1.5, 0], [33.7, 0, 0, 0],
  ],
  forearm: [
    [-3.6, 0, 0, 0], [-3.2, 1.6, 1.6, 0], [-2, 3, 3, 0], [1, 3.7, 3.7, 0], [7, 4.2, 4, 0],
    [15, 3.3, 3.1, 0], [22, 2.5, 2.5, 0], [25.5, 2.5, 2.5, 0], [27.5, 0, 0, 0],
  ],
  // A shoe runs from heel to toe, measured from under the ankle. Its "forward" is up from the sole.
  shoe: [
    [-6.8, 0, 0, 3.6], [-6.3, 3.2, 2.4, 3.6], [-4, 4.7, 3.8, 4.7], [0, 4.8, 4.1, 4.8],
    [4, 4.7, 4.3, 4.7], [8.5, 3.6, 4.7, 3.6], [13, 2.7, 5, 2.7], [17, 2.2, 4.2, 2.3],
    [19.6, 1.5, 2.4, 2.1], [20.3, 0, 0, 2],
  ],
} satisfies Record<string, readonly Section[]>;

export type PartName = keyof typeof PROFILES;

/** Gives the part's oval at any share of the way through its table. */
export function profileOf(part: PartName) {
  const sections: readonly Section[] = PROFILES[part];
  const shares = sections.map((_, index) => index / (sections.length - 1));
  const curve = new CubicInterpolant(
    new Float64Array(shares),
    new Float64Array(sections.flat()),
    4,
  );
  return (share: number) => {
    const [along = 0, depth = 0, width = 0, forward = 0] = curve.evaluate(share);
    return { along, depth, width, forward };
  };
}
