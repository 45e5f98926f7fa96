import {
  canMoveTo,
  capitalised,
  moveWarning,
  shiftDay,
  type CalendarEntry,
  type CoachAction,
  type Day,
} from '@plimsoll/training';

import { says } from '../understanding/details';
import { liftAsked, type Answer, type Asked } from './answer';
import { SESSION_NOUNS } from './sessionKinds';
import { nextOfKind, nextOuting, PROGRAM_FINISHED, waiting } from './upcoming';
import { dayName, onDay, sentences } from './wording';

/** The days of the week after `day` that have no session. */
export function freeDays({ calendar }: Asked, day: Day): Day[] {
  return Array.from({ length: 7 }, (_, index) => shiftDay(day, index + 1)).filter(
    (later) => !calendar.some((entry) => entry.day === later && entry.status !== 'skipped'),
  );
}

/** The first free day that keeps the week's spacing, or failing that the first. */
export function bestDayFor(asked: Asked, { planned, day }: CalendarEntry): Day {
  const free = freeDays(asked, day);
  return (
    free.find((to) => !moveWarning(asked.trainee, planned.id, to, asked.today)) ??
    free[0] ??
    shiftDay(day, 1)
  );
}

export function moveAction({ today }: Asked, { planned }: CalendarEntry, to: Day): CoachAction {
  return {
    type: 'move',
    sessionId: planned.id,
    to,
    label: `Move ${planned.title} to ${dayName(to, today)}`,
  };
}

export function skipAction({ planned }: CalendarEntry): CoachAction {
  return { type: 'skip', sessionId: planned.id, label: `Skip ${planned.title}` };
}

function daysNamed({ periods = [] }: Asked): Day[] {
  return periods.filter(({ from, to }) => to <= shiftDay(from, 1)).map(({ from }) => from);
}

/** A lone day is one to clear ("I'm busy on Friday"), unless the session is being sent there. */
function isDayToClear({ words }: Asked): boolean {
  return (
    says(words, 'cant, wont, skip*, miss*') ||
    !says(words, 'to, until, till, instead, rather, only, can i (?:do|train|run|lift)')
  );
}

/** Answers about the session that is named by a day, a lift or a kind, or else about the next. */
export function aboutSessionNamed(answer: (asked: Asked, entry: CalendarEntry) => Answer) {
  return (asked: Asked): Answer => {
    const { sessionKind, today } = asked;
    const [next] = waiting(asked);
    if (!next) return PROGRAM_FINISHED;

    const days = daysNamed(asked);
    const lift = liftAsked(asked);
    const isNamedByDay = days.length === 1 ? isDayToClear(asked) : !lift && !sessionKind;
    if (days[0] && isNamedByDay) {
      // "Friday's workout" is Friday's or none, whatever other day is named.
      const from = says(asked.words, '(?:\\w+day|tomorrow)s') ? [days[0]] : days;
      const [due] = from.flatMap((day) => waiting(asked).filter((entry) => entry.day === day));
      if (due) return answer(asked, due);
      return {
        text: `Nothing is waiting ${onDay(days[0], today)}, so your plan needs no change. Next is ${next.planned.title}, ${onDay(next.day, today)}.`,
      };
    }

    const named = (lift && nextOuting(asked, lift)?.session) ?? nextOfKind(asked);
    if (sessionKind && !named)
      return { text: `There is no ${SESSION_NOUNS[sessionKind]} in the rest of this program.` };
    return answer(asked, named ?? next);
  };
}

export const move = aboutSessionNamed((asked, entry) => {
  const { trainee, calendar, today } = asked;
  const { title, id } = entry.planned;
  const to = daysNamed(asked).find((day) => day !== entry.day) ?? bestDayFor(asked, entry);
  if (!canMoveTo(calendar, to, today)) {
    return {
      text: `${capitalised(dayName(to, today))} can’t take another session, so ${title} stays ${onDay(entry.day, today)}.`,
    };
  }

  const displaced = waiting(asked).find(({ day }) => day === to);
  return {
    text: sentences(
      `${title} can move from ${dayName(entry.day, today)} to ${dayName(to, today)}`,
      displaced ? `It would swap days with ${displaced.planned.title}` : 'That day is free',
      moveWarning(trainee, id, to, today) ?? 'Your hard sessions stay well spaced',
    ),
    actions: [moveAction(asked, entry, to)],
  };
});
