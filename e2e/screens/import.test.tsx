import { instantOn } from '@plimsoll/training';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { aTrainee, aWorkout, entriesOf } from '../../dev/sample';
import {
  gpx,
  hevyCsv,
  segment,
  strongCsv,
} from '../../packages/interchange/src/__tests__/fixtures';
import { openApp, settle, tap, type } from '../support/screens';

const IN_MAY = { start_time: '2 May 2024, 18:00', end_time: '2 May 2024, 19:00' };
const TWO_WORKOUTS = hevyCsv({}, {}, { ...IN_MAY, exercise_title: 'Squat' });

/** The day of the fixtures' GPX run. */
const FRIDAY = '2024-03-15';
const RUNS_ON_FRIDAY = {
  startDate: FRIDAY,
  answers: { goal: 'running', weekdays: [1, 3, 5], weeklyRunKm: 15 },
};

async function openImport(trainee = {}, now = undefined) {
  const { phone, account } = await openApp({ entries: entriesOf(aTrainee(trainee)), now });
  await tap('Profile tab');
  await tap('Import history');
  return {
    phone,
    records: account.records,
    sessions: () => account.records.state.getState().history.flat(),
    async choose(text, bytes = undefined) {
      phone.files.offer('picked', text, bytes);
      await tap('Choose files');
    },
  };
}

async function confirm() {
  await tap(/^Import \d/);
  await screen.findByText(/ added$/);
}

describe('the preview', () => {
  test('shows dates and counts, and writes nothing', async () => {
    const { choose, sessions } = await openImport();
    await choose(TWO_WORKOUTS);
    expect(await screen.findByText('15 Mar 2024 – 2 May 2024')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 2 sessions' })).toBeOnTheScreen();
    expect(sessions()).toEqual([]);
  });

  test('lists rows set aside by line and reason, even 3,000 of them', async () => {
    const { choose } = await openImport();
    await choose(hevyCsv({}, ...Array(3000).fill({ weight_kg: 1341 })));
    await tap('Show all 3,000');
    expect(screen.getByText('Line 12')).toBeOnTheScreen();
    expect(screen.getAllByText(/1,341 kg is too heavy to be true/)).not.toHaveLength(0);
  });

  test('lets a name be matched by hand', async () => {
    const { choose, sessions } = await openImport();
    await choose(TWO_WORKOUTS);
    await tap('Match Squat');
    await type('Search exercises', 'back squat');
    await tap(/^Back squat/);
    await confirm();
    expect(sessions()[1].lifts[0].exerciseId).toBe('back-squat');
  });

  test('finds nothing new in a file that was imported before', async () => {
    const { choose } = await openImport();
    await choose(TWO_WORKOUTS);
    await confirm();
    await tap('Back');
    await choose(TWO_WORKOUTS);
    expect(await screen.findByText('Nothing new to add')).toBeOnTheScreen();
  });
});

test('a file with no unit is read in the one that the trainee names', async () => {
  const { choose, sessions } = await openImport();
  await choose(strongCsv({ Weight: 225 }));
  await tap('lb', 'radio');
  await tap('Read as lb and km');
  await confirm();
  expect(sessions()[0].lifts[0].sets[0].loadKg).toBeCloseTo(102.06);
});

test('a file over 25 MB is refused', async () => {
  const { choose } = await openImport();
  await choose(TWO_WORKOUTS, 30_000_000);
  expect(await screen.findByRole('alert')).toHaveTextContent(/over the limit of 25 MB/);
});

test('reading can be cancelled', async () => {
  const { choose } = await openImport();
  let deliver;
  await choose(new Promise((resolve) => (deliver = resolve)), 1000);
  await tap('Cancel');
  await settle(() => deliver(TWO_WORKOUTS));
  expect(await screen.findByText('Bring your history')).toBeOnTheScreen();
});

describe('an import that is interrupted after its first month', () => {
  async function interruptedBy(interrupt) {
    const opened = await openImport();
    await opened.choose(TWO_WORKOUTS);
    const stopWatching = opened.records.state.subscribe(({ history }) => {
      if (history.length === 0) return;
      stopWatching();
      interrupt(opened.phone);
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Import 2 sessions' }));
    return opened;
  }

  test('by a full phone says so, and adds only the rest when tried again', async () => {
    const { phone, sessions } = await interruptedBy(
      ({ storage }) => (storage.faults.diskFull = true),
    );
    expect(await screen.findByRole('alert')).toHaveTextContent(/Free some space/);
    phone.storage.faults.diskFull = false;
    await tap('Try again');
    await screen.findByText('2 workouts added');
    expect(sessions()).toHaveLength(2);
  });

  test('by Stop keeps that month, which can be undone', async () => {
    await interruptedBy(() => fireEvent.press(screen.getByRole('button', { name: 'Stop' })));
    await screen.findByText('Stopped');
    await tap('Back');
    expect(screen.getByLabelText('Undo the import of 1 workout, 15 Mar 2024')).toBeOnTheScreen();
  });
});

test('an import can be undone and then redone, around what was logged here', async () => {
  const { choose, sessions } = await openImport({ sessions: [aWorkout({ title: 'Mine' })] });
  await choose(TWO_WORKOUTS);
  await confirm();
  await tap('Back');
  await tap(/^Undo the import of 2 workouts/);
  await tap('Undo import');
  await screen.findByText('Import undone');
  expect(sessions().map(({ title }) => title)).toEqual(['Mine']);

  await tap('Redo');
  await screen.findByText('Past imports');
  expect(sessions().map(({ title }) => title)).toEqual(['Push', 'Push', 'Mine']);
});

describe('a run from a watch, on a day with a planned run', () => {
  async function previewRun() {
    const opened = await openImport(RUNS_ON_FRIDAY, instantOn('2024-03-16', '20:00'));
    await opened.choose(gpx(segment()));
    return opened;
  }

  test('counts as that run', async () => {
    const { sessions } = await previewRun();
    await confirm();
    expect(sessions()[0].planned).toMatchObject({ programId: 'program-1', week: 1 });
  });

  test('stays an extra if the trainee says so', async () => {
    const { sessions } = await previewRun();
    await tap(/Count as/, 'switch');
    await confirm();
    expect(sessions()[0].planned).toBeUndefined();
  });

  test('can be exported as GPX again', async () => {
    const { phone } = await previewRun();
    await confirm();
    await tap('See your history');
    await tap(/Imported/);
    await tap('Export GPX');
    await waitFor(() => expect(phone.files.shared).toHaveLength(1));
    expect(phone.files.shared[0].text).toContain('<trkpt lat="48.0000000" lon="11.0000000">');
  });
});

test('history is exported as CSV, where a note that starts with = stays text', async () => {
  const entries = entriesOf(aTrainee({ sessions: [aWorkout({ notes: '=1+1' })] }));
  const { phone } = await openApp({ entries });
  await tap('Profile tab');
  await tap('Export history as CSV');
  await waitFor(() => expect(phone.files.shared).toHaveLength(1));
  expect(phone.files.shared[0].text).toContain(`"'=1+1"`);
});
