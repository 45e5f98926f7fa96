import { isPaused } from '@plimsoll/training';

import type { Account } from '../../context/account';
import type { Services, Unsubscribe } from '../../services';
import { cuesBetween } from './runCues';
import { asRun } from './runStore';

/** Gives each new step and split by voice and by haptic, as far as the trainee wants them. */
export function announceCues(
  { active, records }: Account,
  { speech, device }: Services,
): Unsubscribe {
  return active.state.subscribe((now, before) => {
    const run = asRun(now.session);
    const settings = records.state.getState().trainee?.settings;
    if (!run || !settings || isPaused(run)) return;

    const cues = cuesBetween(asRun(before.session), run);
    if (cues.length > 0 && settings.hapticCues) device.vibrate('alert');
    if (settings.voiceCues) cues.forEach((cue) => speech.say(cue.speech));
  });
}
