import { benchAcross, box } from '../gear/furniture';
import { dumbbells } from '../gear/weights';
import { bothArms } from '../rig/arms';
import { demo } from '../rig/demo';
import { leftLeg, legAlong, planted } from '../rig/legs';
import { DOWN, swung, v } from '../rig/space';
import { trunkAt } from '../rig/trunk';
import { handsOnHips, loadedArm, onToes, reaching, squatting } from './positions';

const FRONT_FOOT = planted(v(0, 0, 10), { out: 3 });
const STEP = 35;
const LOW_BENCH = 40;

export const SINGLE_LEG = {
  'bulgarian-split-squat': demo({
    leftRests: true,
    view: { turn: 18 },
    keys: [
      { hipsX: -27, hipsY: 88, lean: 8, heel: 73 },
      { hipsX: -39, hipsY: 52, lean: 18, heel: 20 },
    ],
    pose: ({ hipsX, hipsY, lean, heel }) => {
      const trunk = trunkAt(v(hipsX, hipsY), { lean, nod: -lean / 2 });
      const lacesDown = leftLeg({ ankle: v(-88, LOW_BENCH + 4.2, 9), knee: DOWN, heel });
      return { trunk, legs: [FRONT_FOOT, lacesDown], arms: bothArms(loadedArm(trunk)) };
    },
    gear: (body) => [dumbbells(body), benchAcross(-102, LOW_BENCH)],
  }),

  'dumbbell-lunge': demo({
    leftRests: true,
    view: { turn: 20 },
    keys: [
      { hipsX: -5, hipsY: 92.8, lean: 0, footX: 0, footY: 0, heel: 0 },
      { hipsX: -13, hipsY: 90, lean: 5, footX: -42, footY: 7, heel: 35 },
      { hipsX: -34, hipsY: 78, lean: 8, footX: -90, footY: 0, heel: 52 },
      { hipsX: -39, hipsY: 65, lean: 10, footX: -90, footY: 0, heel: 64 },
      { hipsX: -41, hipsY: 52, lean: 11, footX: -90, footY: 0, heel: 76 },
    ],
    pose: ({ hipsX, hipsY, lean, footX, footY, heel }) => {
      const trunk = trunkAt(v(hipsX, hipsY), { lean });
      const back = leftLeg(onToes(footX, heel, footY));
      return { trunk, legs: [FRONT_FOOT, back], arms: bothArms(loadedArm(trunk)) };
    },
    gear: dumbbells,
  }),

  'split-squat': demo({
    leftRests: true,
    view: { turn: 22 },
    keys: [
      { hips: 84, heel: 42 },
      { hips: 52, heel: 74 },
    ],
    pose: ({ hips, heel }) => {
      const trunk = trunkAt(v(-39, hips), { lean: 5 });
      return { trunk, legs: [FRONT_FOOT, leftLeg(onToes(-86, heel))], arms: handsOnHips(trunk) };
    },
  }),

  'step-up': demo({
    leftRests: true,
    view: { turn: 16 },
    still: 0.2,
    keys: [
      { hipsX: -44, hipsY: 91.5, lean: 10, footX: -50, footY: 0, heel: 0 },
      { hipsX: -30, hipsY: 96, lean: 22, footX: -50, footY: 0, heel: 35 },
      { hipsX: -17, hipsY: 114, lean: 16, footX: -48, footY: 23, heel: 40 },
      { hipsX: -9, hipsY: 125, lean: 6, footX: -31, footY: 41, heel: 22 },
      { hipsX: -6, hipsY: 127.8, lean: 0, footX: 0, footY: STEP, heel: 0 },
    ],
    pose: ({ hipsX, hipsY, lean, footX, footY, heel }) => {
      const trunk = trunkAt(v(hipsX, hipsY), { lean });
      const trailing = leftLeg(onToes(footX, heel, footY));
      return {
        trunk,
        legs: [planted(v(0, STEP, 10), { out: 3 }), trailing],
        arms: handsOnHips(trunk),
      };
    },
    gear: () => box([-19, 22], STEP),
  }),

  'single-leg-squat': demo({
    leftRests: true,
    view: { turn: 20 },
    keys: [
      { knees: 8, lean: 2, over: -4, freeLeg: 28, arms: 60 },
      { knees: 58, lean: 25, over: -2, freeLeg: 52, arms: 76 },
      { knees: 100, lean: 38, over: -5, freeLeg: 78, arms: 86 },
    ],
    pose: (key) => {
      const foot = planted(v(0, 0, 6));
      const { trunk } = squatting(key, foot);
      const free = leftLeg(legAlong(trunk, swung(key.freeLeg), swung(key.freeLeg - 8), 0));
      return { trunk, legs: [foot, free], arms: reaching(trunk, key.arms) };
    },
    gear: () => box([-68, -28], 43),
  }),
};
