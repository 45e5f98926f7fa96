import type { Day } from '../model/fields';
import { runRpe } from '../model/runLog';
import type { RunSession } from '../model/session';
import type { Trainee } from '../model/trainee';
import { shiftDay } from '../units/days';
import { clamp } from '../units/numbers';
import { easyPaceFor } from './paces';

const RECENT_DAYS = 90;
/** Riegel's: twice the distance takes a little over twice the time. */
const FATIGUE_EXPONENT = 1.06;
/** A shorter run's average pace says little about fitness. */
const MIN_TELLING_KM = 2;
/** A 5 km outside these is a typing slip or a walk. */
const FASTEST_5K_SEC = 720;
const SLOWEST_5K_SEC = 3000;

const EASY_RPE = 3;
const RACE_RPE = 9;
/** Each point of effort held back slows a run by this share of its 5 km race pace. */
const SLOWER_PER_RPE = 0.05;

const RACES = [
  { name: '5 km', distanceKm: 5 },
  { name: '10 km', distanceKm: 10 },
  { name: 'Half marathon', distanceKm: 21.0975 },
  { name: 'Marathon', distanceKm: 42.195 },
];

export interface RaceEstimate {
  name: string;
  distanceKm: number;
  seconds: number;
}

function equivalentSeconds(seconds: number, fromKm: number, toKm: number): number {
  return seconds * (toKm / fromKm) ** FATIGUE_EXPONENT;
}

export function raceEstimates(best5kSec: number): RaceEstimate[] {
  return RACES.map((race) => ({
    ...race,
    seconds: Math.round(equivalentSeconds(best5kSec, 5, race.distanceKm)),
  }));
}

/** The 5 km times that a run proves, taken at face value. */
function provenTimes({ run, durationSec }: RunSession): number[] {
  const whole = { distanceKm: run.distanceKm, seconds: durationSec };
  return [whole, ...(run.measured?.bestEfforts ?? [])].map(({ seconds, distanceKm }) =>
    equivalentSeconds(seconds, distanceKm, 5),
  );
}

/** The 5 km time that a run suggests, allowing for the effort held back. */
function suggestedTime({ run, durationSec }: RunSession): number {
  const heldBack = RACE_RPE - clamp(runRpe(run), EASY_RPE, RACE_RPE);
  const pace = durationSec / run.distanceKm;
  const racePace = pace / (1 + heldBack * SLOWER_PER_RPE);
  const mostCredit = easyPaceFor(5 * racePace) - racePace;
  return 5 * Math.max(racePace, pace - mostCredit);
}

/**
 * What the trainee could race 5 km in now, or null until a time or a run tells. An easy run is no
 * race: it never slows a stated time, and without one it is credited with the effort held back.
 */
export function recentBest5kSec(
  { profile, sessions }: Pick<Trainee, 'sessions'> & { profile: { recent5kSec?: number } },
  today: Day,
): number | null {
  const since = shiftDay(today, -RECENT_DAYS);
  const runs = sessions
    .filter((session) => session.type === 'run')
    .filter(({ day, state }) => day >= since && state === 'finished')
    .filter(({ run }) => run.distanceKm >= MIN_TELLING_KM && !run.target?.runWalk);
  const suggested = profile.recent5kSec === undefined ? runs.map(suggestedTime) : [];
  const times = [...runs.flatMap(provenTimes), ...suggested].filter(
    (seconds) => seconds >= FASTEST_5K_SEC && seconds <= SLOWEST_5K_SEC,
  );
  const best = Math.min(profile.recent5kSec ?? Infinity, ...times);
  return Number.isFinite(best) ? Math.round(best) : null;
}
