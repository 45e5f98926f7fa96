import type { ProfileAnswers } from '../../model/profile';
import type { RunKind } from '../../model/vocabulary';
import { isNewToRunning } from '../runs/runWalk';
import { keyRunWeekdays, layoutAround, weekdaysOf, type Layout, type RunDay } from './layout';
import { runKindsFor } from './runKinds';
import { backToBackPairs, longestGap, picksOf } from './weekdays';

const SATURDAY = 6;
const MOST_DAYS_BETWEEN_RUNS = 5;

const longRunWeekday = ({ runs }: Layout) => runs.find(({ kind }) => kind === 'long')?.weekday ?? 0;

/** What makes one legal week worse than another, weightiest first. Each breaks the ties above it. */
const DRAWBACKS: Record<string, (layout: Layout) => boolean | number> = {
  noProperLegDay: ({ lifts }) => lifts.every((day) => day.focus === 'upper' || day.lightLegs),
  runsAllTogether: ({ runs }) => longestGap(weekdaysOf(runs)) > MOST_DAYS_BETWEEN_RUNS,
  longRunOnAWorkday: (layout) => longRunWeekday(layout) < SATURDAY,
  legDaysCutShort: ({ lifts }) => lifts.filter((day) => day.lightLegs).length,
  halfBodyDays: ({ lifts }) => lifts.filter((day) => day.focus !== 'full').length,
  runsBackToBack: ({ runs }) => backToBackPairs(weekdaysOf(runs)),
  keyRunsUnevenlySpaced: ({ runs }) => longestGap(keyRunWeekdays(runs)),
  liftsUnevenlySpaced: ({ lifts }) => longestGap(weekdaysOf(lifts)),
  longRunEarlyInTheWeek: (layout) => -longRunWeekday(layout),
  firstLiftLateInTheWeek: ({ lifts }) => lifts[0]?.weekday ?? 0,
};

function better(a: Layout, b: Layout): Layout {
  for (const drawback of Object.values(DRAWBACKS)) {
    const difference = Number(drawback(a)) - Number(drawback(b));
    if (difference !== 0) return difference < 0 ? a : b;
  }
  return a;
}

/** Every way to put these runs on these weekdays, one a day. */
function placements(kinds: readonly RunKind[], weekdays: readonly number[]): RunDay[][] {
  const [kind] = kinds;
  if (kind === undefined) return [[]];

  const otherKinds = kinds.filter((other) => other !== kind);
  return picksOf(weekdays, kinds.length - otherKinds.length).flatMap((picked) => {
    const placed = picked.map((weekday) => ({ weekday, kind }));
    const free = weekdays.filter((weekday) => !picked.includes(weekday));
    return placements(otherKinds, free).map((others) => [...placed, ...others]);
  });
}

/** A legal week always exists: two key runs take three training days, and two of those are apart. */
export function chooseLayout(answers: ProfileAnswers): Layout {
  const weekdays = [...answers.weekdays].sort((a, b) => a - b);
  const daysToKeepApart = isNewToRunning(answers) ? weekdaysOf : keyRunWeekdays;
  return placements(runKindsFor(answers), weekdays)
    .filter((runs) => backToBackPairs(daysToKeepApart(runs)) === 0)
    .map((runs) => layoutAround(runs, weekdays))
    .reduce(better);
}
