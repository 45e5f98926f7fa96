import { dayOf, type CheckInAnswers } from '@plimsoll/training';

import { useAccount, useServices } from '../../context/AppContext';
import { useAction } from '../../context/useAction';
import { checkInOf } from './checkInOf';

/** A day has one check-in, so a second takes the place of the first. */
export function useSaveCheckIn(onSaved?: () => void) {
  const { records } = useAccount();
  const { clock } = useServices();
  return useAction(
    (answers: CheckInAnswers) =>
      records.save([{ kind: 'checkIn', body: checkInOf(answers, dayOf(clock.now())) }]),
    onSaved,
  );
}
