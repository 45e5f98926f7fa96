import type { RoutePoint } from '@plimsoll/training';
import { millisecondsInMinute } from 'date-fns/constants';

import { textFitter } from '../fitText';
import type { FileFindings, ReadOptions } from '../found';
import { EARLIEST_START } from '../plausible';
import { Refusal, type Problem } from '../problems';
import { runOf, type Recording } from './runOf';
import { otherSport } from './sport';
import { pointsIn, slicesOf, tracksIn, type GpxTrack } from './xml';

const NO_TIMES =
  'This GPX track has no times, or its clock was never set. If it is a planned route, export the run itself.';

/** Some apps write a track for each lap. */
const SAME_RUN_WITHIN_MS = 30 * millisecondsInMinute;

/** Room for a declaration and a comment above the first tag. */
const OPENING_CHARS = 4000;

export function isGpx(text: string): boolean {
  const opening = text.slice(0, OPENING_CHARS).trimStart();
  return opening.startsWith('<') && /<(\w+:)?gpx[\s>]/.test(opening);
}

function isComplete({ lat, lng, t }: RoutePoint): boolean {
  return t >= EARLIEST_START && !Number.isNaN(lat + lng);
}

async function recordingOf(
  track: GpxTrack,
  afterSlice: (chars: number) => unknown,
): Promise<Recording | Problem> {
  const sport = otherSport(track);
  if (sport) return { problem: sport };

  const segments: RoutePoint[][] = [];
  for (const segment of track.segments) {
    const slices = [];
    for (const slice of slicesOf(segment)) {
      slices.push(pointsIn(slice).filter(isComplete));
      await afterSlice(slice.length);
    }
    segments.push(slices.flat().sort((a, b) => a.t - b.t));
  }
  const points = segments.sort((a, b) => (a[0]?.t ?? 0) - (b[0]?.t ?? 0)).flat();
  const [first] = points;
  if (!first) return { problem: NO_TIMES };
  const endedAt = points.reduce((latest, { t }) => Math.max(latest, t), first.t);
  return endedAt > first.t
    ? { track, segments, startedAt: first.t, endedAt }
    : { problem: NO_TIMES };
}

function joinContinued(recordings: Recording[]): Recording[] {
  const joined: Recording[] = [];
  for (const recording of recordings.sort((a, b) => a.startedAt - b.startedAt)) {
    const last = joined.at(-1);
    if (last && recording.startedAt - last.endedAt <= SAME_RUN_WITHIN_MS) {
      last.segments = last.segments.concat(recording.segments);
      last.endedAt = Math.max(last.endedAt, recording.endedAt);
    } else {
      joined.push(recording);
    }
  }
  return joined;
}

export async function readGpx(
  text: string,
  { now, onProgress }: ReadOptions,
): Promise<FileFindings> {
  const tracks = tracksIn(text);
  if (tracks.length === 0) throw new Refusal(NO_TIMES);

  const findings: FileFindings = { sessions: [], setAside: [] };
  const setAside = ({ problem }: Problem) =>
    findings.setAside.push({ line: null, reason: problem });
  let charsRead = 0;
  function afterSlice(chars: number) {
    charsRead += chars;
    return onProgress?.(charsRead / text.length);
  }

  const recordings: Recording[] = [];
  for (const track of tracks) {
    const recording = await recordingOf(track, afterSlice);
    if ('problem' in recording) setAside(recording);
    else recordings.push(recording);
  }
  for (const recording of joinContinued(recordings)) {
    const run = runOf(recording, now, textFitter(findings.setAside, null));
    if ('problem' in run) setAside(run);
    else findings.sessions.push(run);
    await afterSlice(0);
  }
  return findings;
}
