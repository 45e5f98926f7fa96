import { capitalised, formatCount, type PlannedSession } from '@plimsoll/training';

import { says } from '../understanding/details';
import { weekOf } from '../understanding/periods';
import { liftAsked, type Answer, type Answers, type Asked } from './answer';
import { forEachLift } from './eachLift';
import { freeDays } from './moves';
import {
  after,
  currentWeek,
  goal,
  lightWeek,
  mixOf,
  overview,
  position,
  programWeek,
} from './program';
import { isOfKind, SESSION_NOUNS } from './sessionKinds';
import { liftTarget } from './today';
import {
  calendarFacts,
  liftFacts,
  nextOfKind,
  openSession,
  outline,
  waiting,
  whileUnfinished,
  withNumbers,
  type Upcoming,
} from './upcoming';
import { dayName, during, paragraphs, sentences } from './wording';

function preview(asked: Asked, session: Upcoming, ...opening: string[]): Answer {
  return {
    text: paragraphs(
      sentences(
        ...opening,
        `${capitalised(dayName(session.day, asked.today))} is ${session.prescription.title}: ${outline(asked, session)}`,
      ),
      session.day > asked.today && 'Your check-in on the day sets the final numbers.',
    ),
    facts: liftFacts(asked, session),
    actions: [openSession(asked, session)],
  };
}

function span(asked: Asked): Answer {
  const { today, week, calendar, periods: [period = weekOf(today, 'this week')] = [] } = asked;
  const entries = week
    ? programWeek(asked, week)
    : calendar.filter(({ day }) => day >= period.from && day <= period.to);

  if (!week && !period.name) {
    const following = waiting(asked).find(({ day }) => day >= period.from);
    const name = capitalised(dayName(period.from, today));
    const free = entries.some(({ session }) => session)
      ? `${name}’s session is done`
      : `${name} is a rest day`;
    if (!following) return { text: sentences(free) };
    return preview(
      asked,
      withNumbers(asked, following),
      ...(following.day === period.from ? [] : [free]),
    );
  }

  const when = week ? `In week ${week}` : capitalised(during(period, today));
  const first = entries.find((entry) => waiting(asked).includes(entry));
  return {
    text: `${when} you have ${mixOf(entries) || 'nothing planned'}.`,
    facts: calendarFacts(asked, entries),
    actions: first && [openSession(asked, first)],
  };
}

async function next(asked: Asked): Promise<Answer> {
  const { today, sessionKind } = asked;
  const lift = liftAsked(asked);
  const timesAWeek = (matches: (planned: PlannedSession) => boolean) =>
    programWeek(asked, currentWeek(asked)).filter(({ planned }) => matches(planned)).length;

  if (lift) {
    const answer = await liftTarget(asked);
    const days = timesAWeek(
      (planned) =>
        planned.type === 'strength' &&
        planned.items.some(({ exerciseId }) => exerciseId === lift.id),
    );
    return {
      ...answer,
      text: sentences(
        answer.text,
        days > 0 && `It is planned on ${formatCount(days, 'day')} a week`,
      ),
    };
  }
  if (says(asked.words, 'rest days?, days? off')) {
    return { text: `Your next rest day is ${dayName(freeDays(asked, today)[0] ?? today, today)}.` };
  }
  if (!sessionKind) return overview(asked);

  const session = nextOfKind(asked);
  const noun = SESSION_NOUNS[sessionKind];
  if (!session)
    return {
      ...overview(asked),
      text: `There is no ${noun} in the rest of this program. Your week looks like this:`,
    };
  return preview(
    asked,
    session,
    `You have ${formatCount(
      timesAWeek((planned) => isOfKind(planned, sessionKind)),
      noun,
    )} a week`,
  );
}

export const PLAN: Answers = {
  overview: whileUnfinished(overview),
  week: whileUnfinished(span),
  day: whileUnfinished(span),
  next: whileUnfinished(forEachLift(next)),
  position: whileUnfinished(position),
  lightWeek: whileUnfinished(lightWeek),
  goal,
  after: whileUnfinished(after),
};
