import {
  dayOf,
  formatDay,
  mondayOf,
  monthOf,
  shiftDay,
  weekdayOf,
  type Day,
} from '@plimsoll/training';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
  /** Reads in a sentence: `last week`, `in December`. A single day needs none. */
  name?: string;
}

/** Whether a bare weekday is the one that has been or the one to come. */
export type Tense = 'past' | 'future';

/** What a pattern's groups caught. */
type Parts = (string | undefined)[];
type Phrase = [pattern: string, read: (...parts: Parts) => Period];

export const WEEKDAY_NAMES = [
  'mon(?:days?)?',
  'tues?(?:days?)?',
  'wed(?:s|nesdays?)?',
  'thu(?:rs?)?(?:days?)?',
  'fri(?:days?)?',
  'sat(?:urdays?)?',
  'sun(?:days?)?',
];
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
export const MONTH_WORDS = MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]).concat('sept');
const MONTH = `(${MONTH_WORDS.join('|')})\\b`;
const DATE = '(\\d{1,2})(?:st|nd|rd|th)?';
/** "The 3rd", but not "the 3rd set". */
const LONE_ORDINAL = 'the (\\d{1,2})(?:st|nd|rd|th)(?= to| and| instead| please| \\.|$)';
const YEAR = '(20[1-9]\\d)';
/** "May" and "mar" are other words too, so they are months only after one of these. */
const BEFORE_MONTH = '(?<=\\b(?:in|for|during|since|from|about|and|than|vs) )';
const PLAIN_MONTH = `(${MONTH_NAMES.filter((name) => name !== 'may').join('|')})`;
const COUNT_WORDS = 'a two three four five six seven eight nine ten eleven twelve'.split(' ');
const COUNT = `(\\d{1,3}|one|few|couple(?: of)?|${COUNT_WORDS.join('|')})`;
const UNIT = '(day|week|month|year)s?';
const DAYS_IN: Record<string, number> = { day: 1, week: 7, month: 30, year: 365 };

function countOf(word = ''): number {
  if (word === 'few') return 3;
  if (word.startsWith('couple')) return 2;
  return Number(word) || COUNT_WORDS.indexOf(word) + 1 || 1;
}

const yearOf = (day: Day) => Number(day.slice(0, 4));
const oneDay = (day: Day): Period => ({ from: day, to: day });

export function weekOf(
  day: Day,
  name = `in the week of ${formatDay(mondayOf(day), 'd MMM')}`,
): Period {
  return { from: mondayOf(day), to: shiftDay(mondayOf(day), 6), name };
}

export function monthBefore(day: Day, months: number): Period {
  const first = addMonths(parseISO(`${monthOf(day)}-01`), -months);
  const from = dayOf(first);
  return {
    from,
    to: shiftDay(dayOf(addMonths(first, 1)), -1),
    name: `in ${formatDay(from, 'MMMM')}`,
  };
}

export function lastDays(today: Day, days: number, name = `in the last ${days} days`): Period {
  return { from: shiftDay(today, 1 - days), to: today, name };
}

export function allTime(today: Day): Period {
  return { from: '1970-01-01', to: today, name: 'in all' };
}

function wholeYear(year: number): Period {
  return { from: `${year}-01-01`, to: `${year}-12-31`, name: `in ${year}` };
}

function nearestWeekday(weekday: number, today: Day, tense: Tense, qualifier?: string): Day {
  const ahead = (weekday - weekdayOf(today) + 7) % 7;
  if (qualifier === 'last') return shiftDay(today, ahead - 7);
  if (qualifier === 'next') return shiftDay(today, ahead || 7);
  return shiftDay(today, tense === 'past' && ahead > 0 ? ahead - 7 : ahead);
}

/** `31 dec`. With no year it is the latest one, or for the future the first from this month on. */
function dateOf([date, month = '', year]: Parts, today: Day, tense: Tense): Day {
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(month));
  const inYear = (year: number) => dayOf(new Date(year, monthIndex, Number(date)));
  if (year) return inYear(Number(year));

  const thisYears = inYear(yearOf(today));
  if (tense === 'past') return thisYears > today ? inYear(yearOf(today) - 1) : thisYears;
  return monthOf(thisYears) < monthOf(today) ? inYear(yearOf(today) + 1) : thisYears;
}

/** `the 15th`, in the month that puts it on the right side of today. */
function nearestOrdinal(date: number, today: Day, tense: Tense): Day {
  const monthsAgo = (months: number) => shiftDay(monthBefore(today, months).from, date - 1);
  if (tense === 'past') return monthsAgo(monthsAgo(0) > today ? 1 : 0);
  return monthsAgo(monthsAgo(0) < today ? -1 : 0);
}

