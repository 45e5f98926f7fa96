import { isPaused } from '@plimsoll/training';

import type { Account } from '../../context/account';
import type { Services, Unsubscribe } from '../../services';
import type { ActiveRun } from './activeRun';
import { cuesBetween } from './runCues';
import { asRun } from './runStore';

/** A pause is said too, since one made in a pocket would otherwise go unnoticed. */
function wordsBetween(before: ActiveRun | null, run: ActiveRun): string[] {
  const wasPaused = before !== null && isPaused(before);
  if (isPaused(run)) return wasPaused ? [] : ['Run paused.'];
  return wasPaused ? ['Run resumed.'] : cuesBetween(before, run).map(({ speech }) => speech);
}

/** Gives each step, split and pause by voice and by haptic, as far as the trainee wants them. */
export function announceCues(
  { active, records }: Account,
  { speech, device }: Services,
): Unsubscribe {
  return active.state.subscribe((now, before) => {
    const run = asRun(now.session);
    const settings = records.state.getState().trainee?.settings;
    if (!run || !settings) return;

    const words = wordsBetween(asRun(before.session), run);
    if (words.length > 0 && settings.hapticCues) device.vibrate('alert');
    if (settings.voiceCues) words.forEach((text) => speech.say(text));
  });
}
