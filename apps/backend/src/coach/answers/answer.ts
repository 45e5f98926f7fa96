import {
  exerciseById,
  type CalendarEntry,
  type CoachReply,
  type Day,
  type Exercise,
  type History,
  type Trainee,
} from '@plimsoll/training';

import type { SessionsWanted } from '../trainingRepo';
import type { Details } from '../understanding/details';

/** One question, with all that its answer may draw on. */
export interface Asked extends Details {
  words: string;
  trainee: Trainee;
  today: Day;
  calendar: readonly CalendarEntry[];
  /** Reads back to the first session. The trainee's recent months are enough for most answers. */
  wholeHistory: (wanted?: SessionsWanted) => Promise<History>;
}

export type Answer = Pick<CoachReply, 'text'> &
  Partial<Pick<CoachReply, 'facts' | 'actions' | 'suggestions'>>;

export type Answerer = (asked: Asked) => Answer | Promise<Answer>;

/** One topic's answers, by intent. A string is an answer that is the same for everyone. */
export type Answers = Record<string, Answerer | string>;

export function exerciseOf({ trainee }: Asked, id: string): Exercise {
  return exerciseById(id, trainee.ownExercises);
}

export function liftAsked(asked: Asked): Exercise | undefined {
  const [id] = asked.exerciseIds ?? [];
  return id ? exerciseOf(asked, id) : undefined;
}
