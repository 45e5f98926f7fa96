import { createApi } from '@plimsoll/mobile/src/api/client';
import { openWorkout } from '@plimsoll/mobile/src/features/workout/activeWorkout';
import { screen, waitFor } from '@testing-library/react-native';

import { fakeSocialSignIns } from '../../dev/fakes/socialSignIns';
import { codeInInbox } from '../../dev/fakes/testLogin';
import { aTrainee, aWorkout, entriesOf } from '../../dev/sample';
import { aNewEmail, aPhone, aSignedInPhone, onServer } from '../support/phones';
import { launch, openApp, settle, tap, type } from '../support/screens';

const server = createApi(aPhone().network);
const entries = entriesOf(aTrainee());
const FIRST_QUESTION = 'What’s your goal?';

const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function askForCode(email) {
  await tap('Continue with e-mail');
  await type('E-mail address', email);
  await tap('Send code');
}

async function receiveCode(email) {
  await askForCode(email);
  await screen.findByText('Check your inbox');
  return codeInInbox(server, email);
}

async function signInAs(email) {
  await type('Sign-in code', await receiveCode(email));
}

async function atCodeStep() {
  const phone = aPhone();
  const email = aNewEmail();
  await launch(phone);
  return { phone, email, code: await receiveCode(email) };
}

describe('signing in by e-mail', () => {
  test('a code pasted with spaces takes a new trainee to onboarding', async () => {
    const { code } = await atCodeStep();
    await type('Sign-in code', ` ${code.slice(0, 3)} ${code.slice(3)} `);
    expect(await screen.findByText(FIRST_QUESTION)).toBeVisible();
  });

  test('a returning member goes straight to Today', async () => {
    const { email } = await aSignedInPhone({ entries });
    await launch(aPhone());
    await signInAs(email);
    expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
  });

  test('half an address is refused beside the field', async () => {
    await launch(aPhone());
    await askForCode('name@');
    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  });

  test('a wrong code is named and cleared', async () => {
    const { code } = await atCodeStep();
    await type('Sign-in code', otherThan(code));
    expect(await screen.findByText('That is not the code in our latest e-mail.')).toBeVisible();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  test('a code that no longer works can be replaced after 30 seconds', async () => {
    const { phone, email, code } = await atCodeStep();
    await server('POST', '/auth/verify', { email, code });
    await type('Sign-in code', code);
    await screen.findByText('That code no longer works. Ask for a new one.');
    expect(screen.getByText('Send a new code in 30 s')).toBeVisible();

    phone.clock.advance(30_000);
    await tap('Send a new code');
    await screen.findByText('A new code is on its way.');
    await type('Sign-in code', await codeInInbox(server, email));
    expect(await screen.findByText(FIRST_QUESTION)).toBeVisible();
  });

  test('changing the address starts from the one that was typed', async () => {
    const { email } = await atCodeStep();
    await tap('Change address');
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(email);
  });

  test('an eleventh code in an hour is refused, with how long to wait', async () => {
    const email = aNewEmail();
    await Promise.all(Array.from({ length: 10 }, () => server('POST', '/auth/email', { email })));
    await launch(aPhone());
    await askForCode(email);
    expect(await screen.findByText(/^Too many tries. Try again in \d+/)).toBeVisible();
  });

  test('asking for a code offline needs a connection', async () => {
    const phone = aPhone();
    phone.network.online.setState(false);
    await launch(phone);
    await askForCode(aNewEmail());
    expect(await screen.findByText('Needs connection')).toBeVisible();
  });

  test('a code typed offline is kept for another try', async () => {
    const { phone, code } = await atCodeStep();
    phone.network.online.setState(false);
    await type('Sign-in code', code);
    await screen.findByText('Needs connection');

    phone.network.online.setState(true);
    await tap('Sign in');
    expect(await screen.findByText(FIRST_QUESTION)).toBeVisible();
  });
});

describe('Welcome', () => {
  const withProviders = (outcome) =>
    launch({ ...aPhone(), socialSignIns: fakeSocialSignIns(aNewEmail(), outcome) });

  test('Apple signs a new trainee in', async () => {
    const app = await withProviders('signsIn');
    await tap('Apple');
    await screen.findByText(FIRST_QUESTION);
    expect(app.auth.state.getState().user.authProvider).toBe('apple');
  });

  test("closing Google's sheet is no error", async () => {
    await withProviders('cancelled');
    await tap('Google');
    expect(await screen.findByRole('button', { name: 'Google' })).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a provider that fails points to e-mail', async () => {
    await withProviders('fails');
    await tap('Google');
    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Google could not sign you in. Try again, or use your e-mail.',
    );
  });

  test("Terms and Privacy open the server's pages", async () => {
    const phone = aPhone();
    await launch(phone);
    await tap('Terms', 'link');
    await tap('Privacy', 'link');
    const { apiUrl } = phone.network;
    expect(phone.device.seen.pages).toEqual([`${apiUrl}/terms`, `${apiUrl}/privacy`]);
  });
});

describe('a sign-in that the server no longer accepts', () => {
  const EXPIRED = /Your sign-in has expired. Unsent training is safe/;

  /** Returns another phone of the same trainee, to see the server through. */
  async function expireWithUnsentWorkout() {
    const { phone, app, account } = await openApp({ entries });
    await settle(() => phone.network.online.setState(false));
    await settle(() => account.records.save([{ kind: 'session', body: aWorkout() }]));
    await phone.server('POST', '/auth/sign-out');
    await settle(() => phone.network.online.setState(true));
    await screen.findByText(EXPIRED);
    return { app, otherPhone: await aSignedInPhone({ email: phone.email }) };
  }

  test('keeps unsent work, and sends it at the next sign-in', async () => {
    const { otherPhone } = await expireWithUnsentWorkout();
    expect(await onServer(otherPhone, 'session')).toEqual([]);

    await signInAs(otherPhone.email);
    await waitFor(async () => expect(await onServer(otherPhone, 'session')).toHaveLength(1));
  });

  test('gives none of that work to someone else who signs in', async () => {
    const { app } = await expireWithUnsentWorkout();
    const stranger = await aSignedInPhone();
    await signInAs(stranger.email);
    await screen.findByText(FIRST_QUESTION);

    expect(await (await app.account()).records.readAll()).toEqual([]);
    expect(await onServer(stranger, 'session')).toEqual([]);
  });

  test('waits for the workout under way to end', async () => {
    const { phone, account } = await openApp({ entries });
    const workout = openWorkout(null, phone);
    await settle(() => account.active.start(workout));
    await phone.server('POST', '/auth/sign-out');
    await expect(account.api('GET', '/me')).rejects.toMatchObject({ status: 401 });
    await settle();
    expect(screen.getByLabelText('Today tab')).toBeVisible();

    await settle(() => account.active.end(workout.id, () => []));
    expect(await screen.findByText(EXPIRED)).toBeVisible();
  });
});
