import { withStepSkipped } from '../../run/guidance/stepChanges';
import { changeRun } from '../../run/recording/runStore';
import { totalSetsDone } from '../../workout/currentSet';
import {
  INTERVALS,
  launch,
  settled,
  startPlank,
  startRun,
  startWorkout,
  titles,
  TWENTY_MINUTES,
} from './lockedPhone';

async function startResting(options) {
  const workout = await startWorkout(options);
  await workout.press('Log set');
  return workout;
}

describe('the end of a 90 s rest', () => {
  test('is not told early', async () => {
    const { push, wait } = await startResting();
    wait(89);
    expect(push.goneOff()).toEqual([]);
  });

  test('is told on time, with the set to do', async () => {
    const { push, wait } = await startResting();
    wait(90);
    expect(push.goneOff()).toMatchObject([
      { title: 'Rest is over', body: 'Back squat · Set 2 of 3 · 80 kg × 5' },
    ]);
  });

  test('is told once, whenever the app is restarted', async () => {
    const { phone, push, wait } = await startResting();
    wait(60);
    await launch(phone);
    wait(60);
    await launch(phone);
    expect(titles(push.goneOff())).toEqual(['Rest is over']);
  });

  test.each(['Skip rest', 'Pause', '+30 s'])('is not told after %s', async (button) => {
    const { push, press, wait } = await startResting();
    await press(button);
    wait(100);
    expect(push.goneOff()).toEqual([]);
  });

  test('has a Log set that works, though a note was typed during the rest', async () => {
    const { push, onScreen, wait, session } = await startResting();
    await onScreen({ type: 'noteLift', liftIndex: 0, note: 'Belt on' });
    wait(120);
    await push.press(push.showing()[0], 'Log set');
    expect(totalSetsDone(session())).toBe(2);
  });

  test('leaves the lock screen once the next set is logged', async () => {
    const { push, press, wait } = await startResting();
    wait(120);
    await press('Log set');
    expect(push.showing()).toEqual([]);
  });

  test('is not told to a trainee who has switched alerts off', async () => {
    const { push } = await startResting({ settings: { notifications: false } });
    expect(push.seen.scheduled).toEqual([]);
  });

  test('is told once the trainee is back from allowing it in Settings', async () => {
    const prepare = ({ push }) => push.permission.setState('denied');
    const { phone, push, wait } = await startResting({ prepare });
    phone.device.foreground.setState(false);
    await settled();
    push.permission.setState('granted');
    phone.device.foreground.setState(true);
    await settled();
    wait(90);
    expect(titles(push.goneOff())).toEqual(['Rest is over']);
  });
});

describe('the end of a timed set', () => {
  test('is told to a locked phone', async () => {
    const { push, wait } = await startPlank();
    wait(35);
    expect(titles(push.goneOff())).toEqual(['Time is up']);
  });

  test('is not told once the set has been logged early', async () => {
    const { push, press, wait } = await startPlank();
    wait(20);
    await press('Log set');
    wait(20);
    expect(push.goneOff()).toEqual([]);
  });
});

describe('a workout that is left open', () => {
  test('brings a reminder an hour after its last set', async () => {
    const { phone, push, press, wait } = await startResting();
    wait(600);
    await press('Log set');
    expect(push.held.getState().at(-1)).toMatchObject({
      at: phone.clock.now() + 3_600_000,
      body: 'Finish it to add 2 sets to your history.',
    });
  });

  test('is finished from the reminder, without the idle hour', async () => {
    const { push, press, wait, saved } = await startResting();
    wait(600);
    await press('Log set');
    wait(3660);
    await push.press(push.showing().at(-1), 'Finish');
    expect(saved()).toMatchObject([{ durationSec: 600 }]);
  });

  test('brings no reminder if it has no set', async () => {
    const { push } = await startWorkout();
    expect(push.seen.scheduled).toEqual([]);
  });
});

describe('on a treadmill, with the app asleep', () => {
  const startTreadmill = () => startRun({ target: TWENTY_MINUTES, mode: 'treadmill' });

  test('each step is told', async () => {
    const { push, wait } = await startTreadmill();
    wait(20 * 60);
    expect(titles(push.goneOff())).toEqual(['Run easy', 'Cool down', 'All steps done']);
  });

  test('no step is told during a pause', async () => {
    const { push, press, wait } = await startTreadmill();
    await press('Pause');
    wait(20 * 60);
    expect(push.goneOff()).toEqual([]);
  });

  test('the steps after a pause come as much later', async () => {
    const { phone, push, press, wait } = await startTreadmill();
    wait(60);
    await press('Pause');
    wait(600);
    await press('Resume');
    const minutesAhead = push.held.getState().map(({ at }) => (at - phone.clock.now()) / 60_000);
    expect(minutesAhead).toEqual([3, 15, 19]);
  });

  test('the end of a skipped step is not told', async () => {
    const { phone, account, push, session, wait } = await startTreadmill();
    await changeRun(account.active, session().id, (run) => withStepSkipped(run, phone.clock.now()));
    await settled();
    wait(300);
    expect(push.goneOff()).toEqual([]);
  });
});

describe('outdoors', () => {
  test('a step by distance is told once, when it is reached', async () => {
    const { push, runFor } = await startRun({ target: INTERVALS });
    await runFor(180);
    expect(titles(push.goneOff())).toEqual(['Run fast, 1 of 2']);
  });

  test('a step by time stays on show while it lasts', async () => {
    const { push, runFor } = await startRun({ target: TWENTY_MINUTES });
    await runFor(300);
    expect(titles(push.showing())).toEqual(['Run easy']);
  });

  test('fixes that come between whole seconds schedule nothing again', async () => {
    const { push, wait, runFor } = await startRun({ target: TWENTY_MINUTES });
    wait(0.4);
    await runFor(60);
    expect(push.seen.scheduled).toHaveLength(3);
  });

  test('a run that pauses itself says so', async () => {
    const { push, runFor } = await startRun();
    await runFor(31 * 60, Infinity);
    expect(titles(push.goneOff())).toEqual(['Run paused']);
  });

  test('a run that has paused itself is resumed from the alert', async () => {
    const { push, runFor, glance } = await startRun();
    await runFor(31 * 60, Infinity);
    await push.press(push.showing()[0], 'Resume');
    expect(glance().clock.paused).toBe(false);
  });
});
