import { formatPace, isPaused, roundTo, stepLength, stepTitle, sum } from '@plimsoll/training';

import type { Glance } from '../../services';
import type { ActiveRun } from '../run/activeRun';
import { upcomingCues } from '../run/guidance/runCues';
import { blockOf } from '../run/guidance/stepBlocks';
import { runView, type RunView } from '../run/runView';
import { distanceFigure } from '../run/runWords';
import { buttonsFor } from './remoteButtons';

function measures({ unit, mode }: ActiveRun, view: RunView): Pick<Glance, 'detail' | 'figures'> {
  if (view.distanceKm === null) return { detail: mode === 'treadmill' ? 'Treadmill' : 'No GPS' };
  const distance = distanceFigure(view.distanceKm, unit);
  const pace = formatPace(view.pace ?? 0, unit);
  return {
    detail: `${distance} ${unit} · ${pace} /${unit}`,
    figures: [
      { value: distance, label: unit },
      { value: pace, label: `Pace /${unit}` },
    ],
  };
}

function stepProfile(run: ActiveRun, index: number): Glance['steps'] {
  if (run.steps.length < 2) return undefined;
  const blocks = run.steps.map((step) => blockOf(step, run));
  const total = sum(blocks.map(({ seconds }) => seconds));
  return {
    // Rounded, since iOS gives an activity 4 KB in all.
    widths: blocks.map(({ seconds }) => roundTo(seconds / total, 3)),
    heights: blocks.map(({ height }) => height),
    index,
  };
}

export function runGlance(run: ActiveRun, now: number) {
  const view = runView(run, now);
  const { current } = view;
  const stepEndsAt = upcomingCues(run, now)[0]?.at;
  return {
    ...measures(run, view),
    title: current ? stepTitle(current.step) : run.title,
    toGo: current ? stepLength(current.step, run.unit, current.left) : undefined,
    countdown:
      current && stepEndsAt
        ? { from: stepEndsAt - current.step.amount * 1000, until: stepEndsAt }
        : undefined,
    steps: stepProfile(run, view.stepIndex),
    // Finish waits for a pause, so that one stray tap cannot end a run.
    buttons: buttonsFor(run, isPaused(run) ? ['resume', 'finish'] : ['pause']),
  };
}
