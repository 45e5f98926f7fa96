import { planned, START } from '../../workout/__tests__/workouts';
import { INTERVALS, labels, startRun, startWorkout, TWENTY_MINUTES } from './lockedPhone';

describe('while lifting, the lock screen', () => {
  test('shows the exercise, the set and the load', async () => {
    const { glance } = await startWorkout();
    expect(glance()).toMatchObject({ title: 'Back squat', detail: 'Set 1 of 3 · 80 kg × 5' });
  });

  test('shows pounds to a trainee who lifts in pounds', async () => {
    const lifts = [planned('back-squat', { loadKg: 61.235 })];
    const { glance } = await startWorkout({ lifts, settings: { weightUnit: 'lb' } });
    expect(glance().detail).toBe('Set 1 of 3 · 135 lb × 5');
  });

  test('counts down the rest after a set that was logged on screen', async () => {
    const { onScreen, glance } = await startWorkout();
    await onScreen({ type: 'logSet' });
    expect(glance().countdown).toEqual({ from: START, until: START + 90_000 });
  });

  test('offers no Log set until a load is picked', async () => {
    const lifts = [planned('back-squat', { loadKg: undefined })];
    const { glance } = await startWorkout({ lifts });
    expect(glance().detail).toBe('Set 1 of 3 · Pick a load in the app');
    expect(labels(glance())).toEqual(['Pause']);
  });

  test('says what an empty workout needs', async () => {
    const { glance } = await startWorkout({ lifts: [] });
    expect(glance().detail).toBe('Add an exercise in the app');
  });
});

describe('while running, the lock screen', () => {
  test('shows the time, distance, pace and step', async () => {
    const { runFor, glance } = await startRun({ target: INTERVALS });
    await runFor(60);
    expect(glance()).toMatchObject({
      clock: { reading: '1:00' },
      detail: '0.20 km · 5:00 /km',
      title: 'Warm up',
      toGo: '200 m',
    });
  });

  test('shows miles to a trainee who runs in miles', async () => {
    const { runFor, glance } = await startRun({ settings: { distanceUnit: 'mi' } });
    await runFor(300);
    expect(glance().detail).toBe('0.62 mi · 8:03 /mi');
  });

  test('is updated every five seconds, not with every fix', async () => {
    const { phone, runFor } = await startRun();
    const before = phone.liveActivity.seen.updates;
    await runFor(60);
    expect(phone.liveActivity.seen.updates - before).toBe(12);
  });

  test('shows a new step at once', async () => {
    const { runFor, glance } = await startRun({ target: INTERVALS });
    await runFor(123, 305);
    expect(glance().title).toBe('Run fast, 1 of 2');
  });

  test('has its update before the system is told that the fix is dealt with', async () => {
    const { phone, runFor, glance } = await startRun();
    const { show } = phone.liveActivity;
    phone.liveActivity.show = (next) => new Promise(setImmediate).then(() => show(next));
    await runFor(5);
    expect(glance().clock.reading).toBe('0:05');
  });

  test('leaves a pause out of the clock that ticks by itself', async () => {
    const { press, wait, glance } = await startRun({ mode: 'treadmill' });
    await press('Pause');
    wait(180);
    await press('Resume');
    expect(glance().clock.zeroAt).toBe(START + 180_000);
  });

  test('counts down a step that goes by time', async () => {
    const { glance } = await startRun({ target: TWENTY_MINUTES, mode: 'treadmill' });
    expect(glance().countdown).toEqual({ from: START, until: START + 240_000 });
  });
});
