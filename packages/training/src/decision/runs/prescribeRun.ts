import type { Decision, RunPrescription } from '../../model/prescription';
import type { PlannedRun } from '../../model/program';
import type { RunTarget } from '../../model/targets';
import type { Trainee } from '../../model/trainee';
import type { DistanceUnit } from '../../model/vocabulary';
import { runTitle } from '../../program';
import { formatRunSize, formatSpell } from '../format';
import type { Situation } from '../situation';
import { decide } from '../verdict';
import { heldRun, type HeldRun } from './heldRun';
import { kmIn } from './pastRuns';
import { atDistance, madeEasy, scaled } from './resize';
import { progressedRun } from './runProgress';
import { hasSoreLegs, isRestAdvised, mustWalk } from './runStance';

const CONSERVATIVE_SHARE = 0.8;
const LONGEST_WALK_MINUTES = 60;

type PrescribedRun = Omit<RunPrescription, 'type' | 'planned'> & { cut: boolean };

export function prescribeRun(planned: PlannedRun, situation: Situation): PrescribedRun {
  const { trainee, day, choice } = situation;
  const held = heldRun(trainee, planned, day);
  const { target: decided, ...decision } = decideRun(planned, held, situation);
  const spared = decided.intervals && hasSoreLegs(situation) ? madeEasy(decided) : decided;
  const fitted = withinMinutes(spared, choice?.minutes ?? Infinity, trainee);
  const walked = mustWalk(situation);
  const target = walked ? walkFor(fitted) : fitted;

  const { distanceUnit } = trainee.settings;
  const changes = [
    situation.light && 'Light week',
    held.backedOff && 'Eased after two short runs',
    held.restarted && 'Scaled back after months off',
    walked ? 'Walk in place of the run' : changeFrom(held.target, target, distanceUnit),
    planned.runTarget.intervals && !target.intervals && 'No fast repeats',
    fitted !== spared && `Cut to ${choice?.minutes} min`,
  ].filter((change) => typeof change === 'string');

  return {
    title: walked ? 'Brisk walk' : runTitle(target),
    decision: { ...decision, changes },
    target,
    restAdvised: isRestAdvised(situation),
    cut: target !== decided,
  };
}

function decideRun(
  planned: PlannedRun,
  held: HeldRun,
  { trainee, day, stance, choice }: Situation,
): Omit<Decision, 'changes'> & { target: RunTarget } {
  const { kind, reason } = stance;
  if (kind === 'conservative') {
    return { kind, reason, target: scaled(madeEasy(held.target), CONSERVATIVE_SHARE, trainee) };
  }

  const step = kind === 'progress' ? progressedRun(trainee, planned, held, day) : undefined;
  const { minutes = 0 } = step?.target ?? held.target;
  if (choice?.minutes && choice.minutes < minutes) {
    const shortOfTime = `You have ${choice.minutes} minutes today. The full run is back next time.`;
    return { kind: 'hold', reason: shortOfTime, target: held.target };
  }
  return step
    ? { ...decide(stance, step.verdict), target: step.target }
    : { kind, reason, target: held.target };
}

function withinMinutes(target: RunTarget, minutes: number, trainee: Trainee): RunTarget {
  const { distanceKm, minutes: needed = 0 } = target;
  if (needed <= minutes) return target;
  if (distanceKm === undefined) return { ...target, minutes };
  const shorter = target.kind === 'long' ? madeEasy(target) : target;
  return { ...atDistance(shorter, Math.min(kmIn(minutes, trainee), distanceKm), trainee), minutes };
}

function walkFor({ minutes: running = LONGEST_WALK_MINUTES }: RunTarget): RunTarget {
  const minutes = Math.min(running, LONGEST_WALK_MINUTES);
  return { kind: 'easy', minutes, runWalk: { jogSec: 0, walkSec: minutes * 60 } };
}

/** `5 km → 5.5 km` or `Jog 60 s → 90 s` */
function changeFrom(before: RunTarget, after: RunTarget, unit: DistanceUnit): string | undefined {
  if (before.runWalk && after.runWalk && before.runWalk.jogSec !== after.runWalk.jogSec) {
    if (after.runWalk.walkSec === 0) return 'No walk breaks';
    return `Jog ${formatSpell(before.runWalk.jogSec)} → ${formatSpell(after.runWalk.jogSec)}`;
  }
  const [from, to] = [formatRunSize(before, unit), formatRunSize(after, unit)];
  return from === to ? undefined : `${from} → ${to}`;
}
