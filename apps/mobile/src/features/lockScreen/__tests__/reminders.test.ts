import { moveSession, pauseProgram } from '@plimsoll/training';
import { format } from 'date-fns/format';

import { A_MONDAY, aTrainee } from '../../../../../../dev/sample';
import { openWorkout } from '../../workout/activeWorkout';
import { settled, signIn } from './lockedPhone';

const TRAINEE = aTrainee({ answers: { weekdays: [1, 3, 5] }, settings: { reminderTime: '17:30' } });

const times = ({ held }) =>
  held
    .getState()
    .map(({ at }) => at)
    .sort()
    .map((at) => format(at, 'EEE d HH:mm'));

async function save({ records }, kind, body) {
  await records.save([{ kind, body }]);
  await settled();
}

test('each training day has a reminder at the chosen time', async () => {
  const { push } = await signIn(TRAINEE);
  expect(times(push)).toEqual([
    'Mon 4 17:30',
    'Wed 6 17:30',
    'Fri 8 17:30',
    'Mon 11 17:30',
    'Wed 13 17:30',
  ]);
});

test('there are none until the trainee asks for them', async () => {
  const { push } = await signIn(aTrainee());
  expect(times(push)).toEqual([]);
});

test('a time that has passed today waits for the next training day', async () => {
  const { account, push } = await signIn(TRAINEE);
  await save(account, 'settings', { ...TRAINEE.settings, reminderTime: '07:00' });
  expect(times(push)[0]).toBe('Wed 6 07:00');
});

test('a reminder follows its session to another day', async () => {
  const { account, push } = await signIn(TRAINEE);
  const [first] = TRAINEE.program.sessions;
  await save(account, 'schedule', moveSession(TRAINEE, first.id, '2027-01-05', A_MONDAY));
  expect(times(push).slice(0, 2)).toEqual(['Tue 5 17:30', 'Wed 6 17:30']);
});

test("Wednesday's reminder names Monday's session while that is still to do", async () => {
  const { push } = await signIn(TRAINEE);
  const [, wednesday] = push.held.getState();
  expect(wednesday.title).toBe(`Today: ${TRAINEE.program.sessions[0].title}`);
});

test('a trainee who is already training is not reminded', async () => {
  const { phone, account, push } = await signIn(TRAINEE);
  await account.active.start(openWorkout(null, phone));
  await settled();
  expect(times(push)[0]).toBe('Wed 6 17:30');
});

test('a paused program has none', async () => {
  const { account, push } = await signIn(TRAINEE);
  await save(account, 'schedule', pauseProgram(TRAINEE.schedule, 'illness', A_MONDAY));
  expect(times(push)).toEqual([]);
});

test('switching alerts off cancels them', async () => {
  const { account, push } = await signIn(TRAINEE);
  await save(account, 'settings', { ...TRAINEE.settings, notifications: false });
  expect(times(push)).toEqual([]);
});

test('a lapsed member gets none', async () => {
  const { app, account, push } = await signIn(TRAINEE);
  await app.auth.saveEntitlement(account, { active: false, expiresAt: '2027-01-03T00:00:00Z' });
  await settled();
  expect(times(push)).toEqual([]);
});
