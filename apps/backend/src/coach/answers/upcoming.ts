import {
  checkInOn,
  dayChoiceOn,
  formatCount,
  formatDay,
  formatLiftTarget,
  formatMinutes,
  formatRunSize,
  formatRunTarget,
  isWaiting,
  liftName,
  minutesNeeded,
  pauseOn,
  prescribe,
  project,
  type CalendarEntry,
  type CoachAction,
  type CoachFact,
  type DayChoice,
  type Exercise,
  type Prescription,
} from '@plimsoll/training';

import { exerciseOf, type Answer, type Answerer, type Asked } from './answer';
import { isOfKind } from './sessionKinds';
import { dayName, sentences } from './wording';

/** A session still to come, with its numbers. */
export interface Upcoming extends CalendarEntry {
  prescription: Prescription;
  /** It is the one on Today, so it has a decision. Any other is a projection. */
  offered: boolean;
}

export function waiting({ calendar }: Asked): CalendarEntry[] {
  return calendar.filter(isWaiting);
}

/** Today offers the next session on a rest day too, but not once one is done, or in a pause. */
function isOffered({ trainee, today, calendar }: Asked, { status, day }: CalendarEntry): boolean {
  const doneForToday = day !== today && calendar.some((entry) => entry.session?.day === today);
  return status === 'next' && !doneForToday && !pauseOn(trainee.schedule, today);
}

/** The offered session as Today shows it, and any other as its preview does. */
export function withNumbers(
  asked: Asked,
  entry: CalendarEntry,
  offered = isOffered(asked, entry),
): Upcoming {
  const numbersOf = offered ? prescribe : project;
  return { ...entry, offered, prescription: numbersOf(asked.trainee, entry.planned, asked.today) };
}

export function nextUp(asked: Asked): Upcoming | undefined {
  const [entry] = waiting(asked);
  return entry && withNumbers(asked, entry);
}

/** The next session of the kind that the message names: "my long run", "leg day". */
export function nextOfKind(asked: Asked, kind = asked.sessionKind): Upcoming | undefined {
  const entry = waiting(asked).find(({ planned }) => isOfKind(planned, kind));
  return entry && withNumbers(asked, entry);
}

export function liftsOf({ prescription }: Upcoming) {
  return prescription.type === 'strength' ? prescription.lifts : [];
}

export function exercisesIn(asked: Asked, session?: Upcoming): Exercise[] {
  return (session ? liftsOf(session) : []).map(({ exerciseId }) => exerciseOf(asked, exerciseId));
}

/** `Saturday’s Long run` */
export function sessionName({ today }: Asked, { day, prescription }: Upcoming): string {
  return `${dayName(day, today)}’s ${prescription.title}`;
}

/** The next session with this lift, or with whatever has been swapped in for it. */
export function nextOuting(asked: Asked, { id }: Exercise) {
  for (const entry of waiting(asked).filter(({ planned }) => planned.type === 'strength')) {
    const session = withNumbers(asked, entry);
    const lift = liftsOf(session).find(({ exerciseId, swappedFrom }) =>
      [exerciseId, swappedFrom].includes(id),
    );
    if (lift) return { session, lift };
  }
  return undefined;
}

/** The question as it would stand had the trainee made this choice for today. */
export function supposing(asked: Asked, choice: Partial<DayChoice>): Asked {
  const { trainee, today } = asked;
  const chosen = { ...dayChoiceOn(trainee, today), ...choice, date: today };
  return { ...asked, trainee: { ...trainee, dayChoices: [chosen, ...trainee.dayChoices] } };
}

export function secondsFor({ trainee }: Asked, { prescription }: Upcoming): number {
  return 60 * minutesNeeded(prescription, trainee);
}

/** `5 exercises in about 44 min` or `5.5 km at a talking pace` */
export function outline(asked: Asked, session: Upcoming): string {
  const { prescription } = session;
  if (prescription.type === 'run')
    return formatRunTarget(prescription.target, asked.trainee.settings.distanceUnit);
  if (prescription.lifts.length === 0) return 'rest, since every lift is ruled out';
  return `${formatCount(prescription.lifts.length, 'exercise')} in about ${formatMinutes(secondsFor(asked, session))}`;
}

export function liftFacts(asked: Asked, session: Upcoming): CoachFact[] {
  return liftsOf(session).map(({ exerciseId, target }) => {
    const exercise = exerciseOf(asked, exerciseId);
    return {
      label: exercise.name,
      value: formatLiftTarget(exercise, target, asked.trainee.settings.weightUnit),
    };
  });
}

export function calendarFacts(asked: Asked, entries: readonly CalendarEntry[]): CoachFact[] {
  return entries.map((entry) => {
    const label = formatDay(entry.day);
    if (entry.status === 'done' || entry.status === 'skipped')
      return { label, value: `${entry.planned.title} · ${entry.status}` };
    const { prescription } = withNumbers(asked, entry);
    const size =
      prescription.type === 'run' &&
      formatRunSize(prescription.target, asked.trainee.settings.distanceUnit);
    return { label, value: size ? `${prescription.title} · ${size}` : prescription.title };
  });
}

export function openSession(
  { today }: Asked,
  { day, planned, status }: CalendarEntry,
): CoachAction {
  return status === 'next' && day === today
    ? { type: 'openToday', label: 'Open today’s session' }
    : {
        type: 'openPlanned',
        sessionId: planned.id,
        label: `View ${dayName(day, today)}’s ${planned.type === 'run' ? 'run' : 'workout'}`,
      };
}

export function offerCheckIn({ trainee, today }: Asked): CoachAction[] {
  return checkInOn(trainee, today) ? [] : [{ type: 'openCheckIn', label: 'Check in' }];
}

export function offerEasier(asked: Asked): CoachAction[] {
  const next = nextUp(asked);
  const couldEase = next?.day === asked.today && next.prescription.decision.kind !== 'conservative';
  return couldEase ? [{ type: 'goEasier', label: 'Go easier today' }] : [];
}

export const NO_RUNS = 'Your program has no runs.';

export const PROGRAM_FINISHED: Answer = {
  text: 'You have reached the end of this program. Today has your review, and starts the next one with your loads and distance carried over.',
  actions: [{ type: 'openToday', label: 'See my review' }],
};

export function whileUnfinished(answerer: Answerer): Answerer {
  return (asked) => (waiting(asked).length > 0 ? answerer(asked) : PROGRAM_FINISHED);
}

/** For a lift that the trainee does not do: says so, and answers for the nearest one that they do. */
export async function answerForNearest(
  asked: Asked,
  lift: Exercise,
  lack: string,
  answerer: Answerer,
): Promise<Answer> {
  const planned = waiting(asked).flatMap(({ planned }) =>
    planned.type === 'strength' ? planned.items : [],
  );
  const isPlanned = (id: string) => planned.some(({ exerciseId }) => exerciseId === id);
  const nearest = isPlanned(lift.id) ? undefined : lift.alternatives.find(isPlanned);
  if (!nearest) return { text: sentences(lack) };

  const answer = await answerer({ ...asked, exerciseIds: [nearest] });
  const bridge = `The nearest lift in your program is ${liftName(exerciseOf(asked, nearest))}`;
  return { ...answer, text: sentences(lack, bridge, answer.text) };
}
