import { weightsOwnedSchema, type WeightsOwned } from '@plimsoll/training';
import { useState } from 'react';

import { useAccount } from '../../../context/AppContext';
import { useTrainee } from '../../../context/useRecords';
import { createQueue } from '../../../store/queue';

export type WeightsEditor = ReturnType<typeof useWeights>;

export function useWeights() {
  const { records } = useAccount();
  const { weights } = useTrainee();
  const [inTurn] = useState(createQueue);

  /** Starts from what the change before it saved, so that none of several quick taps is lost. */
  const change = (revise: (latest: WeightsOwned) => WeightsOwned) =>
    inTurn(async () => {
      const body = revise(records.state.getState().trainee?.weights ?? weights);
      const problem = weightsOwnedSchema.safeParse(body).error?.issues[0];
      if (problem) throw new Error(problem.message);
      await records.save([{ kind: 'weights', body }]);
    });

  return { weights, change };
}
