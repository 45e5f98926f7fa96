import type { Muscle } from '@plimsoll/training';
import { Color, MathUtils } from 'three';

import { FIGURE } from '../palette';
import { belliesOn, depthIn } from './muscles';
import type { PartName } from './profiles';

const WAISTBAND = 10;
const SHORTS_HEM = 20;

/** A height that slides from one value to another over a range of angles round the part. */
const edge = (around: number, [start, end]: [number, number], [from, to]: [number, number]) =>
  MathUtils.lerp(from, to, MathUtils.smoothstep(around, start, end));

function trunkColour(along: number, around: number) {
  if (along < WAISTBAND) return FIGURE.shorts;
  const inNeckline = along > edge(around, [0, 60], [51.5, 55.5]);
  const inArmhole = Math.hypot((along - 46) / 7.5, (around - 90) / 32) < 1;
  return inNeckline || inArmhole ? FIGURE.skin : FIGURE.top;
}

function headColour(along: number, around: number) {
  if (along > edge(around, [40, 135], [23.2, 12])) return FIGURE.hair;
  return Math.hypot((along - 18.2) / 0.7, (around - 24) / 11) < 1 ? FIGURE.eye : FIGURE.skin;
}

function restingColour(part: PartName, along: number, around: number) {
  if (part === 'trunk') return trunkColour(along, around);
  if (part === 'head') return headColour(along, around);
  if (part === 'shoe') return around > 118 ? FIGURE.sole : FIGURE.shoe;
  return part === 'thigh' && along < SHORTS_HEM ? FIGURE.shorts : FIGURE.skin;
}

/** The colour of a spot on the figure. Working muscles show through the clothes. */
export function colourAt(
  part: PartName,
  along: number,
  around: number,
  working: readonly Muscle[],
) {
  const bellies = belliesOn(part).filter(({ muscle }) => working.includes(muscle));
  const depth = Math.max(0, ...bellies.map((belly) => depthIn(belly, along, around)));
  if (depth === 0) return new Color(restingColour(part, along, around));
  return new Color(FIGURE.workingEdge).lerp(new Color(FIGURE.working), Math.min(1, depth * 2.5));
}
