import type { Findings, Preview } from '@plimsoll/interchange';
import { useState } from 'react';

import { useAccount, useServices } from '../../../context/AppContext';
import { useTrainee } from '../../../context/useRecords';
import { plannedRunsAmong } from '../plannedRuns';
import { saveImport, type ConfirmedImport } from '../saveImport';
import { useLongTask } from '../useLongTask';
import type { Matches } from './UnmatchedNames';

/** What the trainee chooses in the preview, and the saving that follows. */
export function useImport(findings: Findings, preview: Preview) {
  const account = useAccount();
  const trainee = useTrainee();
  const { newId } = useServices();
  // Carrying on after a stop is the same import, which one undo takes away.
  const [importId] = useState(() => newId());
  const [matches, setMatches] = useState<Matches>(new Map());
  const [offered] = useState(() => plannedRunsAmong(preview.sessions, trainee));
  const [counted, setCounted] = useState(offered);
  const saving = useLongTask((confirmed: ConfirmedImport, onProgress) =>
    saveImport(account, confirmed, onProgress),
  );

  return {
    names: { names: preview.unmatched, matches, onChange: setMatches },
    runs: { offered, counted, onChange: setCounted },
    saving,
    confirm: () => saving.start({ findings, importId, matches, plannedRuns: counted, newId }),
  };
}
