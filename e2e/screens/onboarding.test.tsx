import { createBilling as releaseBilling } from '@plimsoll/mobile/src/native/billing';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { devReceipt } from '../../dev/fakes/billing';
import { aTrainee, aWorkout, entriesOf } from '../../dev/sample';
import { aSignedInPhone, onServer } from '../support/phones';
import { launch, openApp, settle, tap, type } from '../support/screens';

const PAYWALL = 'Your 8 weeks are ready';
const entries = entriesOf(aTrainee());

const traineeOf = (account) => account.records.state.getState().trainee;
const keysOn = (phone) => [...phone.storage.values.keys()];

async function pickAndContinue(...answers) {
  for (const answer of answers) {
    await tap(new RegExp(answer), 'radio');
    await tap('Continue');
  }
}

async function pickSchedule(days, length = '45 minutes') {
  for (const day of days) await tap(day, 'checkbox');
  await tap(length, 'radio');
}

async function openFromProfile(row) {
  await tap('Profile tab');
  await tap(row);
}

describe('onboarding', () => {
  const asNewTrainee = () => openApp({ member: false });

  test('a step without its answer says so and stays', async () => {
    await asNewTrainee();
    await tap('Continue');
    expect(await screen.findByText('Pick a goal')).toBeVisible();
    expect(screen.getByText('Step 1 of 6')).toBeVisible();
  });

  test("Back and Android's back button keep the answers", async () => {
    const { phone } = await asNewTrainee();
    await pickAndContinue('Strength', 'Advanced');
    await tap('Back');
    expect(screen.getByRole('radio', { name: /Advanced/ })).toBeChecked();
    await settle(phone.device.pressBack);
    expect(screen.getByRole('radio', { name: /Strength/ })).toBeChecked();
  });

  test('a restart opens the same step with what was typed', async () => {
    const { phone } = await asNewTrainee();
    await pickAndContinue('Hybrid');
    await tap('I run already', 'radio');
    await type('Weekly distance', '22,5');
    await launch(phone);
    expect(await screen.findByLabelText('Weekly distance')).toHaveDisplayValue('22,5');
  });

  test('training at home ticks dumbbells and bands', async () => {
    await asNewTrainee();
    await pickAndContinue('Strength', 'Beginner', 'Home');
    const ticked = screen.getAllByRole('checkbox', { checked: true });
    expect(ticked.map(({ props }) => props.accessibilityLabel)).toEqual(['Dumbbells', 'Bands']);
  });

  test('a runner in the US answers in miles, and is told what the schedule cannot hold', async () => {
    const phone = await aSignedInPhone({ member: false });
    Object.assign(phone.device.locale, { weightUnit: 'lb', distanceUnit: 'mi' });
    await launch(phone);
    await pickAndContinue('Hybrid');
    await tap('I run already', 'radio');
    await type('Weekly distance', '25');
    await pickAndContinue('Advanced', 'Outdoor', 'No equipment');
    await pickSchedule(['Monday', 'Thursday']);
    expect(screen.getByText('1 run')).toBeVisible();
    expect(screen.getByText(/of the running you do now/)).toBeVisible();

    await tap('Continue');
    await tap('Build my program');
    await waitFor(async () => expect(await onServer(phone, 'profile')).toHaveLength(1));
    expect((await onServer(phone, 'profile'))[0].weeklyRunKm).toBeCloseTo(40.23);
    expect(await onServer(phone, 'settings')).toMatchObject([{ weightUnit: 'lb' }]);
  });

  test('a full phone says so, and the same answers are saved at the next try', async () => {
    const { phone, account } = await asNewTrainee();
    await pickAndContinue('Strength', 'Beginner', 'Home', 'No equipment');
    await pickSchedule(['Tuesday', 'Friday']);
    await tap('Continue');
    phone.storage.faults.diskFull = true;
    await tap('Knee', 'checkbox');
    await tap('Build my program');
    await screen.findByText(/^Not saved/);

    phone.storage.faults.diskFull = false;
    await tap('Try again');
    await screen.findByText(PAYWALL);
    expect(traineeOf(account).profile).toMatchObject({ weekdays: [2, 5], limitations: ['knee'] });
  });

  test('deleting the account from the first step wipes the unfinished answers', async () => {
    const { phone } = await asNewTrainee();
    await tap(/Strength/, 'radio');
    expect(keysOn(phone)).toContain(`${phone.userId}/draft/onboarding`);
    await tap('Account');
    await tap(/Delete account/);
    await type('Type DELETE to confirm', 'DELETE');
    await tap('Delete my account');
    await screen.findByText('Your account and all of its data have been deleted.');
    expect(keysOn(phone)).toEqual([]);
  });

  test('the first step has a way to sign out', async () => {
    await asNewTrainee();
    await tap('Account');
    await tap(/Sign out/);
    expect(await screen.findByText('Continue with e-mail')).toBeVisible();
  });
});

