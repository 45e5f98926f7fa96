import type { RunLog, RunSession, SetLog, StrengthSession } from '../../model';

function common(day: string, durationSec: number) {
  const startedAt = Date.parse(`${day}T07:00Z`);
  return {
    id: day,
    day,
    title: 'Training',
    state: 'finished' as const,
    startedAt,
    endedAt: startedAt + durationSec * 1000,
    durationSec,
  };
}

export function set(loadKg: number, reps: number, more: Partial<SetLog> = {}): SetLog {
  return { loadKg, reps, ...more };
}

export function workout(day: string, sets: SetLog[], exerciseId = 'squat'): StrengthSession {
  return { ...common(day, 1800), type: 'strength', lifts: [{ exerciseId, sets }] };
}

export function run(
  day: string,
  distanceKm: number,
  minutes: number,
  more: Partial<RunLog> = {},
): RunSession {
  return {
    ...common(day, minutes * 60),
    type: 'run',
    run: { mode: 'outdoor', kind: 'easy', distanceKm, hasRoute: false, ...more },
  };
}
