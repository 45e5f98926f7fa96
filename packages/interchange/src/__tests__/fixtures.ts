import { bodiesOf } from '@plimsoll/training';

import { importEntries, previewImport, readImport } from '..';

export const NOW = Date.UTC(2027, 0, 7);
export const METRIC = { weightUnit: 'kg', distanceUnit: 'km' };
export const IMPERIAL = { weightUnit: 'lb', distanceUnit: 'mi' };

const STRONG_ROW = {
  Date: '2024-03-15 18:30:20',
  'Workout Name': 'Push',
  Duration: '1h 5m',
  'Exercise Name': 'Bench Press (Barbell)',
  'Set Order': 1,
  Weight: 60,
  Reps: 5,
  Distance: 0,
  Seconds: 0,
  Notes: '',
  'Workout Notes': '',
  RPE: '',
};

const HEVY_ROW = {
  title: 'Push',
  start_time: '15 Mar 2024, 18:30',
  end_time: '15 Mar 2024, 19:35',
  description: '',
  exercise_title: 'Bench Press (Barbell)',
  superset_id: '',
  exercise_notes: '',
  set_index: 0,
  set_type: 'normal',
  weight_kg: 60,
  reps: 5,
  distance_km: '',
  duration_seconds: '',
  rpe: '',
};

function csvOf(usual, rows) {
  const line = (values) => values.map((value) => `"${String(value).replaceAll('"', '""')}"`).join();
  const lines = rows.map((row) => line(Object.values({ ...usual, ...row })));
  return [Object.keys(usual).join(), ...lines].join('\n');
}

/** Each row is a bench press of 60 × 5 on 15 March 2024, but for the cells that it gives. */
export const strongCsv = (...rows) => csvOf(STRONG_ROW, rows);
export const hevyCsv = (...rows) => csvOf(HEVY_ROW, rows);

export const RUN_START = Date.UTC(2024, 2, 15, 12);
const METRES_PER_DEGREE = 111_195;

/** A straight line north, with a point every 5 seconds. */
export function segment({ fromSec = 0, fromM = 0, seconds = 400, speed = 2.5 } = {}) {
  const points = Array.from({ length: seconds / 5 + 1 }, (_, index) => {
    const lat = 48 + (fromM + index * 5 * speed) / METRES_PER_DEGREE;
    const time = new Date(RUN_START + (fromSec + index * 5) * 1000).toISOString();
    return `<trkpt lat="${lat}" lon="11"><ele>500</ele><time>${time}</time></trkpt>`;
  });
  return `<trkseg>${points.join('\n')}</trkseg>`;
}

export function gpx(...tracks) {
  const body = tracks.map((track) => `<trk>${track}</trk>`).join('');
  return `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
}

export const aFile = (text, name = 'picked') => ({
  name,
  bytes: text.length,
  readText: async () => text,
});

export function read(text, options = {}) {
  return readImport([aFile(text)], { now: NOW, units: METRIC, ...options });
}

let lastId = 0;
const newId = () => `id-${++lastId}`;

/** Reads, previews and confirms. The result can be handed back in as `held`. */
export async function imported(
  text,
  { held = { sessions: [], ownExercises: [] }, matches, ...options } = {},
) {
  const reading = await read(text, options);
  if (reading.status !== 'ready') throw new Error(reading.message);
  const preview = previewImport(reading.findings, held);
  const importId = newId();
  const entries = importEntries(preview, { importId, matches, newId });
  const sessions = bodiesOf('session', entries);
  const lifts = sessions.flatMap((session) => session.lifts ?? []);
  return {
    importId,
    preview,
    entries,
    sessions,
    lifts,
    sets: lifts.flatMap((lift) => lift.sets),
    ownExercises: bodiesOf('ownExercise', entries),
    routes: bodiesOf('route', entries),
    setAside: preview.setAside.map(({ line, reason }) => `${line}: ${reason}`),
  };
}
