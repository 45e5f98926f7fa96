import type { DistanceUnit } from '../model/vocabulary';
import { fromKm } from '../units/measures';
import { sum } from '../units/numbers';
import { offsetFrom, type Offset, type Position } from './geo';

const MAX_MARKERS = 12;
const MARKER_SPACINGS = [1, 2, 5, 10, 20, 50];
/** A few paces are drawn small, not blown up to fill the canvas. */
const MIN_SPAN_M = 100;

export interface RouteCanvas {
  width: number;
  height: number;
  padding: number;
}

/** In the canvas's own coordinates, with north up. */
export interface RouteDrawing {
  pieces: Offset[][];
  start: Offset;
  finish: Offset;
  /** `distance` is in whole kilometres or miles. */
  markers: (Offset & { distance: number })[];
}

function extentOf(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_M) };
}

/** One scale for both axes keeps the shape true. */
function fitted(pieces: Offset[][], { width, height, padding }: RouteCanvas): Offset[][] {
  const east = extentOf(pieces.flat().map(({ x }) => x));
  const north = extentOf(pieces.flat().map(({ y }) => y));
  const scale = Math.min((width - 2 * padding) / east.span, (height - 2 * padding) / north.span);
  return pieces.map((piece) =>
    piece.map(({ x, y }) => ({
      x: width / 2 + (x - east.middle) * scale,
      y: height / 2 - (y - north.middle) * scale,
    })),
  );
}

/** A stored route is a little shorter than its run, so markers go by their share of the whole. */
function markersAlong(pieces: Offset[][], runDistance: number): RouteDrawing['markers'] {
  const lines = pieces.flatMap((piece) =>
    piece.map((to, i) => {
      const from = piece[i - 1] ?? to;
      return { from, to, length: Math.hypot(to.x - from.x, to.y - from.y) };
    }),
  );
  const distancePerPixel = runDistance / sum(lines.map(({ length }) => length));
  const spacing = MARKER_SPACINGS.find((each) => runDistance / each <= MAX_MARKERS) ?? Infinity;

  const markers = [];
  let distance = spacing;
  let covered = 0;
  for (const { from, to, length } of lines) {
    const reached = covered + length * distancePerPixel;
    for (; distance <= reached && distance < runDistance; distance += spacing) {
      const share = (distance - covered) / (reached - covered);
      const [x, y] = [from.x + share * (to.x - from.x), from.y + share * (to.y - from.y)];
      markers.push({ x, y, distance });
    }
    covered = reached;
  }
  return markers;
}

/** Null where the route has no points. */
export function drawRoute(
  run: { stretches: readonly (readonly Position[])[]; distanceKm: number },
  canvas: RouteCanvas,
  unit: DistanceUnit,
): RouteDrawing | null {
  const [origin] = run.stretches.flat();
  if (!origin) return null;
  const ground = run.stretches.map((stretch) => stretch.map((each) => offsetFrom(origin, each)));
  const pieces = fitted(ground, canvas);
  const [start, finish] = [pieces.flat().at(0), pieces.flat().at(-1)];
  if (!start || !finish) return null;
  return { pieces, start, finish, markers: markersAlong(pieces, fromKm(run.distanceKm, unit)) };
}
