import { firstPayment, percentSaved } from '../prices';

const yearly = { id: 'yearly', period: 'year', price: 79.99, currency: 'USD', trialDays: 7 };
const monthly = { ...yearly, id: 'monthly', period: 'month', price: 11.99 };

test('a year at 79.99 saves 44% on months at 11.99', () => {
  expect(percentSaved(yearly, [yearly, monthly])).toBe(44);
});

test('the dearest plan claims no saving', () => {
  expect(percentSaved(monthly, [yearly, monthly])).toBe(0);
});

test('the first payment comes when the trial ends', () => {
  expect(firstPayment(yearly, '2027-01-28')).toMatch(/79[.,]99.* a year from 4 Feb\.$/);
});

test('without a trial, the first payment is today', () => {
  expect(firstPayment({ ...monthly, trialDays: 0 }, '2027-01-28')).toMatch(/a month from today/);
});
