import { instantOn } from '@plimsoll/training';

import { createFakes } from '../../../../../../dev/fakes';
import { straightRoad } from '../../../../../../dev/routes';
import { A_MONDAY, aTrainee, entriesOf } from '../../../../../../dev/sample';
import { createCredentials } from '../../../auth/credentials';
import { createApp } from '../../../context/createApp';
import { openRun } from '../../run/activeRun';
import { startRecorder } from '../../run/recording/recorder';
import { handleCommand } from '../../session/commands';
import { planned } from '../../workout/__tests__/workouts';
import { openWorkout } from '../../workout/activeWorkout';
import { startLockScreen } from '../startLockScreen';

const MEMBER = { id: 'trainee', entitlementActive: true, entitlementExpiresAt: null };

/** 400 m to warm up, 2 × 400 m fast with 200 m between, and 600 m to cool down. */
export const INTERVALS = {
  kind: 'interval',
  distanceKm: 2,
  intervals: { count: 2, fastM: 400, recoveryM: 200 },
};
/** Four minutes to warm up, twelve easy and four to cool down. */
export const TWENTY_MINUTES = { kind: 'easy', minutes: 20 };

export const settled = () => new Promise(setImmediate);
export const titles = (alerts) => alerts.map(({ title }) => title);
export const labels = ({ buttons }) => buttons.map(({ label }) => label);

/** Launches the app on a phone, with no screens. Launching again stands for a kill. */
export async function launch(phone) {
  const app = createApp(phone);
  startRecorder(app, startLockScreen(app).settled);
  const account = await app.account();
  account?.sync.stop();
  await settled();

  const session = () => account.active.state.getState().session;
  const glance = phone.liveActivity.shown.getState;
  return {
    phone,
    push: phone.push,
    app,
    account,
    session,
    glance,
    saved: () => account.records.state.getState().trainee.sessions,
    press: (label, shown = glance()) => phone.liveActivity.press(shown, label),
    /** Time passes while the app sleeps. */
    wait: (seconds) => phone.clock.advance(seconds * 1000),
    /** At 5:00 /km, unless given another pace. */
    runFor: (seconds, secPerKm = 300) => phone.location.runner.runFor(seconds, secPerKm),
    async onScreen(action) {
      const { id, turn } = session();
      await handleCommand(account, { sessionId: id, turn, action }, phone.clock.now());
      await settled();
    },
  };
}

/** An offline phone at 09:00 on the Monday that the trainee's program starts. */
export async function signIn(trainee = aTrainee(), prepare = () => undefined) {
  const fetch = () => Promise.reject(new Error('Offline'));
  const phone = createFakes({ apiUrl: '', fetch, now: instantOn(A_MONDAY, '09:00') });
  phone.location.runner.way.course = straightRoad;
  prepare(phone);
  await createCredentials(phone).save({ token: 'token', user: MEMBER });
  const launched = await launch(phone);
  await launched.account.records.save(entriesOf(trainee));
  await settled();
  return launched;
}

/** Back squat and bench press, each 3 × 5 with 80 kg and 90 s of rest, unless given `lifts`. */
export async function startWorkout({
  lifts = [planned('back-squat'), planned('bench-press')],
  settings,
  prepare,
} = {}) {
  const launched = await signIn(aTrainee({ settings }), prepare);
  await launched.account.active.start(openWorkout({ title: 'Full body', lifts }, launched.phone));
  await settled();
  return launched;
}

/** A 30 s plank, whose timer has begun its 5 s lead-in. */
export async function startPlank() {
  const lifts = [planned('plank', { reps: 0, seconds: 30, loadKg: 0 })];
  const launched = await startWorkout({ lifts });
  await launched.onScreen({ type: 'startHold', seconds: 30 });
  return launched;
}

/** With no `target` it is a free run. */
export async function startRun({ target, mode = 'outdoor', settings } = {}) {
  const answers = { goal: 'running', weeklyRunKm: 30, recent5kSec: 1500 };
  const trainee = aTrainee({ answers, settings });
  const launched = await signIn(trainee);
  const prescription = target && { title: 'Morning run', target };
  const choices = { prescription, mode, usesGps: mode === 'outdoor' };
  await launched.account.active.start(openRun(choices, trainee, launched.phone));
  await settled();
  return launched;
}
