import { handleCommand } from '@plimsoll/mobile/src/features/session/commands';
import { fireEvent, screen } from '@testing-library/react-native';

import { straightRoad } from '../../dev/routes';
import { aRun } from '../../dev/sample';
import { aRunner, holdFinish, savedSessions } from '../support/runs';
import { launch, lockFor, openApp, settle, tap, type } from '../support/screens';

async function openSetup({ access = 'granted', button = 'Free run', ...trainee } = {}) {
  const opened = await openApp({ entries: aRunner(trainee) });
  opened.phone.location.access.setState(access);
  opened.phone.location.runner.way.course = straightRoad;
  await tap(button);
  return opened;
}

/** At 5:00 /km. */
async function runOutdoors(seconds, options) {
  const opened = await openSetup(options);
  await tap('Start run');
  await settle(() => opened.phone.location.runner.runFor(seconds, 300));
  return opened;
}

async function runOnTreadmill(seconds, options) {
  const opened = await openSetup(options);
  await tap('Treadmill', 'radio');
  await tap('Start run');
  await lockFor(opened.phone, seconds);
  return opened;
}

describe('before a run', () => {
  test('recording with the phone locked is explained before the phone asks', async () => {
    const { phone } = await openSetup({ access: 'unasked' });
    await screen.findByText(/keeps recording while the phone is locked/);
    expect(phone.location.seen.prompts).toBe(0);
    await tap('Continue');
    expect(phone.location.seen.prompts).toBe(1);
  });

  test('precise location turned on in Settings is noticed on the way back', async () => {
    const { phone } = await openSetup({ access: 'approximate' });
    await tap('Open Settings');
    expect(phone.device.seen.settingsOpened).toBe(1);
    phone.location.access.setState('granted');
    await lockFor(phone, 5);
    expect(await screen.findByText('GPS good')).toBeOnTheScreen();
  });

  test('with location off in the app, an outdoor run uses none', async () => {
    const { phone } = await runOutdoors(0, { settings: { location: false } });
    await screen.findByText('No GPS');
    expect(phone.location.updating.getState()).toBe(false);
  });
});

describe('during a run', () => {
  test('a planned treadmill run moves on from its warm-up by the clock', async () => {
    const { phone, account } = await runOnTreadmill(0, { button: /^Start/ });
    const [warmUp] = account.active.state.getState().session.steps;
    await lockFor(phone, warmUp.amount);
    expect(phone.speech.said.at(-1)).toMatch(/^Run /);
  });

  test('a double tap on Skip step skips one step', async () => {
    const { account } = await runOnTreadmill(10, { button: /^Start/ });
    await tap('Skip step');
    await tap('Skip step');
    expect(account.active.state.getState().session.stepProgress.index).toBe(1);
  });

  test('a tap on Finish does not end the run', async () => {
    const { account } = await runOutdoors(60);
    await tap('Finish run');
    await screen.findByText('Keep holding to finish the run.');
    expect(savedSessions(account)).toEqual([]);
  });

  test('a screen reader ends the run without a hold', async () => {
    await runOutdoors(60);
    const finish = screen.getByRole('button', { name: 'Finish run' });
    await settle(() => void fireEvent(finish, 'accessibilityTap'));
    expect(await screen.findByText('Free run done')).toBeOnTheScreen();
  });

  test('a discarded run is not saved', async () => {
    const { account } = await runOutdoors(60);
    await tap('Run options');
    await tap('Discard run');
    await tap('Discard');
    await screen.findByLabelText('Today tab');
    expect(savedSessions(account)).toEqual([]);
  });

  test('stopping for pain saves the run with a note', async () => {
    await runOutdoors(60);
    await tap('It hurts');
    await tap('Knee', 'radio');
    await tap(/Stop here/, 'radio');
    await tap('End run');
    expect(await screen.findByDisplayValue('Knee hurt at 1:00.')).toBeOnTheScreen();
  });

  test('a run that has lost its signal can go on without GPS', async () => {
    const { phone } = await runOutdoors(60);
    await lockFor(phone, 45);
    await tap('Go on without GPS');
    expect(await screen.findByText('No GPS')).toBeOnTheScreen();
  });

  test('a failed save is shown until it has been made', async () => {
    const { phone } = await runOutdoors(10);
    phone.storage.faults.diskFull = true;
    await settle(() => phone.location.runner.runFor(10));
    await screen.findByText(/Free some space/);
    phone.storage.faults.diskFull = false;
    await tap('Save now');
    expect(screen.queryByText(/Free some space/)).toBeNull();
  });
});

describe('after a run', () => {
  test('a faster kilometre than ever is a record', async () => {
    await runOutdoors(330, { sessions: [aRun({ day: '2027-01-02', run: { mode: 'outdoor' } })] });
    await holdFinish();
    expect(await screen.findByText('New 1 km record')).toBeOnTheScreen();
  });

  test('a corrected distance, an effort and a note are all kept', async () => {
    const { account } = await runOutdoors(300);
    await holdFinish();
    await tap('Correct distance or time');
    await type('Distance', '1.1');
    await tap('Effort 7', 'radio');
    await type('Notes', 'Windy');
    await tap('Save run');
    await screen.findByLabelText('Today tab');
    expect(savedSessions(account)).toMatchObject([
      { notes: 'Windy', run: { distanceKm: 1.1, rpe: 7 } },
    ]);
  });

  test('35 minutes that were lost with the signal come back in one tap', async () => {
    const { phone, account } = await runOutdoors(300);
    await lockFor(phone, 35 * 60);
    await holdFinish();
    await screen.findByText(/The run paused itself/);
    await tap('I kept running: add 35 min');
    await type('Distance', '8');
    await tap('Save run');
    await screen.findByLabelText('Today tab');
    expect(savedSessions(account)).toMatchObject([{ durationSec: 2400, run: { distanceKm: 8 } }]);
  });

  test('52 km in half an hour is questioned before it is saved', async () => {
    const { account } = await runOnTreadmill(1800);
    await holdFinish();
    await type('Distance', '52');
    await tap('Save run');
    await screen.findByText('52 km in 30:00?');
    expect(savedSessions(account)[0].run.distanceKm).toBe(0);
  });

  test('a typed distance is kept when the app is left without Save', async () => {
    const { phone, account } = await runOnTreadmill(1800, { settings: { distanceUnit: 'mi' } });
    await holdFinish();
    await type('Distance', '3');
    await settle(() => phone.device.foreground.setState(false));
    expect(savedSessions(account)[0].run.distanceKm).toBe(4.828032);
  });

  test('a change to miles that arrives during the summary leaves the run at 1 km', async () => {
    const { account } = await runOutdoors(300);
    await holdFinish();
    await screen.findByText('Free run done');
    const body = { ...account.records.state.getState().trainee.settings, distanceUnit: 'mi' };
    await settle(() => account.records.save([{ kind: 'settings', body }]));
    await tap('Save run');
    expect(savedSessions(account)[0].run.distanceKm).toBe(1);
  });

  test('a treadmill run finished from the wrist asks for its distance at the next launch', async () => {
    const { phone, account } = await runOnTreadmill(1800);
    const { id, turn } = account.active.state.getState().session;
    const finish = { sessionId: id, turn, action: { type: 'finish' } };
    await settle(() => handleCommand(account, finish, phone.clock.now()));

    await launch(phone);
    await tap(/How far did you run/);
    expect(await screen.findByText('Copy it from the treadmill.')).toBeOnTheScreen();
  });
});
