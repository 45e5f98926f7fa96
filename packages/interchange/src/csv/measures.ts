import {
  MAX_LOAD_KG,
  toKg,
  toKm,
  type DistanceUnit,
  type Units,
  type WeightUnit,
} from '@plimsoll/training';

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

const UNIT_IN_CELL = /^([^a-z]*\d)\s*([a-z]+\.?)$/i;

type Measure = 'weight' | 'distance';

function measureIn(row: Row, measure: Measure) {
  const text = cell(row, measure);
  const [, number = text, ownUnit] = UNIT_IN_CELL.exec(text) ?? [];
  return { text, number, ownUnit };
}

/** The row's unit, or else its column's, or else the trainee's answer. */
function unitNameOf(row: Row, measure: Measure, answer?: Units): string {
  const field = `${measure}Unit` as const;
  const name = cell(row, field) || row.header.columns[measure]?.unit || answer?.[field];
  if (!name) throw new UnitsNeeded();
  return name;
}

/** `1,200` lb is a leg press to some, and a little over a pound to others. */
function mayBeThousands(number: string, unit: WeightUnit): boolean {
  const grouped = readCoarseAmount(number) ?? 0;
  return grouped !== readAmount(number) && grouped % 5 === 0 && toKg(grouped, unit) < MAX_LOAD_KG;
}

export interface Load {
  loadKg: number;
  unit: WeightUnit;
  negative: boolean;
}

export function readLoad(row: Row, answer?: Units): Load | Problem {
  const { text, number, ownUnit } = measureIn(row, 'weight');
  const unsigned = number.replace(/^[-−]/, '');
  const amount = readAmount(unsigned);
  if (amount === null) return { problem: `${quoted(text)} is not a weight.` };
  if (amount === 0) return { loadKg: 0, unit: 'kg', negative: false };

  const unitName = ownUnit ?? unitNameOf(row, 'weight', answer);
  const unit = WEIGHT_UNITS.find(({ name }) => name.test(unitName))?.unit;
  if (!unit) return { problem: `${quoted(unitName)} is not a unit of weight.` };
  if (mayBeThousands(unsigned, unit)) {
    return { problem: `The weight ${quoted(text)} could have thousands or decimals.` };
  }
  return { loadKg: toKg(amount, unit), unit, negative: unsigned !== number };
}

export function readDistance(row: Row, answer?: Units): { distanceKm: number } | Problem {
  const { text, number, ownUnit } = measureIn(row, 'distance');
  const amount = readAmount(number);
  if (amount === null) return { problem: `${quoted(text)} is not a distance.` };
  if (amount === 0) return { distanceKm: 0 };

  const unitName = ownUnit ?? unitNameOf(row, 'distance', answer);
  const known = DISTANCE_UNITS.find(({ name }) => name.test(unitName));
  if (!known) return { problem: `${quoted(unitName)} is not a unit of distance.` };
  const whole = known.parts === 1 ? amount : (readCoarseAmount(number) ?? amount) / known.parts;
  return { distanceKm: toKm(whole, known.unit) };
}
