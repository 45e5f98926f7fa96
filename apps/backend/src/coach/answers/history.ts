import {
  capitalised,
  daysBetween,
  formatCount,
  formatDay,
  formatDistance,
  formatList,
  formatMinutes,
  formatVolume,
  liftName,
  liftVolumeKg,
  shiftDay,
  sum,
  totalsOf,
  workingSets,
  type CoachFact,
  type LiftLog,
  type Session,
} from '@plimsoll/training';

import { says } from '../understanding/details';
import { allTime, lastDays, monthBefore, weekOf, type Period } from '../understanding/periods';
import { exerciseOf, liftAsked, type Answer, type Answers, type Asked } from './answer';
import { forEachLift } from './eachLift';
import {
  latestSession,
  liftsDone,
  openFinished,
  outingText,
  recap,
  sessionsDuring,
  setFacts,
  setsText,
} from './finished';
import { isOfKind, SESSION_NOUNS } from './sessionKinds';
import { answerForNearest, waiting } from './upcoming';
import { during, onDay, paragraphs, sentences } from './wording';

const ROWS_SHOWN = 8;
const LATELY_DAYS = 14;

/** A session's lifts that the question is about: the one it names, those for its muscle, or all. */
function liftsAsked(asked: Asked, session: Session): LiftLog[] {
  const { exerciseIds: [id] = [], muscle } = asked;
  const lifts = liftsDone(session, id);
  if (id || !muscle) return lifts;
  return lifts.filter(({ exerciseId }) => exerciseOf(asked, exerciseId).muscles.includes(muscle));
}

/** The sessions that the question is about: those with its lifts, or of its kind. */
function isAsked(asked: Asked) {
  return (session: Session) =>
    asked.exerciseIds || asked.muscle
      ? liftsAsked(asked, session).length > 0
      : isOfKind(session, asked.sessionKind);
}

function nounOf(asked: Asked): string {
  const lift = liftAsked(asked);
  if (lift) return `${liftName(lift)} session`;
  if (asked.muscle) return `${asked.muscle} session`;
  return asked.sessionKind ? SESSION_NOUNS[asked.sessionKind] : 'session';
}

/** `8,520 kg lifted and 11.5 km run`, or one lift's sets, reps and volume. */
function workText(asked: Asked, sessions: readonly Session[]): string {
  const { weightUnit, distanceUnit } = asked.trainee.settings;
  const [id] = asked.exerciseIds ?? [];
  const lifts = sessions.flatMap((session) => liftsAsked(asked, session));
  const sets = lifts.flatMap(workingSets);
  const reps = id ? sum(sets.map((set) => set.reps)) : 0;
  const volumeKg = sum(lifts.map(liftVolumeKg));
  const { distanceKm } = totalsOf(sessions);
  return formatList(
    [
      sets.length > 0 && formatCount(sets.length, 'set'),
      reps > 0 && formatCount(reps, 'rep'),
      volumeKg > 0 && `${formatVolume(volumeKg, weightUnit)} lifted`,
      distanceKm > 0 &&
        `${formatDistance(distanceKm, distanceUnit)}${lifts.length > 0 ? ' run' : ''}`,
    ].filter((part) => part !== false),
  );
}

function summary(asked: Asked, period: Period, sessions: readonly Session[]): string {
  const when = capitalised(during(period, asked.today));
  if (sessions.length === 0) return `${when} you logged no ${nounOf(asked)}s`;
  return `${when} you logged ${formatCount(totalsOf(sessions).sessions, nounOf(asked))}: ${workText(asked, sessions)}`;
}

function rowOf(asked: Asked, session: Session): CoachFact {
  if (asked.muscle && !asked.exerciseIds)
    return { label: formatDay(session.day), value: workText(asked, [session]) };

  const { weightUnit, distanceUnit } = asked.trainee.settings;
  const { volumeKg, distanceKm, sets } = totalsOf([session]);
  const [lift] = asked.exerciseIds ? liftsDone(session, asked.exerciseIds[0]) : [];
  const lifted = volumeKg > 0 ? formatVolume(volumeKg, weightUnit) : formatCount(sets, 'set');
  const size = session.type === 'run' ? formatDistance(distanceKm, distanceUnit) : lifted;
  return {
    label: formatDay(session.day),
    value: lift ? setsText(asked, lift) : `${session.title} · ${size}`,
  };
}

function oneSession(asked: Asked, session: Session, whose: 'Your' | 'Your last'): Answer {
  const exercise = liftAsked(asked);
  const [lift] = liftsDone(session, exercise?.id);
  const when = onDay(session.day, asked.today);
  const actions = [openFinished(session.id)];
  return exercise && lift
    ? {
        text: `${whose} ${liftName(exercise)} was ${when}: ${outingText(asked, lift)}.`,
        actions,
        suggestions: [`What’s my best ${liftName(exercise)}?`],
      }
    : {
        text: `${whose} ${session.type === 'run' && asked.sessionKind ? nounOf(asked) : `${nounOf(asked)}, ${session.title},`} was ${when}: ${recap(asked, session)}.`,
        facts: setFacts(asked, session),
        actions,
      };
}

