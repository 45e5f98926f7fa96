import { canEquip, stressNames } from '../../catalog';
import type { Exercise } from '../../model/exercise';
import type { Stress } from '../../model/vocabulary';
import type { Situation } from '../situation';
import { painText } from '../words';

/** What rules these exercises out today: `knee pain 4/5`, `today's equipment`. */
export function obstaclesTo(
  exercises: readonly Exercise[],
  { trainee, checkIn, hurtEarlier = [], equipment }: Situation,
): string[] {
  const isStressed = (stress: Stress) =>
    exercises.some(({ areasStressed }) => areasStressed.includes(stress));
  const painAreas = checkIn?.painAreas.filter(isStressed) ?? [];
  const hurt = hurtEarlier.filter((area) => isStressed(area) && !painAreas.includes(area));
  const restricted = checkIn?.restrictions.filter(isStressed) ?? [];
  const limited = trainee.profile.limitations.filter(isStressed);

  return [
    checkIn && painAreas.length > 0 && painText({ pain: checkIn.pain, painAreas }),
    hurt.length > 0 && `${stressNames(hurt)} pain earlier today`,
    restricted.length > 0 && `your ${stressNames(restricted)} restriction`,
    limited.length > 0 && `your ${stressNames(limited)} limitation`,
    exercises.some((exercise) => !canEquip(exercise, equipment)) && "today's equipment",
  ].filter((obstacle) => typeof obstacle === 'string');
}
