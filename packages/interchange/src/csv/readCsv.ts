import type { FileFindings, ReadOptions, SetAsideRow } from '../found';
import { SLICE_SESSIONS } from '../progress';
import { dateOrderOf } from './dateOrder';
import { addToDrafts, keepWorkoutNote, type Draft } from './drafts';
import type { DateOrder } from './moments';
import { readRow } from './readRow';
import { cell, damageTo, forEachRow, type Row } from './rows';
import { sessionsOf } from './sessionsOf';
import { readTiming } from './timing';

/** Reading the rows is about this much of the work, and making sessions of them is the rest. */
const ROWS_SHARE = 0.8;

function finish(draft: Draft, order: DateOrder, now: number): FileFindings {
  const timing = readTiming(draft.firstRow, order, now);
  return 'problem' in timing
    ? { sessions: [], setAside: draft.lines.map((line) => ({ line, reason: timing.problem })) }
    : sessionsOf(draft, timing);
}

export async function readCsv(
  text: string,
  { now, units, onProgress }: ReadOptions,
): Promise<FileFindings> {
  const drafts = new Map<string, Draft>();
  const badRows: SetAsideRow[] = [];

  function take(row: Row) {
    const content = readRow(row, units);
    if ('problem' in content) {
      badRows.push({ line: row.line, reason: content.problem });
      if (!damageTo(row)) keepWorkoutNote(drafts, row);
    } else {
      addToDrafts(drafts, row, content);
    }
  }
  await forEachRow(text, take, (fraction) => onProgress?.(fraction * ROWS_SHARE));

  const firstRows = [...drafts.values()].map(({ firstRow }) => firstRow);
  const order = dateOrderOf(firstRows.map((row) => ({ text: cell(row, 'start'), line: row.line })));
  const finished: FileFindings[] = [];
  for (const draft of drafts.values()) {
    finished.push(finish(draft, order, now));
    if (finished.length % SLICE_SESSIONS === 0) {
      await onProgress?.(ROWS_SHARE + ((1 - ROWS_SHARE) * finished.length) / drafts.size);
    }
  }

  const setAside = badRows.concat(finished.flatMap((findings) => findings.setAside));
  return {
    sessions: finished.flatMap(({ sessions }) => sessions),
    setAside: setAside.sort((a, b) => (a.line ?? 0) - (b.line ?? 0)),
  };
}
