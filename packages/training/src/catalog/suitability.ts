import type { Exercise } from '../model/exercise';
import { STRESS_LABELS } from '../model/labels';
import { EQUIPMENT, type Equipment, type Stress, type TrainingLocation } from '../model/vocabulary';
import { formatList } from '../units/format';

/** What onboarding ticks for each location, before the trainee corrects it. */
export const EQUIPMENT_AT: Record<TrainingLocation, Equipment[]> = {
  gym: [...EQUIPMENT],
  home: ['dumbbells', 'bands'],
  outdoor: [],
};

export function canEquip(exercise: Exercise, equipment: readonly Equipment[]): boolean {
  return exercise.equipment.every((item) => equipment.includes(item));
}

/** Which of these sore areas or ruled-out movements the exercise would stress. */
export function stressOverlap(exercise: Exercise, stresses: readonly Stress[]): Stress[] {
  return exercise.areasStressed.filter((stress) => stresses.includes(stress));
}

/** `knee and lower back` */
export function stressNames(stresses: readonly Stress[]): string {
  return formatList(stresses.map((stress) => STRESS_LABELS[stress].toLowerCase()));
}
