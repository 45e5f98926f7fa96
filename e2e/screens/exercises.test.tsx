import { planned } from '@plimsoll/mobile/src/features/workout/__tests__/workouts';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { aLift, aWorkout } from '../../dev/sample';
import { tap, type } from '../support/screens';
import { openPlayer } from '../support/workouts';

const SLED = {
  id: 'sled',
  name: 'Sled push',
  pattern: 'squat',
  resistance: 'stack',
  measure: 'reps',
  perSide: false,
};

async function openPageOf(exerciseId, trainee = {}) {
  const opened = await openPlayer([planned(exerciseId)], trainee);
  await tap(/Exercise 1 of 1/);
  return opened;
}

async function openSearch(trainee = {}) {
  await openPlayer([], trainee);
  await tap('Add exercise');
}

const setReduceMotion = (on) =>
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(on);

beforeEach(() => void setReduceMotion(false));

describe("an exercise's page", () => {
  test('it shows the moving demo, the technique and what the trainee has lifted', async () => {
    const sessions = [
      aWorkout({ day: '2027-01-01', lifts: [aLift('back-squat', { loadKg: 100 })] }),
    ];
    await openPageOf('back-squat', { sessions });
    expect(screen.getByLabelText('Pause the demo')).toBeOnTheScreen();
    expect(screen.getByText('Knees falling inward')).toBeOnTheScreen();
    expect(screen.getByText('100 kg × 5, 5, 5')).toBeOnTheScreen();
    expect(screen.getByText('Record: 116.7 kg')).toBeOnTheScreen();
  });

  test('with Reduce Motion on, no demo moves until it is played', async () => {
    const moving = () => screen.queryAllByTestId('moving demo', { includeHiddenElements: true });
    setReduceMotion(true);
    await openPageOf('back-squat');
    expect(moving()).toHaveLength(0);
    await tap('Play the demo');
    expect(moving()).toHaveLength(1);
  });

  test('a swap for good can be undone from the exercise that came in', async () => {
    const liftPreferences = [{ exerciseId: 'back-squat', replacedBy: 'leg-press' }];
    const { trainee } = await openPageOf('leg-press', { liftPreferences });
    await tap('Return to back squat');
    expect(trainee().liftPreferences).toEqual([{ exerciseId: 'back-squat' }]);
  });

  test('a recent best of 40 reps is refused, and one of 4 is kept', async () => {
    await openPageOf('back-squat');
    await tap(/Enter a recent best/);
    await type('Load', '112,5');
    await type('Reps', '40');
    await tap('Set my load');
    expect(screen.getByText('Enter 1 to 30 reps')).toBeOnTheScreen();
    await type('Reps', '4');
    await tap('Set my load');
    expect(screen.getByText('You entered 112.5 kg × 4')).toBeOnTheScreen();
  });

  test('it opens from a swap, and Back finds the choice as it was', async () => {
    await openPlayer([planned('back-squat')]);
    await tap('Swap, skip or note');
    await tap('Swap exercise');
    await tap('Leg press', 'radio');
    await tap('About Leg press');
    expect(screen.getByText('Common mistakes')).toBeOnTheScreen();
    await tap('Back');
    expect(await screen.findByLabelText('Leg press')).toBeChecked();
  });
});

describe('searching', () => {
  test('a filter narrows what the words find', async () => {
    await openSearch({ answers: { location: 'home' } });
    await type('Search exercises', 'squat');
    expect(screen.getByText('Back squat')).toBeOnTheScreen();
    await tap('My equipment', 'checkbox');
    expect(screen.queryByText('Back squat')).toBeNull();
    expect(screen.getByText('Goblet squat')).toBeOnTheScreen();
  });

  test('a lift that stresses a limitation is flagged, and cannot be swapped in', async () => {
    await openPlayer([planned('hip-thrust')], { answers: { limitations: ['knee'] } });
    await tap('Swap, skip or note');
    await tap('Swap exercise');
    await tap('Search all exercises');
    await type('Search exercises', 'leg press');
    expect(screen.getByText('Stresses: knee')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Leg press' })).toBeNull();
  });

  test('an own exercise made in the catalog opens its page, where it can be renamed', async () => {
    const { trainee } = await openPageOf('back-squat');
    await tap('All exercises');
    await type('Search exercises', 'Sled psuh');
    await tap('Create your own');
    await tap('Save exercise');
    await tap('Edit exercise');
    await type('Name', 'Sled push');
    await tap('Save exercise');
    expect(trainee().ownExercises).toMatchObject([{ name: 'Sled push' }]);
  });

  test('a deleted exercise leaves the search, and the lift that it replaced returns', async () => {
    const { trainee } = await openPageOf('back-squat', {
      ownExercises: [SLED],
      liftPreferences: [{ exerciseId: 'leg-press', replacedBy: SLED.id }],
    });
    await tap('All exercises');
    await type('Search exercises', 'sled');
    await tap(/Sled push/);
    await tap('Delete exercise');
    await tap('Delete it');
    expect(await screen.findByText('No exercise found')).toBeOnTheScreen();
    expect(trainee().liftPreferences).toEqual([{ exerciseId: 'leg-press' }]);
  });

  test('an own exercise cannot take the name of another', async () => {
    await openSearch();
    await tap('Create your own');
    await type('Name', 'bench press ');
    await tap('Save exercise');
    expect(screen.getByText('Another exercise has that name')).toBeOnTheScreen();
  });
});
