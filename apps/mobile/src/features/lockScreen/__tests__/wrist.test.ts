import { planned } from '../../workout/__tests__/workouts';
import { totalSetsDone } from '../../workout/currentSet';
import { labels, launch, startRun, startWorkout, titles } from './lockedPhone';

describe('a workout', () => {
  test('can be done on target from the wrist alone', async () => {
    const { press, wait, saved } = await startWorkout();
    for (let set = 1; set <= 6; set += 1) {
      await press('Log set');
      wait(120);
    }
    await press('Finish');

    const sets = Array(3).fill({ loadKg: 80, reps: 5 });
    expect(saved()).toMatchObject([
      {
        state: 'finished',
        durationSec: 720,
        lifts: [
          { exerciseId: 'back-squat', sets },
          { exerciseId: 'bench-press', sets },
        ],
      },
    ]);
  });

  test('rests 30 seconds longer', async () => {
    const { phone, press, glance } = await startWorkout();
    await press('Log set');
    await press('+30 s');
    expect(glance().countdown.until - phone.clock.now()).toBe(120_000);
  });

  test('logs one set for a press that arrives twice', async () => {
    const { press, glance, wait, session } = await startWorkout();
    const shown = glance();
    await press('Log set', shown);
    wait(60);
    await press('Log set', shown);
    expect(totalSetsDone(session())).toBe(1);
  });

  test('ignores a Pause that arrives after the set that followed it', async () => {
    const { press, glance } = await startWorkout();
    const earlier = glance();
    await press('Log set');
    await press('Pause', earlier);
    expect(glance().clock.paused).toBe(false);
  });

  test('logs one set for an impatient second tap on the new button', async () => {
    const { press, wait, session } = await startWorkout();
    await press('Log set');
    wait(2);
    await press('Log set');
    expect(totalSetsDone(session())).toBe(1);
  });

  test('is not finished by a second tap on its last set', async () => {
    const { press, saved } = await startWorkout({ lifts: [planned('back-squat', { sets: 1 })] });
    await press('Log set');
    await press('Finish');
    expect(saved()).toEqual([]);
  });

  test('takes a press on a button from before the app was killed', async () => {
    const { phone, glance } = await startWorkout();
    const shown = glance();
    const { press, session } = await launch(phone);
    await press('Log set', shown);
    expect(totalSetsDone(session())).toBe(1);
  });

  test('offers no Finish that would throw it away', async () => {
    const { press, glance } = await startWorkout();
    await press('Pause');
    expect(labels(glance())).toEqual(['Resume']);
  });
});

describe('a set that cannot be saved', () => {
  test('raises an alert', async () => {
    const { phone, push, press } = await startWorkout();
    phone.storage.faults.diskFull = true;
    await press('Log set');
    expect(titles(push.showing())).toEqual(['That did not work']);
  });

  test('is logged by the same button once there is room', async () => {
    const { phone, push, press, session } = await startWorkout();
    phone.storage.faults.diskFull = true;
    await press('Log set');
    phone.storage.faults.diskFull = false;
    await press('Log set');
    expect(totalSetsDone(session())).toBe(1);
    expect(push.showing()).toEqual([]);
  });
});

test('no single tap ends a run that is under way', async () => {
  const { glance } = await startRun();
  expect(labels(glance())).toEqual(['Pause']);
});

test('a run is paused, resumed and finished from the wrist', async () => {
  const { press, runFor, saved } = await startRun();
  await runFor(300);
  await press('Pause');
  await runFor(180, 600);
  await press('Resume');
  await runFor(300);
  await press('Pause');
  await press('Finish');
  expect(saved()).toMatchObject([{ durationSec: 600, run: { distanceKm: expect.closeTo(2) } }]);
});
