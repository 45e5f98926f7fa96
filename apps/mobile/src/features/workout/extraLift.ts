import {
  lastOuting,
  prescribeLift,
  situationOn,
  workingSets,
  type Day,
  type PrescribedLift,
  type Trainee,
} from '@plimsoll/training';

/** A lift that the trainee adds comes with the sets and reps that they last did it in. */
export function extraLift(trainee: Trainee, exerciseId: string, day: Day): PrescribedLift {
  const usual = prescribeLift(trainee, exerciseId, day);
  const lastTime = workingSets(lastOuting(trainee.sessions, exerciseId)?.lift ?? { sets: [] });
  if (!lastTime[0]) return usual;

  const { reps, seconds } = lastTime[0];
  // The usual sets have had a Conservative day's cut, and last time's have not.
  const isEased = situationOn(trainee, day).stance.kind === 'conservative';
  const sets = isEased ? Math.min(usual.target.sets, lastTime.length) : lastTime.length;
  return prescribeLift(trainee, exerciseId, day, { ...usual.target, sets, reps, seconds });
}
