import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { CATALOG } from '@plimsoll/training';
import sharp from 'sharp';

import { animationFile, ASSETS, INDEX_FILE } from '../files';

const IDS = CATALOG.map(({ id }) => id).sort();
const PICTURES = readdirSync(ASSETS).filter((name) => name.endsWith('.webp'));

test('every catalog exercise has an animation and a still, and no others ship', () => {
  const wanted = IDS.flatMap((id) => [`${id}.webp`, `${id}.still.webp`]);
  expect([...PICTURES].sort()).toEqual(wanted.sort());
});

test('no picture stands for two exercises', () => {
  const contents = PICTURES.map((name) => readFileSync(path.join(ASSETS, name), 'latin1'));
  expect(new Set(contents).size).toBe(PICTURES.length);
});

test('the app can look up the demo of every catalog exercise', () => {
  const entries = readFileSync(INDEX_FILE, 'utf8').matchAll(/^ {2}'?([\w-]+)'?: \{/gm);
  expect([...entries].map(([, id]) => id)).toEqual(IDS);
});

test('every animation is a square of 32 frames that loops for ever', async () => {
  for (const id of IDS) {
    const { width, height, pages, loop } = await sharp(animationFile(id)).metadata();
    expect({ id, width, height, pages, loop }).toEqual({
      id,
      width: 480,
      height: 480,
      pages: 32,
      loop: 0,
    });
  }
});

test('the demos add at most 12 MB to the app', () => {
  const sizes = PICTURES.map((name) => statSync(path.join(ASSETS, name)).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(12_000_000);
});
