import { CATALOG, exerciseById, type Exercise } from '@plimsoll/training';
import { useMemo } from 'react';

import { useTrainee } from '../../context/useRecords';

/** The catalog and the trainee's own exercises, by name. */
export function useAllExercises(): Exercise[] {
  const { ownExercises } = useTrainee();
  return useMemo(() => {
    const own = ownExercises
      .filter(({ deleted }) => !deleted)
      .map(({ id }) => exerciseById(id, ownExercises));
    const collator = new Intl.Collator();
    return [...own, ...CATALOG].sort((a, b) => collator.compare(a.name, b.name));
  }, [ownExercises]);
}
