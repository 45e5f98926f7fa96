import { isPaused } from '@plimsoll/training';
import { useShallow } from 'zustand/react/shallow';

import { useAccount, useServices } from '../../../context/AppContext';
import { useAction } from '../../../context/useAction';
import { useClock } from '../../../context/useClock';
import type { ActiveSession } from '../../session/activeSession';
import type { SessionCommand } from '../../session/commands';
import { useActiveSession } from '../../session/useActiveSession';
import type { ActiveRun } from '../activeRun';
import { changeRun, currentRun } from '../recording/runStore';
import { isAutoPaused, runView, type RunView } from '../runView';

function outlineOf(run: ActiveSession | null) {
  if (run?.type !== 'run') return null;
  const { track, points, pieces, splits, stepProgress, gapSec, saveTriedAt, ...steady } = run;
  return { ...steady, paused: isPaused(run), autoPaused: isAutoPaused(run) };
}

/** The part of a run that a fix or a tick leaves as it is. */
export type RunOutline = NonNullable<ReturnType<typeof outlineOf>>;

export function useRunOutline(): RunOutline | null {
  return useActiveSession(useShallow(outlineOf));
}

/** One live value of the run. Call it in a leaf, which then renders only when that value changes. */
export function useRunReading<T extends string | number | boolean | null>(
  read: (view: RunView) => T,
): T | null {
  const { active } = useAccount();
  return useClock((now) => {
    const run = currentRun(active);
    return run && read(runView(run, now));
  });
}

export function useRunChange(
  { id }: RunOutline,
  revise: (run: ActiveRun, now: number) => ActiveRun,
) {
  const { active } = useAccount();
  const { clock } = useServices();
  return useAction(() => changeRun(active, id, (run) => revise(run, clock.now())));
}

export type RunCommandType = 'pause' | 'resume' | 'finish' | 'discard';

export function commandFor({ id, turn }: RunOutline, type: RunCommandType): SessionCommand {
  return { sessionId: id, turn, action: { type } };
}
