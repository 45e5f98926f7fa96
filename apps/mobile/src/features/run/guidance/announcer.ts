import { isPaused } from '@plimsoll/training';

import type { Account } from '../../../context/account';
import type { Services, Unsubscribe } from '../../../services';
import type { ActiveRun } from '../activeRun';
import { asRun } from '../recording/runStore';
import { isAutoPaused } from '../runView';
import { cuesBetween } from './runCues';

/** A pause is said too, since one made in a pocket would otherwise go unnoticed. */
function wordsBetween(before: ActiveRun | null, run: ActiveRun): string[] {
  const wasPaused = before !== null && isPaused(before);
  if (isPaused(run)) return wasPaused ? [] : ['Run paused.'];
  return wasPaused ? ['Run resumed.'] : cuesBetween(before, run).map(({ speech }) => speech);
}

function bringsAlert(before: ActiveRun | null, run: ActiveRun): boolean {
  return run.stepProgress.index !== before?.stepProgress.index || isAutoPaused(run);
}

/** Gives each step, split and pause by voice and by haptic, as far as the trainee wants them. */
export function announceCues(
  { active, records }: Account,
  { speech, device, push }: Services,
): Unsubscribe {
  /** An alert shows only while the app is not in front, and it vibrates by itself. */
  async function buzzOnce(hasAlert: boolean) {
    const isAlerted =
      hasAlert && !device.inForeground() && (await push.checkPermission()) === 'granted';
    if (!isAlerted) device.vibrate('alert');
  }

  return active.state.subscribe((now, before) => {
    const run = asRun(now.session);
    const settings = records.state.getState().trainee?.settings;
    if (!run || !settings) return;

    const earlier = asRun(before.session);
    const words = wordsBetween(earlier, run);
    if (words.length === 0) return;
    if (settings.hapticCues) void buzzOnce(settings.notifications && bringsAlert(earlier, run));
    if (settings.voiceCues) words.forEach((text) => speech.say(text));
  });
}
