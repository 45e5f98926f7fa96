import { createApi } from '@plimsoll/mobile/src/api/client';

import { codeInInbox } from '../../dev/fakes/testLogin';
import { aNewEmail, aPhone } from '../support/phones';
import { startPreview } from '../support/preview';

const BUILD_TIMEOUT_MS = 600_000;

let preview;
beforeAll(async () => {
  preview = await startPreview();
}, BUILD_TIMEOUT_MS);
afterAll(() => preview?.stop());

const tap = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click();

async function signIn(page, email) {
  await tap(page, 'Continue with e-mail');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await tap(page, 'Send code');
  const field = page.getByRole('textbox', { name: 'Sign-in code' });
  await field.waitFor();
  await field.fill(await codeInInbox(createApi(aPhone().network), email));
}

async function joinAsBeginner(page) {
  for (const answer of [/^Strength/, /^Beginner/, /^Gym/]) {
    await tap(page, answer, 'radio');
    await tap(page, 'Continue');
  }
  await page.getByText('Step 4 of 6').waitFor();
  await tap(page, 'Continue');
  for (const day of ['Monday', 'Wednesday', 'Friday']) await tap(page, day, 'checkbox');
  await tap(page, '45 minutes', 'radio');
  await tap(page, 'Continue');
  await tap(page, 'Build my program');
  await tap(page, 'Start 7-day free trial');
}

test('a new trainee goes from Welcome to a saved workout, which a second device shows', async () => {
  const email = aNewEmail();
  const phone = await preview.openDevice();
  await signIn(phone, email);
  await joinAsBeginner(phone);

  await tap(phone, /^Start( |$)(?!7)/);
  await phone.getByRole('textbox', { name: 'Load' }).fill('22,5');
  await phone.getByRole('textbox', { name: 'Reps' }).fill('8');
  await tap(phone, 'Log set 1 at RPE 7');
  await phone.getByRole('button', { name: 'Log set 2 at RPE 7' }).waitFor();
  const synced = phone.waitForResponse((reply) => reply.request().postData()?.includes('"lifts"'));
  await tap(phone, 'Finish');
  await tap(phone, 'Finish workout');
  await tap(phone, 'Save workout');
  await synced;

  const tablet = await preview.openDevice();
  await signIn(tablet, email);
  await tablet.getByLabel('Progress tab').click();
  const row = tablet.getByRole('button').filter({ hasText: 'Full body' }).last();
  expect(await row.innerText()).toMatch(/180\s*kg/);
});
