export const GOALS = ['strength', 'running', 'hybrid'] as const;
export type Goal = (typeof GOALS)[number];

export const EXPERIENCES = ['beginner', 'intermediate', 'advanced'] as const;
export type Experience = (typeof EXPERIENCES)[number];

export const LOCATIONS = ['gym', 'home', 'outdoor'] as const;
export type TrainingLocation = (typeof LOCATIONS)[number];

export const EQUIPMENT = [
  'barbell',
  'rack',
  'bench',
  'dumbbells',
  'kettlebell',
  'pullUpBar',
  'bands',
  'cables',
  'machines',
  'treadmill',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const BODY_AREAS = [
  'neck',
  'shoulder',
  'elbow',
  'wrist',
  'lowerBack',
  'hip',
  'knee',
  'ankle',
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

/** Movements that a trainee can rule out for a day. */
export const RESTRICTIONS = ['overhead', 'deepKneeBend', 'impact', 'spinalLoad'] as const;
export type Restriction = (typeof RESTRICTIONS)[number];

/** What an exercise asks of the body. */
export type Stress = BodyArea | Restriction;

export const RUNNING_STRESSES: readonly Stress[] = ['hip', 'knee', 'ankle', 'impact'];

export const PATTERNS = ['squat', 'hinge', 'push', 'pull', 'carry', 'core'] as const;
export type Pattern = (typeof PATTERNS)[number];

export const RUN_KINDS = ['easy', 'interval', 'long'] as const;
export type RunKind = (typeof RUN_KINDS)[number];

export const DECISION_KINDS = ['hold', 'progress', 'conservative'] as const;
export type DecisionKind = (typeof DECISION_KINDS)[number];

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
