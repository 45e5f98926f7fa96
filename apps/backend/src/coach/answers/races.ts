import { formatClock, raceEstimates, recentBest5kSec } from '@plimsoll/training';

import type { Answer, Asked } from './answer';
import { paceText, paragraphs, sentences } from './wording';

export const NO_PACES =
  'Log a steady run, or add a recent 5 km time in Profile, and I can give you numbers.';

export function best5k({ trainee, today }: Asked): number | null {
  return recentBest5kSec(trainee, today);
}

/** Says so where it is the trainee's own word, since Records may show a slower 5 km. */
export function fitnessText({ trainee }: Asked, best: number): string {
  return best === trainee.profile.recent5kSec
    ? `the 5 km time in your profile, ${formatClock(best)}`
    : `your 5 km fitness of ${formatClock(best)}`;
}

/** Nobody races faster than the one or slower than the other, which tells hours from minutes. */
const RACE_PACES = { fastest: 150, slowest: 720 };

/** A finishing time such as `sub 25`, `1:45` or `an hour`, in seconds. */
function goalNamed(words: string, distanceKm: number): number | undefined {
  const times = words.replace(/\b\d+ ?km?\b/g, '').replace(/\ban hour\b/, '1');
  const match = /\b(\d{1,2})(?: ([0-5]\d))?\b/.exec(times);
  const asMinutes = Number(match?.[1]) * 60 + Number(match?.[2] ?? 0);
  return [asMinutes, asMinutes * 60].find(
    (seconds) =>
      seconds / distanceKm >= RACE_PACES.fastest && seconds / distanceKm <= RACE_PACES.slowest,
  );
}

export function race(asked: Asked): Answer {
  const { raceKm, words } = asked;
  const best = best5k(asked);
  const goal = raceKm && goalNamed(words, raceKm);
  const goalText =
    raceKm && goal
      ? `Finishing in ${formatClock(goal)} takes ${paceText(asked, goal / raceKm)}`
      : undefined;
  if (!best) return { text: sentences(goalText, 'I can’t estimate your race times yet', NO_PACES) };

  const estimates = raceEstimates(best);
  const estimate = estimates.find(({ distanceKm }) => distanceKm === raceKm);
  return {
    text: paragraphs(
      estimate
        ? sentences(
            `I estimate your ${estimate.name.toLowerCase()} at ${formatClock(estimate.seconds)}, which is ${paceText(asked, estimate.seconds / estimate.distanceKm)}`,
            goal
              ? `${goalText}, ${goal >= estimate.seconds ? 'so it is within reach' : `so you have ${formatClock(estimate.seconds - goal)} to find`}`
              : undefined,
          )
        : 'These are your race estimates:',
      `This rests on ${fitnessText(asked, best)}, and assumes that you have trained for the distance.`,
    ),
    facts: estimate
      ? []
      : estimates.map(({ name, seconds, distanceKm }) => ({
          label: name,
          value: `${formatClock(seconds)} · ${paceText(asked, seconds / distanceKm)}`,
        })),
  };
}
