import { dayOf } from '@plimsoll/training';
import { useState } from 'react';

import { useAccount, useServices, useUser } from '../../context/AppContext';
import { useAction } from '../../context/useAction';
import { collectExport } from './collectExport';

/** There is no word of success: the share sheet does not tell whether the file went anywhere. */
export function useExport() {
  const account = useAccount();
  const user = useUser();
  const { clock, files } = useServices();
  const [isPartial, setPartial] = useState(false);

  const { mutate, isPending } = useAction(async () => {
    const now = clock.now();
    const entities = await collectExport(account, user, now);
    setPartial(entities.missing !== undefined);
    await files.share({
      name: `plimsoll-${dayOf(now)}${entities.missing ? '-partial' : ''}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(entities),
    });
  });
  return { share: () => mutate(), isPending, isPartial };
}
