import {
  bodiesOf,
  oldestFirst,
  personalRecords,
  RECENT_MONTHS,
  remembered,
  traineeFrom,
  type History,
  type Trainee,
} from '@plimsoll/training';

import type { PageRepo } from './pageRepo';
import { pageNameOf, SETUP_PAGE, type Page } from './pages';

const sessionsIn = remembered((page: Page) => oldestFirst(bodiesOf('session', page)));

/** A month's bests are remembered. Finding ten years' worth at once would freeze the screen. */
export function findBestsAhead(page: Page): void {
  personalRecords([sessionsIn(page)]);
}

/** Reads only the pages that the rules need, however long the history is. */
export async function readTrainee(
  pages: Pick<PageRepo, 'read' | 'months'>,
): Promise<Trainee | null> {
  const setup = await pages.read(SETUP_PAGE);
  const [profile] = bodiesOf('profile', setup);
  if (!profile) return null;

  const programPage = pageNameOf({ kind: 'program', id: profile.activeProgramId, day: null });
  const records = [...setup, ...(await pages.read(programPage))];
  let monthsTrained = 0;
  for (const name of pages.months().reverse()) {
    const month = await pages.read(name);
    records.push(...month);
    if (sessionsIn(month).length > 0) monthsTrained += 1;
    if (monthsTrained === RECENT_MONTHS) break;
  }
  return traineeFrom(records);
}

export function historyInMemory(pages: PageRepo): History {
  return pages
    .months()
    .map(pages.inMemory)
    .filter((page) => page !== undefined)
    .map(sessionsIn)
    .filter((sessions) => sessions.length > 0);
}
