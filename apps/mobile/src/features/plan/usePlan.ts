import { planCalendar } from '@plimsoll/training';
import { useMemo } from 'react';

import { useToday } from '../../context/useClock';
import { useTrainee } from '../../context/useRecords';

/** The program as it stands today. It follows every save, and the turn of the day. */
export function usePlan() {
  const trainee = useTrainee();
  const today = useToday();
  const calendar = useMemo(() => planCalendar(trainee, today), [trainee, today]);
  return { trainee, today, calendar };
}
