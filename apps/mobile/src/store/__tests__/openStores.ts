import { generateProgram } from '@plimsoll/training';
import { randomUUID } from 'node:crypto';

import { someAnswers } from '../../../../../dev/sample/builders';
import { openActiveStore } from '../activeStore';
import { openRecordStore } from '../recordStore';
import { createUserStorage } from '../userStorage';

/** Opens the stores as a launch does. */
export async function openStores(storage, userId = 'user') {
  const userStorage = createUserStorage(storage, userId);
  const records = await openRecordStore(userStorage, randomUUID);
  const active = await openActiveStore(userStorage, records);
  const sessionIds = () =>
    records.state
      .getState()
      .history.flat()
      .map(({ id }) => id);
  return { records, active, sessionIds };
}

export const onboarding = [
  { kind: 'profile', body: { ...someAnswers(), activeProgramId: 'first' } },
  {
    kind: 'program',
    body: generateProgram(someAnswers(), { id: 'first', startDate: '2027-01-04' }),
  },
];

export const entryOf = (session) => ({ kind: 'session', body: session });
