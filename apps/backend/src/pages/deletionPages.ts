import escapeHtml from 'escape-html';

import { page } from './layout';

const TITLE = 'Delete your account';

const BILLING_WARNING = `<p><strong>Store billing goes on until you cancel it.</strong> Cancel your
  membership under Subscriptions in the App Store or Google Play.</p>`;

function alert(problem: string | undefined): string {
  return problem ? `<p role="alert">${escapeHtml(problem)}</p>` : '';
}

export function askForEmailPage(email = '', problem?: string): string {
  return page(
    TITLE,
    `<p>In the app, open Profile and choose Delete account. Without the app, do it here.</p>
    ${BILLING_WARNING}

    <form method="post" action="/delete-account">
      <label>The account's e-mail address
        <input name="email" type="email" autocomplete="email" value="${escapeHtml(email)}" required>
      </label>
      ${alert(problem)}
      <button>Send me a code</button>
    </form>

    <h2>What is deleted</h2>
    <p>Your account, profile, programs, workouts, runs, routes, check-ins, recovery data, coach
    messages, partnerships and cheers leave our database at once. Each phone that is signed in
    wipes its copy when it next connects. It cannot be undone, so export your data first if you
    want to keep it.</p>
    <p>A backup of the database holds a copy until that backup expires.</p>

    <h2>If you hid your address from us</h2>
    <p>Enter the relay address that Apple made for Plimsoll. It is in your Apple Account's settings,
    under Sign in with Apple.</p>`,
  );
}

export function confirmPage(email: string, problem?: string): string {
  return page(
    TITLE,
    `<p>We sent a code to ${escapeHtml(email)}.</p>
    ${BILLING_WARNING}

    <form method="post" action="/delete-account/confirm">
      <input name="email" type="hidden" value="${escapeHtml(email)}">
      <label>The code
        <input name="code" inputmode="numeric" autocomplete="one-time-code" required>
      </label>
      <label>Type DELETE to confirm
        <input name="confirmation" autocapitalize="characters" autocomplete="off" required>
      </label>
      ${alert(problem)}
      <button class="danger">Delete my account for good</button>
    </form>
    <p><a href="/delete-account">Ask for a new code</a></p>`,
  );
}

export const DELETED_PAGE = page(
  'Account deleted',
  `<p>That address no longer has a Plimsoll account.</p>${BILLING_WARNING}`,
);

export const NO_ACCOUNT_PAGE = page(
  'Nothing was deleted',
  `<p>No account signs in with that e-mail address.</p>
  <p>If you sign in with Apple or Google, delete your account from Profile in the app, or reply to
  the e-mail that we just sent you.</p>`,
);
