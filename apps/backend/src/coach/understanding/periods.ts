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

export const WEEKDAY_NAMES = [
  'mon(?:days?)?',
  'tues?(?:days?)?',
  'wed(?:s|nesdays?)?',
  'thu(?:rs?)?(?:days?)?',
  'fri(?:days?)?',
  'sat(?:urdays?)?',
  'sun(?:days?)?',
];
export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const MONTH = `(${MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]).join('|')})\\b`;
const DATE = '(\\d{1,2})(?:st|nd|rd|th)?';
const COUNT_WORDS = 'a two three four five six seven eight nine ten eleven twelve'.split(' ');
const COUNT = `(\\d{1,3}|one|few|couple(?: of)?|${COUNT_WORDS.join('|')})`;
const UNIT = '(day|week|month|year)s?';
const DAYS_IN: Record<string, number> = { day: 1, week: 7, month: 30, year: 365 };

function countOf(word = ''): number {
  if (word === 'few') return 3;
  if (word.startsWith('couple')) return 2;
  return Number(word) || COUNT_WORDS.indexOf(word) + 1 || 1;
}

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

function yearBefore(today: Day, years: number): Period {
  const year = Number(today.slice(0, 4)) - years;
  return { from: `${year}-01-01`, to: `${year}-12-31`, name: `in ${year}` };
}

function nearestWeekday(weekday: number, today: Day, tense: Tense, qualifier?: string): Day {
  const ahead = (weekday - weekdayOf(today) + 7) % 7;
  if (qualifier === 'last') return shiftDay(today, ahead - 7);
  if (qualifier === 'next') return shiftDay(today, ahead || 7);
  return shiftDay(today, tense === 'past' && ahead > 0 ? ahead - 7 : ahead);
}

/** `31 dec`, in the year that puts it on the right side of today. */
function nearestDate(date = '', month = '', today: Day, tense: Tense): Day {
  const monthsAgo =
    (Number(today.slice(5, 7)) - 1 - MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 12) %
    12;
  const { from } = monthBefore(
    today,
    tense === 'past' || monthsAgo === 0 ? monthsAgo : monthsAgo - 12,
  );
  return shiftDay(from, Number(date) - 1);
}

type Phrase = [pattern: string, read: (first?: string, second?: string) => Period];

function phrasesOn(today: Day, tense: Tense): Phrase[] {
  const daysIn = (count?: string, unit = 'day') => countOf(count) * (DAYS_IN[unit] ?? 1);
  const since = (from: Day) => ({ from, to: today, name: `since ${formatDay(from, 'MMMM')}` });

  return [
    ['todays?|tonights?|this (?:morning|afternoon|evening)s?', () => oneDay(today)],
    ['day after tomorrow', () => oneDay(shiftDay(today, 2))],
    ['(?<!day after )tomorrows?', () => oneDay(shiftDay(today, 1))],
    ['yesterdays?|last nights?', () => oneDay(shiftDay(today, -1))],
    ['(?:this|of the|of my) weeks?', () => weekOf(today, 'this week')],
    ['(?:last|previous) weeks?', () => weekOf(shiftDay(today, -7), 'last week')],
    ['next weeks?', () => weekOf(shiftDay(today, 7), 'next week')],
    ['this months?', () => monthBefore(today, 0)],
    ['(?<!the )(?:last|previous) months?', () => monthBefore(today, 1)],
    ['next months?', () => monthBefore(today, -1)],
    ['this year', () => yearBefore(today, 0)],
    ['(?<!the )last year', () => yearBefore(today, 1)],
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
    [`${DATE} (?:of )?${MONTH}`, (date, month) => oneDay(nearestDate(date, month, today, tense))],
    [`${MONTH} ${DATE}`, (month, date) => oneDay(nearestDate(date, month, today, tense))],
    [
      `(?:in|for|during|about|and|than) ${MONTH}(?! \\d)`,
      (month) => monthBefore(nearestDate('1', month, today, tense), 0),
    ],
    [`since ${MONTH}`, (month) => since(nearestDate('1', month, today, 'past'))],
    ...WEEKDAY_NAMES.map((name, index): Phrase => [
      `(?:(last|next) )?${name}(?! \\d+ ${MONTH})`,
      (qualifier) => oneDay(nearestWeekday(index + 1, today, tense, qualifier)),
    ]),
  ];
}

/** The days and spans that a message names, in its own order. */
export function periodsIn(words: string, today: Day, tense: Tense): Period[] {
  return phrasesOn(today, tense)
    .flatMap(([pattern, read]) => {
      const match = new RegExp(`\\b(?:${pattern})\\b`).exec(words);
      return match ? { at: match.index, period: read(match[1], match[2]) } : [];
    })
    .sort((a, b) => a.at - b.at)
    .map(({ period }) => period);
}
