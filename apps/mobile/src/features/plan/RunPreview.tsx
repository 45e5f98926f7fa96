import type { RunTarget } from '@plimsoll/training';

import { useToday } from '../../context/useClock';
import { useTrainee } from '../../context/useRecords';
import { guideFor } from '../run/activeRun';
import { StepList } from '../run/guidance/StepList';
import { StepProfile } from '../run/guidance/StepProfile';

export function RunPreview({ target }: { target: RunTarget }) {
  const guide = guideFor(useTrainee(), useToday(), { target, usesGps: true });
  return (
    <>
      <StepProfile guide={guide} />
      <StepList guide={guide} />
    </>
  );
}
