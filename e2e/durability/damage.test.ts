import { deleteSession } from '@plimsoll/mobile/src/features/history/sessionChanges';
import { bodiesOf } from '@plimsoll/training';

import { aWorkout } from '../../dev/sample';
import { aSyncedPhone, sessionIdsIn } from './support/phone';
import { aProcess } from './support/process';
import { recordsOnServer } from './support/server';
import {
  describeTraining,
  ONBOARDED,
  saveTheRun,
  send,
  sessionsOn,
  startRun,
  startWorkout,
} from './support/training';

const CUT_OFF = '[{"kind":"sess';

const MONTHS = ['2026-08', '2026-09', '2026-10', '2026-11', '2026-12'];
const workoutIn = (month) => aWorkout({ id: month, day: `${month}-15` });

/** One synced workout a month. A launch reads all but August. */
async function aPhoneWithFiveMonths() {
  const sessions = MONTHS.map((month) => ({ kind: 'session', body: workoutIn(month) }));
  const phone = await aSyncedPhone({ entries: [...ONBOARDED, ...sessions] });
  const keyOf = (name) => `${phone.userId}/${name}`;
  return {
    phone,
    async damage(name) {
      phone.disk.files.set(keyOf(name), CUT_OFF);
      await phone.launch();
    },
    async lose(name) {
      phone.disk.manifest.delete(keyOf(name));
      await phone.launch();
    },
    shown: () =>
      phone.records.state
        .getState()
        .history.flat()
        .map(({ id }) => id),
    onServer: async () => sessionIdsIn(await recordsOnServer(phone.userId)),
  };
}

describe('a repair', () => {
  test.each(['index', 'setup', 'month/2026-12', 'month/2026-08'])(
    'of %s brings all back, with the unsent work on other pages',
    async (name) => {
      const { phone, damage } = await aPhoneWithFiveMonths();
      await phone.save(workoutIn('2027-01'));
      await damage(name);

      await phone.app.auth.repair();
      await phone.sync();
      expect(await phone.sessionIds()).toEqual([...MONTHS, '2027-01']);
      expect(phone.records.state.getState().trainee.program.id).toBe('program-1');
      expect(await phone.records.readAll()).not.toContainEqual(
        expect.objectContaining({ unsent: true }),
      );
    },
  );

  test('of an unreadable sign-in signs out, and keeps the unsent work', async () => {
    const { phone } = await aPhoneWithFiveMonths();
    await phone.save(workoutIn('2027-01'));
    phone.disk.files.set('account', CUT_OFF);
    await phone.launch();

    await phone.app.auth.repair();
    await phone.signIn();
    expect(await phone.records.readUnsent()).toMatchObject([{ id: '2027-01' }]);
  });

  test('drops nothing while every read is failing', async () => {
    const { phone } = await aPhoneWithFiveMonths();
    const noReads = (kind, step) => (kind === 'read' ? CUT_OFF : step());
    const process = aProcess();
    let io = process.io;
    await phone.launch({ ...process, io: (kind, step) => io(kind, step) });
    io = noReads;

    await phone.app.auth.repair();
    await phone.launch();
    expect(await phone.sessionIds()).toEqual(MONTHS);
  });
});

describe('an older month that cannot be read', () => {
  test('does not turn a delete that was written into a failure', async () => {
    const { phone, damage, shown } = await aPhoneWithFiveMonths();
    await damage('month/2026-08');
    await phone.remove(workoutIn('2026-12'));
    expect(shown()).toEqual(['2026-09', '2026-10', '2026-11']);
  });

  test("does not hold back today's workout from the server", async () => {
    const { phone, damage, onServer } = await aPhoneWithFiveMonths();
    await phone.save({ ...workoutIn('2026-08'), notes: 'Unsent' }, workoutIn('2027-01'));
    await damage('month/2026-08');
    await expect(phone.sync()).rejects.toThrow('could not be read');
    expect(await onServer()).toContain('2027-01');
  });
});

