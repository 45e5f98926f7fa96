import { block } from '../../../../../../dev/routes';
import { withPain } from '../guidance/stepChanges';
import { withAutoPauseUndone } from '../recording/autoPause';
import { isAutoPaused } from '../runView';
import { launch, startRun } from './runningPhone';

const HOUR = 3600;
const STANDING = Infinity;

const activeValues = ({ storage }) =>
  [...storage.values].filter(([key]) => key.includes('/active')).map(([, value]) => value);

describe('distance and time', () => {
  test('a fix at 0,0 adds no distance and no false record', async () => {
    const { phone, runFor, finish } = await startRun();
    await runFor(150);
    await phone.location.deliver([{ lat: 0, lng: 0, t: phone.clock.now() + 1, accuracy: 5 }]);
    await runFor(150);
    expect((await finish()).run).toMatchObject({
      distanceKm: 1,
      measured: { bestEfforts: [{ distanceKm: 1, seconds: 300 }] },
    });
  });

  async function runWithAWalkedPause() {
    const { account, runFor, send, finish } = await startRun();
    await runFor(300);
    await send('pause');
    await runFor(180, 600);
    await send('resume');
    await runFor(300);
    const session = await finish();
    return { session, route: await account.records.readRoute(session.id) };
  }

  test('300 m walked in a pause are not counted, and break the route in two', async () => {
    const { session, route } = await runWithAWalkedPause();
    expect([session.run.distanceKm, route.stretches.length]).toEqual([2, 2]);
  });

  test('five minutes, a pause of three and five more take 10:00', async () => {
    expect((await runWithAWalkedPause()).session.durationSec).toBe(600);
  });

  test('a corner turned with the phone locked is not cut', async () => {
    const { phone, runFor, finish } = await startRun();
    phone.location.runner.way.course = block(300, 400);
    phone.device.foreground.setState(false);
    await runFor(210);
    expect((await finish()).run.distanceKm).toBe(0.7);
  });

  test('a batch that comes again minutes later does not make the signal look lost', async () => {
    const { phone, runFor, view } = await startRun();
    const first = phone.location.runner.fixesNow();
    await runFor(300);
    await phone.location.deliver(first);
    expect(view().gps).toBe('good');
  });

  test('an outdoor run that never finds a signal is saved, and asks for its distance', async () => {
    const { wait, finish } = await startRun();
    await wait(HOUR);
    expect(await finish()).toMatchObject({ durationSec: 3600, run: { awaitsDistance: true } });
  });
});

describe('saving', () => {
  test('a kill loses less than 10 seconds of the track', async () => {
    const { phone, runFor } = await startRun();
    await runFor(309);
    expect((await launch(phone)).view().distanceKm).toBeCloseTo(1, 3);
  });

  test('a run goes on after two minutes with the app dead, and owns up to the gap', async () => {
    const { phone, runFor } = await startRun();
    await runFor(600);
    phone.location.updating.setState(false);
    await runFor(120);

    const relaunched = await launch(phone);
    await relaunched.runFor(180);
    expect(await relaunched.finish()).toMatchObject({
      durationSec: 900,
      run: { distanceKm: 3, gapSec: 120, measured: { splits: { km: [300, 300, 300] } } },
    });
  });

  test('no write passes 8 KB, even after an hour', async () => {
    const { phone, runFor } = await startRun();
    await runFor(HOUR);
    const lengths = activeValues(phone).map(({ length }) => length);
    expect(lengths.length).toBeGreaterThan(10);
    expect(Math.max(...lengths)).toBeLessThan(8000);
  });

  test('a full disk is reported', async () => {
    const { phone, run, runFor } = await startRun();
    phone.storage.faults.diskFull = true;
    await runFor(10);
    expect(run().saveError).toMatch(/Free some space/);
  });

  test('what was run while the disk was full is saved once there is room', async () => {
    const { phone, runFor } = await startRun();
    phone.storage.faults.diskFull = true;
    await runFor(590);
    phone.storage.faults.diskFull = false;
    await runFor(10);
    const saved = await (await launch(phone)).finish();
    expect(saved.run.measured.splits.km).toEqual([300, 300]);
  });

  test('a run is saved with where it hurt', async () => {
    const { change, finish } = await startRun();
    await change((run, now) => withPain(run, 'knee', 'stop', now));
    expect((await finish()).hurts).toEqual(['knee']);
  });

  test('a pain that is reported twice is noted once', async () => {
    const { change, finish } = await startRun();
    await change((run, now) => withPain(run, 'knee', 'stop', now));
    await change((run, now) => withPain(run, 'knee', 'stop', now));
    expect((await finish()).notes).toBe('Knee hurt at 0:00.');
  });

  test('a discarded run leaves no position on the phone', async () => {
    const { phone, runFor, send } = await startRun();
    await runFor(600);
    await send('discard');
    expect([...phone.storage.values.values()].join()).not.toContain('"lat"');
  });
});

