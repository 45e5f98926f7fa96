import {
  DEFAULT_SETTINGS,
  DEFAULT_WEIGHTS,
  EQUIPMENT_AT,
  generateProgram,
  instantOn,
  NORMAL_CHECK_IN,
  readinessScore,
  untouchedSchedule,
  type CheckIn,
  type Day,
  type LiftLog,
  type ProfileAnswers,
  type RunLog,
  type RunSession,
  type Session,
  type SetLog,
  type Settings,
  type StrengthSession,
  type Trainee,
} from '@plimsoll/training';

/** The day that builders use when they are given none. */
export const A_MONDAY: Day = '2027-01-04';

export function someAnswers(overrides: Partial<ProfileAnswers> = {}): ProfileAnswers {
  return {
    goal: 'strength',
    experience: 'intermediate',
    location: 'gym',
    equipment: EQUIPMENT_AT[overrides.location ?? 'gym'],
    weekdays: [1, 3, 5],
    sessionMinutes: 45,
    limitations: [],
    limitationNote: '',
    weeklyRunKm: 0,
    ...overrides,
  };
}

/** "I feel normal", which scores 72, but for the answers given. */
export function aCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  const answers = { date: A_MONDAY, ...NORMAL_CHECK_IN, ...overrides };
  return { readiness: readinessScore(answers), ...answers };
}

/** Equal sets that hit their target: 3 × 5 with 60 kg at RPE 7, but for what is given. */
export function aLift(
  exerciseId: string,
  { sets = 3, ...overrides }: Partial<SetLog> & { sets?: number } = {},
): LiftLog {
  const set = { reps: overrides.seconds ? 0 : 5, loadKg: 60, rpe: 7, ...overrides };
  const { rpe, warmup, ...aim } = set;
  return {
    exerciseId,
    target: { sets, ...aim, restSec: 120 },
    sets: Array.from({ length: sets }, () => ({ ...set })),
  };
}

function aSession(type: Session['type'], overrides: Partial<Omit<Session, 'type'>>) {
  const { day = A_MONDAY, startedAt = instantOn(day, '07:00'), durationSec = 1800 } = overrides;
  const endedAt = startedAt + durationSec * 1000;
  return { id: `${type}-${day}`, day, state: 'finished' as const, startedAt, endedAt, durationSec };
}

export function aWorkout(overrides: Partial<StrengthSession> = {}): StrengthSession {
  const lifts = [aLift('bench-press')];
  return {
    ...aSession('strength', overrides),
    type: 'strength',
    title: 'Workout',
    lifts,
    ...overrides,
  };
}

/** An easy 5 km in 30 minutes on a treadmill, but for what is given. */
export function aRun({
  run,
  ...overrides
}: Partial<Omit<RunSession, 'run'>> & { run?: Partial<RunLog> } = {}): RunSession {
  return {
    ...aSession('run', overrides),
    type: 'run',
    title: 'Easy run',
    run: { mode: 'treadmill', kind: 'easy', distanceKm: 5, rpe: 4, hasRoute: false, ...run },
    ...overrides,
  };
}

interface TraineeOverrides extends Partial<Omit<Trainee, 'settings'>> {
  answers?: Partial<ProfileAnswers>;
  settings?: Partial<Settings>;
  startDate?: Day;
}

/** Someone with a new program, made from `answers`, and no history but what is given. */
export function aTrainee({
  answers,
  settings,
  startDate = A_MONDAY,
  ...overrides
}: TraineeOverrides = {}): Trainee {
  const { program = generateProgram(someAnswers(answers), { id: 'program-1', startDate }) } =
    overrides;
  const allSettings = { ...DEFAULT_SETTINGS, ...settings };
  return {
    profile: { ...someAnswers(answers), activeProgramId: program.id },
    settings: allSettings,
    weights: DEFAULT_WEIGHTS[allSettings.weightUnit],
    program,
    schedule: untouchedSchedule(program.id),
    ownExercises: [],
    liftPreferences: [],
    sessions: [],
    checkIns: [],
    recovery: [],
    dayChoices: [],
    ...overrides,
  };
}
