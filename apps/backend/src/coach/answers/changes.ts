import {
  formatLoad,
  formatNumber,
  formatRunSize,
  formatScheme,
  fromKg,
  type CoachFact,
  type PrescribedLift,
} from '@plimsoll/training';

import { exerciseOf, type Asked } from './answer';
import { liftsOf, withNumbers, type Upcoming } from './upcoming';

const change = (label: string, before: string, after: string): CoachFact[] =>
  before === after ? [] : [{ label, value: `${before} → ${after}` }];

const slotOf = ({ exerciseId, swappedFrom }: PrescribedLift) => swappedFrom ?? exerciseId;

function liftChange(asked: Asked, before: PrescribedLift, after?: PrescribedLift): CoachFact[] {
  const unit = asked.trainee.settings.weightUnit;
  const exercise = exerciseOf(asked, before.exerciseId);
  if (!after) return [{ label: 'Left out', value: exercise.name }];
  if (after.exerciseId !== exercise.id)
    return change('Swapped', exercise.name, exerciseOf(asked, after.exerciseId).name);

  const [from, to] = [before.target.loadKg, after.target.loadKg];
  return from && to && from !== to
    ? change(exercise.name, formatNumber(fromKg(from, unit), 2), formatLoad(to, unit))
    : change(
        exercise.name,
        formatScheme(exercise, before.target),
        formatScheme(exercise, after.target),
      );
}

/** What the day's check-in and choices have done to a session. */
export function changeFacts(asked: Asked, session: Upcoming): CoachFact[] {
  const usual = withNumbers(asked, session, false);
  if (usual.prescription.type === 'run' && session.prescription.type === 'run') {
    const unit = asked.trainee.settings.distanceUnit;
    return change(
      'Run',
      formatRunSize(usual.prescription.target, unit),
      formatRunSize(session.prescription.target, unit),
    );
  }
  return liftsOf(usual).flatMap((before) =>
    liftChange(
      asked,
      before,
      liftsOf(session).find((after) => slotOf(after) === slotOf(before)),
    ),
  );
}
