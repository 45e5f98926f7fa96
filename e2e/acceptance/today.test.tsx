import { screen } from '@testing-library/react-native';

import { aLift, aProgram, aTrainee, aWorkout, entriesOf } from '../../dev/sample';
import { slideTo } from '../support/checkIn';
import { openApp, tap } from '../support/screens';

/** Monday's session is this one lift, of which every rep was hit at RPE 7 last Thursday. */
function openDayOf(exerciseId, loadKg) {
  const program = aProgram({ 1: [{ exerciseId, sets: 3, reps: 5, restSec: 180 }] });
  const sessions = [aWorkout({ day: '2026-12-31', lifts: [aLift(exerciseId, { loadKg })] })];
  return openApp({ entries: entriesOf(aTrainee({ program, sessions })) });
}

async function checkIn(answers, painArea) {
  await tap('Check in');
  await slideTo(answers);
  await tap(painArea, 'checkbox');
  await tap('Save check-in');
  await screen.findByLabelText('Start');
}

describe('Acceptance check 2: Conservative decision', () => {
  test('tired, sore and stressed scores 52, and is Conservative for low readiness', async () => {
    await openDayOf('bench-press', 60);
    await checkIn({ energy: 2, soreness: 4, stress: 4, pain: 1 }, 'Ankle');

    expect(screen.getByLabelText('Readiness 52, Low')).toBeVisible();
    expect(screen.getByText('Conservative')).toBeVisible();
    expect(
      screen.getByText('Low readiness (energy 2/5, soreness 4/5, stress 4/5), so today is easier.'),
    ).toBeVisible();
  });

  test('a readiness of 38 is Conservative for low readiness', async () => {
    await openDayOf('bench-press', 60);
    await checkIn({ energy: 1, soreness: 5, stress: 5, pain: 1 }, 'Ankle');

    expect(screen.getByLabelText('Readiness 38, Low')).toBeVisible();
    expect(screen.getByText('Conservative')).toBeVisible();
    expect(screen.getByText(/^Low readiness/)).toBeVisible();
  });
});

describe('Acceptance check 3: Pain swap', () => {
  test('knee pain 4 replaces the back squat, and the reason names the knee', async () => {
    await openDayOf('back-squat', 100);
    await checkIn({ pain: 4 }, 'Knee');

    expect(screen.queryByText('Back squat')).toBeNull();
    expect(screen.getByLabelText(/^Hip thrust/)).toHaveTextContent(/for back squat/);
    expect(screen.getByText('Knee pain 4/5, so today is easier.')).toBeVisible();
  });
});

describe('Acceptance check 4: Progression', () => {
  test('every rep at RPE 7 and a readiness of 80 add 2.5 kg to the bench press', async () => {
    await openDayOf('bench-press', 60);
    await checkIn({ energy: 4, soreness: 2, stress: 2, pain: 1 }, 'Ankle');

    expect(screen.getByLabelText('Readiness 80, Good')).toBeVisible();
    expect(screen.getByLabelText('Bench press, 3 × 5 · 62.5 kg')).toHaveTextContent(/\+2\.5 kg/);
  });
});
