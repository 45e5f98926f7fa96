import { programWeekOn } from '../calendar/programDays';
import type { Day } from '../model/fields';
import type { PlannedRef, Prescription } from '../model/prescription';
import type { PlannedSession } from '../model/program';
import type { Trainee } from '../model/trainee';
import { runTitle } from '../program';
import { liftStance } from './lifts/liftStance';
import { prescribeWorkout } from './lifts/prescribeWorkout';
import { PROGRESS_SHARE } from './runs/limits';
import { prescribeRun } from './runs/prescribeRun';
import { asksMore, scaled, withinLimitations } from './runs/resize';
import { runStance } from './runs/runStance';
import { situationOn, type Situation } from './situation';
import { noIncrease, type Stance } from './stance';

const PROJECTED: Stance = {
  kind: 'hold',
  reason: 'Projected from your training so far. Your check-in on the day sets the final numbers.',
};
const PROJECTED_LIGHT = noIncrease(`Light week. ${PROJECTED.reason}`);

/** A planned session as it should be trained on `day`. */
export function prescribe(trainee: Trainee, session: PlannedSession, day: Day): Prescription {
  const situation = situationOn(trainee, day, session.week === trainee.program.lightWeek);
  const stance = session.type === 'run' ? runStance(situation) : liftStance(situation);
  return prescriptionIn({ ...situation, stance }, session);
}

/**
 * A later session, with nothing that holds only for today. Loads are as they stand, and a later
 * week's run is the plan's forecast unless the trainee is already past it, or too far behind.
 */
export function project(trainee: Trainee, session: PlannedSession, today: Day): Prescription {
  const { limitations: avoid, equipment } = trainee.profile;
  const light = session.week === trainee.program.lightWeek;
  const stance = light ? PROJECTED_LIGHT : PROJECTED;
  const asItStands = prescriptionIn(
    { trainee, day: today, light, avoid, equipment, stance },
    session,
  );
  if (asItStands.type !== 'run' || session.type !== 'run') return asItStands;

  const forecast = withinLimitations(session.runTarget, trainee);
  const weeksAhead = session.week - programWeekOn(trainee, today);
  if (weeksAhead <= 0 || !asksMore(forecast, asItStands.target)) return asItStands;

  const mostInReach = scaled(asItStands.target, PROGRESS_SHARE ** (weeksAhead + 1), trainee);
  const isOutOfReach = !mostInReach.runWalk && asksMore(forecast, mostInReach);
  const target = isOutOfReach ? mostInReach : forecast;
  return { ...asItStands, title: runTitle(target), target };
}

function prescriptionIn(situation: Situation, session: PlannedSession): Prescription {
  const { trainee, light } = situation;
  const { id: sessionId, week, title } = session;
  const planned: PlannedRef = { programId: trainee.program.id, sessionId, week, light };

  if (session.type === 'strength') {
    return { type: 'strength', planned, title, ...prescribeWorkout(session, situation) };
  }
  const { cut, ...run } = prescribeRun(session, situation);
  return { type: 'run', planned: cut ? { ...planned, cut } : planned, ...run };
}
