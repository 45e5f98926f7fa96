import { monthOf } from '../units/days';
import type { CheckIn } from './checkIn';
import type { DayChoice } from './dayChoice';
import type { OwnExercise } from './exercise';
import type { LiftPreference } from './liftPreference';
import type { Profile } from './profile';
import type { Program } from './program';
import { bodiesOf, type SyncRecord } from './records';
import type { RecoverySample } from './recovery';
import { untouchedSchedule, type Schedule } from './schedule';
import type { Session } from './session';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { DEFAULT_WEIGHTS, type WeightsOwned } from './weights';

/** Targets come from this many of the latest months that hold a session. */
export const RECENT_MONTHS = 4;

/** All that the rules know about one person. The phone and the coach build it the same way. */
export interface Trainee {
  profile: Profile;
  settings: Settings;
  weights: WeightsOwned;
  program: Program;
  schedule: Schedule;
  ownExercises: readonly OwnExercise[];
  liftPreferences: readonly LiftPreference[];
  /** The recent months' sessions, oldest first. */
  sessions: readonly Session[];
  checkIns: readonly CheckIn[];
  /** From connected sources only. */
  recovery: readonly RecoverySample[];
  dayChoices: readonly DayChoice[];
}

export function oldestFirst(sessions: readonly Session[]): Session[] {
  return [...sessions].sort((a, b) => a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1));
}

function recentSessions(sessions: readonly Session[]): Session[] {
  const months = [...new Set(sessions.map((session) => monthOf(session.day)))].sort();
  const recent = new Set(months.slice(-RECENT_MONTHS));
  return oldestFirst(sessions.filter((session) => recent.has(monthOf(session.day))));
}

/** There may be older sessions than those that the rules are given. */
export function mayHaveOlderHistory({ sessions }: Pick<Trainee, 'sessions'>): boolean {
  return new Set(sessions.map(({ day }) => monthOf(day))).size >= RECENT_MONTHS;
}

/** Null until there is a profile and the program that it names. */
export function traineeFrom(records: readonly Pick<SyncRecord, 'kind' | 'body'>[]): Trainee | null {
  const [profile] = bodiesOf('profile', records);
  const program = bodiesOf('program', records).find(({ id }) => id === profile?.activeProgramId);
  if (!profile || !program) return null;

  const [settings = DEFAULT_SETTINGS] = bodiesOf('settings', records);
  const [weights = DEFAULT_WEIGHTS[settings.weightUnit]] = bodiesOf('weights', records);
  const schedule = bodiesOf('schedule', records).find(({ programId }) => programId === program.id);

  return {
    profile,
    settings,
    weights,
    program,
    schedule: schedule ?? untouchedSchedule(program.id),
    ownExercises: bodiesOf('ownExercise', records),
    liftPreferences: bodiesOf('liftPreference', records),
    sessions: recentSessions(bodiesOf('session', records)),
    checkIns: bodiesOf('checkIn', records),
    recovery: bodiesOf('recovery', records).filter(({ source }) =>
      settings.connectedSources.includes(source),
    ),
    dayChoices: bodiesOf('dayChoice', records),
  };
}
