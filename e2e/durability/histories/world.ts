import { ApiError, NeedsConnectionError } from '@plimsoll/mobile/src/api/errors';
import { StorageError } from '@plimsoll/mobile/src/store/jsonStorage';

import { aNewEmail } from '../../support/phones';
import { aBarePhone } from '../support/phone';
import { lightFetch } from '../support/server';
import { aBadNetwork } from './badNetwork';
import { aLedger, checkIn, deleteAndMaybeUndo, editNotes, finishWorkout } from './moves';

const SHOWN_TO_THE_TRAINEE = [ApiError, NeedsConnectionError, StorageError];
/** Enough chances for a fault to reach the last write of a sync. */
const LATEST_CHANCE = 20;

function passOver(error) {
  if (!SHOWN_TO_THE_TRAINEE.some((kind) => error instanceof kind)) throw error;
}

/** One trainee's three phones. */
export async function aWorld(dice) {
  const email = aNewEmail();
  const phones = [1, 2, 3].map(() => aBarePhone({ email, newId: dice.newId }));
  const network = aBadNetwork(dice);
  /** By user id. Signing in after a deletion makes a new account. */
  const ledgers = new Map();

  async function signIn(phone) {
    if (phone.account) return;
    await phone.signIn();
    const { status, signedIn } = phone.auth;
    if (status === 'leftover') await phone.app.auth.signIn(signedIn, 'delete');
    if (!ledgers.has(phone.auth.user.id)) ledgers.set(phone.auth.user.id, aLedger());
  }

  /** Makes a move on a bad network, and may kill the app or fill the disk part of the way. */
  async function play(phone, move) {
    await signIn(phone);
    const ledger = ledgers.get(phone.auth.user.id);
    const attempt = (some) =>
      some(phone, ledger, dice).catch((error) => phone.process.dead || passOver(error));
    const requests = [];

    async function meddle(url, init) {
      const reply = await network.fetch(url, init);
      const editsMeanwhile = url.includes('/sync') && dice.oneIn(4);
      if (editsMeanwhile) await attempt(dice.pick([editNotes, deleteAndMaybeUndo, checkIn]));
      return reply;
    }
    phone.fetch = (url, init) => {
      requests.push(meddle(url, init));
      return requests.at(-1);
    };
    phone.process.arm(
      dice.pick(['kill', 'kill', 'full disk', 'nothing']),
      dice.below(LATEST_CHANCE),
    );

    await attempt(move);
    await Promise.allSettled(requests);

    phone.fetch = lightFetch;
    phone.process.disarm();
    if (phone.process.dead || phone.auth.status === 'failed') await phone.launch();
  }

  async function finishAndSync(phone) {
    await signIn(phone);
    const isOpen = phone.account.active.state.getState().session !== null;
    if (isOpen) await finishWorkout(phone, ledgers.get(phone.auth.user.id), dice);
    await phone.sync();
  }

  /** The faults end, and each phone syncs until all have heard from all. */
  async function calmDown() {
    await network.deliverLate();
    for (const phone of phones) {
      await phone.launch();
      await finishAndSync(phone).catch(passOver);
      // A 401 has signed it out.
      if (!phone.account) await finishAndSync(phone);
    }
    for (const phone of phones.slice(0, -1)) await phone.sync();
  }

  for (const phone of phones) await phone.launch();
  await signIn(phones[0]);
  return { phones, network, ledgers, play, calmDown, userId: () => [...ledgers.keys()].at(-1) };
}