function phrasesOn(today: Day, tense: Tense): Phrase[] {
  const daysIn = (count?: string, unit = 'day') => countOf(count) * (DAYS_IN[unit] ?? 1);
  const date = (...parts: Parts) => dateOf(parts, today, tense);
  const month = (name?: string, year?: string) => {
    const first = date('1', name, year);
    return {
      ...monthBefore(first, 0),
      name: `in ${formatDay(first, year ? 'MMMM yyyy' : 'MMMM')}`,
    };
  };

  return [
    ['todays?|tonights?|this (?:morning|afternoon|evening)s?', () => oneDay(today)],
    ['day after tomorrow', () => oneDay(shiftDay(today, 2))],
    ['tomorrows?', () => oneDay(shiftDay(today, 1))],
    ['day before yesterday', () => oneDay(shiftDay(today, -2))],
    ['yesterdays?|last nights?', () => oneDay(shiftDay(today, -1))],
    ['(?:this|of the|of my) weeks?', () => weekOf(today, 'this week')],
    ['(?:last|previous) weeks?', () => weekOf(shiftDay(today, -7), 'last week')],
    ['week before last(?: week)?', () => weekOf(shiftDay(today, -14))],
    ['week after next(?: week)?', () => weekOf(shiftDay(today, 14))],
    ['next weeks?', () => weekOf(shiftDay(today, 7), 'next week')],
    ['this months?', () => monthBefore(today, 0)],
    ['(?:last|previous) months?', () => monthBefore(today, 1)],
    ['next months?', () => monthBefore(today, -1)],
    ['this year', () => wholeYear(yearOf(today))],
    ['last year', () => wholeYear(yearOf(today) - 1)],
    ['(?:past|the last(?! week)) (week|month|year)', (unit) => lastDays(today, daysIn('a', unit))],
    ['fortnight', () => lastDays(today, 14)],
    [`(?:last|past) ${COUNT} ${UNIT}`, (count, unit) => lastDays(today, daysIn(count, unit))],
    [`${COUNT} days? ago`, (count) => oneDay(shiftDay(today, -countOf(count)))],
    [`${COUNT} weeks? ago`, (count) => weekOf(shiftDay(today, -daysIn(count, 'week')))],
    [`${COUNT} months? ago`, (count) => monthBefore(today, countOf(count))],
    ['all time|ever|since i (?:started|began|joined)', () => allTime(today)],
    [
      '(?:(last|next) )?weekends?',
      (qualifier) => {
        const from = nearestWeekday(6, today, tense, qualifier);
        return { from, to: shiftDay(from, 1), name: 'at the weekend' };
      },
    ],
    [`${DATE} (?:of )?${MONTH}(?: ${YEAR})?`, (day, name, year) => oneDay(date(day, name, year))],
    [`${MONTH} ${DATE}(?: ${YEAR})?`, (name, day, year) => oneDay(date(day, name, year))],
    [`${MONTH} ${YEAR}`, month],
    [`${BEFORE_MONTH}${MONTH}`, month],
    [PLAIN_MONTH, month],
    [LONE_ORDINAL, (day) => oneDay(nearestOrdinal(Number(day), today, tense))],
    [YEAR, (year) => wholeYear(Number(year))],
    ...WEEKDAY_NAMES.map((name, index): Phrase => [
      `(?:(last|next) )?${name}(?! \\d+ ${MONTH})`,
      (qualifier) => oneDay(nearestWeekday(index + 1, today, tense, qualifier)),
    ]),
  ];
}

function since({ from, name = formatDay(from) }: Period, today: Day): Period {
  return { from, to: today, name: `since ${name.replace(/^(?:in|at) /, '')}` };
}

/** The days and spans that a message names, each once and in its own order. */
export function periodsIn(words: string, today: Day, tense: Tense): Period[] {
  const found = phrasesOn(today, tense)
    .flatMap(([pattern, read]) =>
      [...words.matchAll(new RegExp(`\\b(?:${pattern})\\b`, 'g'))].map((match) => ({
        start: match.index,
        end: match.index + match[0].length,
        period: read(...match.slice(1)),
      })),
    )
    .sort((a, b) => a.start - b.start || b.end - a.end);

  // "The day before yesterday" does not also name yesterday.
  const periods = found
    .filter(({ end }, index) => found.slice(0, index).every((earlier) => earlier.end < end))
    .map(({ start, period }) =>
      words.endsWith('since ', start) && period.from < today ? since(period, today) : period,
    );
  return [...new Map(periods.map((period) => [period.from + period.to, period])).values()];
}
