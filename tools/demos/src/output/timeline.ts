import type { Rhythm } from '../rig/demo';
import { cos, sharesIn } from '../rig/space';

interface Beat {
  share: number;
  milliseconds: number;
}

/** Every loop has twice this many frames, which is what the size limit allows. */
const STEPS = 16;

/** Mostly a sine's ease: a full one would spend frames on movement too small to see. */
const eased = (share: number) => 0.25 * share + (0.75 * (1 - cos(180 * share))) / 2;

const stroke = (steps: number) => sharesIn(steps).map(eased);

function thereAndBack(shares: number[], pace: number, pauses: Record<number, number>): Beat[] {
  const back = shares.slice(1, -1).reverse();
  return [...shares, ...back].map((share) => ({ share, milliseconds: pauses[share] ?? pace }));
}

const firstHalf = stroke(STEPS / 2).map((share) => share / 2);
const twoStrokes = [...firstHalf, ...firstHalf.slice(1).map((share) => 0.5 + share)];

export const TIMELINES: Record<Rhythm, Beat[]> = {
  rep: thereAndBack(stroke(STEPS), 60, { 0: 400, 1: 250 }),
  quickRep: thereAndBack(stroke(STEPS), 40, {}),
  hold: thereAndBack(stroke(STEPS), 50, { 0: 400, 1: 3000 }),
  sides: thereAndBack(twoStrokes, 80, { 0: 400, 0.5: 200, 1: 400 }),
  walk: sharesIn(2 * STEPS)
    .slice(0, -1)
    .map((share) => ({ share, milliseconds: 40 })),
};
