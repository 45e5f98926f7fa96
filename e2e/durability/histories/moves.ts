import {
  deleteSession,
  replaceSession,
  restoreSession,
} from '@plimsoll/mobile/src/features/history/sessionChanges';
import { bodiesOf, dayOf, instantOn } from '@plimsoll/training';

import { aCheckIn, aLift, aWorkout } from '../../../dev/sample';

/** What a phone's clock may say. Most are right, so that edits meet on one page. */
const DAYS = ['2027-01-04', '2027-01-04', '2027-01-05', '2001-01-01', '2035-06-30'];

const today = (phone) => dayOf(phone.fakes.clock.now());

const onASession = (move) => async (phone, ledger, dice) => {
  const session = dice.pick(bodiesOf('session', await phone.records.readAll()));
  if (session) await move(phone, ledger, dice, session);
};

/** Of one account's sessions: which the app said were saved or deleted, and which it was asked to. */
export function aLedger() {
  return { askedToSave: new Set(), saved: new Set(), askedToDelete: new Set(), deleted: new Set() };
}

export async function finishWorkout(phone, ledger, dice) {
  const { active } = phone.account;
  if (!active.state.getState().session) await active.start({ id: dice.newId(), day: today(phone) });
  const { id, day } = active.state.getState().session;
  const body = aWorkout({ id, day, lifts: [aLift('bench-press', { sets: 1 })] });
  ledger.askedToSave.add(id);
  await active.end(id, () => [{ kind: 'session', body }]);
  ledger.saved.add(id);
}

export function checkIn(phone, _ledger, dice) {
  const body = aCheckIn({ date: today(phone), energy: 1 + dice.below(5) });
  return phone.records.save([{ kind: 'checkIn', body }]);
}

export const editNotes = onASession((phone, _ledger, dice, session) =>
  replaceSession(phone.records, session, { ...session, notes: dice.newId() }),
);

export const changeDate = onASession(async (phone, ledger, dice, session) => {
  const moved = { ...session, id: dice.newId(), day: dice.pick(DAYS) };
  ledger.askedToSave.add(moved.id);
  ledger.askedToDelete.add(session.id);
  await replaceSession(phone.records, session, moved);
  ledger.saved.add(moved.id);
  ledger.deleted.add(session.id);
});

export const deleteAndMaybeUndo = onASession(async (phone, ledger, dice, session) => {
  ledger.askedToDelete.add(session.id);
  const deleted = await deleteSession(phone.records, session);
  ledger.deleted.add(session.id);
  if (!dice.oneIn(3)) return;

  const id = dice.newId();
  ledger.askedToSave.add(id);
  await restoreSession(phone.records, deleted, id);
  ledger.saved.add(id);
});

export async function setClock(phone, _ledger, dice) {
  phone.fakes.clock.set(instantOn(dice.pick(DAYS), '09:00'));
}

export const sync = (phone) => phone.sync();
export const signOut = (phone) => phone.app.auth.signOut(phone.account);

/** After a 401, waits for the sign-out that it sets off. */
export const deleteAccount = (phone) =>
  phone.app.auth.deleteAccount(phone.account).catch(phone.app.account);
