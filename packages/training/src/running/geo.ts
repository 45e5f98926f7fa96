export interface Position {
  lat: number;
  lng: number;
}

/** Metres east and north of an origin. */
export interface Offset {
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_M = 6_371_008.8;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export const METRES_PER_KM = 1000;

/** Into −180 to 180, so that a run can cross the date line. */
function wrapped(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

function metresPerDegreeEast(fromLat: number, toLat: number): number {
  return METRES_PER_DEGREE * Math.cos(((fromLat + toLat) / 2) * RADIANS_PER_DEGREE);
}

/** Takes the ground as flat, which it is over the length of a run. */
export function offsetFrom(origin: Position, position: Position): Offset {
  return {
    x: wrapped(position.lng - origin.lng) * metresPerDegreeEast(origin.lat, position.lat),
    y: (position.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function positionAt(origin: Position, { x, y }: Offset): Position {
  const lat = origin.lat + y / METRES_PER_DEGREE;
  return { lat, lng: wrapped(origin.lng + x / metresPerDegreeEast(origin.lat, lat)) };
}

export function metresBetween(from: Position, to: Position): number {
  const { x, y } = offsetFrom(from, to);
  return Math.sqrt(x * x + y * y);
}
