import { openRun } from '@plimsoll/mobile/src/features/run/activeRun';
import { planned } from '@plimsoll/mobile/src/features/workout/__tests__/workouts';
import { screen, waitFor } from '@testing-library/react-native';

import { signInThroughInbox } from '../../dev/fakes/testLogin';
import { aTrainee, aWorkout, entriesOf } from '../../dev/sample';
import { aSignedInPhone, onServer } from '../support/phones';
import { deleteAccount, exportData, openProfile } from '../support/profile';
import { launch, openApp, settle, tap, type } from '../support/screens';
import { logSet, openPlayer } from '../support/workouts';

const WELCOME = 'Continue with e-mail';
const DELETED = 'Your account and all of its data have been deleted.';

const setOnline = (phone, online) => settle(() => phone.network.online.setState(online));

async function withUnsentWorkout() {
  const opened = await openProfile();
  await setOnline(opened.phone, false);
  await settle(() => opened.account.records.save([{ kind: 'session', body: aWorkout() }]));
  return opened;
}

async function withOneSetLogged() {
  const opened = await openPlayer([planned('back-squat')]);
  await logSet(opened.phone, 1);
  await tap('Minimise');
  await tap('Profile tab');
  return opened;
}

describe('sync', () => {
  test('it says what is waiting, until that is sent', async () => {
    const { phone } = await withUnsentWorkout();
    await tap('Sync');
    expect(await screen.findByText('Workouts and runs')).toBeOnTheScreen();
    expect(screen.getByText('Last synced today at 09:00')).toBeOnTheScreen();

    await setOnline(phone, true);
    await screen.findByText('Up to date');
    await settle();
    expect(screen.queryByText('Workouts and runs')).toBeNull();
  });

  test('Sync now syncs at once', async () => {
    const { phone } = await openProfile();
    await tap('Sync');
    await screen.findByText('Up to date');
    phone.clock.advance(60_000);
    await tap('Sync now');
    expect(await screen.findByText('Last synced today at 09:01')).toBeOnTheScreen();
  });

  test('a workout that the server refuses is named, with the reason', async () => {
    const { account } = await openProfile({ sessions: [aWorkout({ id: 'one' })] });
    await tap('Sync');
    const moved = aWorkout({ id: 'one', day: '2027-01-03', title: 'Legs' });
    await settle(() => account.records.save([{ kind: 'session', body: moved }]));
    expect(await screen.findByText('Its day cannot change')).toBeOnTheScreen();
    expect(screen.getByText('Legs, Sun 3 Jan')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('with everything synced, it leaves nothing on the phone', async () => {
    const { phone } = await openProfile();
    await tap('Sign out');
    await screen.findByText(WELCOME);
    await waitFor(async () => expect(await phone.storage.getAllKeys()).toEqual([]));
  });

  test('it warns of unsent work, which is there at the next sign-in', async () => {
    const { phone, app } = await withUnsentWorkout();
    await tap('Sign out');
    expect(screen.getByText('Some work has not synced')).toBeOnTheScreen();
    await tap('Sign out anyway');
    await screen.findByText(WELCOME);

    await setOnline(phone, true);
    await settle(async () => app.auth.signIn(await signInThroughInbox(app.publicApi, phone.email)));
    await tap('Profile tab');
    await screen.findByText('Up to date');
    expect(await onServer(phone, 'session')).toHaveLength(1);
  });

  test('it warns of an open workout, which staying keeps', async () => {
    await withOneSetLogged();
    await tap('Sign out');
    expect(screen.getByText('Your workout is still open')).toBeOnTheScreen();
    await tap('Stay signed in');
    expect(screen.getByRole('button', { name: 'Return to Full body' })).toBeOnTheScreen();
  });

  test('offline, it warns that signing in again needs a connection', async () => {
    const { phone } = await openProfile();
    await setOnline(phone, false);
    await tap('Sign out');
    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('the file holds what the server’s own export holds', async () => {
    const { phone } = await openProfile({ sessions: [aWorkout()] });
    await phone.server('POST', '/partners/invite');
    const file = await exportData(phone);
    expect(file.partnerships).toHaveLength(1);
    expect(file).toEqual(await phone.server('GET', '/export'));
  });

  test('offline, it holds unsent work and says what is missing', async () => {
    const { phone } = await withUnsentWorkout();
    expect(await exportData(phone)).toMatchObject({
      missing: { entities: ['coachMessages', 'partnerName', 'partnerships', 'cheers'] },
      user: { email: phone.email },
      completedSessions: [{ volumeKg: 900 }],
    });
    expect(
      screen.getByText(/Coach messages, partners and cheers need a connection/),
    ).toBeOnTheScreen();
  });

  test('it holds the workout under way', async () => {
    const { phone } = await withOneSetLogged();
    expect(await exportData(phone)).toMatchObject({
      completedSessions: [{ state: 'inProgress', endedAt: null }],
      setLogs: [{ exerciseId: 'back-squat', loadKg: 80 }],
    });
  });

  test('it holds the run under way, with its route so far', async () => {
    const { phone, account, trainee } = await openProfile();
    phone.location.access.setState('granted');
    await settle(() =>
      account.active.start(openRun({ mode: 'outdoor', usesGps: true }, trainee(), phone)),
    );
    await settle(() => phone.location.runner.runFor(60, 300));
    const [run] = (await exportData(phone)).runLogs;
    expect(run.distanceKm).toBeCloseTo(0.2, 1);
    expect(run.route.length).toBeGreaterThan(1);
  });
});

describe('deleting the account', () => {
  test('it warns that billing goes on, and waits for the whole word', async () => {
    await openProfile();
    await tap('Delete account');
    await type('Type DELETE to confirm', 'DELET');
    expect(screen.getByText(/goes on billing you until you cancel/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('offline, it says so and deletes nothing', async () => {
    const { account } = await withUnsentWorkout();
    await deleteAccount();
    expect(await screen.findByRole('alert')).toHaveTextContent(/Needs connection/);
    expect(await account.records.readUnsent()).toHaveLength(1);
  });

  test('another phone wipes itself when it next connects', async () => {
    const { phone } = await openProfile({ sessions: [aWorkout()] });
    const other = await aSignedInPhone({ email: phone.email });
    await deleteAccount();
    await screen.findByText(DELETED);

    await launch(other);
    await screen.findByText(DELETED);
    expect(await other.storage.getAllKeys()).toEqual([]);
  });

  test('it needs no membership', async () => {
    await openApp({ entries: entriesOf(aTrainee()), member: false });
    await tap('Account');
    await deleteAccount();
    expect(await screen.findByText(DELETED)).toBeOnTheScreen();
  });
});

test('a paywall that goes offline after its prices came needs a connection', async () => {
  const { phone } = await openApp({ entries: entriesOf(aTrainee()), member: false });
  await screen.findByText('Yearly');
  await settle(() => phone.network.online.setState(false));
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a screen that crashes is reported, and the way back finds the workout intact', async () => {
  const { phone } = await withOneSetLogged();
  const fault = new Error('The player broke');
  const reactsOwnLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(phone.device, 'keepAwake').mockImplementationOnce(() => {
    throw fault;
  });
  await tap('Return to Full body');
  reactsOwnLog.mockRestore();
  expect(phone.crashReports.reported).toEqual([fault]);

  await tap('Back to training');
  await tap('Return to Full body');
  expect(screen.getByLabelText('Edit set 1, 80 × 5 at RPE 7')).toBeOnTheScreen();
});
