import { aWorkout } from '../../dev/sample';
import { aNewEmail } from '../support/phones';
import { aSyncedPhone, sessionIdsIn } from './support/phone';
import { backUp, loseAccount, recordsOnServer, revokeTokens } from './support/server';
import { ONBOARDED, send, startWorkout } from './support/training';

const syncUntilRefused = (phone) => phone.sync().catch(() => undefined);

async function aPhoneWithUnsentWork() {
  const phone = await aSyncedPhone({
    entries: [{ kind: 'session', body: aWorkout({ id: 'sent' }) }],
  });
  await phone.save(aWorkout({ id: 'unsent' }));
  return phone;
}

describe('after a restore that lost the whole account', () => {
  async function signedInAgain() {
    const phone = await aPhoneWithUnsentWork();
    await loseAccount(phone.userId);
    await syncUntilRefused(phone);
    await phone.signIn();
    return phone;
  }

  test('the trainee can move all of their training into the new one', async () => {
    const phone = await signedInAgain();
    await phone.app.auth.signIn(phone.auth.signedIn, 'keep');
    await phone.sync();
    expect(sessionIdsIn(await recordsOnServer(phone.auth.user.id))).toEqual(['sent', 'unsent']);
  });

  test('a move that is killed again and again still loses nothing', async () => {
    const phone = await signedInAgain();
    const { signedIn } = phone.auth;
    for (let chance = 0; !phone.account; chance += 1) {
      phone.process.arm('kill', chance);
      await phone.app.auth.signIn(signedIn, 'keep').catch(() => undefined);
      await phone.launch();
    }
    expect(await phone.sessionIds()).toEqual(['sent', 'unsent']);
  });
});

describe('a signed-out phone with unsent work, whose account is deleted elsewhere', () => {
  async function afterDeletion() {
    const phone = await aPhoneWithUnsentWork();
    await phone.app.auth.signOut(phone.account);
    const other = await aSyncedPhone({ email: phone.email });
    await other.app.auth.deleteAccount(other.account);
    return phone;
  }

  test('asks before any of it goes into a new account', async () => {
    const phone = await afterDeletion();
    await phone.signIn();
    expect(phone.auth.status).toBe('leftover');
  });

  test('keeps none of it when the trainee starts afresh', async () => {
    const phone = await afterDeletion();
    await phone.signIn();
    await phone.app.auth.signIn(phone.auth.signedIn, 'delete');
    expect([await phone.sessionIds(), phone.keysOf(phone.userId)]).toEqual([[], []]);
  });

  test('offers none of it to someone else', async () => {
    const phone = await afterDeletion();
    phone.email = aNewEmail();
    await phone.signIn();
    expect(await phone.sessionIds()).toEqual([]);
  });
});

test('training done after a sign-out that was cut short is still known to be theirs', async () => {
  const phone = await aSyncedPhone();
  await phone.account.wipe();
  await phone.launch();
  await phone.save(aWorkout());
  await loseAccount(phone.userId);
  await syncUntilRefused(phone);
  await phone.signIn();
  expect(phone.auth.status).toBe('leftover');
});

test('a 401 that comes right after Finish waits until the summary is closed', async () => {
  const phone = await aSyncedPhone({ entries: ONBOARDED });
  await startWorkout(phone, { setsDone: 1 });
  phone.account.setSessionOnScreen(true);
  await send(phone, 'finish');
  await revokeTokens(phone.userId);
  await syncUntilRefused(phone);
  expect(phone.auth.status).toBe('signedIn');

  phone.account.setSessionOnScreen(false);
  await syncUntilRefused(phone);
  expect(phone.auth).toEqual({ status: 'signedOut', cause: 'expired' });
});

test("the next user finds none of the last one's replies in the cache", async () => {
  const phone = await aSyncedPhone();
  await phone.app.auth.signOut(phone.account);
  phone.app.queryClient.setQueryData(['coach'], 'A reply that came late');
  phone.email = aNewEmail();
  await phone.signIn();
  expect(phone.app.queryClient.getQueryData(['coach'])).toBeUndefined();
});

test('signing out just after a restore keeps the only copy of a workout', async () => {
  const phone = await aSyncedPhone();
  const restore = await backUp(phone.userId);
  await phone.save(aWorkout({ id: 'lost' }));
  await phone.sync();
  await restore();

  await phone.app.auth.signOut(phone.account);
  await phone.signIn();
  await phone.sync();
  expect(sessionIdsIn(await recordsOnServer(phone.userId))).toEqual(['lost']);
});
