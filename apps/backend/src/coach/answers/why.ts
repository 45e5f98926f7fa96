import {
  capitalised,
  DECISION_LABELS,
  formatLiftTarget,
  GOOD_READINESS,
  lastOuting,
  liftName,
  readinessOn,
  type LiftLog,
  type Session,
} from '@plimsoll/training';

import { says } from '../understanding/details';
import { exerciseOf, liftAsked, type Answer, type Answers, type Asked } from './answer';
import { changeFacts } from './changes';
import { forEachLift } from './eachLift';
import { lastTime, openFinished, outingText } from './finished';
import { isOfKind } from './sessionKinds';
import {
  answerForNearest,
  exercisesIn,
  liftsOf,
  nextOfKind,
  nextOuting,
  nextUp,
  NO_RUNS,
  offerCheckIn,
  openSession,
  outline,
  PROGRAM_FINISHED,
  sessionName,
} from './upcoming';
import { dayName, during, onDay, paragraphs, sentences } from './wording';

type AnyLift = Pick<LiftLog, 'exerciseId' | 'swappedFrom'>;

/** The finished session that the question points at, by its day and whatever else it names. */
function finishedAsked({
  trainee,
  today,
  periods: [period] = [],
  exerciseIds: [id] = [],
  sessionKind,
}: Asked) {
  if (!period || period.to > today) return undefined;
  const hasLift = (session: Session) =>
    session.type === 'strength' &&
    session.lifts.some((lift) => [lift.exerciseId, lift.swappedFrom].includes(id));
  return trainee.sessions.findLast(
    (session) =>
      session.day >= period.from &&
      session.day <= period.to &&
      isOfKind(session, sessionKind) &&
      (!id || hasLift(session)),
  );
}

function whyLift(asked: Asked): Answer | Promise<Answer> {
  const { trainee, today } = asked;
  const wanted = liftAsked(asked);
  if (!wanted) return whySession(asked);
  const outing = nextOuting(asked, wanted);
  if (!outing)
    return answerForNearest(asked, wanted, `${wanted.name} isn’t in your coming sessions`, whyLift);

  const { session, lift } = outing;
  const { decision } = session.prescription;
  const exercise = exerciseOf(asked, lift.exerciseId);

  return {
    text: paragraphs(
      sentences(
        `${exercise.name} is ${formatLiftTarget(exercise, lift.target, trainee.settings.weightUnit)} ${onDay(session.day, today)}`,
        lift.reason && `The reason: ${lift.reason}`,
        lastTime(asked, lift.exerciseId),
      ),
      sentences(
        session.offered && `The session as a whole is ${DECISION_LABELS[decision.kind]}`,
        decision.reason,
      ),
    ),
    actions: [openSession(asked, session), ...(session.day === today ? offerCheckIn(asked) : [])],
    suggestions: ['When do I add weight?'],
  };
}

function whySession(asked: Asked): Answer {
  const session = nextOfKind(asked) ?? nextUp(asked);
  if (!session) return PROGRAM_FINISHED;

  const { decision, type } = session.prescription;
  const name = capitalised(sessionName(asked, session));
  const mistaken = decision.kind !== 'conservative' && says(asked.words, 'conservative');
  const call = `${DECISION_LABELS[decision.kind]}${mistaken ? ', not Conservative' : ''}`;
  const checkIn = session.day === asked.today ? offerCheckIn(asked) : [];
  const facts = changeFacts(asked, session);
  return {
    text: paragraphs(
      sentences(
        `${name} is ${session.offered ? call : outline(asked, session)}`,
        decision.reason,
        facts.length === 0 &&
          decision.changes.length > 0 &&
          `What changed: ${decision.changes.join(', ')}`,
      ),
      checkIn.length > 0 &&
        'Nothing goes up until I know how you feel, so check in before you start.',
      type === 'run' &&
        'A run grows by up to 10% on a Progress day, within your time and a weekly limit. A Conservative day makes it easy and 20% shorter.',
    ),
    facts,
    actions: [...checkIn, openSession(asked, session)],
    suggestions: exercisesIn(asked, session)
      .slice(0, 2)
      .map((lift) => `Why that target for ${liftName(lift)}?`),
  };
}

