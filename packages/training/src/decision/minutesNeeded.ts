import { exerciseById } from '../catalog';
import type { Prescription } from '../model/prescription';
import type { Trainee } from '../model/trainee';
import { liftingSeconds } from '../program';

export function minutesNeeded(prescription: Prescription, { ownExercises }: Trainee): number {
  if (prescription.type === 'run') return prescription.target.minutes ?? 0;
  const targets = prescription.lifts.map(({ exerciseId, target }) => ({
    ...target,
    perSide: exerciseById(exerciseId, ownExercises).perSide,
  }));
  return Math.round(liftingSeconds(targets) / 60);
}
