import { createCredentials } from '../../../auth/credentials';
import { totalSetsDone } from '../../workout/currentSet';
import { launch, settled, startWorkout, titles } from './lockedPhone';

const NOTHING = { activity: null, alerts: [] };
const WITH_REMINDERS = { settings: { reminderTime: '17:30' } };

const leftOn = ({ liveActivity, push }) => ({
  activity: liveActivity.shown.getState(),
  alerts: push.held.getState(),
});

describe('nothing is left on the lock screen', () => {
  test.each(['finish', 'abandon', 'discard'])('after %s', async (type) => {
    const { phone, press, onScreen } = await startWorkout();
    await press('Log set');
    await onScreen({ type });
    expect(leftOn(phone)).toEqual(NOTHING);
  });

  test('after signing out', async () => {
    const { phone, app, account, press } = await startWorkout(WITH_REMINDERS);
    await press('Log set');
    await app.auth.signOut(account);
    await settled();
    expect(leftOn(phone)).toEqual(NOTHING);
  });

  test('after deleting the account', async () => {
    const { phone, app, account, press } = await startWorkout(WITH_REMINDERS);
    await press('Log set');
    phone.network.fetch = async () => new Response(null, { status: 204 });
    await app.auth.deleteAccount(account);
    await settled();
    expect(leftOn(phone)).toEqual(NOTHING);
  });

  test('when a launch finds nobody signed in', async () => {
    const { phone, press } = await startWorkout(WITH_REMINDERS);
    await press('Log set');
    await createCredentials(phone).clear();
    await launch(phone);
    expect(leftOn(phone)).toEqual(NOTHING);
  });
});

test('a launch that cannot read the store leaves the lock screen as it is', async () => {
  const { phone, press } = await startWorkout();
  await press('Log set');
  const before = leftOn(phone);
  phone.storage.faults.readsFail = true;
  await launch(phone);
  expect(leftOn(phone)).toEqual(before);
});

test('sets and alerts go on where the live activity fails', async () => {
  const prepare = ({ liveActivity }) => {
    liveActivity.show = () => Promise.reject(new Error('Live activity not found'));
  };
  const { push, onScreen, wait, session } = await startWorkout({ prepare });
  await onScreen({ type: 'logSet' });
  wait(90);
  expect(totalSetsDone(session())).toBe(1);
  expect(titles(push.goneOff())).toEqual(['Rest is over']);
});
