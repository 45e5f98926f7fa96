import { workingSets, type LiftLog, type Session } from '../model';
import { sum } from '../units';

/** Reps × load, over the working sets. */
export function liftVolumeKg(lift: Pick<LiftLog, 'sets'>): number {
  return sum(workingSets(lift).map((set) => set.reps * set.loadKg));
}

export function sessionVolumeKg(session: Session): number {
  return session.type === 'strength' ? sum(session.lifts.map(liftVolumeKg)) : 0;
}
