// Draws the start, middle and end of each movement on contact sheets, to check poses by eye.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { Exercise } from '@plimsoll/training';
import sharp from 'sharp';

import type { Photographer } from './output/browser';
import { runCommand } from './output/command';

const FOLDER = path.join(__dirname, '../dist');
const EXERCISES_PER_SHEET = 8;
const SHARES = [0, 0.5, 1];
const PIXELS = 260;

async function writeSheet(
  file: string,
  exercises: readonly Exercise[],
  photographer: Photographer,
) {
  const cells: Buffer[] = [];
  for (const { id, muscles } of exercises) {
    const pictures = await photographer({ id, muscles, shares: SHARES, pixels: PIXELS });
    for (const picture of pictures) cells.push(await picture.png().toBuffer());
  }
  await sharp(cells, { join: { across: 2 * SHARES.length, shim: 2 } }).toFile(file);
  console.log(`${file}: ${exercises.map(({ id }) => id).join(', ')}`);
}

void runCommand(async (exercises, photographer) => {
  await mkdir(FOLDER, { recursive: true });
  for (let first = 0; first < exercises.length; first += EXERCISES_PER_SHEET) {
    const file = path.join(FOLDER, `sheet-${first / EXERCISES_PER_SHEET + 1}.png`);
    await writeSheet(file, exercises.slice(first, first + EXERCISES_PER_SHEET), photographer);
  }
});
