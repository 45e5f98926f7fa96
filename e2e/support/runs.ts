import { fireEvent, screen } from '@testing-library/react-native';

import { aTrainee, entriesOf } from '../../dev/sample';
import { settle } from './screens';

/** A member whose first session, on Monday, is a run. */
export function aRunner(overrides = {}) {
  const answers = { goal: 'running', weeklyRunKm: 20, recent5kSec: 1500 };
  return entriesOf(aTrainee({ answers, ...overrides }));
}

export async function holdFinish() {
  const button = await screen.findByRole('button', { name: 'Finish run' });
  await settle(() => void fireEvent(button, 'longPress'));
}

export const savedSessions = ({ records }) => records.state.getState().trainee.sessions;
