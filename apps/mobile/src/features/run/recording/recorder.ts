import type { Account } from '../../../context/account';
import type { App } from '../../../context/createApp';
import { announceCues } from '../guidance/announcer';
import { withFixes, withTimePassed } from './advanceRun';
import { createGpsSwitch } from './gpsSwitch';
import { changeRunUnsaved, currentRun, saveRunIfDue } from './runStore';

/** Applies what time alone has done to the run under way, and retries a save that failed. */
export async function catchUpRun({ active }: Account, now: number): Promise<void> {
  const run = currentRun(active);
  if (!run) return;
  const changed = withTimePassed(run, now) !== run;
  if (changed) await changeRunUnsaved(active, run.id, (latest) => withTimePassed(latest, now));
  if (changed || run.saveError) await saveRunIfDue(active, now);
}

/**
 * Records the run under way, whether or not a screen is mounted. The system keeps the app awake for
 * a batch of fixes until `beforeSleep` settles.
 */
export function startRecorder(app: App, beforeSleep?: () => Promise<void>): void {
  const { clock, location } = app.services;
  const gps = createGpsSwitch(app.services);

  // Android freezes timers in the background, so fixes drive saving, steps and pausing too.
  location.onFixes(async (fixes) => {
    const account = await app.account();
    // A store that cannot be read just now may still hold a run. The next batch tries again.
    if (app.auth.state.getState().status === 'failed') return;
    const run = account && currentRun(account.active);
    if (!account || !run?.usesGps) return gps.stop();

    const { active } = account;
    await changeRunUnsaved(active, run.id, (latest) => withFixes(latest, fixes, clock.now()));
    await saveRunIfDue(active, clock.now());
    await beforeSleep?.();
  });

  app.whileSignedIn(gps.follow);
  app.whileSignedIn((account) => {
    // This goes ahead of any command, so that hours with the app dead are never run time.
    void catchUpRun(account, clock.now());
    return announceCues(account, app.services);
  });
}
