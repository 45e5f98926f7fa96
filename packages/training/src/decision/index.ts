export { formatLiftTarget, formatRunSize, formatRunTarget, formatScheme } from './format';
export { alternativesFor } from './lifts/alternatives';
export { lastOuting, type Outing } from './lifts/outings';
export { prescribeLift } from './lifts/prescribeLift';
export { minutesNeeded } from './minutesNeeded';
export { prescribe, project } from './prescribe';
export {
  checkInOn,
  GOOD_READINESS,
  LOW_READINESS,
  NORMAL_CHECK_IN,
  readinessFrom,
  readinessOn,
  readinessScore,
  type Readiness,
} from './readiness';
export { dayChoiceOn, situationOn } from './situation';
export { capitalised, liftChange, liftName } from './words';
