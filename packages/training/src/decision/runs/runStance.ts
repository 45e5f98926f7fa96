import { stressNames } from '../../catalog';
import type { CheckIn } from '../../model/checkIn';
import { RUNNING_STRESSES, type BodyArea } from '../../model/vocabulary';
import type { Situation } from '../situation';
import {
  conservative,
  fromTimeAwayFrom,
  mostCareful,
  noIncrease,
  SEVERE_PAIN,
  type Stance,
} from '../stance';
import { capitalised, painText } from '../words';

/** Today's pain, as far as it is in the hip, knee or ankle. */
function legPain({ checkIn }: Situation): Pick<CheckIn, 'pain' | 'painAreas'> | undefined {
  const painAreas = checkIn?.painAreas.filter((area) => RUNNING_STRESSES.includes(area)) ?? [];
  return checkIn && painAreas.length > 0 ? { pain: checkIn.pain, painAreas } : undefined;
}

function legsHurtEarlier({ hurtEarlier = [] }: Situation): BodyArea[] {
  return hurtEarlier.filter((area) => RUNNING_STRESSES.includes(area));
}

export function hasSoreLegs(situation: Situation): boolean {
  return legPain(situation) !== undefined || legsHurtEarlier(situation).length > 0;
}

export function isRestAdvised(situation: Situation): boolean {
  return (legPain(situation)?.pain ?? 0) >= SEVERE_PAIN;
}

export function mustWalk({ avoid }: Situation): boolean {
  return avoid.includes('impact');
}

/** The day's stance, with what bears on running alone. */
export function runStance(situation: Situation): Stance {
  const { trainee, day, stance } = situation;
  const pain = legPain(situation);
  const hurts = pain && capitalised(painText(pain));
  if (isRestAdvised(situation)) {
    return conservative(`${hurts}, so rest is the better choice today.`);
  }
  if (stance.kind === 'conservative') return stance;

  return mostCareful(
    [
      fromTimeAwayFrom('run', trainee, day),
      mustWalk(situation) ? noIncrease('You ruled out impact, so today is a walk.') : undefined,
      hurts
        ? noIncrease(`${hurts}, so the run is easy and gets no longer until that settles.`)
        : undefined,
      fromEarlierPain(situation),
    ],
    stance,
  );
}

function fromEarlierPain(situation: Situation): Stance | undefined {
  const areas = stressNames(legsHurtEarlier(situation));
  if (!areas) return undefined;
  return noIncrease(`Your ${areas} hurt earlier today, so the run is easy and gets no longer.`);
}
