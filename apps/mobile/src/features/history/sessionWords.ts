import { formatMinutes, type PlannedSession, type RunLog, type Session } from '@plimsoll/training';

export const SESSION_NOUNS: Record<Session['type'], string> = { strength: 'workout', run: 'run' };

export const RUN_MODE_LABELS: Record<RunLog['mode'], string> = {
  outdoor: 'Outdoor',
  treadmill: 'Treadmill',
};

export const planPlace = ({ week, dayIndex }: PlannedSession) =>
  `Week ${week} · Day ${dayIndex + 1}`;

/** `45 min`. A session that was imported or logged afterwards may have no time. */
export const timeTaken = ({ durationSec }: Pick<Session, 'durationSec'>) =>
  durationSec > 0 ? formatMinutes(durationSec) : undefined;

/** `W`, `W`, `1`, `2`: warm-ups take no number. */
export function setNumbers(sets: readonly { warmup?: boolean }[]): string[] {
  let working = 0;
  return sets.map(({ warmup }) => (warmup ? 'W' : `${(working += 1)}`));
}
