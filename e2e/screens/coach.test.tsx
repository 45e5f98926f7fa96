import { keyOf } from '@plimsoll/training';
import { screen, waitFor } from '@testing-library/react-native';

import { aCheckIn, aTrainee, aWorkout, entriesOf } from '../../dev/sample';
import { onServer } from '../support/phones';
import { launch, openApp, settle, tap, type } from '../support/screens';

async function openCoach() {
  const opened = await openApp({ entries: entriesOf(aTrainee()) });
  await tap('Coach tab');
  await screen.findByText('50 of 50 left today');
  return { ...opened, trainee: () => opened.account.records.state.getState().trainee };
}

async function ask(text) {
  await type('Message', text);
  await tap('Send');
}

/** Puts `answer` between the phone and one of the server's paths. */
function intercept({ network }, path, answer) {
  const { fetch } = network;
  network.fetch = (url, init) =>
    url.includes(path) ? answer(() => fetch(url, init)) : fetch(url, init);
  return () => (network.fetch = fetch);
}

test('a suggested question is asked with one tap', async () => {
  await openCoach();
  await tap('What is RPE?');
  expect(await screen.findByText(/^RPE is how hard something felt/)).toBeVisible();
});

test('no training question is suggested beside urgent advice', async () => {
  await openCoach();
  await ask('I just fainted');
  await screen.findByText('49 of 50 left today');
  expect(screen.queryByText('What is RPE?')).toBeNull();
});

test('the conversation is there after a restart', async () => {
  const { phone } = await openCoach();
  await ask('what is rpe');
  await screen.findByText('49 of 50 left today');

  await launch(phone);
  await tap('Coach tab');
  expect(await screen.findByText(/^RPE is how hard something felt/)).toBeVisible();
});

test('the coach knows of a check-in that has not synced', async () => {
  const { phone, account } = await openCoach();
  intercept(phone, '/sync', () => Promise.reject(new Error('Network request failed')));
  await settle(() => account.records.save([{ kind: 'checkIn', body: aCheckIn() }]));

  await ask('what is my readiness');
  expect(await screen.findByText(/^Your readiness today is 72/)).toBeVisible();
});

test('an old workout deleted on the phone is no record, synced or not', async () => {
  const { phone, account } = await openCoach();
  const old = { kind: 'session', body: aWorkout({ day: '2026-03-02' }) };
  await settle(() => account.records.save([old]));
  await waitFor(async () => expect(await onServer(phone, 'session')).toHaveLength(1));
  intercept(phone, '/sync', () => Promise.reject(new Error('Network request failed')));
  await settle(() => account.records.remove([keyOf(old)]));

  await ask('best bench ever');
  expect(await screen.findByText(/^You have no bench press record yet/)).toBeVisible();
});

test('"Go easier today" makes Today Conservative', async () => {
  await openCoach();
  await ask('I am exhausted');
  await tap('Go easier today');
  await tap('Today tab');
  expect(await screen.findByText(/You asked to go easier today/)).toBeVisible();
});

test('the swap button swaps the lift for today', async () => {
  await openCoach();
  await ask('can I do leg press instead of squats');
  await tap('Do leg press today');
  await tap('Today tab');
  expect(await screen.findByText('Leg press')).toBeVisible();
});

test('the move button moves the session, once', async () => {
  const { trainee } = await openCoach();
  await ask('can I move today to tomorrow');
  await tap(/^Move .* to tomorrow$/);

  await screen.findByRole('button', { name: /^Move .* to tomorrow$/, disabled: true });
  expect(trainee().schedule.moves).toMatchObject([{ to: '2027-01-05' }]);
});

test('a failed send keeps the text and shows the urgent-care line', async () => {
  const { phone } = await openCoach();
  await settle(() => phone.network.online.setState(false));
  await ask('what is rpe');

  expect(await screen.findByText(/seek urgent medical care/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('what is rpe');
});

test('sending again after a lost reply uses up one message, not two', async () => {
  const { phone } = await openCoach();
  const restore = intercept(phone, '/coach', (send) =>
    send().then(() => Promise.reject(new Error('Lost'))),
  );
  await ask('what is rpe');
  await screen.findByText(/^Needs connection/);

  restore();
  await tap('Send');
  await screen.findByText(/^RPE is how hard something felt/);
  expect(screen.getByText('49 of 50 left today')).toBeVisible();
});
