import { exerciseById } from '../catalog';
import { formatAmount, formatDose, formatSpell } from '../decision/format';
import { outingsOf } from '../decision/lifts/outings';
import { doseDone } from '../decision/lifts/performance';
import { isNormal } from '../decision/verdict';
import type { Dose } from '../loads/dose';
import { estimatedOneRepMax } from '../loads/oneRepMax';
import { isAssisted, type Exercise } from '../model/exercise';
import type { RunSession, Session } from '../model/session';
import { oldestFirst, type Trainee } from '../model/trainee';
import type { DecisionKind, DistanceUnit, WeightUnit } from '../model/vocabulary';
import { sessionVolumeKg } from '../progress/volume';
import { formatDistance } from '../units/format';
import { groupBy } from '../units/lists';
import { sum } from '../units/numbers';
import { finishedLongAgo, finishedSessions } from './programDays';

/** `Back squat`, from `80 kg × 5` to `95 kg × 5`: 19%. */
export interface Improvement {
  name: string;
  from: string;
  to: string;
  percent: number;
}

export interface ProgramReview {
  sessionsDone: number;
  sessionsPlanned: number;
  volumeKg: number;
  distanceKm: number;
  decisions: Record<DecisionKind, number>;
  /** Only what got better. Lifts are in the order that they were first trained. */
  lifting: Improvement[];
  running: Improvement[];
}

export function reviewProgram(trainee: Trainee): ProgramReview {
  const { program, settings, ownExercises } = trainee;
  const sessions = oldestFirst([...finishedSessions(trainee).values()]);
  const runs = sessions.filter((session) => session.type === 'run');
  const lifts = sessions.flatMap((session) => (session.type === 'strength' ? session.lifts : []));
  const count = (kind: DecisionKind) =>
    sessions.filter(({ decision }) => decision?.kind === kind).length;
  const normal = sessions.filter(isNormal);

  return {
    sessionsDone: sessions.length + finishedLongAgo(trainee).length,
    sessionsPlanned: program.sessions.length,
    volumeKg: sum(sessions.map(sessionVolumeKg)),
    distanceKm: sum(runs.map(({ run }) => run.distanceKm)),
    decisions: {
      progress: count('progress'),
      hold: count('hold'),
      conservative: count('conservative'),
    },
    lifting: [...new Set(lifts.map(({ exerciseId }) => exerciseId))].flatMap((id) =>
      liftImprovement(exerciseById(id, ownExercises), normal, settings.weightUnit),
    ),
    running: runningImprovements(runs, settings.distanceUnit),
  };
}

/** From the first value to the best, if that is any better. */
function improvement<T>(
  name: string,
  values: readonly T[],
  score: (value: T) => number,
  format: (value: T) => string,
): Improvement[] {
  const [first] = values;
  if (first === undefined || score(first) === 0) return [];
  const best = values.reduce((a, b) => (score(b) > score(a) ? b : a));
  const percent = Math.round(100 * (score(best) / score(first) - 1));
  return percent > 0 ? [{ name, from: format(first), to: format(best), percent }] : [];
}

function liftImprovement(
  exercise: Exercise,
  sessions: readonly Session[],
  unit: WeightUnit,
): Improvement[] {
  if (isAssisted(exercise.id)) return [];
  const doses = outingsOf(sessions, exercise)
    .map(({ lift }) => doseDone(lift))
    .reverse();
  if (doses.some(({ loadKg }) => loadKg === 0)) {
    const amounts = doses.map(({ amount }) => amount);
    return improvement(exercise.name, amounts, Number, (amount) => formatAmount(exercise, amount));
  }
  const score = ({ loadKg, amount }: Dose) =>
    exercise.measure === 'reps' ? estimatedOneRepMax(loadKg, amount) : loadKg;
  return improvement(exercise.name, doses, score, (dose) => formatDose(exercise, dose, unit));
}

function runningImprovements(runs: readonly RunSession[], unit: DistanceUnit): Improvement[] {
  const weeks = [...groupBy(runs, ({ planned }) => planned?.week).values()].map((week) =>
    week.map(({ run }) => run.distanceKm),
  );
  const jogs = runs.flatMap(({ run }) => {
    const { runWalk, minutes = Infinity } = run.target ?? {};
    return runWalk?.jogSec ? Math.min(runWalk.jogSec, minutes * 60) : [];
  });
  const distance = (km: number) => formatDistance(km, unit);
  return [
    ...improvement('Unbroken jog', jogs, Number, formatSpell),
    ...improvement('Weekly distance', weeks.map(sum), Number, distance),
    ...improvement(
      'Longest run',
      weeks.map((week) => Math.max(...week)),
      Number,
      distance,
    ),
  ];
}
