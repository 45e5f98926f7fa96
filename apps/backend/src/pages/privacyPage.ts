import { page } from './layout';

export const PRIVACY_PAGE = page(
  'Privacy',
  `<p>Plimsoll uses your data to plan your training and to keep it safe across your phones. We sell
  none of it, show no ads and do not track you across apps.</p>

  <h2>What we keep</h2>
  <ul>
    <li><strong>Your account:</strong> your e-mail address, when your membership ends and, if you
    sign in with Apple or Google, the id that they give us. Apple also gives us a token, which we
    use only to end that sign-in when you delete your account.</li>
    <li><strong>Your training:</strong> your profile, limitations, settings, programs, workouts,
    runs and notes, and any history that you import.</li>
    <li><strong>How you feel:</strong> your check-ins, with any pain and restrictions.</li>
    <li><strong>Routes,</strong> if you allow location. It is used only for an outdoor run, and
    goes on while the screen is locked.</li>
    <li><strong>Recovery data,</strong> if you connect a source: sleep, resting heart rate, heart
    rate variability, steps and a readiness score. Once you switch a source off, it is neither read
    nor used. Its earlier readings stay in your account.</li>
    <li><strong>Your chat with the coach.</strong> Our own server writes the replies. No outside
    service reads your messages.</li>
    <li><strong>Train Together:</strong> the name that you pick, your invites, partners and
    cheers.</li>
  </ul>

  <h2>On your phone</h2>
  <p>The app keeps a copy of your training, so that it works offline. Signing out removes that copy,
  unless you are offline or some of it has not synced: it then stays until you sign in there again
  or remove the app.
  A file that you export goes only where you send it.</p>

  <h2>Who else sees it</h2>
  <ul>
    <li><strong>Your partners</strong> see the name that you pick and, for each session that you
    have finished in Plimsoll, its title, when it was, how long it took, and its sets and volume or
    its distance. They never see a route, note, check-in, decision or e-mail address.</li>
    <li><strong>Our hosting and mail providers</strong> run the server and deliver your sign-in
    codes.</li>
    <li><strong>Sentry</strong> may get a report from your phone when the app hits an error: the
    kind of error, its time, its place in our code, and the versions of the app and the system. It
    does not name you, and holds no health data, coach text or coordinates.</li>
    <li><strong>Apple or Google</strong> knows that you use Plimsoll if you sign in with them.</li>
    <li><strong>Your app store</strong> takes any payment. We never see your card.</li>
  </ul>

  <h2>Logs and limits</h2>
  <p>The server logs which kind of request it answered and how long that took, with nothing that
  names you. To stop abuse it counts requests under a hash of your IP address, e-mail address or
  account id, and drops each count within about a day.</p>

  <h2>Your choices</h2>
  <p>In Profile you can switch off location, notifications and connections, export everything as
  one file, or delete your account. Export and deletion need no membership. We keep your data until
  you <a href="/delete-account">delete your account</a>.</p>

  <h2>Questions</h2>
  <p>Reply to any sign-in e-mail from us.</p>`,
);
