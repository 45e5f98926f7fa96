import type { ProfileAnswers } from '../../model/profile';
import type { RunKind } from '../../model/vocabulary';

const EASY_SLOWDOWN_FROM_5K_PACE = 0.3;
/** Any more would turn a slow runner's easy pace into a walk. */
const MOST_SLOWDOWN_SEC_PER_KM = 100;

const NEW_RUNNER_SEC_PER_KM = 450;
const PACE_BY_WEEKLY_DISTANCE = [
  { fromKm: 60, secPerKm: 330 },
  { fromKm: 35, secPerKm: 360 },
  { fromKm: 20, secPerKm: 390 },
  { fromKm: 10, secPerKm: 420 },
];

/** From a recent 5 km time where there is one, and otherwise a guess from the weekly distance. */
export function easyPaceSecPerKm({
  recent5kSec,
  weeklyRunKm,
}: Pick<ProfileAnswers, 'recent5kSec' | 'weeklyRunKm'>): number {
  if (recent5kSec === undefined) {
    const guess = PACE_BY_WEEKLY_DISTANCE.find(({ fromKm }) => weeklyRunKm >= fromKm);
    return guess?.secPerKm ?? NEW_RUNNER_SEC_PER_KM;
  }
  const racePace = recent5kSec / 5;
  const slowdown = Math.min(racePace * EASY_SLOWDOWN_FROM_5K_PACE, MOST_SLOWDOWN_SEC_PER_KM);
  return Math.round(racePace + slowdown);
}

export function minutesAvailableFor(
  kind: RunKind,
  { sessionMinutes, longRunMinutes = 0 }: ProfileAnswers,
): number {
  return kind === 'long' ? Math.max(sessionMinutes, longRunMinutes) : sessionMinutes;
}
