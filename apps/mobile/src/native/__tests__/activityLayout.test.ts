import {
  INTERVALS,
  startPlank,
  startRun,
  startWorkout,
  TWENTY_MINUTES,
} from '../../features/lockScreen/__tests__/lockedPhone';
import { planned, START } from '../../features/workout/__tests__/workouts';
import { colors, tones } from '../../theme/tokens';
import { drawableViews, loadLayout, viewsIn } from './widgetRuntime';

const PLACES = [
  'banner',
  'bannerSmall',
  'minimal',
  'compactLeading',
  'compactTrailing',
  'expandedLeading',
  'expandedTrailing',
  'expandedBottom',
];

async function after(starting, ...presses) {
  const { press, wait, glance } = await starting;
  for (const label of presses) {
    wait(10);
    await press(label);
  }
  return glance();
}

async function aMinuteIntoIntervals() {
  const run = await startRun({ target: INTERVALS });
  await run.runFor(60);
  return run;
}

const oneSet = (target) => startWorkout({ lifts: [planned('back-squat', { sets: 1, ...target })] });
const treadmill = () => startRun({ target: TWENTY_MINUTES, mode: 'treadmill' });

const STATES = [
  {
    state: 'lifting',
    reach: () => after(startWorkout()),
    banner: 'counts up|TIME|Back squat|Set 1 of 3 · 80 kg × 5|Pause|Log set',
    watchButtons: ['Pause', 'Log set'],
  },
  {
    state: 'lifting with no load yet',
    reach: () => after(oneSet({ loadKg: undefined })),
    banner: 'counts up|TIME|Back squat|Set 1 of 1 · Pick a load in the app|Pause',
    watchButtons: ['Pause'],
  },
  {
    state: 'resting',
    reach: () => after(startWorkout(), 'Log set'),
    banner: 'counts down|REST|Back squat|Set 2 of 3 · 80 kg × 5|Skip rest|+30 s|Log set',
    watchButtons: ['+30 s', 'Log set'],
  },
  {
    state: 'a rest that ran out while the app slept',
    reach: () => after(startWorkout(), 'Log set'),
    isStale: true,
    banner: 'counts up|TIME|Back squat|Set 2 of 3 · 80 kg × 5|Pause|Log set',
    watchButtons: ['Pause', 'Log set'],
  },
  {
    state: 'a timed set',
    reach: () => after(startPlank()),
    banner: 'counts down|TO GO|Plank|Set 1 of 3 · 30 s|Pause|Log set',
    watchButtons: ['Pause', 'Log set'],
  },
  {
    state: 'a paused workout',
    reach: () => after(startWorkout(), 'Log set', 'Pause'),
    banner: '0:20|PAUSED|Back squat|Set 2 of 3 · 80 kg × 5|Finish|Resume',
    watchButtons: ['Finish', 'Resume'],
  },
  {
    state: 'all sets done',
    reach: () => after(oneSet(), 'Log set'),
    banner: 'counts up|TIME|All sets done|1 set logged|Pause|Finish',
    watchButtons: ['Pause', 'Finish'],
  },
  {
    state: 'intervals',
    reach: () => after(aMinuteIntoIntervals()),
    banner: 'Warm up|200 m|to go|counts up|TIME|0.20|KM|5:00|PACE /KM',
    watchButtons: ['Pause'],
  },
  {
    state: 'a paused run',
    reach: () => after(aMinuteIntoIntervals(), 'Pause'),
    banner: 'Warm up|200 m|to go|1:10|PAUSED|0.20|KM|–|PACE /KM|Finish|Resume',
    watchButtons: ['Finish', 'Resume'],
  },
  {
    state: 'a free run with no fix yet',
    reach: () => after(startRun()),
    banner: 'Free run|counts up|TIME|0.00|KM|–|PACE /KM',
    watchButtons: ['Pause'],
  },
  {
    state: 'a treadmill',
    reach: () => after(treadmill()),
    banner: 'Warm up|counts down|to go|counts up|TIME',
    watchButtons: ['Pause'],
  },
  {
    state: 'a treadmill step that ran out while the app slept',
    reach: () => after(treadmill()),
    isStale: true,
    banner: 'Morning run|counts up|TIME',
    watchButtons: ['Pause'],
  },
];

let render;
beforeAll(async () => {
  const layout = await loadLayout();
  render = (glance, isStale = false) =>
    layout({ glance, palette: { ...colors, ...tones[glance.type] } }, { isStale });
});

const propsOfEach = (type, node) =>
  viewsIn(node).flatMap((view) => (view.type === type ? [view.props] : []));

const textIn = (node) =>
  propsOfEach('TextView', node)
    .map(({ text, countsDown }) => text ?? (countsDown ? 'counts down' : 'counts up'))
    .join('|');

const buttonsIn = (node) =>
  propsOfEach('Button', node).map(
    ({ modifiers }) => modifiers.find(({ $type }) => $type === 'accessibilityLabel').label,
  );

describe.each(STATES)('$state', ({ reach, isStale, banner, watchButtons }) => {
  let drawn;
  beforeAll(async () => {
    drawn = render(await reach(), isStale);
  });

  test('every place is filled with views that the extension can draw', () => {
    const types = PLACES.flatMap((place) => viewsIn(drawn[place])).map(({ type }) => type);
    expect(PLACES.filter((place) => !drawn[place])).toEqual([]);
    expect(drawableViews()).toEqual(expect.arrayContaining(types));
  });

  test('the lock screen says it all', () => {
    expect(textIn(drawn.banner)).toBe(banner);
  });

  test('the watch has the most useful buttons', () => {
    expect(buttonsIn(drawn.bannerSmall)).toEqual(watchButtons);
  });
});

test.each(['banner', 'bannerSmall', 'compactTrailing', 'expandedTrailing'])(
  'the rest ticks by itself in %s',
  async (place) => {
    const drawn = render(await after(startWorkout(), 'Log set'));
    const timer = propsOfEach('TextView', drawn[place]).find(({ countsDown }) => countsDown);
    expect(timer.timerInterval).toEqual({ lower: START + 10_000, upper: START + 100_000 });
  },
);

test("the watch's tick logs the set", async () => {
  const { glance, press } = await startWorkout();
  const { target } = propsOfEach('Button', render(glance()).bannerSmall).at(-1);
  await press('tick', { buttons: [{ label: 'tick', command: target }] });
  expect(glance().detail).toBe('Set 2 of 3 · 80 kg × 5');
});
