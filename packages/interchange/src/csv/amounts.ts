import { parseClock, parseDecimal, sum } from '@plimsoll/training';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { folded } from '../words';

/** `1,200.5`, `1.200,5` or `1 200`: the first mark can only be grouping thousands. */
const GROUPED = /^\d{1,3}(?:([\s'’])\d{3}|([.,])\d{3}[.,])/;

/** `1,200` or `1.200`, which is 1.2 to some and 1200 to others. */
const MAYBE_GROUPED = /^[1-9]\d{0,2}[.,]\d{3}$/;

const SCIENTIFIC = /^\d+([.,]\d+)?e[+-]?\d\d?$/i;

/** An empty cell or a dash is 0. Null where the text is not a number of 0 or more. */
export function readAmount(text: string): number | null {
  if (text === '' || text === '-') return 0;
  return parseDecimal(text) ?? readFormatted(text.normalize('NFKC'));
}

/** A number as a spreadsheet's cell format leaves it. */
function readFormatted(text: string): number | null {
  if (SCIENTIFIC.test(text)) return Number(text.replace(',', '.'));
  const [, space, mark = space] = GROUPED.exec(text) ?? [];
  return parseDecimal(mark ? text.replaceAll(mark, '') : text);
}

/** For seconds and metres, which nobody logs to three decimals. */
export function readCoarseAmount(text: string): number | null {
  return readAmount(MAYBE_GROUPED.test(text) ? text.replace(/[.,]/, '') : text);
}

/** German hours, `Std.`, must be tried before seconds. */
const TIME_UNITS: [RegExp, number][] = [
  [/^(h|std|ч)/, secondsInHour],
  [/^(m|м)/, secondsInMinute],
  [/^(s|с)/, 1],
  [/^(d|j|t)/, secondsInDay],
];

/** Reads `4848`, `1:20:48` or `1h 20min` as whole seconds. Null where the text is none of these. */
export function readSeconds(text: string): number | null {
  if (text.includes(':')) return parseClock(text);
  const seconds = readCoarseAmount(text) ?? secondsInWords(folded(text));
  return Number.isNaN(seconds) ? null : Math.round(seconds);
}

function secondsInWords(text: string): number {
  if (!/^\d/.test(text)) return NaN;
  const parts = [...text.matchAll(/(\d+(?:[.,]\d+)?) ?(\D*)/g)];
  return sum(
    parts.map(([, amount = '', unit = '']) => {
      const [, seconds = NaN] = TIME_UNITS.find(([name]) => name.test(unit)) ?? [];
      return (parseDecimal(amount) ?? NaN) * seconds;
    }),
  );
}
