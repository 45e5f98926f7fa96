import { formatList } from '@plimsoll/training';

import { quoted, Refusal } from '../problems';
import { columnsOf, missingHeadings, type Columns } from './columns';

const SEPARATORS = [',', ';', '\t', '|'];

/** Room for a title and some empty rows above the headings. */
const SEARCHED = { chars: 8000, lines: 30 };

/** With more than this missing, it is some other kind of table. */
const MAX_NAMED_MISSING = 2;

export interface Header {
  line: number;
  separator: string;
  width: number;
  columns: Columns;
}

export function findHeader(text: string): Header {
  let message = 'This is not a Strong or Hevy CSV, or a GPX file. Export one of those and pick it.';
  const lines = text.slice(0, SEARCHED.chars).split('\n', SEARCHED.lines);

  for (const [index, line] of lines.entries()) {
    for (const separator of SEPARATORS) {
      const headings = line.split(separator);
      const columns = columnsOf(headings);
      const missing = missingHeadings(columns);
      if (missing.length === 0) {
        return { line: index + 1, separator, width: headings.length, columns };
      }
      if (missing.length <= MAX_NAMED_MISSING) {
        message = `This file has no column for ${formatList(missing.map(quoted))}. Export it again, with the app set to English.`;
      } else if (columns.rpe) {
        message = `The headings on line ${index + 1} are not ones that Plimsoll knows. Set Strong or Hevy to English and export again.`;
      }
    }
  }
  throw new Refusal(message);
}
