import type { Slot } from './slots';

/**
 * The A, B and C sessions of each kind. Slots are in order of importance: a short session keeps the
 * first lift of each main pattern, and a longer one works on down the list. A pattern's heavy lift
 * and its volume lift lead different days.
 */
export const TEMPLATES = {
  full: [
    ['mainSquat', 'mainPress', 'mainRow', 'secondHinge', 'brace', 'shoulders', 'biceps', 'calves'],
    [
      'mainHinge',
      'overheadPress',
      'mainPullDown',
      'singleLeg',
      'sideCore',
      'secondPress',
      'upperBack',
      'carry',
    ],
    ['mainPress', 'secondSquat', 'secondRow', 'bridge', 'abs', 'triceps', 'biceps', 'hamstrings'],
  ],
  lower: [
    ['mainSquat', 'secondHinge', 'singleLeg', 'brace', 'hamstrings', 'calves'],
    ['mainHinge', 'secondSquat', 'bridge', 'abs', 'quads', 'calves'],
    ['singleLeg', 'bridge', 'easySquat', 'sideCore', 'hamstrings', 'calves'],
  ],
  upper: [
    ['mainPress', 'mainRow', 'secondOverheadPress', 'secondPullDown', 'triceps', 'biceps', 'carry'],
    [
      'overheadPress',
      'mainPullDown',
      'secondPress',
      'secondRow',
      'shoulders',
      'upperBack',
      'carry',
    ],
    [
      'secondPress',
      'secondRow',
      'secondOverheadPress',
      'secondPullDown',
      'chest',
      'biceps',
      'carry',
    ],
  ],
  /** Full-body days for the running goal: calves, hips and single legs in place of arms. */
  runner: [
    ['mainSquat', 'secondHinge', 'mainPress', 'secondRow', 'calves', 'brace', 'singleLeg'],
    [
      'singleLeg',
      'bridge',
      'secondOverheadPress',
      'mainPullDown',
      'calves',
      'sideCore',
      'hamstrings',
    ],
    ['secondSquat', 'mainHinge', 'secondPress', 'mainRow', 'calves', 'abs', 'carry'],
  ],
  /** A full-body day that leaves the legs fresh. */
  beforeKeyRun: [
    [
      'overheadPress',
      'mainPullDown',
      'secondPress',
      'secondRow',
      'easySquat',
      'bridge',
      'sideCore',
      'upperBack',
    ],
  ],
} satisfies Record<string, Slot[][]>;
