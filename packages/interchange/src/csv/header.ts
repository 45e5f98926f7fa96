import { quoted, Refusal } from '../problems';
import { columnsOf, missingHeadings, type Columns } from './columns';

const SEPARATORS = [',', ';', '\t', '|'];

/** Room for a title and some empty rows above the headings. */
const SEARCHED = { chars: 8000, lines: 30 };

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
      const [missing, alsoMissing] = missingHeadings(columns);
      if (!missing) {
        return { line: index + 1, separator, width: headings.length, columns };
      }
      if (!alsoMissing) {
        message = `This file has no column for ${quoted(missing)}. Export it again, with the app set to English.`;
      } else if (columns.rpe) {
        message = `The headings on line ${index + 1} are not ones that Plimsoll knows. Pick a file as Strong or Hevy exports it, with that app set to English.`;
      }
    }
  }
  throw new Refusal(message);
}
