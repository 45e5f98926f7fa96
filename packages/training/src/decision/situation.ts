import { canEquip, stressOverlap } from '../catalog';
import type { CheckIn } from '../model/checkIn';
import type { DayChoice } from '../model/dayChoice';
import type { Exercise } from '../model/exercise';
import type { Day } from '../model/fields';
import type { Trainee } from '../model/trainee';
import type { BodyArea, Equipment, Stress } from '../model/vocabulary';
import { checkInOn } from './readiness';
import { stanceOn, type Stance } from './stance';

/** All that bears on one day's training. */
export interface Situation {
  trainee: Trainee;
  day: Day;
  light: boolean;
  checkIn?: CheckIn;
  choice?: DayChoice;
  /** What hurt in a session earlier that day. */
  hurtEarlier?: readonly BodyArea[];
  /** What hurts, what is ruled out today, and the profile's limitations. */
  avoid: readonly Stress[];
  equipment: readonly Equipment[];
  stance: Stance;
}

export function dayChoiceOn(
  { dayChoices }: Pick<Trainee, 'dayChoices'>,
  day: Day,
): DayChoice | undefined {
  return dayChoices.find(({ date }) => date === day);
}

function hurtInTrainingOn({ sessions }: Trainee, day: Day): BodyArea[] {
  const thatDay = sessions.filter((session) => session.day === day);
  return [...new Set(thatDay.flatMap(({ hurts = [] }) => hurts))];
}

export function situationOn(trainee: Trainee, day: Day, light = false): Situation {
  const answered = checkInOn(trainee, day);
  // Chips can be left ticked after the pain slider goes back to 0.
  const checkIn = answered?.pain === 0 ? { ...answered, painAreas: [] } : answered;
  const { painAreas = [], restrictions = [] } = checkIn ?? {};
  const choice = dayChoiceOn(trainee, day);
  const hurtEarlier = hurtInTrainingOn(trainee, day);
  return {
    trainee,
    day,
    light,
    checkIn,
    choice,
    hurtEarlier,
    avoid: [...painAreas, ...hurtEarlier, ...restrictions, ...trainee.profile.limitations],
    equipment: choice?.equipment ?? trainee.profile.equipment,
    stance: stanceOn(trainee, day, { light, easier: choice?.easier }),
  };
}

export function isSafe(exercise: Exercise, { avoid }: Situation): boolean {
  return stressOverlap(exercise, avoid).length === 0;
}

export function isDoable(exercise: Exercise, situation: Situation): boolean {
  return isSafe(exercise, situation) && canEquip(exercise, situation.equipment);
}
