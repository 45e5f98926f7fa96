import {
  daysBetween,
  DECISION_LABELS,
  formatDay,
  formatPace,
  mondayOf,
  type Day,
  type Decision,
} from '@plimsoll/training';

import type { Period } from '../understanding/periods';
import type { Asked } from './answer';

type Part = string | false | null | undefined;

/** Joins the parts that there are, and ends each with a full stop. */
export function sentences(...parts: Part[]): string {
  return parts.flatMap((part) => (part ? part.replace(/(?<![.?!:])$/, '.') : [])).join(' ');
}

/** A reply's table is shown after the first of them. */
export function paragraphs(...parts: Part[]): string {
  return parts.filter(Boolean).join('\n\n');
}

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'];

/** `tomorrow`, `Saturday`, `last Sunday`, `Sat 16 Jan` or `16 Jan 2024` */
export function dayName(day: Day, today: Day): string {
  const away = daysBetween(today, day);
  if (Math.abs(away) > 180) return formatDay(day, 'd MMM yyyy');
  if (Math.abs(away) >= 7) return formatDay(day);
  return NEAR_DAYS[away + 1] ?? `${day < mondayOf(today) ? 'last ' : ''}${formatDay(day, 'EEEE')}`;
}

/** `tomorrow` or `on Saturday` */
export function onDay(day: Day, today: Day): string {
  const name = dayName(day, today);
  return NEAR_DAYS.includes(name) || name.startsWith('last') ? name : `on ${name}`;
}

export function during(period: Period, today: Day): string {
  return period.name ?? onDay(period.from, today);
}

/** `5:36 /km` */
export function paceText({ trainee }: Asked, secondsPerKm: number): string {
  const unit = trainee.settings.distanceUnit;
  return `${formatPace(secondsPerKm, unit)} /${unit}`;
}

export function decisionText({ kind, reason }: Decision): string {
  return sentences(`The call is ${DECISION_LABELS[kind]}`, reason);
}
