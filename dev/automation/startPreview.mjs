import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {chromium} from '@playwright/test';
import {build, preview} from 'vite';
import {findChromium} from '../findChromium.js';
import {createAppDriver} from './createAppDriver.js';

const configFile = fileURLToPath(
  new URL('../vite.config.mjs', import.meta.url),
);

/**
 * Builds the preview for production, serves it on a free loopback port and
 * launches Chromium. `openApp(contextOptions)` opens an empty app.
 */
export async function startPreview() {
  const outDir = await fs.mkdtemp(path.join(os.tmpdir(), 'mullion-preview-'));
  const config = {configFile, logLevel: 'warn', build: {outDir}};
  await build(config);
  const server = await preview({...config, preview: {port: 0}});
  const browser = await chromium.launch({executablePath: findChromium()});

  return {
    async openApp(contextOptions) {
      const page = await browser.newPage({
        baseURL: server.resolvedUrls.local[0],
        viewport: {width: 390, height: 844},
        locale: 'en-GB',
        ...contextOptions,
      });
      page.on('pageerror', error => console.error(error));
      const app = createAppDriver(page);
      await app.open();
      return {page, app};
    },

    async close() {
      await browser.close();
      await server.close();
      await fs.rm(outDir, {recursive: true});
    },
  };
}
