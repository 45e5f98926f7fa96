import { existsSync } from 'node:fs';

import { CATALOG } from '@plimsoll/training';

import { runCommand } from './output/command';
import { animationFile } from './output/files';
import { writeAnimation, writeIndex, writeStill } from './output/write';

void runCommand(async (exercises, photographer) => {
  for (const exercise of exercises) {
    await writeAnimation(exercise, photographer);
    await writeStill(exercise, photographer);
    console.log(`Drew ${exercise.id}`);
  }
  const ids = CATALOG.map(({ id }) => id).sort();
  await writeIndex(ids.filter((id) => existsSync(animationFile(id))));
});
