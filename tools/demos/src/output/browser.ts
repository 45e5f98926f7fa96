import path from 'node:path';

import { build } from 'esbuild';
import { chromium } from 'playwright-core';
import sharp, { type Sharp } from 'sharp';

import type { Shoot } from '../stage/page';
import { chromiumPath } from './chromiumPath';

export type Photographer = (shoot: Shoot) => Promise<Sharp[]>;

/** Drawn this many times too large and scaled down, which smooths every edge. */
const OVERSAMPLING = 2;

/** Opens one browser for as long as the work takes. */
export async function withPhotographer(work: (photographer: Photographer) => Promise<void>) {
  const entryPoints = [path.join(__dirname, '../stage/page.ts')];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false });
  const browser = await chromium.launch({
    executablePath: chromiumPath(),
    // Software WebGL needs no graphics card.
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
  });
  try {
    const page = await browser.newPage();
    for (const { text } of outputFiles) await page.addScriptTag({ content: text });
    await work(async (shoot) => {
      const enlarged = { ...shoot, pixels: shoot.pixels * OVERSAMPLING };
      const pictures = await page.evaluate((request) => photograph(request), enlarged);
      return pictures.map((png) =>
        sharp(Buffer.from(png, 'base64')).removeAlpha().resize(shoot.pixels),
      );
    });
  } finally {
    await browser.close();
  }
}
