import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';

import { DateTimePicker } from '../../dev/fakes/DateTimePicker';
import { aTrainee, entriesOf } from '../../dev/sample';
import { aSignedInPhone } from '../support/phones';
import { launch, lockFor, tap, type } from '../support/screens';

const DENIED = 'Notifications are not allowed';

/** Opens the app on a phone that has never asked, and whose owner will give `answer`. */
async function openUnasked(answer, { settings, openExactAlarmSettings } = {}) {
  const trainee = aTrainee({ answers: { goal: 'strength', experience: 'beginner' }, settings });
  const phone = await aSignedInPhone({ entries: entriesOf(trainee) });
  phone.push.permission.setState('unasked');
  phone.push.answer.setState(answer);
  await launch({ ...phone, push: { ...phone.push, openExactAlarmSettings }, DateTimePicker });
  return phone;
}

async function openNotifications() {
  await tap('Profile tab');
  await tap('Notifications');
}

describe('permission', () => {
  test('is asked for when the first workout opens, not at launch', async () => {
    const { push } = await openUnasked('granted');
    expect(push.seen.prompts).toBe(0);
    await tap('Start');
    expect(push.seen.prompts).toBe(1);
  });

  test('is not asked of a trainee who has switched alerts off', async () => {
    const { push } = await openUnasked('granted', { settings: { notifications: false } });
    await tap('Start');
    expect(push.seen.prompts).toBe(0);
  });

  test('is followed on Android by a link to the page for exact alarms', async () => {
    const openExactAlarmSettings = jest.fn();
    await openUnasked('granted', { openExactAlarmSettings });
    await tap('Start');
    await tap('Open Alarms & reminders');
    expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a denial', () => {
  test('is explained in the player, and blocks no set', async () => {
    await openUnasked('denied');
    await tap('Start');
    expect(await screen.findByText(DENIED)).toBeOnTheScreen();
    await tap('Log set 1 at RPE 7');
    expect(screen.getByRole('timer', { name: /^Rest/ })).toBeOnTheScreen();
  });

  test('is explained during a run, until the trainee goes on without alerts', async () => {
    await openUnasked('denied');
    await tap('Free run');
    await tap('Start run');
    expect(await screen.findByText(DENIED)).toBeOnTheScreen();
    await tap('Go on without alerts');
    expect(screen.queryByText(DENIED)).toBeNull();
  });

  test('is undone by a visit to Settings', async () => {
    const phone = await openUnasked('denied');
    await openNotifications();
    await tap('Allow notifications');
    await tap('Open Settings');
    expect(phone.device.seen.settingsOpened).toBe(1);
    phone.push.permission.setState('granted');
    await lockFor(phone, 10);
    expect(screen.queryByText(DENIED)).toBeNull();
  });
});

describe('the training-day reminder', () => {
  test('is scheduled as soon as its prompt is answered', async () => {
    const { push } = await openUnasked('granted');
    await openNotifications();
    await tap(/Remind me/, 'switch');
    expect(format(push.held.getState()[0].at, 'EEE HH:mm')).toBe('Wed 07:30');
  });

  test('comes at the time that the trainee picks', async () => {
    const { push } = await openUnasked('granted');
    await openNotifications();
    await tap(/Remind me/, 'switch');
    await tap(/07:30/);
    await type('HH:mm', '18:15');
    await tap('Done');
    expect(format(push.held.getState()[0].at, 'EEE HH:mm')).toBe('Mon 18:15');
  });
});