describe('after iOS once fails to read a month with unsent work', () => {
  async function aPhoneThatMisread(beforehand) {
    const { phone } = await aPhoneWithFiveMonths();
    await phone.save(aWorkout({ id: 'unsent', day: '2026-08-20' }));
    await phone.launch();
    await beforehand?.(phone);
    phone.process.arm('failed read', 0);
    await phone.records.loadHistory();
    return phone;
  }

  test('starting a workout asks for a restart', async () => {
    const phone = await aPhoneThatMisread();
    await expect(startWorkout(phone)).rejects.toThrow('Restart the app');
  });

  test.each([
    ['starting a workout', startWorkout],
    ['signing out', (phone) => phone.app.auth.signOut(phone.account)],
  ])('%s does not lose that work', async (_, carryOn) => {
    const phone = await aPhoneThatMisread();
    await Promise.allSettled([carryOn(phone)]);
    await phone.launch().then(phone.signIn);
    expect(await phone.sessionIds()).toEqual([...MONTHS, 'unsent']);
  });

  test('the workout under way still saves its sets', async () => {
    const phone = await aPhoneThatMisread(startWorkout);
    await send(phone, 'logSet');
    await phone.launch();
    expect(await describeTraining(phone)).toContain('open workout, 1 sets');
  });

  test('the run under way still saves its points', async () => {
    const phone = await aPhoneThatMisread((phone) => startRun(phone, 1300));
    await expect(saveTheRun(phone)).resolves.toBeUndefined();
  });

  test('a repair lets the trainee carry on without a restart', async () => {
    const phone = await aPhoneThatMisread();
    await phone.app.auth.repair();
    await startWorkout(phone);
    await phone.sync();
    expect(await phone.sessionIds()).toEqual(MONTHS);
  });
});

describe('a route that reached the server without its run', () => {
  const routesOnServer = async ({ userId }) => bodiesOf('route', await recordsOnServer(userId));

  async function aPhoneOnARun() {
    const { phone } = await aPhoneWithFiveMonths();
    await phone.save(workoutIn('2027-01'));
    await startRun(phone, 300);
    return phone;
  }

  test('is deleted at the next launch, where the disk filled as the run was deleted', async () => {
    const phone = await aPhoneOnARun();
    await send(phone, 'finish').then(phone.sync);
    const run = (await sessionsOn(phone)).find(({ type }) => type === 'run');
    // Two writes of the index and the month fit. The route's deletion does not.
    phone.process.arm('full disk', 3);
    await expect(deleteSession(phone.records, run)).rejects.toThrow('Not saved');

    await phone.launch().then(phone.sync);
    expect(await routesOnServer(phone)).toEqual([]);
  });

  test('is deleted at the next launch, where Finish failed and the run was discarded', async () => {
    const phone = await aPhoneOnARun();
    // Two writes of the index, the route and the manifest fit. The month does not.
    phone.process.arm('full disk', 4);
    await expect(send(phone, 'finish')).rejects.toThrow('Not saved');
    await phone.launch().then(phone.sync);
    expect(await routesOnServer(phone)).toHaveLength(1);

    await send(phone, 'discard');
    await phone.launch().then(phone.sync);
    expect(await routesOnServer(phone)).toEqual([]);
  });
});

describe('where the phone has lost a key', () => {
  test('a month comes back with the next sync, though it has been written to since', async () => {
    const { phone, lose } = await aPhoneWithFiveMonths();
    await lose('month/2026-12');
    await phone.save(aWorkout({ id: 'new', day: '2026-12-30' }));
    await phone.launch().then(phone.sync);
    expect(await phone.sessionIds()).toEqual([...MONTHS, 'new']);
  });

  test('a trainee with no profile waits for a sync, and is not taken for a new one', async () => {
    const { phone, lose } = await aPhoneWithFiveMonths();
    await lose('setup');
    expect(phone.records.state.getState().index.syncedAt).toBeNull();
  });
});

test('a save that was refused does not turn up after a restart, unknown to the server', async () => {
  const { phone } = await aPhoneWithFiveMonths();
  // The index and the new month's file fit. The manifest does not.
  phone.process.arm('full disk', 2);
  await expect(phone.save(workoutIn('2027-01'))).rejects.toThrow('Not saved');
  phone.process.disarm();
  await phone.sync();
  await phone.launch();
  expect(await phone.sessionIds()).toEqual(MONTHS);
});

test('a launch that failed in the background is tried again when the app comes to the front', async () => {
  const { phone } = await aPhoneWithFiveMonths();
  const account = phone.disk.files.get('account');
  phone.fakes.device.foreground.setState(false);
  phone.disk.files.set('account', CUT_OFF);
  await phone.launch();
  expect(phone.auth.status).toBe('failed');

  phone.disk.files.set('account', account);
  phone.fakes.device.foreground.setState(true);
  await new Promise(setImmediate);
  expect(phone.auth.status).toBe('signedIn');
});

test('a workout can be finished after the clock has been set back a year', async () => {
  const phone = await aSyncedPhone({ entries: ONBOARDED });
  await startWorkout(phone, { setsDone: 2 });
  phone.fakes.clock.advance(-365 * 24 * 3_600_000);
  await send(phone, 'finish');
  expect(await describeTraining(phone)).toBe('Squats 2027-01-04, 2 sets');
});
