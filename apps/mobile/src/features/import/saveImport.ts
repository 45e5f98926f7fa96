import {
  importEntries,
  previewImport,
  type Findings,
  type ImportChoices,
  type OnProgress,
} from '@plimsoll/interchange';

import type { RecordStore } from '../../store/recordStore';
import { countAsPlanned } from '../history/countAsPlanned';
import { heldIn } from './held';
import { saveByMonth, type Saver } from './monthByMonth';
import type { PlannedRun } from './plannedRuns';

export interface ConfirmedImport extends ImportChoices {
  findings: Findings;
  plannedRuns: readonly PlannedRun[];
}

async function countRun(records: RecordStore, { run, planned }: PlannedRun): Promise<void> {
  const { trainee } = records.state.getState();
  const saved = trainee?.sessions.find(
    ({ type, startedAt }) => type === 'run' && startedAt === run.startedAt,
  );
  if (!trainee || !saved || saved.planned) return;
  await records.save([{ kind: 'session', body: countAsPlanned(saved, planned, trainee) }]);
}

/** It looks for repeats afresh, so running it again after an interruption adds only the rest. */
export async function saveImport(
  account: Saver,
  { findings, plannedRuns, ...choices }: ConfirmedImport,
  onProgress?: OnProgress,
): Promise<void> {
  const missing = previewImport(findings, await heldIn(account.records));
  await saveByMonth(account, importEntries(missing, choices), onProgress);
  // One by one, since each run's target follows from the one before.
  for (const plannedRun of plannedRuns) await countRun(account.records, plannedRun);
}
