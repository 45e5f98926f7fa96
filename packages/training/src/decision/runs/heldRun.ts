import { DAYS_OFF_TO_LOSE_FORM, longestRunGap } from '../../calendar/timeOff';
import type { Day } from '../../model/fields';
import type { PlannedRun, Program } from '../../model/program';
import type { RunTarget } from '../../model/targets';
import type { Trainee } from '../../model/trainee';
import { RUN_WALK_LADDER } from '../../program';
import { clamp } from '../../units/numbers';
import { hitTarget, normalRuns, type PastRun } from './pastRuns';
import { atDistance, madeEasy, scaled, withinLimitations } from './resize';

/** Two bad days are no reason to lose more than this. */
const LEAST_SHARE_AFTER_MISSES = 0.7;
export const SHARE_KEPT_AFTER_MONTHS_OFF = 0.5;

export interface HeldRun {
  target: RunTarget;
  /** The run that it repeats. */
  last?: PastRun;
  /** It fell short twice running, so it has been made easier. */
  backedOff: boolean;
  /** Months without running have set it back. */
  restarted?: boolean;
}

export function plannedRunsIn({ sessions }: Program, week: number): PlannedRun[] {
  return sessions.filter(
    (session): session is PlannedRun => session.week === week && session.type === 'run',
  );
}

/** What the plan has on this run's weekday in another week. */
export function sameRunIn(program: Program, week: number, planned: PlannedRun): RunTarget {
  const run = plannedRunsIn(program, week).find(({ weekday }) => weekday === planned.weekday);
  return (run ?? planned).runTarget;
}

/**
 * A planned run at the size that the trainee has reached. The plan's later weeks are only a
 * forecast: each weekday's run starts as week 1 has it, and from then on follows what was done.
 */
export function heldRun(trainee: Trainee, planned: PlannedRun, day: Day): HeldRun {
  const { program, sessions } = trainee;
  const opening = sameRunIn(program, 1, planned);
  const reached = planned.runTarget.runWalk
    ? heldRunWalk(trainee, opening)
    : heldDistance(trainee, planned, opening);
  const daysOff = reached.last ? longestRunGap(sessions, reached.last.day, day) : 0;
  const held = daysOff > DAYS_OFF_TO_LOSE_FORM ? startedAgain(reached.target, trainee) : reached;
  if (planned.week !== program.lightWeek) return held;

  const lightShare =
    sizeOf(planned.runTarget) / sizeOf(sameRunIn(program, planned.week - 1, planned));
  return { ...held, target: scaled(held.target, lightShare, trainee) };
}

function startedAgain(reached: RunTarget, trainee: Trainee): HeldRun {
  const target = reached.runWalk
    ? { ...reached, runWalk: RUN_WALK_LADDER[0] }
    : scaled(madeEasy(reached), SHARE_KEPT_AFTER_MONTHS_OFF, trainee);
  return { target, backedOff: false, restarted: true };
}

function sizeOf({ distanceKm, minutes = 1 }: RunTarget): number {
  return distanceKm ?? minutes;
}

function missedTwice(runs: readonly PastRun[]): boolean {
  return runs.length >= 2 && !runs.slice(0, 2).some(hitTarget);
}

function heldDistance(trainee: Trainee, planned: PlannedRun, opening: RunTarget): HeldRun {
  const { program, sessions } = trainee;
  const ids = program.sessions
    .filter(({ weekday }) => weekday === planned.weekday)
    .map(({ id }) => id);
  const runs = normalRuns(sessions).filter(
    (run) => run.planned.programId === program.id && ids.includes(run.planned.sessionId),
  );

  const [last] = runs;
  const backedOff = missedTwice(runs);
  const askedKm = sizeOf(last?.target ?? opening);
  const managedKm = Math.max(...runs.slice(0, 2).map(({ distanceKm }) => distanceKm));
  const km = backedOff ? clamp(managedKm, askedKm * LEAST_SHARE_AFTER_MISSES, askedKm) : askedKm;
  const shape = withinLimitations(planned.runTarget, trainee);
  return { target: atDistance(shape, km, trainee), last, backedOff };
}

/** The rung reached carries over from one program to the next. */
function heldRunWalk({ program, sessions }: Trainee, opening: RunTarget): HeldRun {
  const runs = normalRuns(sessions);
  const [last] = runs;
  const reached = last?.target.runWalk;
  if (!reached) return { target: opening, backedOff: false };

  const easier = missedTwice(runs)
    ? RUN_WALK_LADDER.findLast(({ jogSec }) => jogSec < reached.jogSec)
    : undefined;
  const { minutes } = last.planned.programId === program.id ? last.target : opening;
  return {
    target: { ...opening, minutes, runWalk: easier ?? reached },
    last,
    backedOff: easier !== undefined,
  };
}
