import { readCsv } from './csv/readCsv';
import type { FileFindings, Findings, FoundSession, ReadOptions } from './found';
import { isGpx, readGpx } from './gpx/readGpx';
import { Refusal, UnitsNeeded } from './problems';

export const MAX_FILE_MB = 25;

export interface PickedFile {
  name: string;
  bytes: number;
  readText(): Promise<string>;
}

export type Reading =
  | { status: 'ready'; findings: Findings }
  /** Ask, then read again with `units`. */
  | { status: 'needsUnits'; message: string }
  | { status: 'refused'; message: string };

async function textOf(file: PickedFile): Promise<string> {
  if (file.bytes > MAX_FILE_MB * 1024 * 1024) {
    throw new Refusal(
      `This file is over the limit of ${MAX_FILE_MB} MB. Split it and import each part.`,
    );
  }
  try {
    return await file.readText();
  } catch {
    throw new Refusal(
      'This file could not be read as text. Pick a GPX file, or a Strong or Hevy CSV in UTF-8.',
    );
  }
}

async function readFile(file: PickedFile, options: ReadOptions): Promise<FileFindings> {
  try {
    const text = await textOf(file);
    if (!/\S/.test(text)) throw new Refusal('This file is empty.');
    const found = await (isGpx(text) ? readGpx(text, options) : readCsv(text, options));
    if (found.sessions.length + found.setAside.length > 0) return found;
    throw new Refusal('This file holds no workouts or runs.');
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { sessions: [], setAside: [{ line: null, reason: error.message }] };
  }
}

const startOf = ({ type, startedAt }: FoundSession) => `${type} ${startedAt}`;

/** A session that is in two of the files is taken from the first. */
function combine(files: readonly (FileFindings & { name: string })[]): Findings {
  const seen = new Set<string>();
  const sessions = files.flatMap((file) => {
    const unseen = file.sessions.filter((session) => !seen.has(startOf(session)));
    for (const session of unseen) seen.add(startOf(session));
    return unseen;
  });
  return {
    sessions: sessions.sort((a, b) => a.startedAt - b.startedAt),
    setAside: files.flatMap(({ name, setAside }) =>
      setAside.map((row) => ({ ...row, file: name })),
    ),
  };
}

function unitsQuestion({ name }: PickedFile, fileCount: number): string {
  const question = 'does not state its units. Was it logged in kg or lb, and km or miles?';
  return fileCount > 1
    ? `${name} ${question} Your answer holds for each file that states none.`
    : `This file ${question}`;
}

function whyNothing([first]: Findings['setAside'], fileCount: number): string {
  if (!first) return 'Pick a file to import.';
  const { file, line, reason } = first;
  if (fileCount > 1) return `None of these files can be imported. ${file}: ${reason}`;
  return line === null ? reason : `Nothing in this file can be imported. Line ${line}: ${reason}`;
}

/**
 * Reads CSV and GPX files, holding one's text at a time. One that is refused among others that are
 * not is listed as set aside.
 */
export async function readImport(
  files: readonly PickedFile[],
  options: ReadOptions,
): Promise<Reading> {
  const read = [];
  for (const [index, file] of files.entries()) {
    const onProgress = (part: number) => options.onProgress?.((index + part) / files.length);
    try {
      read.push({ name: file.name, ...(await readFile(file, { ...options, onProgress })) });
    } catch (error) {
      if (!(error instanceof UnitsNeeded)) throw error;
      return { status: 'needsUnits', message: unitsQuestion(file, files.length) };
    }
    await onProgress(1);
  }

  const findings = combine(read);
  return findings.sessions.length > 0
    ? { status: 'ready', findings }
    : { status: 'refused', message: whyNothing(findings.setAside, files.length) };
}
