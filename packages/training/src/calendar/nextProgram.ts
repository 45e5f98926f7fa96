import type { Day } from '../model/fields';
import type { ProfileAnswers } from '../model/profile';
import type { Program } from '../model/program';
import type { Entry } from '../model/records';
import { untouchedSchedule } from '../model/schedule';
import type { Trainee } from '../model/trainee';
import { generateProgram } from '../program';
import { shiftDay } from '../units/days';
import { roundTo } from '../units/numbers';
import { clashBetween } from './clashes';
import { resumeProgram } from './pauses';
import { planCalendar } from './planCalendar';
import { plannedDayOf } from './programDays';
import { weeklyKmReached } from './runningReached';
import { pauseToComeBackFrom } from './timeOff';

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
  // The program goes first, so that no profile ever names one that was not saved.
  return [
    { kind: 'program', body: programAfterRecovery(trainee, carried, id, today) },
    ...carriedPause(trainee, id, today),
    { kind: 'profile', body: { ...carried, activeProgramId: id } },
  ];
}

/** It starts today, unless that would double up with the last session or clash with it. */
function programAfterRecovery(
  trainee: Trainee,
  answers: ProfileAnswers,
  id: string,
  today: Day,
): Program {
  const last = trainee.sessions.findLast(({ state, planned }) => state === 'finished' && planned);
  const startDate = last?.day === today ? shiftDay(today, 1) : today;
  const program = generateProgram(answers, { id, startDate });

  const dayBefore = planCalendar(trainee, today).findLast(
    ({ day, status }) => status === 'done' && day === shiftDay(startDate, -1),
  );
  const opener = program.sessions.find((planned) => plannedDayOf(program, planned) === startDate);
  return clashBetween(dayBefore?.planned, opener)
    ? generateProgram(answers, { id, startDate: shiftDay(startDate, 1) })
    : program;
}

/** A new program ends a pause, and its first session is still the first one back. */
function carriedPause(trainee: Trainee, programId: string, today: Day): Entry[] {
  const schedule = resumeProgram(trainee.schedule, today);
  const pause = pauseToComeBackFrom({ ...trainee, schedule }, today);
  if (!pause) return [];
  return [{ kind: 'schedule', body: { ...untouchedSchedule(programId), pauses: [pause] } }];
}
