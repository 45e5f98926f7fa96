import Papa from 'papaparse';

import { SLICE_CHARS, type OnProgress } from '../progress';
import type { Column } from './columns';
import { withoutFormulaGuard } from './formulaGuard';
import { findHeader, type Header } from './header';

const FREE_TEXT: string[] = [
  'title',
  'exercise',
  'workoutNotes',
  'exerciseNotes',
] satisfies Column[];

/** No number or date is this long, and matching patterns against a huge one would take minutes. */
const MAX_VALUE_CHARS = 100;

export interface Row {
  /** A note with line breaks makes a row end on a later line than it starts on. */
  line: number;
  lastLine: number;
  strayQuote: boolean;
  cells: string[];
  header: Header;
}

/** Empty where the file has no such column. */
export function cell({ cells, header }: Row, column: Column): string {
  const place = header.columns[column];
  return place ? withoutFormulaGuard(cells[place.index] ?? '').trim() : '';
}

/** Why a row cannot be read at all, if it cannot. */
export function damageTo({ line, lastLine, strayQuote, cells, header }: Row): string | null {
  if (strayQuote && lastLine > line) {
    return `A stray quotation mark runs lines ${line} to ${lastLine} together.`;
  }
  if (cells.slice(header.width).some(hasText)) return 'This row has more values than headings.';
  if (cells.length <= (header.columns.reps?.index ?? 0)) return 'This row is cut short.';
  return hasOverlongValue(cells, header) ? 'This row has a value that is too long to read.' : null;
}

function hasOverlongValue(cells: string[], { columns }: Header): boolean {
  const isOverlong = (text = '') => text.length > MAX_VALUE_CHARS;
  return (
    cells.some(isOverlong) &&
    Object.entries(columns).some(
      ([column, { index }]) => !FREE_TEXT.includes(column) && isOverlong(cells[index]),
    )
  );
}

function hasText(text: string): boolean {
  return text.trim() !== '';
}

function lineBreaksIn(cells: string[]): number {
  let count = 0;
  for (const text of cells) if (text.includes('\n')) count += text.split('\n').length - 1;
  return count;
}

/** Visits each row under the headings that has anything in it, a slice of the file at a time. */
export function forEachRow(
  fileText: string,
  visit: (row: Row) => void,
  onProgress: OnProgress,
): Promise<void> {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  let lastLine = 0;

  async function visitSlice({ data, errors, meta }: Papa.ParseResult<string[]>) {
    const misquoted = new Set(errors.map(({ row }) => row));
    data.forEach((cells, index) => {
      const line = lastLine + 1;
      lastLine = line + lineBreaksIn(cells);
      if (line > header.line && cells.some(hasText)) {
        visit({ line, lastLine, strayQuote: misquoted.has(index), cells, header });
      }
    });
    await onProgress(Math.min(1, meta.cursor / text.length));
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: header.separator,
      newline: '\n',
      chunkSize: SLICE_CHARS,
      chunk: (slice: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        visitSlice(slice)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    });
  });
}
