import { readImport } from '@plimsoll/interchange';
import {
  deleteSession,
  replaceSession,
  restoreSession,
} from '@plimsoll/mobile/src/features/history/sessionChanges';
import { saveImport } from '@plimsoll/mobile/src/features/import/saveImport';
import { remembered } from '@plimsoll/training';

import { aWorkout } from '../../dev/sample';
import { atEveryChance } from './support/everyChance';
import { aSyncedPhone, sessionIdsIn } from './support/phone';
import { recordsOnServer } from './support/server';
import {
  describeTraining,
  ONBOARDED,
  saveTheRun,
  send,
  sessionsOn,
  startRun,
  startWorkout,
} from './support/training';

const SAVED_RUN = 'Free run 2027-01-04, with route';

const TWO_MONTHS_CSV = `Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds
2026-10-05 07:00:00,Legs,45m,Squat (Barbell),1,80,5,0,0
2026-11-02 07:00:00,Legs,45m,Barn Door Heave,1,20,5,0,0`;

async function aRunInPieces(phone) {
  await startRun(phone, 1300);
  await saveTheRun(phone);
}

async function aFinishedRun(phone) {
  await aRunInPieces(phone);
  await send(phone, 'finish');
  return (await sessionsOn(phone))[0];
}

/** Each readies a phone, and says what to do, and what the phone holds before and after it. */
const JOURNEYS = {
  'starting a workout': async () => ({
    act: startWorkout,
    before: 'nothing',
    after: 'open workout, 0 sets',
  }),

  async 'logging a set'(phone) {
    await startWorkout(phone, { setsDone: 2 });
    const act = () => send(phone, 'logSet');
    return { act, before: 'open workout, 2 sets', after: 'open workout, 3 sets' };
  },

  async 'finishing a workout'(phone) {
    await startWorkout(phone, { setsDone: 2 });
    const act = () => send(phone, 'finish');
    return { act, before: 'open workout, 2 sets', after: 'Squats 2027-01-04, 2 sets' };
  },

  async 'putting the older points of a run aside'(phone) {
    await startRun(phone, 1300);
    const everyPoint = await describeTraining(phone);
    return { act: saveTheRun, before: everyPoint, after: everyPoint };
  },

  async 'finishing a run'(phone) {
    await aRunInPieces(phone);
    const everyPoint = await describeTraining(phone);
    return { act: () => send(phone, 'finish'), before: everyPoint, after: SAVED_RUN };
  },

  async 'editing a run'(phone) {
    const run = await aFinishedRun(phone);
    const edited = { ...run, title: 'Parkrun', startedAt: run.startedAt - 60_000 };
    const act = () => replaceSession(phone.records, run, edited);
    return { act, before: SAVED_RUN, after: 'Parkrun 2027-01-04, with route' };
  },

  async 'moving a run to another month'(phone) {
    const run = await aFinishedRun(phone);
    // As in the form, a second try has the same id unless the app was restarted.
    const idIn = remembered(() => phone.fakes.newId());
    const act = () =>
      replaceSession(phone.records, run, { ...run, id: idIn(phone.process), day: '2026-12-30' });
    return { act, before: SAVED_RUN, after: 'Free run 2026-12-30, with route' };
  },

  async 'deleting a run'(phone) {
    const run = await aFinishedRun(phone);
    return { act: () => deleteSession(phone.records, run), before: SAVED_RUN, after: 'nothing' };
  },

  async 'undoing a delete'(phone) {
    const deleted = await deleteSession(phone.records, await aFinishedRun(phone));
    const act = () => restoreSession(phone.records, deleted, phone.fakes.newId());
    return { act, before: 'nothing', after: SAVED_RUN };
  },

  async 'importing two months'(phone) {
    const { clock, device, files, newId } = phone.fakes;
    files.offer('strong.csv', TWO_MONTHS_CSV);
    const { findings } = await readImport(await files.pick(), {
      now: clock.now(),
      units: device.locale,
    });
    return {
      act: () => saveImport(phone.account, { findings, plannedRuns: [], importId: newId(), newId }),
      before: 'nothing',
      partWay: ['Legs 2026-10-05, 1 sets'],
      after: 'Legs 2026-10-05, 1 sets + Legs 2026-11-02, 1 sets',
    };
  },

  async 'sending a run and fetching a workout'(phone) {
    await aFinishedRun(phone);
    const entries = [{ kind: 'session', body: aWorkout({ day: '2026-12-28' }) }];
    await aSyncedPhone({ email: phone.email, entries });
    const both = `Workout 2026-12-28, 3 sets + ${SAVED_RUN}`;
    const onServer = async () => sessionIdsIn(await recordsOnServer(phone.userId)).length;
    return {
      act: phone.sync,
      look: async () => `${await describeTraining(phone)}; ${await onServer()} on the server`,
      before: `${SAVED_RUN}; 1 on the server`,
      partWay: [`${SAVED_RUN}; 2 on the server`],
      after: `${both}; 2 on the server`,
    };
  },
};

describe.each(['kill', 'full disk', 'failed read'])('a %s at any moment', (fault) => {
  test.each(Object.keys(JOURNEYS))('of %s leaves all that was saved, once', async (name) => {
    const phone = await aSyncedPhone({ entries: ONBOARDED });
    const journey = { look: describeTraining, partWay: [], ...(await JOURNEYS[name](phone)) };

    const { chances, onceSaved, unconfirmed } = await atEveryChance(phone, fault, journey);

    expect(chances).toBeGreaterThan(0);
    expect(onceSaved).toEqual([journey.after]);
    const allowed = [journey.before, ...journey.partWay, journey.after];
    expect(unconfirmed.filter((left) => !allowed.includes(left))).toEqual([]);
  });
});
