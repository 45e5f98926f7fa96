import { formatCount, isPaused, type Trainee } from '@plimsoll/training';

import type { ButtonKind, Glance } from '../../services';
import { describeSets } from '../exercises/exerciseWords';
import type { ActiveWorkout } from '../workout/activeWorkout';
import { currentSet, totalSetsDone, type CurrentSet } from '../workout/currentSet';
import { holdOf } from '../workout/hold';
import { buttonsFor } from './remoteButtons';

function describeNext({ number, lift, aim }: CurrentSet, { settings }: Trainee): string {
  const { loadKg } = aim;
  const target =
    loadKg === undefined
      ? 'Pick a load in the app'
      : describeSets([{ ...aim, loadKg }], settings.weightUnit);
  return `Set ${number} of ${lift.setCount} · ${target}`;
}

function wordsFor(workout: ActiveWorkout, next: CurrentSet | null, trainee: Trainee) {
  if (next) return { title: next.exercise.name, detail: describeNext(next, trainee) };
  const done = totalSetsDone(workout);
  return done > 0
    ? { title: 'All sets done', detail: `${formatCount(done, 'set')} logged` }
    : { title: workout.title, detail: 'Add an exercise in the app' };
}

function kindsFor(workout: ActiveWorkout, next: CurrentSet | null, resting: boolean): ButtonKind[] {
  // With no set logged, finishing would throw the workout away unasked.
  const finish: ButtonKind[] = totalSetsDone(workout) > 0 ? ['finish'] : [];
  if (isPaused(workout)) return ['resume', ...finish];
  if (!next) return [...finish, 'pause'];

  // The app sleeps through the end of a rest, so Log set has to be there already.
  const log: ButtonKind[] = next.aim.loadKg === undefined ? [] : ['logSet'];
  return resting ? [...log, 'addRest', 'skipRest', 'pause'] : [...log, 'pause'];
}

function timedSet(
  workout: ActiveWorkout,
  next: CurrentSet | null,
  now: number,
): Glance['countdown'] {
  const hold = next && holdOf(workout, next.liftIndex);
  return hold && now < hold.until ? { from: hold.from, until: hold.until, isSet: true } : undefined;
}

export function workoutGlance(workout: ActiveWorkout, trainee: Trainee, now: number) {
  const next = currentSet(workout, trainee);
  const { restEndsAt, restSec } = workout;
  const resting = restEndsAt !== null && now < restEndsAt;
  return {
    ...wordsFor(workout, next, trainee),
    countdown: resting
      ? { from: restEndsAt - restSec * 1000, until: restEndsAt }
      : timedSet(workout, next, now),
    buttons: buttonsFor(workout, kindsFor(workout, next, resting)),
  };
}
