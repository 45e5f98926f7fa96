import { screen } from '@testing-library/react-native';

import { signInThroughInbox } from '../../dev/fakes/testLogin';
import { aCheckIn, aRun, aWorkout } from '../../dev/sample';
import { deleteAccount, exportData, openProfile } from '../support/profile';
import { settle, tap } from '../support/screens';

describe('Acceptance check 11: Export and delete', () => {
  test('the export reaches the share sheet, and the deleted account comes back empty', async () => {
    const { phone, app } = await openProfile({
      sessions: [aWorkout(), aRun()],
      checkIns: [aCheckIn()],
    });

    expect(await exportData(phone)).toMatchObject({
      user: { email: phone.email },
      profile: { goal: 'strength' },
      checkIns: [{ readiness: 72 }],
      setLogs: Array(3).fill({ exerciseId: 'bench-press', reps: 5, loadKg: 60 }),
      runLogs: [{ distanceKm: 5 }],
      coachMessages: [],
    });
    expect(phone.files.shared).toMatchObject([
      { name: 'plimsoll-2027-01-04.json', mimeType: 'application/json' },
    ]);

    await tap('Back');
    await deleteAccount();
    await screen.findByText('Your account and all of its data have been deleted.');
    expect(await phone.storage.getAllKeys()).toEqual([]);
    expect(await phone.tokenStore.read()).toBeNull();
    expect(phone.files.shared).toEqual([]);

    await settle(async () => app.auth.signIn(await signInThroughInbox(app.publicApi, phone.email)));
    await screen.findByText('Step 1 of 6');
    await tap('Account');
    expect(await exportData(phone)).toMatchObject({
      profile: null,
      programs: [],
      checkIns: [],
      completedSessions: [],
    });
  });
});
