// Written by `npm run draw -w tools/demos`. Do not edit.
import backSquat from './back-squat.webp';
import backSquatStill from './back-squat.still.webp';
import deadlift from './deadlift.webp';
import deadliftStill from './deadlift.still.webp';
import pushUp from './push-up.webp';
import pushUpStill from './push-up.still.webp';

/** By exercise id. */
export const DEMOS: Record<string, { animation: number; still: number }> = {
  'back-squat': { animation: backSquat, still: backSquatStill },
  deadlift: { animation: deadlift, still: deadliftStill },
  'push-up': { animation: pushUp, still: pushUpStill },
};
