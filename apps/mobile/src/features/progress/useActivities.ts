import type { History, Session } from '@plimsoll/training';
import { useMemo } from 'react';

import { useTrainee } from '../../context/useRecords';

const TYPES = ['strength', 'run'] as const;

/** What the trainee does or is planned to do, so that a lifter sees no empty running chart. */
export function useActivities(history: History): Session['type'][] {
  const { program } = useTrainee();
  return useMemo(() => {
    const lists = [program.sessions, ...history];
    return TYPES.filter((type) => lists.some((list) => list.some((one) => one.type === type)));
  }, [program, history]);
}
