import { importedBy, type OnProgress } from '@plimsoll/interchange';
import type { Entry } from '@plimsoll/training';

import type { Account } from '../../../context/account';
import { heldIn } from '../held';
import { removeByMonth } from '../monthByMonth';

/** The exercises that a swap or the workout under way relies on. */
function exercisesInUse({ records, active }: Account): string[] {
  const { liftPreferences = [], dayChoices = [] } = records.state.getState().trainee ?? {};
  const { session } = active.state.getState();
  return [
    ...liftPreferences.flatMap(({ replacedBy }) => replacedBy ?? []),
    ...dayChoices.flatMap(({ swaps = [] }) => swaps.map(({ to }) => to)),
    ...(session?.type === 'strength' ? session.lifts.map(({ exerciseId }) => exerciseId) : []),
  ];
}

/** Gives back what it deleted, in an order that is safe to save again. */
export async function undoImport(
  account: Account,
  importId: string,
  onProgress?: OnProgress,
): Promise<Entry[]> {
  const { records } = account;
  const imported = importedBy(importId, await heldIn(records), exercisesInUse(account));

  const entries = imported.ownExercises.map((body): Entry => ({ kind: 'ownExercise', body }));
  for (const session of imported.sessions) {
    const route = session.type === 'run' && (await records.readRoute(session.id));
    if (route) entries.push({ kind: 'route', body: route });
    entries.push({ kind: 'session', body: session });
  }

  await removeByMonth(account, [...entries].reverse(), onProgress);
  return entries;
}
