import { writeFile } from 'node:fs/promises';

import type { Exercise } from '@plimsoll/training';
import { Image } from 'node-webpmux';
import { format, resolveConfig } from 'prettier';

import { demoOf } from '../moves';
import type { Photographer } from './browser';
import { animationFile, INDEX_FILE, indexSource, stillFile } from './files';
import { TIMELINES } from './timeline';

const ANIMATION = { pixels: 480, quality: 48 };
const STILL = { pixels: 216, quality: 82 };

/**
 * Each frame is encoded whole and the frames are then joined. Encoding them as one animation
 * skips pixels that barely changed, which leaves trails on a dark ground.
 */
export async function writeAnimation({ id, muscles }: Exercise, photographer: Photographer) {
  const { pixels, quality } = ANIMATION;
  const beats = TIMELINES[demoOf(id).rhythm];
  const shares = [...new Set(beats.map(({ share }) => share))];
  const pictures = await photographer({ id, muscles, shares, pixels });
  const encoded = await Promise.all(
    pictures.map((picture) => picture.webp({ quality, effort: 6 }).toBuffer()),
  );
  const frames = beats.map(({ share, milliseconds }) => {
    const buffer = encoded[shares.indexOf(share)];
    if (!buffer) throw new Error(`The browser drew too few frames of ${id}`);
    return { buffer, delay: milliseconds };
  });
  await Image.save(animationFile(id), { width: pixels, height: pixels, frames });
}

export async function writeStill({ id, muscles }: Exercise, photographer: Photographer) {
  const { pixels, quality } = STILL;
  const shares = [demoOf(id).still];
  const [picture] = await photographer({ id, muscles, shares, pixels, closeUp: true });
  await picture?.webp({ quality, effort: 6 }).toFile(stillFile(id));
}

export async function writeIndex(ids: readonly string[]) {
  const style = await resolveConfig(INDEX_FILE);
  await writeFile(INDEX_FILE, await format(indexSource(ids), { ...style, filepath: INDEX_FILE }));
}
