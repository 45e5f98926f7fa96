import { useState } from 'react';

import { useServices } from '../context/AppContext';
import { useTrainee } from '../context/useRecords';
import { SessionEditor } from '../features/history/editor/SessionEditor';
import { forgottenSession } from '../features/history/forgottenSession';
import type { ScreenProps } from '../navigation/types';

export function LogSessionScreen({ route }: ScreenProps<'LogSession'>) {
  const { clock, newId } = useServices();
  const trainee = useTrainee();
  const [session] = useState(() =>
    forgottenSession(trainee, { ...route.params, id: newId(), now: clock.now() }),
  );
  return <SessionEditor session={session} isNew />;
}
