import {
  capitalised,
  formatCount,
  formatDay,
  formatDistance,
  formatList,
  formatRunSize,
  PROGRAM_WEEKS,
  programWeekOn,
  sum,
  type CalendarEntry,
  type CoachFact,
  type PlannedSession,
} from '@plimsoll/training';

import { says } from '../understanding/details';
import { weekOf } from '../understanding/periods';
import { liftAsked, type Answer, type Answers, type Asked } from './answer';
import { freeDays } from './moves';
import { isOfKind, SESSION_NOUNS } from './sessionKinds';
import { liftTarget } from './today';
import {
  liftFacts,
  nextOfKind,
  NO_RUNS,
  openSession,
  outline,
  waiting,
  whileUnfinished,
  withNumbers,
  type Upcoming,
} from './upcoming';
import { dayName, during, onDay, paragraphs, sentences } from './wording';

function currentWeek({ trainee, today }: Asked): number {
  return programWeekOn(trainee, today);
}

function programWeek({ calendar }: Asked, week: number): CalendarEntry[] {
  return calendar.filter(({ planned }) => planned.week === week);
}

/** `2 lifting sessions and 2 runs` */
function mixOf(entries: readonly CalendarEntry[]): string {
  return formatList(
    (['strength', 'run'] as const).flatMap((type) => {
      const { length } = entries.filter(({ planned }) => planned.type === type);
      return length > 0 ? formatCount(length, SESSION_NOUNS[type]) : [];
    }),
  );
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

function overview(asked: Asked): Answer {
  const { profile, program } = asked.trainee;
  const week = programWeek(asked, currentWeek(asked));
  return {
    text: paragraphs(
      `You are in week ${currentWeek(asked)} of an ${PROGRAM_WEEKS}-week ${profile.goal} program, with ${mixOf(week)} a week and the other ${formatCount(7 - week.length, 'day')} for rest.`,
      sentences(
        `Hard days are spaced so that one doesn’t spoil the next. The work goes up as you earn it, and week ${program.lightWeek} ${program.lightWeek < currentWeek(asked) ? 'was' : 'is'} a light one`,
        ...program.notes,
      ),
    ),
    facts: calendarFacts(asked, week),
  };
}

function endOfProgram({ calendar, today }: Asked): string {
  return `Your last session is ${onDay(calendar.at(-1)?.day ?? today, today)}`;
}

function position(asked: Asked): Answer {
  const { calendar, trainee, today } = asked;
  const left = waiting(asked).length;
  return {
    text: sentences(
      `You are in week ${currentWeek(asked)} of ${PROGRAM_WEEKS}, with ${formatCount(PROGRAM_WEEKS - currentWeek(asked), 'week')} after this one`,
      `Since starting ${onDay(trainee.program.startDate, today)} you have done ${calendar.filter(({ session }) => session).length} of ${calendar.length} sessions, with ${left} to go`,
      endOfProgram(asked),
    ),
    suggestions: ['What happens after week 8?'],
  };
}

function lightWeek(asked: Asked): Answer {
  const { trainee, today } = asked;
  const week = trainee.program.lightWeek;
  const now = currentWeek(asked);
  if (week < now) {
    return {
      text: `Your light week was week ${week}, and you are now in week ${now}. The next one comes in your next program. Until then, you can go easier on any day.`,
    };
  }

  const entries = programWeek(asked, week);
  const when =
    week === now ? 'which is this one' : `starting ${onDay(entries[0]?.day ?? today, today)}`;
  return {
    text: `Your light week is week ${week}, ${when}. It has less work and nothing goes up, so that you recover.`,
    facts: calendarFacts(asked, entries),
  };
}

function goal(asked: Asked): Answer {
  const { profile, settings } = asked.trainee;
  const kmOf = (entry: CalendarEntry) => {
    const { prescription } = withNumbers(asked, entry);
    return prescription.type === 'run' ? (prescription.target.distanceKm ?? 0) : 0;
  };
  const distance = (km: number) => formatDistance(km, settings.distanceUnit);
  const lastWeek = programWeek(asked, PROGRAM_WEEKS);
  const hasRuns = lastWeek.some(({ planned }) => planned.type === 'run');
  const longestKm = Math.max(...lastWeek.map(kmOf));
  return {
    text: paragraphs(
      sentences(
        `Your program is built for a ${profile.goal} goal at ${profile.experience} level, with ${mixOf(lastWeek)} a week`,
        longestKm > 0 &&
          `It builds to about ${distance(sum(lastWeek.map(kmOf)))} a week, with a longest run of ${distance(longestKm)}`,
        !hasRuns && NO_RUNS,
        hasRuns &&
          asked.raceKm !== undefined &&
          (longestKm >= asked.raceKm
            ? `That covers a ${distance(asked.raceKm)} race, though there is no taper for a set date`
            : `Your runs stay short of ${distance(asked.raceKm)}, so allow more time to build up to it`),
      ),
      'To change the balance, edit your goal or days in Profile and regenerate. Your history and loads carry over.',
    ),
  };
}

export const PLAN: Answers = {
  overview: whileUnfinished(overview),
  week: whileUnfinished(span),
  day: whileUnfinished(span),
  next: whileUnfinished(next),
  position: whileUnfinished(position),
  lightWeek: whileUnfinished(lightWeek),
  goal,
  after: whileUnfinished((asked) => ({
    text: sentences(
      endOfProgram(asked),
      `Today then shows a review of what improved, and one tap starts the next ${PROGRAM_WEEKS} weeks. Your loads and running distance carry over`,
    ),
  })),
};
