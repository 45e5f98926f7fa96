import express from 'express';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { chromium } from 'playwright-core';

import { listen } from '../../apps/backend/src/http/listen';
import { chromiumPath } from '../../tools/demos/src/output/chromiumPath';

const DEV_API_URL = 'http://127.0.0.1:4000';

/** Builds the browser preview, serves it, and opens Chromium. */
export async function startPreview() {
  const site = await mkdtemp(join(tmpdir(), 'plimsoll-preview-'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', site],
    {
      cwd: join(__dirname, '../../dev/preview'),
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const server = await listen(express().use(express.static(site)), 0, '127.0.0.1');
  const browser = await chromium.launch({ executablePath: chromiumPath() });

  return {
    /** A page with storage of its own, whose calls go to the test backend. */
    async openDevice() {
      const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
      await page.route(`${DEV_API_URL}/**`, (route) =>
        route.continue({
          url: route.request().url().replace(DEV_API_URL, process.env.TEST_API_URL),
        }),
      );
      await page.goto(`http://127.0.0.1:${server.port}`);
      return page;
    },
    async stop() {
      await browser.close();
      await server.close();
      await rm(site, { recursive: true });
    },
  };
}
