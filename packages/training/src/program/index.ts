export { describeWeek, type WeekSummary } from './planWeek';
export { generateProgram } from './generateProgram';
export { liftingSeconds, SECONDS_PER_REP } from './lifting/time';
export { easyPaceSecPerKm, minutesAvailableFor } from './runs/pace';
export { MIN_RUN_MINUTES, runOfDistance } from './runs/runOfDistance';
export { burstsName, runTitle } from './runs/runTitle';
export { nextRunWalk, RUN_WALK_LADDER } from './runs/runWalk';
export { isHeavyLegs, isKeyRun, sharedPatterns } from './spacing';
