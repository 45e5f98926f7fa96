import type {
  DecisionKind,
  Equipment,
  Experience,
  Goal,
  Pattern,
  RunKind,
  Stress,
  TrainingLocation,
} from './vocabulary';

export const GOAL_LABELS: Record<Goal, string> = {
  strength: 'Strength',
  running: 'Running',
  hybrid: 'Hybrid',
};

export const EXPERIENCE_LABELS: Record<Experience, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const LOCATION_LABELS: Record<TrainingLocation, string> = {
  gym: 'Gym',
  home: 'Home',
  outdoor: 'Outdoor',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  rack: 'Squat rack',
  bench: 'Bench',
  dumbbells: 'Dumbbells',
  kettlebell: 'Kettlebell',
  pullUpBar: 'Pull-up bar',
  bands: 'Bands',
  cables: 'Cables',
  machines: 'Machines',
  treadmill: 'Treadmill',
};

export const STRESS_LABELS: Record<Stress, string> = {
  neck: 'Neck',
  shoulder: 'Shoulder',
  elbow: 'Elbow',
  wrist: 'Wrist',
  lowerBack: 'Lower back',
  hip: 'Hip',
  knee: 'Knee',
  ankle: 'Ankle',
  overhead: 'Overhead',
  deepKneeBend: 'Deep knee bend',
  impact: 'Impact',
  spinalLoad: 'Load on the spine',
};

export const PATTERN_LABELS: Record<Pattern, string> = {
  squat: 'Squat',
  hinge: 'Hinge',
  push: 'Push',
  pull: 'Pull',
  carry: 'Carry',
  core: 'Core',
};

export const RUN_KIND_LABELS: Record<RunKind, string> = {
  easy: 'Easy run',
  interval: 'Intervals',
  long: 'Long run',
};

export const DECISION_LABELS: Record<DecisionKind, string> = {
  hold: 'Hold',
  progress: 'Progress',
  conservative: 'Conservative',
};
