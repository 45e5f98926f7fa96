import {
  formatCount,
  formatDistance,
  formatList,
  PROGRAM_WEEKS,
  programWeekOn,
  sum,
  type CalendarEntry,
} from '@plimsoll/training';

import type { Answer, Asked } from './answer';
import { SESSION_NOUNS } from './sessionKinds';
import { calendarFacts, NO_RUNS, waiting, withNumbers } from './upcoming';
import { onDay, paragraphs, sentences } from './wording';

export function currentWeek({ trainee, today }: Asked): number {
  return programWeekOn(trainee, today);
}

export function programWeek({ calendar }: Asked, week: number): CalendarEntry[] {
  return calendar.filter(({ planned }) => planned.week === week);
}

/** `2 lifting sessions and 2 runs` */
export function mixOf(entries: readonly CalendarEntry[]): string {
  return formatList(
    (['strength', 'run'] as const).flatMap((type) => {
      const { length } = entries.filter(({ planned }) => planned.type === type);
      return length > 0 ? formatCount(length, SESSION_NOUNS[type]) : [];
    }),
  );
}

export function overview(asked: Asked): Answer {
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

export function position(asked: Asked): Answer {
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

export function lightWeek(asked: Asked): Answer {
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

export function goal(asked: Asked): Answer {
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

export function after(asked: Asked): Answer {
  return {
    text: sentences(
      endOfProgram(asked),
      `Today then shows a review of what improved, and one tap starts the next ${PROGRAM_WEEKS} weeks. Your loads and running distance carry over`,
    ),
  };
}
