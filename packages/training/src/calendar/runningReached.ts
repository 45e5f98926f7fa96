import { heldRun, plannedRunsIn, SHARE_KEPT_AFTER_MONTHS_OFF } from '../decision/runs/heldRun';
import { hitTarget, kmIn, normalRuns } from '../decision/runs/pastRuns';
import type { Day } from '../model/fields';
import type { Trainee } from '../model/trainee';
import { sum } from '../units/numbers';
import { DAYS_OFF_TO_LOSE_FORM, DAYS_OFF_TO_RESTART, longestRunGap } from './timeOff';

/** Up to this week the stated distance is a floor, since the plan may have had no room for it. */
const WEEKS_TO_REPLACE_STATED_BASE = 4;
const SHARE_KEPT_AFTER_WEEKS_OFF = 0.7;

function shareKeptAfter(daysOff: number): number {
  if (daysOff > DAYS_OFF_TO_LOSE_FORM) return SHARE_KEPT_AFTER_MONTHS_OFF;
  return daysOff > DAYS_OFF_TO_RESTART ? SHARE_KEPT_AFTER_WEEKS_OFF : 1;
}

/** The weekly distance that the active program has led to, less what a break has cost. */
export function weeklyKmReached(trainee: Trainee, today: Day): number {
  const { profile, program, sessions } = trainee;
  const runs = normalRuns(sessions).filter(({ planned }) => planned.programId === program.id);
  const [last] = runs;
  if (!last) return profile.weeklyRunKm;

  const aWeek = plannedRunsIn(program, 1);
  const kept = shareKeptAfter(longestRunGap(sessions, last.day, today));

  if (last.target.runWalk) {
    const steadyJog = runs.find((run) => run.target.runWalk?.walkSec === 0 && hitTarget(run));
    if (!steadyJog) return profile.weeklyRunKm;
    return kept * aWeek.length * kmIn(steadyJog.target.minutes ?? 0, trainee);
  }

  const backThen = { ...trainee, sessions: sessions.filter(({ day }) => day <= last.day) };
  const reached = sum(
    aWeek.map((planned) => heldRun(backThen, planned, last.day).target.distanceKm ?? 0),
  );
  const isProven = last.planned.week > WEEKS_TO_REPLACE_STATED_BASE;
  return kept * (isProven ? reached : Math.max(reached, profile.weeklyRunKm));
}
