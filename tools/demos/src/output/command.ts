import { CATALOG, type Exercise } from '@plimsoll/training';

import { demoOf } from '../moves';
import { withPhotographer, type Photographer } from './browser';

function exerciseNamed(id: string) {
  const exercise = CATALOG.find((each) => each.id === id);
  if (!exercise) throw new Error(`The catalog has no exercise "${id}".`);
  return exercise;
}

/** Runs the work on the exercises named on the command line, or on all of them. */
export async function runCommand(
  work: (exercises: readonly Exercise[], photographer: Photographer) => Promise<void>,
) {
  try {
    const ids = process.argv.slice(2);
    const exercises = ids.length > 0 ? ids.map(exerciseNamed) : CATALOG;
    // A missing pose should stop the command now, not minutes into drawing.
    for (const { id } of exercises) demoOf(id);
    await withPhotographer((photographer) => work(exercises, photographer));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
