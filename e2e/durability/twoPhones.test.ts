import { replaceSession } from '@plimsoll/mobile/src/features/history/sessionChanges';
import { DEFAULT_WEIGHTS, shiftDay } from '@plimsoll/training';

import { aWorkout } from '../../dev/sample';
import { aSyncedPhone, sessionIdsIn } from './support/phone';
import { backUp, lightFetch, recordsOnServer } from './support/server';
import { ONBOARDED, sessionsOn } from './support/training';

const x = aWorkout({ id: 'x' });
const y = aWorkout({ id: 'y', day: '2027-01-06' });

async function twoPhones(...sessions) {
  const entries = [...ONBOARDED, ...sessions.map((body) => ({ kind: 'session', body }))];
  const a = await aSyncedPhone({ entries });
  const b = await aSyncedPhone({ email: a.email });
  const syncBoth = () => a.sync().then(b.sync).then(a.sync);
  const onServer = async () => sessionIdsIn(await recordsOnServer(a.userId));
  return { a, b, syncBoth, onServer };
}

/** Does `meanwhile` after the server has answered the next request, and before the phone hears. */
function duringNextRequest(phone, meanwhile) {
  phone.fetch = async (url, init) => {
    phone.fetch = lightFetch;
    const reply = await lightFetch(url, init);
    await meanwhile();
    return reply;
  };
}

const loseReply = () => Promise.reject(new Error('Network request failed'));

test('workouts finished offline on two phones are both on both', async () => {
  const { a, b, syncBoth } = await twoPhones();
  await a.save(x);
  await b.save(y);
  await syncBoth();
  expect(await a.sessionIds()).toEqual(['x', 'y']);
  expect(await b.sessionIds()).toEqual(['x', 'y']);
});

test('a kettlebell added on one phone survives a change of settings on the other', async () => {
  const { a, b, syncBoth } = await twoPhones();
  const { settings } = b.records.state.getState().trainee;
  const weights = { ...DEFAULT_WEIGHTS.kg, kettlebells: [14] };
  await a.records.save([{ kind: 'weights', body: weights }]);
  await b.records.save([{ kind: 'settings', body: { ...settings, distanceUnit: 'mi' } }]);
  await syncBoth();
  const both = { weights: { kettlebells: [14] }, settings: { distanceUnit: 'mi' } };
  expect([a, b].map(({ records }) => records.state.getState().trainee)).toMatchObject([both, both]);
});

test('a deleted workout stays deleted, though a stale phone has edited it twice', async () => {
  const { a, b, syncBoth } = await twoPhones(x);
  await a.remove(x);
  await b.save({ ...x, notes: 'One' });
  await b.save({ ...x, notes: 'Two' });
  await syncBoth();
  expect([await a.sessionIds(), await b.sessionIds()]).toEqual([[], []]);
});

describe('a sync that comes while the editor is open', () => {
  test('keeps its note when the editor saves a new title', async () => {
    const { a, b, syncBoth } = await twoPhones(x);
    await b.save({ ...x, notes: 'Felt strong' });
    await syncBoth();
    await replaceSession(a.records, x, { ...x, title: 'Push', notes: undefined });
    expect(await sessionsOn(a)).toMatchObject([{ title: 'Push', notes: 'Felt strong' }]);
  });

  test('keeps its deletion when the editor saves a new date', async () => {
    const { a, b, syncBoth } = await twoPhones(x);
    await b.remove(x);
    await syncBoth();
    await expect(replaceSession(a.records, x, y)).rejects.toThrow('This has been deleted');
    expect(await a.sessionIds()).toEqual([]);
  });
});

describe('a workout that the server rejects', () => {
  async function afterRejection() {
    const { a, b, onServer } = await twoPhones(x);
    await a.save(aWorkout({ id: 'x', day: '2026-12-28' }), y);
    await a.sync();
    return { a, b, onServer };
  }

  test('holds up no other', async () => {
    const { onServer } = await afterRejection();
    expect(await onServer()).toEqual(['x', 'y']);
  });

  test('stays on the phone, with the reason', async () => {
    const { a } = await afterRejection();
    expect(await a.records.readUnsent()).toMatchObject([
      { id: 'x', rejected: 'Its day cannot change' },
    ]);
  });
});

test('an edit made during a push goes with the next one', async () => {
  const { a, b, syncBoth } = await twoPhones();
  await a.save(x);
  duringNextRequest(a, () => a.save({ ...x, notes: 'Late note' }));
  await a.sync();
  await syncBoth();
  expect(await sessionsOn(b)).toMatchObject([{ notes: 'Late note' }]);
});

test('a push that is sent again after a lost reply undoes no later edit', async () => {
  const { a, b } = await twoPhones();
  await a.save(x);
  duringNextRequest(a, loseReply);
  await expect(a.sync()).rejects.toThrow('Needs connection');
  await b.sync();
  await b.save({ ...x, notes: 'From B' });
  await b.sync();
  await a.sync();
  expect(await sessionsOn(a)).toMatchObject([{ notes: 'From B' }]);
});

test('a sync that brings nothing new leaves the trainee as it was, so no screen renders', async () => {
  const { a } = await twoPhones();
  await a.save(x);
  const { trainee } = a.records.state.getState();
  await a.sync();
  expect(a.records.state.getState().trainee).toBe(trainee);
});

test('a profile that arrives ahead of its program leaves the last plan in place', async () => {
  const { a, b, syncBoth } = await twoPhones();
  const { profile } = a.records.state.getState().trainee;
  await a.records.save([
    { kind: 'profile', body: { ...profile, activeProgramId: 'still-to-come' } },
  ]);
  await syncBoth();
  expect(b.records.state.getState().trainee.program.id).toBe('program-1');
});

describe('after the database is restored from a backup', () => {
  test('a phone sends what the backup lacks, though the other has pushed since', async () => {
    const { a, b, onServer } = await twoPhones();
    const restore = await backUp(a.userId);
    await a.save(x).then(a.sync);
    await restore();
    await b.save(y).then(b.sync);
    await a.sync();
    expect(await onServer()).toEqual(['x', 'y']);
  });

  test('a long history gets through a connection that drops every third request', async () => {
    const { a, onServer } = await twoPhones();
    const restore = await backUp(a.userId);
    const days = Array.from({ length: 200 }, (_, ago) => shiftDay('2026-12-31', -ago));
    await a.save(...days.map((day) => aWorkout({ day, notes: 'n'.repeat(4000) }))).then(a.sync);
    await restore();

    let requests = 0;
    a.fetch = (url, init) => (++requests % 3 === 0 ? loseReply() : lightFetch(url, init));
    for (let tries = 0; tries < 4; tries += 1) await a.sync().catch(() => undefined);
    expect(await onServer()).toHaveLength(200);
  });
});