async function within(asked: Asked, period: Period): Promise<Answer> {
  const sessions = (await sessionsDuring(asked, period)).filter(isAsked(asked));
  const [first] = sessions;
  if (first && sessions.length === 1 && !period.name) return oneSession(asked, first, 'Your');
  if (!first) {
    const latest = await last({ ...asked, periods: undefined });
    return { ...latest, text: sentences(summary(asked, period, sessions), latest.text) };
  }
  const { durationSec } = totalsOf(sessions);
  const tellsTime = durationSec > 0 && !asked.exerciseIds && !asked.muscle;
  return {
    text: sentences(
      `${summary(asked, period, sessions)}${tellsTime ? `, in ${formatMinutes(durationSec)}` : ''}`,
      sessions.length > ROWS_SHOWN && `The latest ${ROWS_SHOWN}:`,
    ),
    facts: sessions.slice(-ROWS_SHOWN).map((session) => rowOf(asked, session)),
  };
}

async function last(asked: Asked): Promise<Answer> {
  const [period] = asked.periods ?? [];
  if (period) return within(asked, period);

  const session = await latestSession(asked, isAsked(asked));
  if (session) return oneSession(asked, session, 'Your last');
  const lift = liftAsked(asked);
  return lift
    ? answerForNearest(asked, lift, `You haven’t logged ${liftName(lift)} yet`, last)
    : { text: `You haven’t logged any ${nounOf(asked)}s yet.` };
}

function periodAsked({ periods = [], words, today }: Asked, otherwise: Period): Period {
  const [period, until] = periods;
  if (period && until && period.from < until.to && says(words, 'from, between')) {
    const [from, to] = [period.from, until.to];
    return { from, to, name: `from ${formatDay(from)} to ${formatDay(to)}` };
  }
  if (period) return period;
  if (says(words, 'week, weekly')) return lastDays(today, 7);
  return says(words, 'lately, recent*') ? lastDays(today, LATELY_DAYS) : otherwise;
}

/** The two spans that are named, later first, or else this week or month and the one before. */
function periodsCompared({ today, periods = [] }: Asked): [Period, Period] {
  const [one, other] = periods.filter(({ name }) => name);
  if (one && other) return one.from > other.from ? [one, other] : [other, one];
  return periods.some(({ from, to }) => daysBetween(from, to) > LATELY_DAYS)
    ? [monthBefore(today, 0), monthBefore(today, 1)]
    : [weekOf(today, 'this week'), weekOf(shiftDay(today, -7), 'last week')];
}

async function compare(asked: Asked): Promise<Answer> {
  const [current, before] = periodsCompared(asked);
  const tell = async (period: Period) =>
    summary(asked, period, (await sessionsDuring(asked, period)).filter(isAsked(asked)));
  const toCome = waiting(asked).filter(
    ({ day, planned }) => day <= current.to && isOfKind(planned, asked.sessionKind),
  );
  return {
    text: paragraphs(
      sentences(await tell(current), await tell(before)),
      toCome.length > 0 &&
        `You still have ${formatCount(toCome.length, 'session')} to come ${during(current, asked.today)}.`,
    ),
  };
}

function adherence(asked: Asked): Answer {
  const { calendar, today, periods: [period] = [] } = asked;
  const due = calendar
    .filter(({ plannedDay, session }) => session || plannedDay < today)
    .filter(({ plannedDay }) => !period || (plannedDay >= period.from && plannedDay <= period.to));
  const done = due.filter(({ status }) => status === 'done').length;
  const skipped = due.filter(({ status }) => status === 'skipped').length;
  const when = period ? during(period, today) : 'so far';
  if (due.length === 0) return { text: `This program has had no session due ${when}.` };
  return {
    text: sentences(
      `You have done ${done} of the ${formatCount(due.length, 'session')} that this program had due ${when}`,
      done === due.length
        ? 'Not one missed'
        : `You skipped ${skipped}, with ${due.length - done - skipped} still waiting`,
    ),
  };
}

export const HISTORY: Answers = {
  last: forEachLift(last),
  list: forEachLift((asked) =>
    within(
      asked,
      periodAsked(asked, lastDays(asked.today, asked.exerciseIds ? 4 * LATELY_DAYS : LATELY_DAYS)),
    ),
  ),
  totals: forEachLift((asked) => within(asked, periodAsked(asked, allTime(asked.today)))),
  compare: forEachLift(compare),
  adherence,
};
