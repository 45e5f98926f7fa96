import { page } from './layout';

export const TERMS_PAGE = page(
  'Terms of use',
  `<p>Plimsoll plans strength and running as one program. By using it you agree to these terms.</p>

  <h2>Fitness guidance, not medical care</h2>
  <p>Programs, recommendations and the coach give general fitness guidance. They are not medical
  diagnosis, treatment, rehabilitation or emergency care, and Plimsoll is not a medical device. Ask
  a doctor before you start if you are ill, injured or pregnant.</p>
  <p><strong>If you have chest pain, feel faint or are badly hurt, stop and call your emergency
  number.</strong></p>
  <p>Exercise carries a risk of injury. You decide whether a lift, a load or a run is safe for you.
  Distances, paces and estimates can be wrong.</p>

  <h2>Membership</h2>
  <ul>
    <li>Today and Coach need a membership. Its price, its length and any free trial are shown
    before you buy.</li>
    <li>A membership bought in an app store renews until you cancel it there. That store handles
    payment and refunds.</li>
    <li>Deleting the app or your account does not cancel it.</li>
    <li>If it lapses, you can still see, export and delete your data.</li>
  </ul>

  <h2>Your account and data</h2>
  <p>What you record is yours. We store and use it only as the <a href="/privacy">privacy page</a>
  says. Anyone who can read your e-mail can sign in as you, so keep that mailbox safe.</p>

  <h2>Fair use</h2>
  <p>Do not try to reach other people's data, overload the service, or use a name or title to
  harass a partner. We may close an account that does.</p>

  <h2>The service</h2>
  <p>Training works offline. Sync, Coach and Train Together need our server, which may sometimes be
  down. As far as the law allows, Plimsoll comes as it is, with no warranty. Nothing here takes
  away your rights as a consumer.</p>

  <h2>Questions</h2>
  <p>Reply to any sign-in e-mail from us.</p>`,
);
