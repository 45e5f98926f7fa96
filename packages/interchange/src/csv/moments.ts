import { instantOn, shiftDay, type Day } from '@plimsoll/training';
import { secondsInDay } from 'date-fns/constants';

import { folded, plainWords } from '../words';
import { monthNamed } from './months';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface Moment {
  day: Day;
  instant: number;
}

const CLOCK = /t?(\d{1,2}):(\d\d)(?::(\d\d(?:\.\d+)?))?(?: ?(z|utc|[+-]\d\d(?::?\d\d)?)$)?/;
const MORNING = /\ba\.? ?m\b|vorm|上午|早上|凌晨|午前|오전/;
const AFTERNOON = /\bp\.? ?m\b|nachm|下午|晚上|午後|오후/;
const NUMBERED_MONTH = /(\d{1,2}) ?[月월]/;

/** A spreadsheet's own form of a date: days since its epoch, with the time as a fraction. */
const SERIAL = /^(\d{5})(?:[.,](\d+))?$/;
const SERIAL_EPOCH = '1899-12-30';

const twoDigits = (part: string | number) => String(part).padStart(2, '0');

function isoDay(year: string, month: string | number, date: string): Day {
  return `${year.length === 2 ? `20${year}` : year}-${twoDigits(month)}-${twoDigits(date)}`;
}

function monthIn(text: string): string | number | undefined {
  const words = plainWords(text.replace(/\d/g, ' ')).split(' ');
  // The last one, because a weekday comes first and `mar.` is also Tuesday.
  return NUMBERED_MONTH.exec(text)?.[1] ?? words.map(monthNamed).filter(Boolean).at(-1);
}

function readDay(text: string, order: DateOrder): Day | null {
  const month = monthIn(text);
  const spaced = text.replace(NUMBERED_MONTH, ' ').replace(/^(\d{4})(\d\d)(\d\d)\b/, '$1 $2 $3');
  const [first, second, third, extra] = spaced.match(/\d+/g) ?? [];
  if (!first || !second || extra) return null;
  const yearFirst = first.length === 4;

  if (!third) {
    if (!month) return null;
    return yearFirst ? isoDay(first, month, second) : isoDay(second, month, first);
  }
  if (yearFirst) return isoDay(first, second, third);
  // No country that writes dates with points puts the month first.
  const dayFirst = order === 'dayFirst' || text.includes(`${first}.`);
  return dayFirst ? isoDay(third, second, first) : isoDay(third, first, second);
}

function hourOfDay(hour: number, dateText: string): number {
  if (AFTERNOON.test(dateText)) return (hour % 12) + 12;
  return MORNING.test(dateText) && hour === 12 ? 0 : hour;
}

function momentOn(day: Day | null, time: string): Moment | null {
  if (!day || !/^\d{4}-\d\d-\d\d$/.test(day)) return null;
  const instant = instantOn(day, time);
  return Number.isNaN(instant) ? null : { day, instant };
}

function readSerial([, days, fraction = '0']: RegExpExecArray): Moment | null {
  const seconds = Math.min(Math.round(Number(`0.${fraction}`) * secondsInDay), secondsInDay - 1);
  const time = new Date(seconds * 1000).toISOString().slice(11, 19);
  return momentOn(shiftDay(SERIAL_EPOCH, Number(days)), time);
}

/** A time with no zone is taken in this device's. Null where the text is not a date. */
export function readMoment(written: string, order: DateOrder): Moment | null {
  const text = folded(written);
  const serial = SERIAL.exec(text);
  if (serial) return readSerial(serial);

  const [, hour = '0', minute = '00', second = '00', zone = ''] = CLOCK.exec(text) ?? [];
  const dateText = text.replace(CLOCK, ' ');
  const time = `${twoDigits(hourOfDay(Number(hour), dateText))}:${minute}:${second}`;
  return momentOn(readDay(dateText, order), time + zone.replace(/z|utc/, 'Z'));
}