function why(asked: Asked): Answer | Promise<Answer> {
  // In "lighter than last week", the past is only the yardstick.
  const finished = says(asked.words, 'than, same as, since, now, when i')
    ? undefined
    : finishedAsked(asked);
  if (!finished?.decision) {
    const [period] = asked.periods ?? [];
    const asksOfThePast =
      period && period.to < asked.today && says(asked.words, 'why (?:was|were)');
    return asksOfThePast
      ? { text: `I find no such planned session ${during(period, asked.today)}.` }
      : whyLift(asked);
  }

  const { kind, reason, changes } = finished.decision;
  return {
    text: sentences(
      `${capitalised(dayName(finished.day, asked.today))}’s ${finished.title} was ${DECISION_LABELS[kind]}`,
      `The reason on the day: ${reason}`,
      changes.length > 0 && `What changed: ${changes.join(', ')}`,
    ),
    actions: [openFinished(finished.id)],
  };
}

/** The kind of run that is named may be the very one that is no longer planned. */
function whyRun(asked: Asked): Answer | Promise<Answer> {
  const isKnown = asked.sessionKind && (nextOfKind(asked) ?? finishedAsked(asked));
  if (isKnown) return why(asked);
  const hasRuns = asked.calendar.some(({ planned }) => planned.type === 'run');
  return hasRuns ? why({ ...asked, sessionKind: 'run' }) : { text: NO_RUNS };
}

function swapped(asked: Asked): Answer | Promise<Answer> {
  const [id] = asked.exerciseIds ?? [];
  const isSwap = ({ exerciseId, swappedFrom }: AnyLift) =>
    swappedFrom && (!id || [exerciseId, swappedFrom].includes(id));
  const next = nextUp(asked);
  if (next && liftsOf(next).some(isSwap)) return whyLift(asked);

  const workouts = asked.trainee.sessions.filter((session) => session.type === 'strength');
  const last = workouts.findLast(({ lifts }) => lifts.some(isSwap));
  return {
    text: sentences(
      `${liftAsked(asked)?.name.concat(' isn’t') ?? 'Nothing is'} swapped in your next session`,
      'A lift is swapped when it loads an area that hurts or is restricted, when you lack its equipment, or when you ask',
      last && `The last time was ${onDay(last.day, asked.today)}:`,
    ),
    facts: last?.lifts.filter(isSwap).map(({ exerciseId, reason = 'Your choice.' }) => ({
      label: exerciseOf(asked, exerciseId).name,
      value: reason,
    })),
  };
}

function earnProgress(asked: Asked): Answer {
  const { trainee, today } = asked;
  const next = nextUp(asked);
  const [id = next && liftsOf(next)[0]?.exerciseId] = asked.exerciseIds ?? [];
  const last = id && lastOuting(trainee.sessions, id);
  const readiness = readinessOn(trainee, today);
  return {
    text: paragraphs(
      `You move up when your readiness is ${GOOD_READINESS} or more and you hit every target last time at an average RPE of 8 or less. I add the step for you, except in a light week or just after time off.`,
      sentences(
        readiness ? `Your readiness today is ${readiness.score}` : 'You haven’t checked in today',
        last &&
          `${exerciseOf(asked, id).name} last went ${outingText(asked, last.lift)}, ${onDay(last.session.day, today)}`,
      ),
    ),
    actions: offerCheckIn(asked),
  };
}

export const WHY: Answers = {
  decision: forEachLift(why),
  load: forEachLift(why),
  run: whyRun,
  swapped,
  earnProgress: forEachLift(earnProgress),
};