describe('the paywall', () => {
  const START = 'Start 7-day free trial';

  async function atPaywall(billingOf = (phone) => phone.createBilling) {
    const phone = await aSignedInPhone({ entries, member: false });
    await launch({ ...phone, createBilling: billingOf(phone) });
    await waitFor(() => expect(screen.queryByText('Fetching prices')).toBeNull());
    return phone;
  }

  async function tapAndWait(name, seconds) {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['queueMicrotask', 'setImmediate'] });
    await tap(name);
    await settle(() => jest.advanceTimersByTime(seconds * 1000));
    jest.useRealTimers();
  }

  test('choosing monthly says what is billed, and when', async () => {
    await atPaywall();
    await tap('Monthly, $11.99 a month', 'radio');
    expect(screen.getByText('Then $11.99 a month from 11 Jan.')).toBeVisible();
  });

  test.each([
    ['refused', 'The store declined the payment.'],
    ['cancelled', 'Cancelled. You have not been charged.'],
  ])('a %s purchase stays on it and says so', async (mood, message) => {
    const phone = await atPaywall();
    phone.appStore.mood.setState(mood);
    await tap(START);
    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByText(PAYWALL)).toBeVisible();
  });

  test('a store that is silent for 10 seconds needs a connection', async () => {
    const phone = await atPaywall();
    phone.appStore.mood.setState('slow');
    await tapAndWait(START, 10);
    expect(screen.getByText('Needs connection')).toBeVisible();
  });

  test("a minute spent on the store's sheet still ends in a membership", async () => {
    const paid = { active: true, expiresAt: '2028-01-04T09:00:00Z' };
    await atPaywall(() => (server) => ({
      getEntitlement: server.entitlement,
      getPlans: async () => [{ id: 'y', period: 'year', price: 80, currency: 'USD', trialDays: 7 }],
      purchase: () => new Promise((resolve) => setTimeout(resolve, 60_000, paid)),
    }));
    await tapAndWait(START, 60);
    expect(await screen.findByLabelText('Today tab')).toBeVisible();
  });

  test('offline it needs a connection, and the prices come once there is one', async () => {
    const phone = await aSignedInPhone({ entries, member: false });
    phone.network.online.setState(false);
    await launch(phone);
    expect(await screen.findByText('Needs connection')).toBeVisible();
    await settle(() => phone.network.online.setState(true));
    expect(await screen.findByText(START)).toBeVisible();
  });

  test('restoring with nothing bought says so', async () => {
    await atPaywall();
    await tap('Restore purchase');
    expect(await screen.findByText('There is no active membership to restore.')).toBeVisible();
  });

  test('with no store it says so, and Restore picks up a granted membership', async () => {
    const phone = await atPaywall(() => releaseBilling);
    expect(screen.getByText('The store is not available')).toBeVisible();
    await phone.server('POST', '/membership', { receipt: devReceipt(30) });
    await tap('Restore purchase');
    expect(await screen.findByLabelText('Today tab')).toBeVisible();
  });
});

describe('editing the profile', () => {
  const runner = aTrainee({ answers: { goal: 'hybrid', weeklyRunKm: 20 }, sessions: [aWorkout()] });

  async function editing(section) {
    const opened = await openApp({ entries: entriesOf(runner) });
    await openFromProfile(/Training profile/);
    await tap(section);
    return opened;
  }

  test('a fourth day is previewed, and makes a new program that keeps the history', async () => {
    const { phone, account } = await editing(/Schedule/);
    await tap('Sunday', 'checkbox');
    await tap('Done');
    expect(await screen.findByText('32 sessions in all')).toBeVisible();

    await tap('Regenerate program');
    await tap('Start new program');
    await screen.findByLabelText('Profile tab');
    expect(traineeOf(account).program.sessions).toHaveLength(32);
    expect(traineeOf(account).sessions).toHaveLength(1);
    await waitFor(async () => expect(await onServer(phone, 'program')).toHaveLength(2));
  });

  test('a new 5 km time is saved without a new program', async () => {
    const { account } = await editing(/Your running/);
    await type('Recent 5 km time', '24.30');
    await tap('Done');
    await tap('Save changes');
    expect(traineeOf(account).profile).toMatchObject({
      recent5kSec: 1470,
      activeProgramId: 'program-1',
    });
  });

  test('a schedule of one day is marked, and makes no program', async () => {
    await editing(/Schedule/);
    await pickSchedule(['Monday', 'Friday']);
    await tap('Close');
    await tap('Regenerate program');
    expect(screen.getByText('Pick at least 2 days')).toBeVisible();
    expect(screen.queryByText('Start new program')).toBeNull();
  });

  test('leaving with edits asks first, and discarding them changes nothing', async () => {
    const { account } = await editing(/Goal/);
    await tap(/Strength/, 'radio');
    await tap('Done');
    await tap('Back');
    await tap('Discard changes');
    expect(await screen.findByLabelText('Profile tab')).toBeVisible();
    expect(traineeOf(account).profile.goal).toBe('hybrid');
  });
});

test('Membership shows when it renews, and leads to the store', async () => {
  const phone = await aSignedInPhone({ entries });
  const receipt = `dev:${new Date('2099-02-15T12:00').toISOString()}`;
  await phone.server('POST', '/membership', { receipt });
  await launch(phone);
  await openFromProfile(/Membership/);
  expect(await screen.findByText('15 February 2099')).toBeVisible();
  await tap(/Manage in the App Store/);
  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
