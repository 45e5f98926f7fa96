import {
  correctRun,
  formatDay,
  instantOn,
  parseDecimal,
  runLogSchema,
  type Day,
  type RunLog,
  type RunSession,
  type Session,
  type StrengthSession,
  type Trainee,
} from '@plimsoll/training';
import { secondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { Clock } from '../../../services';
import { clockTime } from '../../progress/dayWords';
import {
  runSizeFieldsOf,
  runSizeSchema,
  type RunSizeFields,
} from '../../run/summary/runSizeFields';
import { liftFieldsOf, liftsSchema, type TypedLift } from './liftFields';

interface CommonFields {
  title: string;
  day: Day;
  start: string;
  notes: string;
}
export type WorkoutFields = CommonFields & { minutes: string; lifts: TypedLift[] };
export type RunFields = CommonFields & RunSizeFields & Pick<RunLog, 'mode' | 'kind' | 'rpe'>;

/** A session as it is typed. */
export type SessionFields = WorkoutFields | RunFields;

const minutesText = ({ durationSec }: Session) =>
  durationSec > 0 ? `${Math.round(durationSec / 60)}` : '';

export function sessionFieldsOf(session: Session, trainee: Trainee, isNew = false): SessionFields {
  const { title, day, notes = '' } = session;
  const common = { title, day, notes, start: clockTime(session.startedAt) };
  if (session.type === 'strength') {
    const lifts = session.lifts.map((lift) => liftFieldsOf(lift, trainee, isNew));
    return { ...common, minutes: minutesText(session), lifts };
  }
  const { mode, kind, rpe } = session.run;
  const { distance, time } = runSizeFieldsOf(session, trainee.settings.distanceUnit);
  return { ...common, distance, time: isNew ? '' : time, mode, kind, rpe };
}

function commonSchema(session: Session, { program }: Trainee, clock: Clock) {
  // The start is shown to the minute and in today's time zone, so reading it back would move it.
  const startOf = (day: Day, start: string) =>
    day === session.day && start === clockTime(session.startedAt)
      ? session.startedAt
      : instantOn(day, start);
  const isInProgram = session.planned?.programId === program.id;
  return z
    .object({
      title: z.string().trim().min(1, 'Give it a title'),
      day: z.string(),
      start: z.string(),
      notes: z.string().trim(),
    })
    .transform(({ title, day, start, notes }) => ({
      title,
      day,
      notes: notes || undefined,
      startedAt: startOf(day, start),
    }))
    .refine(({ startedAt }) => startedAt === session.startedAt || startedAt <= clock.now(), {
      path: ['start'],
      error: 'That is in the future',
    })
    .refine(({ startedAt }) => startedAt >= 0, { path: ['day'], error: 'That is too long ago' })
    .refine(({ day }) => !isInProgram || day === session.day || day >= program.startDate, {
      path: ['day'],
      error: `Your program began on ${formatDay(program.startDate, 'd MMM')}`,
    });
}

function workoutSchema(session: StrengthSession, { settings }: Trainee) {
  const minutes = z
    .string()
    .transform((text) =>
      text === minutesText(session)
        ? session.durationSec
        : 60 * (parseDecimal(text.trim() || '0') ?? NaN),
    )
    .pipe(z.number('Enter the minutes, such as 45'))
    .refine(
      (seconds) => seconds === session.durationSec || seconds <= secondsInDay,
      'That is over a day',
    )
    .transform(Math.round);
  return z
    .object({ minutes, lifts: liftsSchema(settings.weightUnit) })
    .transform(({ minutes: durationSec, lifts }) => {
      const endedAt = session.endedAt + 1000 * (durationSec - session.durationSec);
      return { work: { ...session, durationSec, endedAt, lifts } };
    });
}

function runSchema(session: RunSession, { settings }: Trainee) {
  return runSizeSchema(session, settings.distanceUnit)
    .and(z.object(runLogSchema.pick({ mode: true, kind: true, rpe: true }).shape))
    .transform(({ distanceKm, durationSec, ...about }) => {
      const corrected = correctRun(session, { distanceKm, durationSec });
      return { work: { ...corrected, run: { ...corrected.run, ...about } } };
    });
}

/** Reads the form as `session` with its edits. Whatever was left alone stays exactly as it was. */
export function sessionFieldsSchema(
  session: Session,
  trainee: Trainee,
  clock: Clock,
): z.ZodType<Session, SessionFields> {
  const workSchema =
    session.type === 'run' ? runSchema(session, trainee) : workoutSchema(session, trainee);
  return commonSchema(session, trainee, clock)
    .and(workSchema)
    .transform(({ work, ...common }) => ({
      ...work,
      ...common,
      endedAt: work.endedAt + common.startedAt - session.startedAt,
    }));
}
