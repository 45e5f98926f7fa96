import { AUTO_PAUSE_MINUTES, type RunCue } from '@plimsoll/training';

import type { LocalReminder } from '../../../services';
import type { ActiveRun } from '../../run/activeRun';
import { cueForStep, upcomingCues } from '../../run/guidance/runCues';
import { isAutoPaused, runView } from '../../run/runView';
import { buttonsFor } from '../remoteButtons';

/** iOS holds 64 alerts for an app, and the training reminders need some. */
const MOST_STEPS_AHEAD = 50;
/** An alert that is wanted for a time gone by is left showing, and is not sent again. */
const ALREADY_SENT = 0;

function stepAlert(index: number, { title, body }: RunCue, at: number | 'now'): LocalReminder {
  return { id: `step${index}`, channel: 'run', at, title, body };
}

function currentStep(run: ActiveRun, now: number): LocalReminder[] {
  const { stepIndex } = runView(run, now);
  const before = run.steps[stepIndex - 1];
  if (!before) return [];
  // Nobody could know ahead when a step by distance would end.
  const at = before.measure === 'metres' ? 'now' : ALREADY_SENT;
  return [stepAlert(stepIndex, cueForStep(run, stepIndex), at)];
}

/** They are all scheduled ahead, since on a treadmill no GPS keeps the app awake. */
function timedSteps(run: ActiveRun, now: number): LocalReminder[] {
  return upcomingCues(run, now)
    .slice(0, MOST_STEPS_AHEAD)
    .map(({ stepIndex, cue, at }) => stepAlert(stepIndex, cue, at));
}

function autoPause(run: ActiveRun): LocalReminder {
  return {
    id: 'autoPause',
    channel: 'run',
    at: 'now',
    title: 'Run paused',
    body: `No GPS or no movement for ${AUTO_PAUSE_MINUTES} minutes. If you kept running, open the run to get the time back.`,
    buttons: buttonsFor(run, ['resume', 'finish']),
  };
}

export function runAlerts(run: ActiveRun, now: number): LocalReminder[] {
  return [
    ...currentStep(run, now),
    ...timedSteps(run, now),
    ...(isAutoPaused(run) ? [autoPause(run)] : []),
  ];
}
