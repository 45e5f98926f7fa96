import { screen, waitFor } from '@testing-library/react-native';

import { aLift, aTrainee, aWorkout, entriesOf } from '../../dev/sample';
import { onServer } from '../support/phones';
import { launch, openApp, settle, tap, type } from '../support/screens';
import { finishEarly, logSet } from '../support/workouts';

describe('Acceptance check 5: Personal record', () => {
  test('a squat of 105 × 5 after a best of 100 × 5 is a record in Summary and in Records', async () => {
    const best = aWorkout({ day: '2027-01-01', lifts: [aLift('back-squat', { loadKg: 100 })] });
    const { phone } = await openApp({ entries: entriesOf(aTrainee({ sessions: [best] })) });
    await tap(/^Start/);
    await tap('Go to Back squat');
    await type('Load', '105');
    await type('Reps', '5');
    await logSet(phone, 1);
    await finishEarly();

    expect(await screen.findByText('New back squat record')).toBeOnTheScreen();
    expect(screen.getByText('122.5 kg')).toBeOnTheScreen();

    await tap('Save workout');
    await tap('Progress tab', /button|tab/);
    await tap('Records', 'tab');
    expect(await screen.findByRole('button', { name: /Back squat/ })).toHaveTextContent(
      /122\.5 kg/,
    );
  });
});

describe('Acceptance check 8: Offline logging', () => {
  test('a workout done in airplane mode is saved, and syncs after reconnecting', async () => {
    const trainee = aTrainee({ answers: { experience: 'beginner', sessionMinutes: 20 } });
    const { phone, account } = await openApp({ entries: entriesOf(trainee) });
    await settle(() => phone.network.online.setState(false));

    await tap(/^Start/);
    for (const { setCount } of account.active.state.getState().session.lifts) {
      for (let number = 1; number <= setCount; number++) await logSet(phone, number);
    }
    await tap('Finish workout');
    await tap('Save workout');

    const { records } = await (await launch(phone)).account();
    const onPhone = records.state.getState().trainee.sessions;
    expect(onPhone).toMatchObject([{ type: 'strength', state: 'finished' }]);
    expect(await onServer(phone, 'session')).toEqual([]);

    await settle(() => phone.network.online.setState(true));
    await waitFor(async () => expect(await onServer(phone, 'session')).toEqual(onPhone));
  });
});