describe('auto-pause', () => {
  test('30 minutes of standing stop the clock where the runner stopped', async () => {
    const { run, runFor, view } = await startRun();
    await runFor(300);
    await runFor(HOUR / 2, STANDING);
    expect([isAutoPaused(run()), Math.round(view().seconds / 60)]).toEqual([true, 5]);
  });

  test('a night with the app dead is not run time', async () => {
    const { phone, runFor } = await startRun();
    await runFor(300);
    phone.clock.advance(10 * HOUR * 1000);
    expect(Math.round((await launch(phone)).view().seconds / 60)).toBe(5);
  });

  async function tenMinutesThenNoSignalFor(seconds) {
    const running = await startRun();
    await running.runFor(600);
    await running.wait(seconds);
    return running;
  }
  const minutes = (seconds) => Math.round(seconds / 60);

  test('"I kept running" gives back 40 minutes without GPS, and the clock runs on', async () => {
    const { change, wait, view } = await tenMinutesThenNoSignalFor(2400);
    await change(withAutoPauseUndone);
    await wait(60);
    expect(view().seconds).toBe(3060);
  });

  test('the time given back is owned up to as a gap, also where GPS had returned', async () => {
    const { change, runFor, finish } = await tenMinutesThenNoSignalFor(2400);
    await runFor(120);
    await change(withAutoPauseUndone);
    await runFor(300);
    const { run } = await finish();
    expect([run.distanceKm, minutes(run.gapSec), run.autoPausedSec]).toEqual([3, 42, undefined]);
  });

  test('a runner who never saw the pause can have the time back after the finish', async () => {
    const { finish } = await tenMinutesThenNoSignalFor(2400);
    expect(minutes((await finish()).run.autoPausedSec)).toBe(40);
  });

  test('so can one who only tapped Resume', async () => {
    const { send, runFor, finish } = await tenMinutesThenNoSignalFor(2400);
    await send('resume');
    await runFor(300);
    expect(minutes((await finish()).run.autoPausedSec)).toBe(40);
  });

  test('a night is not offered back', async () => {
    const { finish } = await tenMinutesThenNoSignalFor(10 * HOUR);
    expect((await finish()).run.autoPausedSec).toBeUndefined();
  });

  test('a treadmill run never pauses itself', async () => {
    const { wait, view } = await startRun({ usesGps: false });
    await wait(2 * HOUR);
    expect(view().seconds).toBe(7200);
  });
});

describe('location updates', () => {
  const isUpdating = ({ location }) => location.updating.getState();

  test('stay off on a treadmill', async () => {
    const { phone } = await startRun({ usesGps: false });
    expect(isUpdating(phone)).toBe(false);
  });

  test('stay on through a pause', async () => {
    const { phone, send } = await startRun();
    await send('pause');
    expect(isUpdating(phone)).toBe(true);
  });

  test('stop once a pause has lasted two hours', async () => {
    const { phone, send, wait, runFor } = await startRun();
    await send('pause');
    await wait(2 * HOUR);
    await runFor(1, STANDING);
    expect(isUpdating(phone)).toBe(false);
  });

  test('stop at the finish', async () => {
    const { phone, finish } = await startRun();
    await finish();
    expect(isUpdating(phone)).toBe(false);
  });

  test('stop at sign-out', async () => {
    const { phone, app, account } = await startRun();
    await app.auth.signOut(account);
    expect(isUpdating(phone)).toBe(false);
  });

  test('stop when a fix wakes the app and there is no run', async () => {
    const { phone, finish } = await startRun();
    await finish();
    phone.location.updating.setState(true);
    await phone.location.deliver([]);
    expect(isUpdating(phone)).toBe(false);
  });

  test('are never started from the background', async () => {
    const { phone } = await startRun();
    phone.device.foreground.setState(false);
    phone.location.updating.setState(false);
    await launch(phone);
    expect(isUpdating(phone)).toBe(false);
  });
});
