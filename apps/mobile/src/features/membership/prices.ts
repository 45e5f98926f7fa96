import { formatDay, shiftDay, type Day } from '@plimsoll/training';

import type { Plan } from '../../services';

const MONTHS = { month: 1, year: 12 };

export const PLAN_NAMES = { month: 'Monthly', year: 'Yearly' };

const pricePerMonth = ({ price, period }: Plan) => price / MONTHS[period];

export function formatPrice(amount: number, currency: string): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(amount);
}

/** `$79.99 a year` */
export function billedAmount({ price, currency, period }: Plan): string {
  return `${formatPrice(price, currency)} a ${period}`;
}

/** Against the dearest plan, and rounded down so that it never overstates. */
export function percentSaved(plan: Plan, plans: readonly Plan[]): number {
  const dearest = Math.max(...plans.map(pricePerMonth));
  return Math.floor(100 * (1 - pricePerMonth(plan) / dearest));
}

export function callToAction({ trialDays }: Plan): string {
  return trialDays > 0 ? `Start ${trialDays}-day free trial` : 'Start membership';
}

/** `Then $79.99 a year from 11 Jan.` */
export function firstPayment(plan: Plan, today: Day): string {
  if (plan.trialDays === 0) return `${billedAmount(plan)} from today.`;
  return `Then ${billedAmount(plan)} from ${formatDay(shiftDay(today, plan.trialDays), 'd MMM')}.`;
}
