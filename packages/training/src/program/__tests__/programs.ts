import fc from 'fast-check';

import { A_MONDAY, someAnswers } from '../../../../../dev/sample/builders';
import { generateProgram } from '..';
import { exerciseById } from '../../catalog';
import { BODY_AREAS, EQUIPMENT, EXPERIENCES, GOALS, LOCATIONS, SESSION_MINUTES } from '../../model';
import { groupBy, sum } from '../../units';

export const programFor = (changes, startDate = A_MONDAY) =>
  generateProgram(someAnswers(changes), { id: 'program', startDate });

/** All 119 ways to pick two to six weekdays. */
const WEEKDAY_PICKS = [1, 2, 3, 4, 5, 6, 7]
  .reduce((picks, weekday) => picks.flatMap((pick) => [pick, [...pick, weekday]]), [[]])
  .filter((pick) => pick.length >= 2 && pick.length <= 6);

const anyAnswers = fc.record({
  goal: fc.constantFrom(...GOALS),
  experience: fc.constantFrom(...EXPERIENCES),
  location: fc.constantFrom(...LOCATIONS),
  equipment: fc.subarray([...EQUIPMENT]),
  sessionMinutes: fc.constantFrom(...SESSION_MINUTES),
  limitations: fc.oneof(
    fc.constant([]),
    fc.subarray([...BODY_AREAS], { maxLength: 2 }),
    fc.subarray([...BODY_AREAS]),
  ),
  weeklyRunKm: fc.oneof(fc.constant(0), fc.nat(20), fc.nat(60), fc.nat(250)),
  recent5kSec: fc.option(fc.integer({ min: 720, max: 5400 }), { nil: undefined, freq: 2 }),
  longRunMinutes: fc.option(fc.integer({ min: 20, max: 180 }), { nil: undefined, freq: 2 }),
});

/** So many random profiles for each pick of weekdays. */
export function manyProfiles(perPick, seed) {
  return fc
    .sample(anyAnswers, { numRuns: perPick * WEEKDAY_PICKS.length, seed, unbiased: true })
    .map((answers, index) =>
      someAnswers({ ...answers, weekdays: WEEKDAY_PICKS[index % WEEKDAY_PICKS.length] }),
    );
}

export const weeksOf = (program) => [...groupBy(program.sessions, ({ week }) => week).values()];
export const normalWeeksOf = (program) =>
  weeksOf(program).filter(([{ week }]) => week !== program.lightWeek);

export const workoutsIn = (sessions) => sessions.filter(({ type }) => type === 'strength');
export const itemsIn = (sessions) => workoutsIn(sessions).flatMap(({ items }) => items);
export const idsIn = (sessions) => itemsIn(sessions).map(({ exerciseId }) => exerciseId);
export const runsIn = (sessions) => sessions.flatMap(({ runTarget }) => runTarget ?? []);

export const exerciseOf = (item) => exerciseById(item.exerciseId);
export const kmIn = (sessions) => sum(runsIn(sessions).map(({ distanceKm = 0 }) => distanceKm));

/** Of one pattern, or of all. */
export function setsIn(sessions, pattern?) {
  const items = itemsIn(sessions).filter(
    (item) => !pattern || exerciseOf(item).pattern === pattern,
  );
  return sum(items.map(({ sets }) => sets));
}

/** Each session with the one on the very next day, from Sunday to Monday too. */
export function daysInARow({ sessions }) {
  return sessions
    .slice(1)
    .map((next, index) => [sessions[index], next])
    .filter(([first, next]) => (first.weekday % 7) + 1 === next.weekday);
}
