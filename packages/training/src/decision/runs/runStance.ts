import { timeOffBefore } from '../../calendar/timeOff';
import type { CheckIn } from '../../model/checkIn';
import { RUNNING_STRESSES } from '../../model/vocabulary';
import type { Situation } from '../situation';
import { conservative, mostCareful, noIncrease, SEVERE_PAIN, type Stance } from '../stance';
import { capitalised, painText } from '../words';

/** Today's pain, as far as it is in the hip, knee or ankle. */
function legPain({ checkIn }: Situation): Pick<CheckIn, 'pain' | 'painAreas'> | undefined {
  const painAreas = checkIn?.painAreas.filter((area) => RUNNING_STRESSES.includes(area)) ?? [];
  return checkIn && painAreas.length > 0 ? { pain: checkIn.pain, painAreas } : undefined;
}

export function isRestAdvised(situation: Situation): boolean {
  return (legPain(situation)?.pain ?? 0) >= SEVERE_PAIN;
}

export function mustWalk({ avoid }: Situation): boolean {
  return avoid.includes('impact');
}

/** The day's stance, with what bears on running alone. */
export function runStance(situation: Situation): Stance {
  const { stance } = situation;
  const pain = legPain(situation);
  const hurts = pain && capitalised(painText(pain));
  if (isRestAdvised(situation))
    return conservative(`${hurts}, so rest is the better choice today.`);
  if (stance.kind === 'conservative') return stance;

  return mostCareful(
    [
      fromTimeOffRunning(situation),
      mustWalk(situation) ? noIncrease('You ruled out impact, so today is a walk.') : undefined,
      hurts ? noIncrease(`${hurts}, so the run stays as it is until that settles.`) : undefined,
    ],
    stance,
  );
}

/** Lifting through a break from running does not keep the legs ready for impact. */
function fromTimeOffRunning({ trainee, day }: Situation): Stance | undefined {
  const timeOff = timeOffBefore(
    trainee.sessions.filter(({ type }) => type === 'run'),
    day,
  );
  if (timeOff?.effect !== 'conservative') return undefined;
  return conservative(`First week back after ${timeOff.days} days without a run, so you ease in.`);
}
