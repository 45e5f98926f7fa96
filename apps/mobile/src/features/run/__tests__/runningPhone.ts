import { instantOn } from '@plimsoll/training';

import { createFakes } from '../../../../../../dev/fakes';
import { straightRoad } from '../../../../../../dev/routes';
import { A_MONDAY, aTrainee, entriesOf } from '../../../../../../dev/sample';
import { createCredentials } from '../../../auth/credentials';
import { createApp } from '../../../context/createApp';
import { handleCommand } from '../../session/commands';
import { openRun } from '../activeRun';
import { catchUpRun, startRecorder } from '../recording/recorder';
import { changeRun, currentRun } from '../recording/runStore';
import { runView } from '../runView';

const TRAINEE = aTrainee({ answers: { goal: 'running', weeklyRunKm: 30, recent5kSec: 1500 } });
const PLANNED = { programId: 'program-1', sessionId: 'first', week: 1, light: false };

const settled = () => new Promise(setImmediate);

/** Launches the app on a phone, with no screens. Launching again stands for a kill. */
export async function launch(phone) {
  const app = createApp(phone);
  startRecorder(app);
  const account = await app.account();
  account.sync.stop();
  await settled();

  const run = () => currentRun(account.active);
  async function send(type) {
    const { id, turn } = run();
    await handleCommand(account, { sessionId: id, turn, action: { type } }, phone.clock.now());
    await settled();
  }
  return {
    phone,
    app,
    account,
    run,
    send,
    view: () => runView(run(), phone.clock.now()),
    /** At 5:00 /km, unless given another pace. */
    runFor: (seconds, secPerKm = 300) => phone.location.runner.runFor(seconds, secPerKm),
    change: (revise) => changeRun(account.active, run().id, (it) => revise(it, phone.clock.now())),
    wait(seconds) {
      phone.clock.advance(seconds * 1000);
      return catchUpRun(account, phone.clock.now());
    },
    async finish() {
      await send('finish');
      return account.records.state.getState().trainee.sessions.at(-1);
    },
  };
}

/** An offline phone on a straight road, with a run just started. With no `target` it is free. */
export async function startRun({ target, usesGps = true, settings } = {}) {
  const fetch = () => Promise.reject(new Error('Offline'));
  const phone = createFakes({ apiUrl: '', fetch, now: instantOn(A_MONDAY, '09:00') });
  phone.location.runner.way.course = straightRoad;
  await createCredentials(phone).save({ token: 'token', user: { id: 'runner' } });

  const running = await launch(phone);
  const trainee = { ...TRAINEE, settings: { ...TRAINEE.settings, ...settings } };
  await running.account.records.save(entriesOf(trainee));
  const prescription = target && { title: 'Run', planned: PLANNED, target };
  const mode = usesGps ? 'outdoor' : 'treadmill';
  await running.account.active.start(openRun({ prescription, mode, usesGps }, trainee, phone));
  await settled();
  return running;
}
