import simplify from 'simplify-js';

import { MAX_ROUTE_POINTS, type RoutePoint } from '../model/runLog';
import { sum } from '../units/numbers';
import { offsetFrom } from './geo';

const FINEST_TOLERANCE_M = 2;
const COARSER = 1.5;
/** Not counting the two ends of each stretch. More would not show on a phone. */
const MAX_BENDS = 500;
const MAX_STRETCHES = (MAX_ROUTE_POINTS - MAX_BENDS) / 2;

function simplifyStretch(stretch: readonly RoutePoint[], toleranceM: number): RoutePoint[] {
  const [origin] = stretch;
  if (!origin) return [];
  const byOffset = new Map(stretch.map((point) => [offsetFrom(origin, point), point]));
  return simplify([...byOffset.keys()], toleranceM, true)
    .flatMap((offset) => byOffset.get(offset) ?? [])
    .map(({ lat, lng, t }) => ({ lat, lng, t }));
}

/** The same shape in few enough points to store and sync. */
export function simplifyRoute(stretches: readonly (readonly RoutePoint[])[]): RoutePoint[][] {
  const drawn = stretches.slice(0, MAX_STRETCHES);
  for (let toleranceM = FINEST_TOLERANCE_M; ; toleranceM *= COARSER) {
    const route = drawn.map((stretch) => simplifyStretch(stretch, toleranceM));
    if (sum(route.map(({ length }) => length - 2)) <= MAX_BENDS) return route;
  }
}
