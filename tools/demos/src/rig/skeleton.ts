export const THIGH = 43;
export const SHIN = 42;
export const LEG = THIGH + SHIN;
export const ANKLE_HEIGHT = 8;
export const ANKLE_TO_BALL = 13;
export const MID_FOOT_TO_BALL = 6;

export const UPPER_ARM = 30;
export const FOREARM = 25;
const WRIST_TO_GRIP = 7;
export const ELBOW_TO_GRIP = FOREARM + WRIST_TO_GRIP;
export const ARM = UPPER_ARM + ELBOW_TO_GRIP;

/** Heights on the trunk are measured along the spine, from the hip joints. */
export const SHOULDER_HEIGHT = 48;
export const NECK_HEIGHT = 53;
export const HALF_HIPS = 8.8;
export const HALF_SHOULDERS = 18;

/** The sign of z on that side of the body. */
export type Side = 1 | -1;
export const RIGHT_SIDE = 1;
export const LEFT_SIDE = -1;

export type Pair<T> = readonly [right: T, left: T];
