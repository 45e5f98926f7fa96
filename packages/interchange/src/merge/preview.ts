import { groupBy, sum, type Day, type OwnExercise, type Session } from '@plimsoll/training';

import type { Findings, FoundLift, FoundSession } from '../found';
import { traitsOf } from '../names/traits';
import { withoutRepeats } from './repeats';

/** What the trainee has now: every live session, of every month, and their own exercises. */
export interface Held {
  sessions: readonly Session[];
  ownExercises: readonly OwnExercise[];
}

/** A name that is not in the catalog. Unless it is matched by hand, it is an own exercise. */
export interface UnmatchedName {
  name: string;
  sets: number;
  measure: OwnExercise['measure'];
  /** Some set of it has a weight. */
  loaded: boolean;
  /** The own exercise that already has this name. */
  ownExerciseId?: string;
}

/** What confirming would add. Repeats count in nothing but `repeats`. */
export interface Preview {
  sessions: FoundSession[];
  /** Null when there is nothing new. */
  days: { first: Day; last: Day } | null;
  workouts: number;
  sets: number;
  runs: number;
  distanceKm: number;
  repeats: number;
  /** Most sets first. */
  unmatched: UnmatchedName[];
  setAside: Findings['setAside'];
}

function unmatchedIn(lifts: FoundLift[], ownExercises: Held['ownExercises']): UnmatchedName[] {
  const ownIds = new Map(ownExercises.map(({ id, name }) => [traitsOf(name).key, id]));
  const unlisted = lifts.filter(({ catalogId }) => !catalogId);

  return [...groupBy(unlisted, ({ name }) => traitsOf(name).key)]
    .map(([key, named]): UnmatchedName => {
      const sets = named.flatMap((lift) => lift.sets);
      const timed = sets.filter(({ seconds }) => seconds !== undefined);
      return {
        name: named.at(-1)?.name ?? key,
        sets: sets.length,
        measure: timed.length > sets.length / 2 ? 'seconds' : 'reps',
        loaded: sets.some(({ loadKg }) => loadKg > 0),
        ownExerciseId: ownIds.get(key),
      };
    })
    .sort((a, b) => b.sets - a.sets);
}

export function previewImport(findings: Findings, held: Held): Preview {
  const sessions = withoutRepeats(findings.sessions, held.sessions);
  const workouts = sessions.filter((session) => session.type === 'strength');
  const runs = sessions.filter((session) => session.type === 'run');
  const lifts = workouts.flatMap((workout) => workout.lifts);
  const [first, last] = [sessions[0], sessions.at(-1)];

  return {
    sessions,
    days: first && last ? { first: first.day, last: last.day } : null,
    workouts: workouts.length,
    sets: sum(lifts.map(({ sets }) => sets.length)),
    runs: runs.length,
    distanceKm: sum(runs.map(({ run }) => run.distanceKm)),
    repeats: findings.sessions.length - sessions.length,
    unmatched: unmatchedIn(lifts, held.ownExercises),
    setAside: findings.setAside,
  };
}
