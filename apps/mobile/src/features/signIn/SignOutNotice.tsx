import { useStore } from 'zustand';

import { useApp } from '../../context/AppContext';
import { Notice } from '../../ui';

const MESSAGES = {
  expired: 'Your sign-in has expired. Unsent training is safe, and syncs when you sign in.',
  deleted: 'Your account and all of its data have been deleted.',
};

/** Says why the trainee is back at the start, unless they only signed out. */
export function SignOutNotice() {
  const state = useStore(useApp().auth.state);
  if (state.status !== 'signedOut' || !state.cause || state.cause === 'chosen') return null;
  return <Notice message={MESSAGES[state.cause]} />;
}
