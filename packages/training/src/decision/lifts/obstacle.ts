import { stressOverlap } from '../../catalog';
import type { Exercise } from '../../model/exercise';
import { EQUIPMENT_LABELS } from '../../model/labels';
import type { Stress } from '../../model/vocabulary';
import type { Situation } from '../situation';
import { painText, stressNames } from '../words';

/** What rules an exercise out today: `knee pain 4/5`, `having no barbell`. */
export function obstacleTo(exercise: Exercise, { trainee, checkIn, equipment }: Situation): string {
  const isStressed = (stress: Stress) => exercise.areasStressed.includes(stress);

  const painAreas = checkIn?.painAreas.filter(isStressed) ?? [];
  if (checkIn && painAreas.length > 0) return painText({ pain: checkIn.pain, painAreas });

  const restricted = stressOverlap(exercise, checkIn?.restrictions ?? []);
  if (restricted.length > 0) return `today's ${stressNames(restricted)} restriction`;

  const limited = stressOverlap(exercise, trainee.profile.limitations);
  if (limited.length > 0) return `your ${stressNames(limited)} limitation`;

  const missing = exercise.equipment.filter((item) => !equipment.includes(item));
  return `having no ${missing.map((item) => EQUIPMENT_LABELS[item].toLowerCase()).join(' or ')}`;
}
