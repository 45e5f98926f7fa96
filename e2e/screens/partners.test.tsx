import { shiftDay } from '@plimsoll/training';
import { screen, waitFor } from '@testing-library/react-native';

import { aRun, aTrainee, aWorkout, entriesOf } from '../../dev/sample';
import { aSignedInPhone, MONDAY } from '../support/phones';
import { launch, lockFor, settle, tap, type } from '../support/screens';

const LEG_DAY = aWorkout({ title: 'Leg day', notes: 'Slept badly' });

async function aPhoneOf(name, trainee = {}) {
  const phone = await aSignedInPhone({ entries: entriesOf(aTrainee(trainee)) });
  if (name) await phone.server('PUT', '/partners/name', { name });
  return phone;
}

const inviteFrom = async (phone) => (await phone.server('POST', '/partners/invite')).inviteCode;

/** Ana has done `sessions`, and Ben is her partner. */
async function twoPartners(sessions, bensSettings = {}) {
  const ana = await aPhoneOf('Ana', { sessions });
  const ben = await aPhoneOf('Ben', { settings: bensSettings });
  await ben.server('POST', '/partners/accept', { inviteCode: await inviteFrom(ana) });
  return { ana, ben };
}

async function openPartners(phone) {
  await launch(phone);
  await tap('Profile tab');
  await tap('Train Together');
}

async function pickName(name) {
  await tap('Pick your name');
  await type('Name that partners see', name);
  await tap('Save name');
}

async function enterCode(code) {
  await tap('Enter a code');
  await type('Invite code', code);
  await tap('Continue');
}

test('two trainees go from invite to cheer, and a third sees none of it', async () => {
  const ana = await aPhoneOf(null, { sessions: [LEG_DAY] });
  await openPartners(ana);
  await pickName('Ana');
  await tap('Invite');
  await tap('Share code');
  const [message] = ana.device.seen.sharedTexts;

  await openPartners(await aPhoneOf(null));
  await pickName('Ben');
  await enterCode(message);
  expect(await screen.findByText('Ana invited you')).toBeOnTheScreen();
  await tap('Accept');
  await tap('Cheer Ana for Leg day');
  expect(screen.getByText('900 kg')).toBeOnTheScreen();
  expect(screen.queryByText(/Slept badly/)).toBeNull();
  await waitFor(async () =>
    expect((await ana.server('GET', '/partners/feed')).items).toHaveLength(1),
  );

  await openPartners(ana);
  expect(await screen.findByText('Cheered by Ben')).toBeOnTheScreen();

  await openPartners(await aPhoneOf('Cem'));
  expect(await screen.findByText('No partners yet')).toBeOnTheScreen();
  await enterCode(message);
  expect(await screen.findByText(/That code was used/)).toBeOnTheScreen();
  expect(screen.queryByText(/Ana|Ben|Leg day/)).toBeNull();
});

describe('a code', () => {
  test('can be typed in small letters with spaces, and declined', async () => {
    const ana = await aPhoneOf('Ana');
    const code = (await inviteFrom(ana)).toLowerCase();
    await openPartners(await aPhoneOf('Ben'));
    await enterCode(` ${code.slice(0, 4)} ${code.slice(4)} `);
    await tap('Decline');
    await screen.findByText('Invite declined');
    expect(await ana.server('GET', '/partners')).toMatchObject({ partners: [], invites: [] });
  });

  test('that is wrong is named as such, and stays to be corrected', async () => {
    await openPartners(await aPhoneOf('Ben'));
    await enterCode('AAAA-AAAA');
    expect(await screen.findByText(/No invite has that code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('AAAA-AAAA');
  });

  test('can be withdrawn', async () => {
    const ana = await aPhoneOf('Ana');
    await inviteFrom(ana);
    await openPartners(ana);
    await tap(/Works once/);
    await tap('Withdraw invite');
    await waitFor(() => expect(screen.queryByText('Your invite')).not.toBeOnTheScreen());
    expect((await ana.server('GET', '/partners')).invites).toEqual([]);
  });
});

describe('the feed', () => {
  test('is in the units of whoever looks at it', async () => {
    const { ben } = await twoPartners([aRun()], { distanceUnit: 'mi' });
    await openPartners(ben);
    expect(await screen.findByText('3.11 mi')).toBeOnTheScreen();
    expect(screen.getByText('9:39 /mi')).toBeOnTheScreen();
  });

  test('goes back past its first 20 sessions', async () => {
    const runs = Array.from({ length: 21 }, (_, ago) => aRun({ day: shiftDay(MONDAY, -ago) }));
    await openPartners((await twoPartners(runs)).ben);
    await tap('Show older');
    await waitFor(() => expect(screen.getByLabelText('Feed').props.data).toHaveLength(21));
  });

  test('loses a partner’s sessions when the partnership is ended', async () => {
    await openPartners((await twoPartners([LEG_DAY])).ben);
    await screen.findByText('Leg day');
    await tap('Partners', 'radio');
    await tap('End partnership with Ana');
    await tap('End partnership');
    expect(await screen.findByText('No partners yet')).toBeOnTheScreen();
  });

  test.each([
    [
      'a pull',
      () => settle(() => screen.getByLabelText('Feed').props.refreshControl.props.onRefresh()),
    ],
    ['coming back to the app', (phone) => lockFor(phone, 60)],
  ])('loses a deleted account after %s', async (_, refresh) => {
    const { ana, ben } = await twoPartners([LEG_DAY]);
    await openPartners(ben);
    await screen.findByText('Leg day');
    await ana.server('DELETE', '/account');
    await refresh(ben);
    expect(await screen.findByText('No partners yet')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('it needs connection, and loads by itself once there is one', async () => {
    const { ben } = await twoPartners([LEG_DAY]);
    ben.network.online.setState(false);
    await openPartners(ben);
    expect(await screen.findByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
    await settle(() => ben.network.online.setState(true));
    expect(await screen.findByText('Leg day')).toBeOnTheScreen();
  });

  test('a cheer that was not sent does not show as given', async () => {
    const { ben } = await twoPartners([LEG_DAY]);
    await openPartners(ben);
    await screen.findByText('Leg day');
    await settle(() => ben.network.online.setState(false));
    await tap('Cheer Ana for Leg day');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByText('Cheered')).toBeNull();
  });
});
