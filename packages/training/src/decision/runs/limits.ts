import type { Day } from '../../model/fields';
import type { PlannedRun } from '../../model/program';
import type { Trainee } from '../../model/trainee';
import { minutesAvailableFor } from '../../program';
import { formatDistance } from '../../units/format';
import { notEarned, type Verdict } from '../verdict';
import { sameRunIn } from './heldRun';
import { kmIn } from './pastRuns';
import { roomInWeek } from './weeklyCap';

export const PROGRESS_SHARE = 1.1;
export const MOST_OF_FIRST_WEEK = 1.25;

export const AT_PROGRAM_LIMIT = notEarned(
  'this run is at its limit, 25% over week 1',
  'It grows again in your next program.',
);

export function atTimeLimit(minutes: number): Verdict {
  return notEarned(
    `this run is at your ${minutes}-minute limit`,
    'It grows as you get quicker, or with more time in Profile.',
  );
}

/** The furthest that a run may grow, and what stops it there. */
export interface DistanceLimit {
  km: number;
  verdict: Verdict;
}

export function distanceLimit(trainee: Trainee, planned: PlannedRun, day: Day): DistanceLimit {
  const { profile, program, settings } = trainee;
  const minutes = minutesAvailableFor(planned.runTarget.kind, profile);
  const { distanceKm: openingKm = Infinity } = sameRunIn(program, 1, planned);
  const { roomKm, normalKm } = roomInWeek(trainee, planned, day);
  const usual = formatDistance(normalKm, settings.distanceUnit);
  const atWeeklyLimit = notEarned(
    `this week is at its limit, 10% over your usual ${usual}`,
    'A full week of runs raises it.',
  );

  return [
    { km: kmIn(minutes, trainee), verdict: atTimeLimit(minutes) },
    { km: openingKm * MOST_OF_FIRST_WEEK, verdict: AT_PROGRAM_LIMIT },
    { km: roomKm, verdict: atWeeklyLimit },
  ].reduce((nearest, limit) => (limit.km < nearest.km ? limit : nearest));
}
