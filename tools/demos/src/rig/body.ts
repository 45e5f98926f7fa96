import { solveArm, type Arm, type ArmPose } from './arms';
import { solveLeg, type Leg, type LegPose } from './legs';
import { LEFT_SIDE, RIGHT_SIDE, type Pair } from './skeleton';
import { between } from './space';
import type { Trunk } from './trunk';

/** Where the trunk is, and where the hands and feet should go. */
export interface Pose {
  trunk: Trunk;
  legs: Pair<LegPose>;
  arms: Pair<ArmPose>;
}

/** A pose with every joint placed. */
export interface Body {
  trunk: Trunk;
  legs: Pair<Leg>;
  arms: Pair<Arm>;
}

export const solveBody = ({ trunk, legs, arms }: Pose): Body => ({
  trunk,
  legs: [solveLeg(trunk, RIGHT_SIDE, legs[0]), solveLeg(trunk, LEFT_SIDE, legs[1])],
  arms: [solveArm(trunk, RIGHT_SIDE, arms[0]), solveArm(trunk, LEFT_SIDE, arms[1])],
});

export const betweenHands = ({ arms: [right, left] }: Body) =>
  between(right.pose.hand, left.pose.hand);
