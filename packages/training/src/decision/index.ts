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
