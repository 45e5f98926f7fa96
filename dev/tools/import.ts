import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { importEntries, previewImport, readImport } from '@plimsoll/interchange';
import {
  bodiesOf,
  roundTo,
  sessionVolumeKg,
  sum,
  type Session,
  type Units,
} from '@plimsoll/training';

const USAGE = 'Usage: npm run -s tool:import -- FILE [--unit kg|lb]';

/** Someone who lifts in pounds is taken to run in miles. */
const UNITS = new Map<string | undefined, Units>([
  ['kg', { weightUnit: 'kg', distanceUnit: 'km' }],
  ['lb', { weightUnit: 'lb', distanceUnit: 'mi' }],
]);

/** Quarter-kilo plates make ties common, so they round to even instead of always up. */
const ONE_DECIMAL = new Intl.NumberFormat('en', {
  maximumFractionDigits: 1,
  roundingMode: 'halfEven',
  useGrouping: false,
});

async function sessionsIn(path: string, units?: Units): Promise<Session[]> {
  const { size } = await stat(path);
  const file = { name: path, bytes: size, readText: () => readFile(path, 'utf8') };
  const reading = await readImport([file], { now: Date.now(), units });
  if (reading.status !== 'ready') throw new Error(reading.message);

  const preview = previewImport(reading.findings, { sessions: [], ownExercises: [] });
  for (const { line, reason } of preview.setAside) {
    console.error(line === null ? reason : `Line ${line}: ${reason}`);
  }
  return bodiesOf('session', importEntries(preview, { importId: randomUUID(), newId: randomUUID }));
}

function totalsOf(sessions: Session[]) {
  const workouts = sessions.filter((session) => session.type === 'strength');
  const runs = sessions.filter((session) => session.type === 'run');
  const lifts = workouts.flatMap((workout) => workout.lifts);
  const sets = lifts.flatMap((lift) => lift.sets).filter(({ reps }) => reps > 0);
  return {
    workouts: workouts.length,
    sets: sets.length,
    warmupSets: sets.filter(({ warmup }) => warmup).length,
    volumeKg: Number(ONE_DECIMAL.format(sum(workouts.map(sessionVolumeKg)))),
    runs: runs.length,
    distanceKm: roundTo(sum(runs.map(({ run }) => run.distanceKm)), 2),
  };
}

async function main() {
  const { values, positionals } = parseArgs({
    options: { unit: { type: 'string' } },
    allowPositionals: true,
  });
  const [path] = positionals;
  const units = UNITS.get(values.unit);
  if (!path || (values.unit && !units)) throw new Error(USAGE);
  console.log(JSON.stringify(totalsOf(await sessionsIn(path, units))));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
