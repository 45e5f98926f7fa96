import { pedestal, roller, slab, strut } from '../gear/shapes';
import { dumbbells, kettlebell, lightBarbell } from '../gear/weights';
import { bothArms, hanging, leftArm, OVERHAND } from '../rig/arms';
import { betweenHands } from '../rig/body';
import { demo } from '../rig/demo';
import { leftLeg, legAlong, planted } from '../rig/legs';
import { along, atZ, BACK, swung, v } from '../rig/space';
import { SHOULDERS, type Trunk } from '../rig/trunk';
import { loadedArm, looseArm, onStraightLegs, standing } from './positions';

type Hinge = Record<'knees' | 'lean' | 'over', number>;

const slidingDownLegs =
  (grip: number, thumb = OVERHAND) =>
  (key: Hinge & { handsX: number }) => {
    const { trunk, legs } = standing({ ...key, nod: -key.lean / 8 });
    const arm = { hand: hanging(trunk, key.handsX, grip), elbow: BACK, thumb };
    return { trunk, legs, arms: bothArms(arm) };
  };

const TIPPING_OVER = [
  { knees: 10, lean: 2, over: -3, thigh: -2, shin: -42 },
  { knees: 18, lean: 42, over: 18, thigh: -40, shin: -58 },
  { knees: 22, lean: 80, over: 29, thigh: -80, shin: -85 },
];

function onOneLeg(key: Hinge & { thigh: number; shin: number }, arm: typeof looseArm) {
  const foot = planted(v(0, 0, 6), { out: 3 });
  const { trunk } = standing(key, foot);
  const free = leftLeg(legAlong(trunk, swung(key.thigh), swung(key.shin), -5));
  return { trunk, legs: [foot, free] as const, arms: bothArms(arm(trunk)) };
}

const acrossChest = (trunk: Trunk, height: number, ahead: number) => ({
  hand: trunk.at(height, ahead, -3),
  elbow: trunk.aim(v(0.8, -1, 0.4)),
  open: { palm: trunk.aim(BACK), fingers: trunk.aim(v(-0.3, 0.5, -1)) },
});

const FOOT_PLATE = planted(v(0, 22, 9), { slope: -45, out: 0 });
const byLegs = (distance: number, ahead: number) =>
  along(along(atZ(FOOT_PLATE.ankle, 0), swung(135), distance), swung(45), ahead);

export const HINGES = {
  'romanian-deadlift': demo({
    view: { turn: -30 },
    keys: [
      { knees: 8, lean: 0, curl: 0, reach: 0, over: -9, handsX: 3.5 },
      { knees: 20, lean: 44, curl: -11, reach: -2, over: 5, handsX: 0.5 },
      { knees: 25, lean: 83, curl: -18, reach: -2, over: 12, handsX: 0 },
    ],
    pose: slidingDownLegs(25),
    gear: lightBarbell,
  }),

  'dumbbell-romanian-deadlift': demo({
    view: { turn: -10, tilt: 16 },
    keys: [
      { knees: 8, lean: 0, over: -6, handsX: 11 },
      { knees: 20, lean: 38, over: 7, handsX: 7 },
      { knees: 25, lean: 74, over: 14, handsX: 6 },
    ],
    pose: slidingDownLegs(21, v(0.8, 0, -1)),
    gear: dumbbells,
  }),

  'single-leg-romanian-deadlift': demo({
    leftRests: true,
    view: { turn: -18 },
    keys: TIPPING_OVER,
    pose: (key) => onOneLeg(key, loadedArm),
    gear: dumbbells,
  }),

  'single-leg-hinge': demo({
    leftRests: true,
    view: { turn: -18 },
    keys: TIPPING_OVER,
    pose: (key) => onOneLeg(key, looseArm),
  }),

  'kettlebell-swing': demo({
    view: { turn: -14 },
    rhythm: 'quickRep',
    still: 0.75,
    keys: [
      { knees: 46, lean: 70, over: 14, arms: -36, bell: -62 },
      { knees: 30, lean: 36, over: 6, arms: 2, bell: -4 },
      { knees: 6, lean: 2, over: -6, arms: 48, bell: 44 },
      { knees: 4, lean: -3, over: -9, arms: 84, bell: 90 },
    ],
    pose: (key) => {
      const { trunk, legs } = standing(
        { ...key, nod: -key.lean / 4 },
        planted(v(0, 0, 28), { out: 20 }),
      );
      const hand = atZ(along(trunk.at(...SHOULDERS), swung(key.arms), 60.3), 4.2);
      return {
        trunk,
        legs,
        arms: bothArms({ hand, elbow: swung(key.arms - 90), thumb: OVERHAND }),
      };
    },
    gear: (body, { bell }) => kettlebell(betweenHands(body), swung(bell)),
  }),

  'back-extension': demo({
    view: { turn: -14, tilt: 14 },
    keys: [
      { lean: 122, curl: 14 },
      { lean: 45, curl: 0 },
    ],
    pose: (posture) => {
      const { trunk, legs } = onStraightLegs(FOOT_PLATE, 45, posture);
      return {
        trunk,
        legs,
        arms: [acrossChest(trunk, 38, 21), leftArm(acrossChest(trunk, 40, 16))],
      };
    },
    gear: () => [
      slab(byLegs(-9.5, -9), byLegs(-9.5, 24), [44, 3], 'iron'),
      roller(byLegs(8, -8.5), [44, 5], 'pad'),
      strut(byLegs(8, -8.5), byLegs(8, 20)),
      slab(byLegs(52, 12.5), byLegs(75, 13.5), [42, 9], 'pad'),
      strut(byLegs(-10, 20), byLegs(68, 20)),
      pedestal(byLegs(58, 20), 56),
      pedestal(byLegs(-6, 20), 56),
    ],
  }),
};
