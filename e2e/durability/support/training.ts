import { openRun } from '@plimsoll/mobile/src/features/run/activeRun';
import { withFixes } from '@plimsoll/mobile/src/features/run/recording/advanceRun';
import {
  changeRun,
  currentRun,
  saveRun,
} from '@plimsoll/mobile/src/features/run/recording/runStore';
import { handleCommand } from '@plimsoll/mobile/src/features/session/commands';
import { openWorkout } from '@plimsoll/mobile/src/features/workout/activeWorkout';
import { bodiesOf, oldestFirst, sum } from '@plimsoll/training';

import { fixesOf, parkLoop } from '../../../dev/routes';
import { aTrainee } from '../../../dev/sample';

const { profile, program } = aTrainee();

/** A trainee who is past onboarding, with a program that is cut short to keep it small. */
export const ONBOARDED = [
  { kind: 'profile', body: profile },
  { kind: 'program', body: { ...program, sessions: program.sessions.slice(0, 1) } },
];

export function send({ account, fakes }, type) {
  const { id, turn } = account.active.state.getState().session;
  return handleCommand(account, { sessionId: id, turn, action: { type } }, fakes.clock.now());
}

export async function startWorkout(phone, { setsDone = 0 } = {}) {
  const lifts = [
    { exerciseId: 'back-squat', target: { sets: 3, reps: 5, loadKg: 80, restSec: 90 } },
  ];
  await phone.account.active.start(openWorkout({ title: 'Squats', lifts }, phone.fakes));
  for (let set = 0; set < setsDone; set += 1) await send(phone, 'logSet');
}

/** Runs at 5:00 /km. All of its points are still in the one value. */
export async function startRun({ account, records, fakes }, metres) {
  const { clock } = fakes;
  const run = openRun({ mode: 'outdoor', usesGps: true }, records.state.getState().trainee, fakes);
  const fixes = fixesOf({ metres, course: parkLoop(1), secPerKm: 300, startAt: clock.now() });
  clock.set(fixes.at(-1).t);
  await account.active.start(run);
  await changeRun(account.active, run.id, (latest) => withFixes(latest, fixes, clock.now()));
}

export async function saveTheRun({ account: { active }, fakes }) {
  await saveRun(active, currentRun(active).id, fakes.clock.now());
  const { saveError } = currentRun(active);
  if (saveError) throw new Error(saveError);
}

export const sessionsOn = async ({ records }) =>
  oldestFirst(bodiesOf('session', await records.readAll()));

const setsIn = ({ lifts }) => `${sum(lifts.map(({ sets }) => sets.length))} sets`;

/** Such as `Squats 2027-01-04, 2 sets + open run, 61 points`. */
export async function describeTraining(phone) {
  const { active, records } = phone.account;
  const parts = [];
  const sessions = await sessionsOn(phone);
  for (const session of sessions) {
    const route = await records.readRoute(session.id);
    const size = session.lifts ? setsIn(session) : route ? 'with route' : 'no route';
    parts.push(`${session.title} ${session.day}, ${size}`);
  }

  const open = active.state.getState().session;
  if (open?.type === 'strength') parts.push(`open workout, ${setsIn(open)}`);
  if (open?.type === 'run') {
    parts.push(`open run, ${(await active.readPieces(open)).length + open.points.length} points`);
  }

  const ids = [open?.id, ...sessions.map(({ id }) => id)];
  const routes = bodiesOf('route', await records.readAll());
  if (routes.some(({ sessionId }) => !ids.includes(sessionId))) parts.push('a stray route');
  if (!open && phone.keysOf(`${phone.userId}/active/`).length > 0) parts.push('stray points');
  return parts.join(' + ') || 'nothing';
}
