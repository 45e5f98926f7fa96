import {
  capitalised,
  EQUIPMENT_LABELS,
  formatClock,
  formatLiftTarget,
  formatList,
  formatMinutes,
  isLoaded,
  liftName,
  pauseOn,
} from '@plimsoll/training';

import { exerciseOf, liftAsked, type Answer, type Answers, type Asked } from './answer';
import { forEachLift } from './eachLift';
import { lastTime, recap } from './finished';
import { paceAdvice } from './pace';
import { isOfKind, SESSION_NOUNS } from './sessionKinds';
import {
  answerForNearest,
  liftFacts,
  liftsOf,
  nextOfKind,
  nextOuting,
  nextUp,
  offerCheckIn,
  openSession,
  outline,
  PROGRAM_FINISHED,
  secondsFor,
  sessionName,
  type Upcoming,
} from './upcoming';
import { decisionText, onDay, paragraphs, sentences } from './wording';

/** Why nothing is due today, if nothing is. */
export function nothingDue(asked: Asked, next: Upcoming): string | undefined {
  const { trainee, today } = asked;
  if (pauseOn(trainee.schedule, today))
    return 'Your program is paused until you resume it on Today';
  if (next.day === today) return undefined;
  const done = trainee.sessions.findLast(({ day, state }) => day === today && state === 'finished');
  return done ? `Today’s ${done.title} is done: ${recap(asked, done)}` : 'Today is a rest day';
}

function session(asked: Asked): Answer | Promise<Answer> {
  if (liftAsked(asked)) return liftTarget(asked);
  const next = nextUp(asked);
  if (!next) return PROGRAM_FINISHED;

  const { today, sessionKind } = asked;
  const { prescription } = next;
  const notDue = nothingDue(asked, next);
  const checkIn = notDue ? [] : offerCheckIn(asked);
  const isOther = !isOfKind(next.planned, sessionKind);
  const named = isOther && nextOfKind(asked);
  return {
    text: paragraphs(
      sentences(
        sessionKind && isOther && !named && `You have no ${SESSION_NOUNS[sessionKind]} planned`,
        notDue,
        `${notDue ? `Next, ${onDay(next.day, today)},` : 'Today'} is ${prescription.title}: ${outline(asked, next)}`,
        prescription.type === 'run' &&
          (prescription.restAdvised
            ? 'Rest is the better choice, though'
            : paceAdvice(asked, prescription.target)),
      ),
      sentences(
        !notDue && decisionText(prescription.decision),
        checkIn.length > 0 && 'Check in first, and the numbers will adapt to how you feel',
        named &&
          sessionKind &&
          `Your next ${SESSION_NOUNS[sessionKind]} is ${onDay(named.day, today)}: ${outline(asked, named)}`,
      ),
    ),
    facts: liftFacts(asked, next),
    actions: [openSession(asked, next), ...checkIn],
  };
}

/** When a lift is next trained, and with what. */
export function liftTarget(asked: Asked): Answer | Promise<Answer> {
  const { trainee, today } = asked;
  const wanted = liftAsked(asked);
  if (!wanted) return session(asked);
  const outing = nextOuting(asked, wanted);
  if (!outing)
    return answerForNearest(
      asked,
      wanted,
      `${wanted.name} isn’t in your coming sessions`,
      liftTarget,
    );

  const { target, reason, exerciseId } = outing.lift;
  const exercise = exerciseOf(asked, exerciseId);

  const when =
    outing.session.day === today ? 'today' : `is next ${onDay(outing.session.day, today)}`;
  return {
    text: sentences(
      `${exercise.name} ${when}: ${formatLiftTarget(exercise, target, trainee.settings.weightUnit)}, with ${formatClock(target.restSec)} of rest between sets`,
      reason ??
        (target.loadKg === undefined && isLoaded(exercise) && 'Your first set finds the load'),
      lastTime(asked, exerciseId),
    ),
    actions: [openSession(asked, outing.session)],
    suggestions: [
      `Why that target for ${liftName(exercise)}?`,
      `How do I do ${liftName(exercise)}?`,
    ],
  };
}

function target(asked: Asked): Answer | Promise<Answer> {
  const run = liftAsked(asked) ? undefined : nextOfKind(asked);
  if (run?.prescription.type !== 'run' || run.day === asked.today) return liftTarget(asked);
  return {
    text: sentences(
      'There is no run due today',
      `${run.prescription.title} is ${onDay(run.day, asked.today)}: ${outline(asked, run)}`,
      paceAdvice(asked, run.prescription.target),
    ),
    actions: [openSession(asked, run)],
  };
}

/** Answers about the next session with a sentence that begins "Today's Lower body". */
function aboutNext(tell: (asked: Asked, next: Upcoming) => string) {
  return (asked: Asked): Answer => {
    const next = nextOfKind(asked) ?? nextUp(asked);
    if (!next) return PROGRAM_FINISHED;

    return {
      text: `${capitalised(sessionName(asked, next))} ${tell(asked, next)}.`,
      facts: liftFacts(asked, next),
      actions: [openSession(asked, next)],
    };
  };
}

export const TODAY: Answers = {
  session: forEachLift(session),
  target: forEachLift(target),
  duration: aboutNext(
    (asked, next) =>
      `should take about ${formatMinutes(secondsFor(asked, next))}, warm-up included`,
  ),
  equipment: aboutNext((asked, next) => {
    const needed = new Set(
      liftsOf(next).flatMap(({ exerciseId }) => exerciseOf(asked, exerciseId).equipment),
    );
    const names = [...needed].map((item) => EQUIPMENT_LABELS[item].toLowerCase());
    return names.length > 0 ? `uses: ${formatList(names)}` : 'needs no equipment';
  }),
};
