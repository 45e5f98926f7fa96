import {
  capitalised,
  formatCount,
  formatLiftTarget,
  formatLoad,
  formatNumber,
  fromKg,
  groupBy,
  type Exercise,
  type LiftTarget,
  type Muscle,
  type Resistance,
  type SetLog,
  type WeightUnit,
} from '@plimsoll/training';

export const RESISTANCE_LABELS: Record<Resistance, string> = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  stack: 'Machine',
  band: 'Band',
  bodyweight: 'Body weight',
};

const TWO_WORD_MUSCLES: Partial<Record<Muscle, string>> = {
  upperBack: 'upper back',
  lowerBack: 'lower back',
};

/** `Barbell · Quads, glutes` */
export function describeExercise({ resistance, muscles }: Exercise): string {
  const worked = muscles.map((muscle) => TWO_WORD_MUSCLES[muscle] ?? muscle).join(', ');
  return `${RESISTANCE_LABELS[resistance]} · ${capitalised(worked) || 'Your own exercise'}`;
}

/** `3 × 8 · 60 kg` or `3 × 8 · body weight` */
export function describeTarget(exercise: Exercise, target: LiftTarget, unit: WeightUnit): string {
  const text = formatLiftTarget(exercise, target, unit);
  if (target.loadKg) return text;
  return `${text} · ${RESISTANCE_LABELS[exercise.resistance].toLowerCase()}`;
}

/** `60 × 8`, `20 × 30 s`, `12 reps` or `30 s`, for where the unit goes without saying. */
export function describeSet({ reps, seconds, loadKg }: SetLog, unit: WeightUnit): string {
  const amount = seconds === undefined ? `${reps}` : `${seconds} s`;
  if (loadKg > 0) return `${formatNumber(fromKg(loadKg, unit), 2)} × ${amount}`;
  return seconds === undefined ? formatCount(reps, 'rep') : amount;
}

/** `80 kg × 5, 5 · 77.5 kg × 4`, `12, 10 reps` or `30, 25 s` */
export function describeSets(sets: readonly SetLog[], unit: WeightUnit): string {
  return [...groupBy(sets, ({ loadKg }) => loadKg)]
    .map(([loadKg, alike]) => {
      const amounts = alike.map(({ reps, seconds }) => seconds ?? reps).join(', ');
      const isTimed = alike.some(({ seconds }) => seconds !== undefined);
      if (loadKg > 0) return `${formatLoad(loadKg, unit)} × ${amounts}${isTimed ? ' s' : ''}`;
      if (isTimed) return `${amounts} s`;
      return amounts === '1' ? '1 rep' : `${amounts} reps`;
    })
    .join(' · ');
}
