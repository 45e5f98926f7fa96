import type { Route, RunSession, SetLog, StrengthSession, Units } from '@plimsoll/training';

import type { OnProgress } from './progress';

/** A lift under the name that its file gives it. */
export interface FoundLift {
  name: string;
  /** Absent unless it is certain to be that lift of the catalog. */
  catalogId?: string;
  sets: SetLog[];
  note?: string;
}

export type FoundWorkout = Omit<StrengthSession, 'id' | 'lifts'> & { lifts: FoundLift[] };
export type FoundRun = Omit<RunSession, 'id'> & { stretches?: Route['stretches'] };

/** A session as a file tells it, before it has an id or its exercises are matched. */
export type FoundSession = FoundWorkout | FoundRun;

export interface SetAsideRow {
  /** Null where the reason is about a whole file or track. */
  line: number | null;
  reason: string;
}

export interface FileFindings {
  sessions: FoundSession[];
  setAside: SetAsideRow[];
}

/** What the picked files hold. Sessions are oldest first. */
export interface Findings {
  sessions: FoundSession[];
  setAside: (SetAsideRow & { file: string })[];
}

export interface ReadOptions {
  now: number;
  /** The trainee's answer, used only where a file states no unit. */
  units?: Units;
  onProgress?: OnProgress;
}
