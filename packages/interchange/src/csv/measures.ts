import { toKg, toKm, type DistanceUnit, type Units, type WeightUnit } from '@plimsoll/training';

import { quoted, UnitsNeeded, type Problem } from '../problems';
import { readAmount, readCoarseAmount } from './amounts';
import { cell, type Row } from './rows';

const WEIGHT_UNITS: { name: RegExp; unit: WeightUnit }[] = [
  { name: /^(kgs?|kilo.*)\.?$/i, unit: 'kg' },
  { name: /^(lbs?|pounds?)\.?$/i, unit: 'lb' },
];

const DISTANCE_UNITS: { name: RegExp; unit: DistanceUnit; parts: number }[] = [
  { name: /^(km|kilo.*)\.?$/i, unit: 'km', parts: 1 },
  { name: /^(m|met.*)\.?$/i, unit: 'km', parts: 1000 },
  { name: /^(mi|miles?)\.?$/i, unit: 'mi', parts: 1 },
  { name: /^(yds?|yards?)\.?$/i, unit: 'mi', parts: 1760 },
  { name: /^(ft|feet)\.?$/i, unit: 'mi', parts: 5280 },
];

/** The row's own unit, or else its column's, or else the trainee's answer. */
function unitNameOf(row: Row, measure: 'weight' | 'distance', answer?: Units): string {
  const field = `${measure}Unit` as const;
  const name = cell(row, field) || row.header.columns[measure]?.unit || answer?.[field];
  if (!name) throw new UnitsNeeded();
  return name;
}

export interface Load {
  loadKg: number;
  unit: WeightUnit;
  negative: boolean;
}

export function readLoad(row: Row, answer?: Units): Load | Problem {
  const text = cell(row, 'weight');
  const unsigned = text.replace(/^[-−]/, '');
  const amount = readAmount(unsigned);
  if (amount === null) return { problem: `${quoted(text)} is not a weight.` };
  if (amount === 0) return { loadKg: 0, unit: 'kg', negative: false };

  const unitName = unitNameOf(row, 'weight', answer);
  const known = WEIGHT_UNITS.find(({ name }) => name.test(unitName));
  if (!known) return { problem: `${quoted(unitName)} is not a unit of weight.` };
  return { loadKg: toKg(amount, known.unit), unit: known.unit, negative: unsigned !== text };
}

export function readDistance(row: Row, answer?: Units): { distanceKm: number } | Problem {
  const text = cell(row, 'distance');
  const amount = readAmount(text);
  if (amount === null) return { problem: `${quoted(text)} is not a distance.` };
  if (amount === 0) return { distanceKm: 0 };

  const unitName = unitNameOf(row, 'distance', answer);
  const known = DISTANCE_UNITS.find(({ name }) => name.test(unitName));
  if (!known) return { problem: `${quoted(unitName)} is not a unit of distance.` };
  const whole = known.parts === 1 ? amount : (readCoarseAmount(text) ?? amount) / known.parts;
  return { distanceKm: toKm(whole, known.unit) };
}
