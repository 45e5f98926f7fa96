import { screen } from '@testing-library/react-native';

import { devReceipt } from '../../dev/fakes/billing';
import { aTrainee, aWorkout, entriesOf } from '../../dev/sample';
import { aSignedInPhone } from '../support/phones';
import { launch, openApp, tap } from '../support/screens';

describe('Acceptance check 1: Onboarding validation', () => {
  test('3 days at a gym for 45 minutes lead to the paywall, then to week 1 day 1', async () => {
    await openApp({ member: false });
    await tap(/Hybrid/, 'radio');
    await tap('Continue');
    await tap(/Beginner/, 'radio');
    await tap('I don’t run yet', 'radio');
    await tap('Continue');
    await tap(/Gym/, 'radio');
    await tap('Continue');
    await tap('Continue');
    for (const day of ['Monday', 'Wednesday', 'Friday']) await tap(day, 'checkbox');
    await tap('45 minutes', 'radio');
    await tap('Continue');
    await tap('Build my program');
    expect(await screen.findByText('Hybrid · Gym · 3 days · 45 min')).toBeVisible();
    expect(screen.queryByLabelText('Today tab')).toBeNull();

    await tap('Start 7-day free trial');
    expect(await screen.findByText(/Week 1 · Day 1/)).toBeVisible();
  });
});

describe('Acceptance check 12: Lapsed membership', () => {
  beforeEach(async () => {
    const sessions = [aWorkout({ day: '2027-01-02', title: 'Saturday bench' })];
    const phone = await aSignedInPhone({ entries: entriesOf(aTrainee({ sessions })) });
    await phone.server('POST', '/membership', { receipt: devReceipt(-1) });
    await launch(phone);
    await screen.findByText('Membership ended');
  });

  test('Today and Coach show the paywall, and Progress stays open', async () => {
    expect(screen.queryByText(/Week 1 · Day 1/)).toBeNull();
    await tap('Coach tab', /button|tab/);
    expect(screen.getByText('Membership ended')).toBeVisible();

    await tap('Progress tab', /button|tab/);
    expect(await screen.findByText('Saturday bench')).toBeVisible();
  });

  test('renewing, with no second trial, opens Today again', async () => {
    await tap('Start membership');
    expect(await screen.findByText(/Week 1 · Day 1/)).toBeVisible();
  });
});
