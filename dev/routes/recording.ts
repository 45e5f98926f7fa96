import { positionAt, type Fix, type Position } from '@plimsoll/training';

import { straightRoad, type Course } from './courses';

const RICHMOND_PARK: Position = { lat: 51.443, lng: -0.275 };

export interface Outing {
  metres: number;
  course?: Course;
  /** How far along the course it begins. */
  fromM?: number;
  secPerKm?: number;
  startAt?: number;
  /** The time from one fix to the next. */
  everySec?: number;
  accuracy?: number;
  /** Standing still with the clock running. */
  stop?: { atM: number; seconds: number };
  origin?: Position;
}

/** The fixes that a faultless receiver would give, from the first metre to the last. */
export function fixesOf({
  metres,
  course = straightRoad,
  fromM = 0,
  secPerKm = 300,
  startAt = 0,
  everySec = 1,
  accuracy = 5,
  stop = { atM: 0, seconds: 0 },
  origin = RICHMOND_PARK,
}: Outing): Fix[] {
  const secondsFor = (distanceM: number) => (distanceM * secPerKm) / 1000;
  const totalSec = secondsFor(metres) + stop.seconds;
  return Array.from({ length: Math.ceil(totalSec / everySec) + 1 }, (_, i) => {
    const elapsed = Math.min(i * everySec, totalSec);
    const moving = Math.min(elapsed, Math.max(secondsFor(stop.atM), elapsed - stop.seconds));
    const position = positionAt(origin, course(fromM + moving / secondsFor(1)));
    return { ...position, t: startAt + Math.round(elapsed * 1000), accuracy };
  });
}
