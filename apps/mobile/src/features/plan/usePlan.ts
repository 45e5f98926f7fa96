import { planCalendar, type CalendarEntry, type Day, type Trainee } from '@plimsoll/training';
import { useMemo } from 'react';

import { useToday } from '../../context/useClock';
import { useTrainee } from '../../context/useRecords';

export interface Plan {
  trainee: Trainee;
  today: Day;
  calendar: readonly CalendarEntry[];
}

/** The program as it stands today. It follows every save, and the turn of the day. */
export function usePlan(): Plan {
  const trainee = useTrainee();
  const today = useToday();
  return useMemo(
    () => ({ trainee, today, calendar: planCalendar(trainee, today) }),
    [trainee, today],
  );
}
