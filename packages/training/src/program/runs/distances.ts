import type { ProfileAnswers } from '../../model/profile';
import type { RunKind } from '../../model/vocabulary';
import { roundTo, sum } from '../../units/numbers';
import { easyPaceSecPerKm, minutesAvailableFor } from './pace';
import { MIN_RUN_MINUTES, runOfDistance } from './runOfDistance';

/** Kilometres for one run of each kind. */
type Distances = Record<RunKind, number>;

/** The long run's share of the week, by the number of runs in it. */
const LONG_RUN_SHARE: Record<number, number> = { 2: 0.58, 3: 0.44, 4: 0.35, 5: 0.3 };
const INTERVALS_SHARE = 0.19;
const MOST_EASY_TO_LONG = 0.9;
/** Four to one keeps 80% easy, even if warm-up and recoveries are counted as hard. */
const EASY_MINUTES_PER_HARD_MINUTE = 4;
const MOST_KM: Distances = { easy: 16, interval: 12, long: 32 };

/** Week 1 leaves some of the time free, so that every run has room to grow. */
const MOST_OF_TIME_AT_FIRST = 0.9;
const WEEKLY_GROWTH = 0.04;
/** Rounding can make a short run's step a large share of it. */
const MOST_GROWTH_IN_A_WEEK = 0.09;

export const downToTenth = (km: number) => Math.floor(roundTo(km * 10, 6)) / 10;

/** The longest run that a weekly distance has prepared for: 7 km on 10 a week, 16 km on 40. */
const longestRunOn = (weeklyKm: number) => 4 + 0.3 * weeklyKm;

function kmIn(minutes: number, answers: ProfileAnswers): number {
  return (minutes * 60) / easyPaceSecPerKm(answers);
}

function kmAvailable(kind: RunKind, answers: ProfileAnswers): number {
  return Math.min(kmIn(minutesAvailableFor(kind, answers), answers), MOST_KM[kind]);
}

/** Cuts each distance to the time available, and the intervals to their share of the week. */
function withinLimits(
  wanted: Distances,
  kinds: readonly RunKind[],
  answers: ProfileAnswers,
): Distances {
  const pace = easyPaceSecPerKm(answers);
  const cut = (kind: RunKind, limitKm = Infinity) =>
    downToTenth(Math.min(wanted[kind], kmAvailable(kind, answers), limitKm));

  const long = cut('long');
  const easy = kinds.includes('long') ? cut('easy', long * MOST_EASY_TO_LONG) : cut('easy');
  const easyMinutes = sum(
    kinds
      .filter((kind) => kind !== 'interval')
      .map((kind) => runOfDistance(kind, kind === 'long' ? long : easy, pace).minutes),
  );
  const hardMinutes = Math.floor(easyMinutes / EASY_MINUTES_PER_HARD_MINUTE);
  const interval = hardMinutes < MIN_RUN_MINUTES ? 0 : cut('interval', kmIn(hardMinutes, answers));
  return { long, easy, interval };
}

export function firstWeekDistances(kinds: readonly RunKind[], answers: ProfileAnswers): Distances {
  const { weeklyRunKm } = answers;
  const toStartOn = (kind: RunKind, km: number) =>
    Math.min(km, longestRunOn(weeklyRunKm), kmAvailable(kind, answers) * MOST_OF_TIME_AT_FIRST);
  const count = (kind: RunKind) => kinds.filter((other) => other === kind).length;

  const long = toStartOn('long', weeklyRunKm * (LONG_RUN_SHARE[kinds.length] ?? 1));
  const interval = toStartOn('interval', weeklyRunKm * INTERVALS_SHARE);
  const leftOver = weeklyRunKm - long * count('long') - interval * count('interval');
  const easy = toStartOn('easy', leftOver / Math.max(1, count('easy')));
  return withinLimits({ long, easy, interval }, kinds, answers);
}

/** The distances of a week with these runs, once so many normal weeks have been trained. */
export function distancesAfter(
  weeks: number,
  kinds: readonly RunKind[],
  answers: ProfileAnswers,
): Distances {
  const first = firstWeekDistances(kinds, answers);
  let latest = first;
  for (let week = 1; week <= weeks; week++) {
    const grown = (kind: RunKind) =>
      Math.min(
        first[kind] * (1 + WEEKLY_GROWTH * week),
        latest[kind] * (1 + MOST_GROWTH_IN_A_WEEK),
      );
    const wanted = { long: grown('long'), easy: grown('easy'), interval: grown('interval') };
    latest = withinLimits(wanted, kinds, answers);
  }
  return latest;
}
