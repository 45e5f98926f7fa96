import { identityOf } from '@plimsoll/training';
import { isDeepStrictEqual } from 'node:util';

import { sessionIdsIn } from '../support/phone';
import { accountExists, backUp, recordsOnServer, revokeTokens } from '../support/server';
import { seededDice } from './dice';
import * as moves from './moves';
import { aWorld } from './world';

const TURNS = 16;
const { finishWorkout, checkIn, editNotes, changeDate, deleteAndMaybeUndo, setClock } = moves;
const EVERYDAY = [
  finishWorkout,
  finishWorkout,
  finishWorkout,
  checkIn,
  editNotes,
  changeDate,
  deleteAndMaybeUndo,
  setClock,
];

async function playTurns(world, dice) {
  // Signing out clears a synced phone, so together with a restore it can take the last copy.
  const hasRestores = !dice.oneIn(3);
  const choices = hasRestores ? EVERYDAY : [...EVERYDAY, moves.signOut];
  const backups = new Map();

  async function backUpOrRestore(userId) {
    if (!(await accountExists(userId))) return;
    if (backups.has(userId) && !dice.oneIn(3)) await backups.get(userId)();
    else backups.set(userId, await backUp(userId));
  }

  for (let turn = 0; turn < TURNS; turn += 1) {
    const phone = dice.pick(world.phones);
    await world.play(phone, dice.oneIn(80) ? moves.deleteAccount : dice.pick(choices));
    if (dice.oneIn(2)) await world.play(phone, moves.sync);

    if (dice.oneIn(4)) await world.network.deliverLate();
    if (dice.oneIn(50)) await revokeTokens(world.userId());
    if (hasRestores && dice.oneIn(5)) await backUpOrRestore(world.userId());
  }
}

const byIdentity = (records) => new Map(records.map((record) => [identityOf(record), record]));

async function faultsIn({ phones, ledgers, userId }) {
  const onServer = await recordsOnServer(userId());
  const live = sessionIdsIn(onServer);
  const { askedToSave, saved, askedToDelete, deleted } = ledgers.get(userId());
  const deletedAccounts = [...ledgers.keys()].slice(0, -1);
  const faults = new Set();

  if ([...saved].some((id) => !live.includes(id) && !askedToDelete.has(id)))
    faults.add('a finished session is lost');
  if (live.some((id) => deleted.has(id) || !askedToSave.has(id)))
    faults.add('a deleted session is back');
  for (const phone of phones) {
    await phone.launch();
    const onPhone = await phone.records.readAll();
    if (!isDeepStrictEqual(byIdentity(onPhone), byIdentity(onServer)))
      faults.add('a phone differs from the server');
    if (phone.account.hasUnsentWork()) faults.add('a phone still has work to send');
    if (deletedAccounts.flatMap(phone.keysOf).length > 0)
      faults.add('a phone keeps a deleted account');
    phone.kill();
  }
  return [...faults];
}

/** Resolves to what is wrong at the end. The same seed plays the same history. */
export async function playHistory(seed) {
  const dice = seededDice(seed);
  const world = await aWorld(dice);
  await playTurns(world, dice);
  await world.calmDown();
  return faultsIn(world);
}
