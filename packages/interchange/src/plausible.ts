import { MAX_LOAD_KG, MAX_RUN_KM, type Resistance } from '@plimsoll/training';
import { millisecondsInDay, secondsInWeek } from 'date-fns/constants';

/** Each is above what anyone has lifted, with room for those who log a pair of dumbbells as one. */
const HEAVIEST_KG: Record<Resistance, number> = {
  barbell: 550,
  dumbbell: 200,
  kettlebell: 200,
  band: 300,
  bodyweight: 300,
  stack: MAX_LOAD_KG,
};

/** More reps than this with more weight than this is two numbers typed into one box. */
const ENDURANCE_LIMIT = { reps: 200, loadKg: 40 };

/** Just under the world records for 100 m and for 1 km. */
const FASTEST_SEC_PER_KM = { sprint: 95, fromOneKm: 130 };

/** A device whose clock was never set dates its files 1970, 1980 or 1989. */
export const EARLIEST_START = Date.UTC(1991, 0);

export function isPlausibleLoad(loadKg: number, resistance: Resistance = 'stack'): boolean {
  return loadKg <= HEAVIEST_KG[resistance];
}

export function isPlausibleEffort(loadKg: number, reps: number): boolean {
  return reps <= ENDURANCE_LIMIT.reps || loadKg <= ENDURANCE_LIMIT.loadKg;
}

/** A workout left running for a day or two is common, and is kept as its app showed it. */
export function isPlausibleDuration(seconds: number): boolean {
  return seconds >= 0 && seconds <= secondsInWeek;
}

export function isPlausibleRun(distanceKm: number, seconds: number): boolean {
  const fastest = distanceKm < 1 ? FASTEST_SEC_PER_KM.sprint : FASTEST_SEC_PER_KM.fromOneKm;
  return (
    distanceKm <= MAX_RUN_KM && seconds >= distanceKm * fastest && isPlausibleDuration(seconds)
  );
}

/** A day's grace allows for a file written in another time zone. */
export function isPlausibleStart(startedAt: number, now: number): boolean {
  return startedAt >= EARLIEST_START && startedAt <= now + millisecondsInDay;
}
