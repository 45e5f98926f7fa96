import { bandUnderFeet } from '../gear/lines';
import { heavyBarbell, kettlebell } from '../gear/weights';
import { bothArms, hanging, OVERHAND } from '../rig/arms';
import { betweenHands } from '../rig/body';
import { demo } from '../rig/demo';
import { bothLegs, planted, type LegPose } from '../rig/legs';
import { BACK, DOWN, v } from '../rig/space';
import { SHOULDERS, trunkAt } from '../rig/trunk';
import { HIP_WIDTH, SHOULDER_WIDTH } from './positions';

type Pull = Record<'shouldersX' | 'shouldersY' | 'lean' | 'handsX', number>;

/** The weight hangs from the shoulders on straight arms, with the hands `grip` from the middle. */
const pulling = (foot: LegPose, grip: number) => (key: Pull) => {
  const posture = { lean: key.lean, nod: -key.lean / 5 };
  const trunk = trunkAt(v(key.shouldersX, key.shouldersY), posture, SHOULDERS);
  const arm = { hand: hanging(trunk, key.handsX, grip), elbow: BACK, thumb: OVERHAND };
  return { trunk, legs: bothLegs(foot), arms: bothArms(arm) };
};

export const DEADLIFTS = {
  deadlift: demo({
    view: { turn: -34 },
    still: 0,
    keys: [
      { shouldersX: 4, shouldersY: 83.9, lean: 68, handsX: 2 },
      { shouldersX: 4, shouldersY: 114, lean: 53, handsX: 0 },
      { shouldersX: -9, shouldersY: 140.9, lean: -1, handsX: 3.5 },
    ],
    pose: pulling(HIP_WIDTH, 25),
    gear: heavyBarbell,
  }),

  'sumo-deadlift': demo({
    view: { turn: 62 },
    still: 0,
    keys: [
      { shouldersX: 3, shouldersY: 84.4, lean: 48, handsX: 1 },
      { shouldersX: 2, shouldersY: 112, lean: 35, handsX: 2.8 },
      { shouldersX: -8, shouldersY: 136.5, lean: -1, handsX: 4 },
    ],
    pose: pulling(planted(v(0, 0, 40), { out: 38, knee: v(0.7, 0.3, 1) }), 16),
    gear: heavyBarbell,
  }),

  'kettlebell-deadlift': demo({
    view: { turn: 34 },
    still: 0.1,
    keys: [
      { shouldersX: 7, shouldersY: 87.8, lean: 66, handsX: 2 },
      { shouldersX: 5, shouldersY: 116, lean: 47, handsX: 6 },
      { shouldersX: -6, shouldersY: 140.3, lean: 0, handsX: 11 },
    ],
    pose: pulling(SHOULDER_WIDTH, 4.2),
    gear: (body) => kettlebell(betweenHands(body), DOWN),
  }),

  'band-deadlift': demo({
    view: { turn: -24 },
    still: 0.35,
    keys: [
      { shouldersX: 7, shouldersY: 96, lean: 66, handsX: 4 },
      { shouldersX: 4, shouldersY: 121, lean: 44, handsX: 3 },
      { shouldersX: -6, shouldersY: 140.9, lean: 0, handsX: 3 },
    ],
    pose: pulling(HIP_WIDTH, 24),
    gear: bandUnderFeet,
  }),
};
