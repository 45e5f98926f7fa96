import { screen } from '@testing-library/react-native';

import { aLift, aWorkout } from '../../dev/sample';
import { openProgress } from '../support/progress';
import { tap, type } from '../support/screens';

const squats = (title, day, loadKg) =>
  aWorkout({ title, day, lifts: [aLift('back-squat', { sets: 1, loadKg })] });

const sessions = [squats('Old squats', '2026-12-28', 100), squats('New squats', '2027-01-01', 105)];

describe('Acceptance check 10: Edit and delete history', () => {
  test('deleting a workout takes back its volume and its record', async () => {
    await openProgress({ sessions });
    expect(await screen.findByText('1,025 kg')).toBeVisible();

    await tap(/New squats.*1 PR/);
    await tap('Delete workout');

    await tap('Volume', 'tab');
    expect(screen.getByLabelText(/Weekly lifting volume.*: 500 kg in all/)).toBeVisible();
    await tap('Records', 'tab');
    expect(screen.getByRole('button', { name: /Back squat.*116.7 kg/ })).toBeVisible();
  });

  test('editing a set changes the volume and the record', async () => {
    await openProgress({ sessions });

    await tap(/New squats/);
    await tap('Edit workout');
    await type('Back squat set 1 load', '110');
    await tap('Save changes');
    await screen.findByText('110 kg × 5');
    await tap('Back');

    await tap('Volume', 'tab');
    expect(screen.getByLabelText(/Weekly lifting volume.*: 1,050 kg in all/)).toBeVisible();
    await tap('Records', 'tab');
    expect(screen.getByRole('button', { name: /Back squat.*128.3 kg/ })).toBeVisible();
  });
});
