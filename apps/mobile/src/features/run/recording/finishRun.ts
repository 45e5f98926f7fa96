import {
  MAX_RUN_KM,
  pausedSince,
  summariseRun,
  type Entry,
  type RunLog,
  type TrackPoint,
  type TrackSummary,
} from '@plimsoll/training';

import type { Account } from '../../../context/account';
import { closeSession } from '../../session/openSession';
import type { ActiveRun } from '../activeRun';
import { gapUntil, withTimePassed } from './advanceRun';
import { secondsLostToAutoPause } from './autoPause';

function logOf(run: ActiveRun, summary: TrackSummary, endedAt: number): RunLog {
  const { mode, target } = run;
  const { distanceKm, measured, stretches } = summary;
  const hasRoute = stretches.length > 0;
  const log = { mode, target, kind: target?.kind ?? 'easy', hasRoute };
  // A run left going on a long drive must still save.
  if (!hasRoute || distanceKm > MAX_RUN_KM) return { ...log, distanceKm: 0, awaitsDistance: true };
  const gapSec = run.gapSec + gapUntil(run, endedAt);
  return { ...log, distanceKm, measured, ...(gapSec > 0 && { gapSec }) };
}

export async function finishRun(
  open: ActiveRun,
  active: Account['active'],
  now: number,
): Promise<Entry[]> {
  const run = withTimePassed(open, now);
  const endedAt = pausedSince(run) ?? now;
  const summary = summariseRun(run, [...(await active.readPieces<TrackPoint>(run)), ...run.points]);
  const autoPausedSec = secondsLostToAutoPause(run, now);
  const log = { ...logOf(run, summary, endedAt), ...(autoPausedSec > 0 && { autoPausedSec }) };

  const route: Entry = {
    kind: 'route',
    body: { sessionId: run.id, day: run.day, stretches: summary.stretches },
  };
  const session: Entry = {
    kind: 'session',
    body: { ...closeSession(run, 'finished', endedAt), type: 'run', run: log, notes: run.notes },
  };
  // The route goes first: once the session is in its month, a launch drops the points.
  return log.hasRoute ? [route, session] : [session];
}
