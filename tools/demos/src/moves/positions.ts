// The positions that many exercises start from.
import type { Vector3 } from 'three';

import { BENCH_HEIGHT } from '../gear/furniture';
import { armAlong, bothArms, type ArmPose } from '../rig/arms';
import { bothLegs, legAlong, planted, type LegPose } from '../rig/legs';
import { HALF_HIPS, LEG, SHIN, THIGH } from '../rig/skeleton';
import { along, atZ, BACK, cos, DOWN, FORWARD, LEFT, swung, v } from '../rig/space';
import { SHOULDERS, trunkAt, type Posture, type Trunk } from '../rig/trunk';

export const HIP_WIDTH = planted(v(0, 0, 12));
export const SHOULDER_WIDTH = planted(v(0, 0, 21), { out: 22 });

interface Stance extends Posture {
  /** Degrees of bend. */
  knees: number;
  /** The x that the shoulders, or another landmark, stay over. Mid-foot is 0. */
  over: number;
}

export const TALL: Stance = { knees: 5, lean: 0, over: -4 };

/** The hips go wherever the knees, the lean and the balance put them. */
export function standing(stance = TALL, foot = HIP_WIDTH, landmark = SHOULDERS) {
  const { x } = trunkAt(v(stance.over, 0), stance, landmark).at(0);
  const { ankle } = foot;
  const spanSquared = THIGH ** 2 + SHIN ** 2 + 2 * THIGH * SHIN * cos(stance.knees);
  const rise = Math.sqrt(spanSquared - (x - ankle.x) ** 2 - (ankle.z - HALF_HIPS) ** 2);
  return { trunk: trunkAt(v(x, ankle.y + rise), stance), legs: bothLegs(foot) };
}

/** The head tips back as the trunk leans, to keep the eyes ahead. */
export const squatting = (stance: Stance, foot = SHOULDER_WIDTH) =>
  standing({ ...stance, nod: -stance.lean / 2 }, foot);

/** Straight legs that lean from the ankles. The trunk follows their line unless told not to. */
export function onStraightLegs(foot: LegPose, lean: number, posture: Partial<Posture> = {}) {
  const hips = along(atZ(foot.ankle, 0), swung(180 - lean), LEG - 0.06);
  return { trunk: trunkAt(hips, { lean, ...posture }), legs: bothLegs(foot) };
}

export const onToes = (x: number, heel: number, y = 0) =>
  planted(v(x, y, HALF_HIPS), { heel, out: 0, knee: v(1, -1) });

const HEEL_TO_MID_FOOT = 13.5;

export const onHeel = (heel: Vector3, slope: number) =>
  planted(along(heel, swung(90 + slope), HEEL_TO_MID_FOOT), { slope, out: 0, knee: v(0.3, 1) });

export const seated = (posture: Posture) => ({
  trunk: trunkAt(v(0, 54), posture),
  legs: bothLegs(planted(v(48, 0, 16), { knee: v(1, 1, 0.2) })),
});

export const onFlatBench = () => ({
  trunk: trunkAt(v(0, BENCH_HEIGHT + 12), { lean: -92, reach: -2 }),
  legs: bothLegs(planted(v(40, 0, 26), { out: 18, knee: v(1, 1, 0.4) })),
});

/** Face up on the floor with the shoulders at x = 0. `bridge` is the degrees that the hips lift. */
export const onBack = (bridge = 0) =>
  trunkAt(v(0, 10.7), { lean: -92.5 - bridge, nod: 2 + bridge * 1.25 }, SHOULDERS);

export const FOOT_NEAR_HIPS = planted(v(90, 0, 13), { knee: v(0.3, 1, 0.05) });

const KNEE_ON_FLOOR = 5.4;

export const kneeling = (posture: Posture, thigh = 0) => {
  const trunk = trunkAt(along(v(0, KNEE_ON_FLOOR), swung(thigh), -THIGH), posture);
  return { trunk, legs: bothLegs(legAlong(trunk, swung(thigh), BACK, 66)) };
};

const WRIST_ON_FLOOR = 3.1;

/** A right hand lying flat on the given spot. */
export const palmOn = (spot: Vector3, elbow: Vector3, fingers = FORWARD): ArmPose => ({
  hand: v(spot.x, spot.y + WRIST_ON_FLOOR, spot.z),
  elbow,
  open: { palm: DOWN, fingers },
});

export const ARM_ON_FLOOR = palmOn(v(53, 0, 28), v(0, -0.2, 1));

export const looseArm = (trunk: Trunk) =>
  armAlong(trunk, swung(-3, 9), swung(9, 6), { palm: LEFT });

/** A right arm that hangs with a weight, clear of the leg. */
export const loadedArm = (trunk: Trunk) => armAlong(trunk, swung(-1, 10), swung(3, 10));

export const handOnHip = (trunk: Trunk): ArmPose => ({
  hand: trunk.at(14, -2, 18),
  elbow: trunk.aim(v(-0.4, 0, 1)),
  open: { palm: LEFT, fingers: trunk.aim(v(0.8, -0.7, -0.2)) },
});

export const handsOnHips = (trunk: Trunk) => bothArms(handOnHip(trunk));

/** Empty hands on long arms, raised this many degrees in front. */
export const reaching = (trunk: Trunk, degrees: number) =>
  bothArms(armAlong(trunk, swung(degrees, 3), swung(degrees + 6), { palm: swung(degrees - 90) }));
