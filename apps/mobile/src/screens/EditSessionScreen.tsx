import { useState } from 'react';

import { SessionEditor } from '../features/history/editor/SessionEditor';
import { SessionGone } from '../features/history/SessionGone';
import { useSavedSession } from '../features/session/savedSession';
import type { ScreenProps } from '../navigation/types';

export function EditSessionScreen({ route }: ScreenProps<'EditSession'>) {
  // A sync must not take the form from under the trainee's thumb.
  const [session] = useState(useSavedSession(route.params.sessionId));
  return session ? <SessionEditor session={session} /> : <SessionGone />;
}
