import { addUserInteractionListener, createLiveActivity } from 'expo-widgets';

import { startRun } from '../../features/lockScreen/__tests__/lockedPhone';
import { createIosActivity } from '../liveActivity';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  createLiveActivity: jest.fn(),
  addUserInteractionListener: jest.fn(),
}));

const RESTING = { type: 'strength', countdown: { from: 0, until: 90_000 } };
const WITH_RESTING = expect.objectContaining({ glance: RESTING });

const anActivity = () => ({ update: jest.fn(), end: jest.fn() });

function phoneShowing(...activities) {
  const start = jest.fn();
  createLiveActivity.mockReturnValue({ start, getInstances: () => activities });
  return { start, liveActivity: createIosActivity() };
}

test('a new activity goes stale as its rest ends', async () => {
  const { start, liveActivity } = phoneShowing();
  await liveActivity.show(RESTING);
  expect(start).toHaveBeenCalledWith(WITH_RESTING, undefined, new Date(90_000));
});

test('the activity from before a restart is adopted', async () => {
  const leftOver = anActivity();
  const { start, liveActivity } = phoneShowing(leftOver);
  await liveActivity.show(RESTING);
  expect(leftOver.update).toHaveBeenCalledWith(WITH_RESTING, new Date(90_000));
  expect(start).not.toHaveBeenCalled();
});

test('a second activity is ended', async () => {
  const spare = anActivity();
  await phoneShowing(anActivity(), spare).liveActivity.show(RESTING);
  expect(spare.end).toHaveBeenCalled();
});

test('an ended activity does not linger', async () => {
  const activity = anActivity();
  await phoneShowing(activity).liveActivity.end();
  expect(activity.end).toHaveBeenCalledWith('immediate');
});

test('it is no error that activities are switched off', async () => {
  const { start, liveActivity } = phoneShowing();
  start.mockImplementation(() => {
    throw new Error('Live Activities are not supported');
  });
  await expect(liveActivity.show(RESTING)).resolves.toBeUndefined();
});

test("a press hands on its button's command", () => {
  const receive = jest.fn();
  phoneShowing().liveActivity.onPress(receive);
  const [listener] = addUserInteractionListener.mock.lastCall;
  listener({ source: 'activity-1', target: 'workout:3:logSet' });
  expect(receive).toHaveBeenCalledWith('workout:3:logSet');
});

test('an hour of jogging and walking fits the 4 KB that iOS allows', async () => {
  const target = { kind: 'easy', minutes: 60, runWalk: { jogSec: 60, walkSec: 90 } };
  const { glance } = await startRun({ target });
  const { start, liveActivity } = phoneShowing();
  await liveActivity.show(glance());

  // The props are JSON inside the activity's own JSON.
  const state = JSON.stringify({ name: 'Session', props: JSON.stringify(start.mock.lastCall[0]) });
  expect(glance().steps.widths.length).toBeGreaterThan(40);
  expect(Buffer.byteLength(state)).toBeLessThan(4096);
});
