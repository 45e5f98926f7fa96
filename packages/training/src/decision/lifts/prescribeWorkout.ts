import type { Decision, PrescribedLift } from '../../model/prescription';
import type { PlannedStrength } from '../../model/program';
import { formatList } from '../../units/format';
import type { Situation } from '../situation';
import { SEVERE_PAIN } from '../stance';
import { decide, notEarned, type Verdict } from '../verdict';
import { liftChange } from '../words';
import { obstaclesTo } from './obstacles';
import { liftOutcome, schemeFor, type LiftOutcome } from './prescribeLift';
import { shortened } from './shorten';
import { selectLifts, type SelectedLift } from './swaps';
import { HIT_EVERY_REP } from './workoutVerdict';

type Lift = SelectedLift & LiftOutcome;

const FIRST_TIME = notEarned(
  'these lifts have no recent sets, so today sets your baseline',
  HIT_EVERY_REP,
);
const OUTGROWN: Verdict = { earned: true, because: 'you are ready for a harder variation' };

export function prescribeWorkout(
  planned: PlannedStrength,
  situation: Situation,
): { decision: Decision; lifts: PrescribedLift[] } {
  const picks = selectLifts(planned.items, situation);
  const full = picks.filter(({ removed }) => !removed).map((pick) => liftFor(pick, situation));

  const minutes = situation.choice?.minutes;
  const lifts = minutes ? shortened(full, minutes) : full;
  const isCut = full.some((lift) => !lifts.includes(lift));

  const changes = [
    ...(situation.light ? ['Light week'] : []),
    ...picks.flatMap(swapChange),
    ...lifts.flatMap(({ exercise, change }) => (change ? liftChange(exercise, change) : [])),
    ...new Set(lifts.flatMap(({ cuts }) => cuts)),
    ...(isCut ? [`Cut to ${minutes} min`] : []),
  ];
  return {
    decision: { ...decisionFor(picks, lifts, situation), changes },
    lifts: lifts.map(prescribed),
  };
}

function liftFor(pick: SelectedLift, situation: Situation): Lift {
  const { exercise, item } = pick;
  const scheme = exercise.id === item.exerciseId ? item : schemeFor(exercise, item);
  return { ...pick, ...liftOutcome(exercise, scheme, situation) };
}

function prescribed({ exercise, item, target, note, reason, change }: Lift): PrescribedLift {
  return {
    exerciseId: exercise.id,
    ...(exercise.id !== item.exerciseId && { swappedFrom: item.exerciseId }),
    target,
    reason: note ? `${note} ${reason}` : reason,
    ...(change && { change }),
  };
}

function swapChange({ exercise, ruledOut, removed, promoted }: SelectedLift): string[] {
  if (ruledOut) return [`${ruledOut.name} ${removed ? 'removed' : 'swapped'}`];
  return promoted ? [`New: ${exercise.name}`] : [];
}

function decisionFor(
  picks: readonly SelectedLift[],
  lifts: readonly Lift[],
  situation: Situation,
): Pick<Decision, 'kind' | 'reason'> {
  const verdicts = lifts.flatMap(({ verdict, promoted }) =>
    promoted ? OUTGROWN : (verdict ?? []),
  );
  const verdict = verdicts.find(({ earned }) => earned) ?? verdicts[0] ?? FIRST_TIME;
  const { kind, reason } = decide(situation.stance, verdict);

  const ruledOut = picks.flatMap((pick) => pick.ruledOut ?? []);
  if (lifts.length === 0) {
    const obstacles = obstaclesTo(ruledOut, situation);
    return { kind, reason: `Rest today: every lift is ruled out by ${formatList(obstacles)}.` };
  }
  const unsaid = obstaclesTo(ruledOut, apartFromSeverePain(situation));
  return {
    kind,
    reason: unsaid.length > 0 ? `Adjusted for ${formatList(unsaid)}. ${reason}` : reason,
  };
}

/** Severe pain is the day's own reason, and is not named a second time. */
function apartFromSeverePain(situation: Situation): Situation {
  const { checkIn } = situation;
  return checkIn && checkIn.pain >= SEVERE_PAIN
    ? { ...situation, checkIn: { ...checkIn, painAreas: [] } }
    : situation;
}
