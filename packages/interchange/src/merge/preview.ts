import { groupBy, isAssisted, type OwnExercise, type Session } from '@plimsoll/training';

import type { Findings, FoundLift, FoundSession } from '../found';
import { traitsOf } from '../names/traits';
import { contentsOf, type Contents } from './contents';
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
  /** Its weights are help and not load, so it cannot be matched to another exercise. */
  assisted: boolean;
  /** The own exercise that already has this name. */
  ownExerciseId?: string;
}

/** What confirming would add. Repeats count in nothing but `repeats`. */
export interface Preview extends Contents {
  sessions: FoundSession[];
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
      const name = named.at(-1)?.name ?? key;
      const loaded = sets.some(({ loadKg }) => loadKg > 0);
      const ownId = ownIds.get(key);
      const { assisted } = traitsOf(name);
      return {
        name,
        sets: sets.length,
        measure: timed.length > sets.length / 2 ? 'seconds' : 'reps',
        loaded,
        assisted,
        ownExerciseId: ownId && assisted && !isAssisted(ownId) ? undefined : ownId,
      };
    })
    .sort((a, b) => b.sets - a.sets);
}

export function previewImport(findings: Findings, held: Held): Preview {
  const sessions = withoutRepeats(findings.sessions, held.sessions);
  const lifts = sessions.flatMap((session) => (session.type === 'strength' ? session.lifts : []));
  return {
    ...contentsOf(sessions),
    sessions,
    repeats: findings.sessions.length - sessions.length,
    unmatched: unmatchedIn(lifts, held.ownExercises),
    setAside: findings.setAside,
  };
}
