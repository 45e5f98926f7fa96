import { DEFAULT_WEIGHTS } from '@plimsoll/training';
import { fireEvent, screen } from '@testing-library/react-native';

import { aCheckIn, aLift, aTrainee, aWorkout, entriesOf } from '../../dev/sample';
import { aSignedInPhone } from '../support/phones';
import { openProfile } from '../support/profile';
import { launch, lockFor, settle, tap, type } from '../support/screens';

const OWN_WEIGHTS = { ...DEFAULT_WEIGHTS.kg, bar: 15 };
const WITH_RING = { settings: { connectedSources: ['ring'] } };
const SQUATTED_60_KG = {
  sessions: [aWorkout({ day: '2027-01-01', lifts: [aLift('back-squat')] })],
};

const ringSwitch = () => screen.getByRole('switch', { name: 'Recovery ring' });

describe('units', () => {
  test('switching to pounds brings pound plates, and targets that they can make', async () => {
    await openProfile(SQUATTED_60_KG);
    await tap('Units');
    await tap('lb', 'radio');
    expect(screen.getByText('Standard lb set')).toBeOnTheScreen();
    await tap('Back');
    await tap('Today tab');
    expect(screen.getByText(/130 lb/)).toBeOnTheScreen();
  });

  test('weights that the trainee listed are kept, and it says what follows', async () => {
    const { trainee } = await openProfile({ weights: OWN_WEIGHTS });
    await tap('Units');
    await tap('lb', 'radio');
    expect(trainee().weights).toEqual(OWN_WEIGHTS);
    expect(screen.getByText('The weights you listed are in kg')).toBeOnTheScreen();
  });

  test('distance has its own unit', async () => {
    await openProfile();
    await tap('Units');
    await tap('mi', 'radio');
    await tap('Back');
    expect(screen.getByText('kg · mi')).toBeOnTheScreen();
  });
});

describe('weights owned', () => {
  async function openWeights(overrides) {
    const { phone, trainee } = await openProfile(overrides);
    await tap('Your weights');
    return { phone, weights: () => trainee().weights };
  }

  test('two quick taps add two pairs of plates', async () => {
    const { weights } = await openWeights();
    const add = screen.getByLabelText('Add a pair of 25 kg plates');
    await settle(() => {
      fireEvent.press(add);
      fireEvent.press(add);
    });
    expect(weights().plates[0]).toEqual({ weight: 25, pairs: 2 });
  });

  test('the bar takes a decimal comma', async () => {
    const { weights } = await openWeights();
    await tap('Empty bar');
    await type('Weight', '7,5');
    await tap('Save weight');
    expect(weights().bar).toBe(7.5);
  });

  test('dumbbells are listed by a range, then one by one', async () => {
    const { weights } = await openWeights({ answers: { equipment: ['dumbbells'] } });
    await tap('Set a range');
    await type('Lightest', '5');
    await type('Heaviest', '15');
    await type('Step', '5');
    await tap('Use this range');
    await tap('10 kg dumbbell', 'checkbox');
    await tap('Another size');
    await type('Weight', '12.5');
    await tap('Save weight');
    expect(weights().dumbbells).toEqual([5, 12.5, 15]);
  });

  test('the last kettlebell cannot be taken away', async () => {
    const { weights } = await openWeights({ weights: { ...OWN_WEIGHTS, kettlebells: [16] } });
    await tap('16 kg kettlebell', 'checkbox');
    expect(screen.getByText('Keep at least one weight')).toBeOnTheScreen();
    expect(weights().kettlebells).toEqual([16]);
  });

  test('going back to the standard set can be undone', async () => {
    const { weights } = await openWeights({ weights: OWN_WEIGHTS });
    await tap('Use a standard kg set');
    expect(weights().bar).toBe(20);
    await tap('Undo');
    expect(weights().bar).toBe(15);
  });

  test('a change that cannot be saved says so', async () => {
    const { phone } = await openWeights();
    phone.storage.faults.diskFull = true;
    await tap('8 kg kettlebell', 'checkbox');
    expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('8 kg kettlebell')).toBeChecked();
  });
});

describe('recovery', () => {
  test('a ring’s 88 is averaged with a check-in’s 72', async () => {
    await openProfile({ checkIns: [aCheckIn()] });
    await tap('Recovery ring', 'switch');
    await tap('Today tab');
    expect(await screen.findByLabelText(/^Readiness 80,/)).toBeOnTheScreen();
    expect(screen.getByText(/check-in \(72\) and your ring \(88\)/)).toBeOnTheScreen();
  });

  test('health data shows as context, and leaves readiness alone', async () => {
    await openProfile({ checkIns: [aCheckIn()] });
    await tap('Health data', 'switch');
    await tap('Today tab');
    expect(await screen.findByText('7.8 h')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Readiness 72,/)).toBeOnTheScreen();
  });

  test('switching the ring off stops its use at once', async () => {
    const { trainee } = await openProfile({ ...WITH_RING, checkIns: [aCheckIn()] });
    expect(trainee().recovery).toHaveLength(1);
    await tap('Recovery ring', 'switch');
    await tap('Today tab');
    expect(screen.getByLabelText(/^Readiness 72,/)).toBeOnTheScreen();
  });

  test('a reading that has not changed is not saved again', async () => {
    const { phone, account } = await openProfile(WITH_RING);
    await lockFor(phone, 60);
    const records = await account.records.readAll();
    expect(records.filter(({ kind }) => kind === 'recovery')).toMatchObject([{ version: 1 }]);
  });

  test('coming back to the app picks up a newer reading', async () => {
    const { phone, trainee } = await openProfile(WITH_RING);
    phone.ring.night.setState('poor');
    await lockFor(phone, 60);
    expect(trainee().recovery).toMatchObject([{ readinessScore: 32 }]);
  });

  test('a new day brings a new reading', async () => {
    const { phone, trainee } = await openProfile(WITH_RING);
    await lockFor(phone, 24 * 3600);
    expect(trainee().recovery).toMatchObject([{ date: '2027-01-04' }, { date: '2027-01-05' }]);
  });

  test('a denial is explained, with a link to Settings', async () => {
    const { phone } = await openProfile();
    phone.ring.access.setState('denied');
    await tap('Recovery ring', 'switch');
    expect(ringSwitch()).not.toBeChecked();
    expect(screen.getByText('Recovery ring is not allowed')).toBeOnTheScreen();
    await tap('Open Settings');
    expect(phone.device.seen.settingsOpened).toBe(1);
  });

  test('access that is taken away later is explained too', async () => {
    const { phone } = await openProfile(WITH_RING);
    phone.ring.access.setState('denied');
    await lockFor(phone, 60);
    expect(screen.getByText('Recovery ring is not allowed')).toBeOnTheScreen();
  });

  test('a source that fails says so, and stays connected', async () => {
    const { phone } = await openProfile(WITH_RING);
    phone.ring.night.setState('fails');
    await lockFor(phone, 60);
    expect(screen.getByText('Could not be read just now')).toBeOnTheScreen();
    expect(ringSwitch()).toBeChecked();
  });

  test('only the sources that the app was given are offered', async () => {
    const phone = await aSignedInPhone({ entries: entriesOf(aTrainee()) });
    await launch({ ...phone, recoverySources: [phone.ring] });
    await tap('Profile tab');
    expect(ringSwitch()).toBeOnTheScreen();
    expect(screen.queryByText('Health data')).toBeNull();
  });
});
