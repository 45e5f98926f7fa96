import { sum, type Day, type Session } from '@plimsoll/training';

import type { FoundSession } from '../found';

export interface Contents {
  /** Null when there are no sessions. */
  days: { first: Day; last: Day } | null;
  workouts: number;
  sets: number;
  runs: number;
  distanceKm: number;
}

export function contentsOf(oldestFirst: readonly (FoundSession | Session)[]): Contents {
  const workouts = oldestFirst.filter((session) => session.type === 'strength');
  const runs = oldestFirst.filter((session) => session.type === 'run');
  const [first, last] = [oldestFirst[0], oldestFirst.at(-1)];
  return {
    days: first && last ? { first: first.day, last: last.day } : null,
    workouts: workouts.length,
    sets: sum(workouts.flatMap(({ lifts }) => lifts.map(({ sets }) => sets.length))),
    runs: runs.length,
    distanceKm: sum(runs.map(({ run }) => run.distanceKm)),
  };
}
