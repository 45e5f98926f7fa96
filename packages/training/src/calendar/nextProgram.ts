import { heldRun, plannedRunsIn } from '../decision/runs/heldRun';
import { hitTarget, kmIn, normalRuns } from '../decision/runs/pastRuns';
import type { Day } from '../model/fields';
import type { ProfileAnswers } from '../model/profile';
import type { Entry } from '../model/records';
import type { Trainee } from '../model/trainee';
import { generateProgram } from '../program';
import { daysBetween, shiftDay } from '../units/days';
import { roundTo, sum } from '../units/numbers';
import { DAYS_OFF_TO_RESTART } from './timeOff';

/** Until then, what the trainee told us counts for more than what a short week had room for. */
const WEEKS_TO_REPLACE_STATED_BASE = 4;
const SHARE_KEPT_AFTER_LONG_BREAK = 0.7;

/**
 * The records that start the next program, or a regenerated one. Loads need no carrying, since
 * they come from history. Running carries over unless the trainee has stated a new distance.
 */
export function nextProgramEntries(
  trainee: Trainee,
  answers: ProfileAnswers,
  { id, today }: { id: string; today: Day },
): Entry[] {
  const restated = answers.weeklyRunKm !== trainee.profile.weeklyRunKm;
  const carried = restated
    ? answers
    : { ...answers, weeklyRunKm: roundTo(weeklyKmReached(trainee, today), 1) };
  const trainedToday = trainee.sessions.some(
    ({ day, state, planned }) => day === today && state === 'finished' && planned,
  );
  const startDate = trainedToday ? shiftDay(today, 1) : today;
  // The program goes first, so that no profile ever names one that was not saved.
  return [
    { kind: 'program', body: generateProgram(carried, { id, startDate }) },
    { kind: 'profile', body: { ...carried, activeProgramId: id } },
  ];
}

function weeklyKmReached(trainee: Trainee, today: Day): number {
  const { profile, program, sessions } = trainee;
  const runs = normalRuns(sessions).filter(({ planned }) => planned.programId === program.id);
  const [last] = runs;
  if (!last) return profile.weeklyRunKm;

  const aWeek = plannedRunsIn(program, 1);
  const kept = daysBetween(last.day, today) > DAYS_OFF_TO_RESTART ? SHARE_KEPT_AFTER_LONG_BREAK : 1;

  if (last.target.runWalk) {
    const steadyJog = runs.find((run) => run.target.runWalk?.walkSec === 0 && hitTarget(run));
    if (!steadyJog) return profile.weeklyRunKm;
    return kept * aWeek.length * kmIn(steadyJog.target.minutes ?? 0, trainee);
  }

  const reached = sum(aWeek.map((planned) => heldRun(trainee, planned).target.distanceKm ?? 0));
  const isProven = last.planned.week > WEEKS_TO_REPLACE_STATED_BASE;
  return kept * (isProven ? reached : Math.max(reached, profile.weeklyRunKm));
}
