import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { build, mergeConfig, preview } from 'vite';
import { getLaunchOptions } from '../../e2e/support/chromium.js';
import { STORAGE_KEY_PREFIX } from '../../e2e/support/stored-tables.js';
import { importAppModules } from './import-app-modules.mjs';

const VITE_CONFIG_PATH = path.resolve(
  import.meta.dirname,
  '../../dev/vite.config.mjs',
);

const { createFakeMmkv, createKeyValueStore, writeData } =
  await importAppModules([
    'src/services/key-value-store.js',
    'src/storage/write-data.js',
    'test/fakes/mmkv.js',
  ]);

/** Returns the localStorage entries that the app would write for `data`. */
function createStorageEntries(data) {
  const mmkv = createFakeMmkv();
  writeData(createKeyValueStore({ createMMKV: () => mmkv }), data);
  return Array.from(mmkv.values, ([key, value]) => ({
    name: STORAGE_KEY_PREFIX + key,
    value,
  }));
}

/** Playwright's storageState option takes up to a minute for 5,000 jobs. */
async function storeEntries(page, entries) {
  await page.route(
    '/blank',
    route => route.fulfill({ contentType: 'text/html', body: '' }),
    { times: 1 },
  );
  await page.goto('/blank');
  await page.evaluate(
    items =>
      items.forEach(({ name, value }) => localStorage.setItem(name, value)),
    entries,
  );
}

/**
 * Builds the production preview, serves it on a free loopback port and launches
 * Chromium. `viteOverrides` is merged into the Vite config. Resolves to
 * `{ createPage, openPage, close }`; the caller must call `close`.
 */
export async function startPreviewServer(viteOverrides = {}) {
  const outDir = mkdtempSync(path.join(tmpdir(), 'quoin-preview-'));
  const config = mergeConfig(
    {
      configFile: VITE_CONFIG_PATH,
      logLevel: 'error',
      build: { outDir },
      preview: { port: 0 },
    },
    viteOverrides,
  );
  await build(config);
  const server = await preview(config);
  const { origin } = new URL(server.resolvedUrls.local[0]);
  const browser = await chromium.launch(getLaunchOptions());

  /** Creates a blank page with its own storage. `pageOptions` are Playwright's. */
  function createPage(pageOptions) {
    return browser.newPage({
      baseURL: origin,
      locale: 'en-US',
      viewport: { width: 390, height: 844 },
      ...pageOptions,
    });
  }

  /**
   * Opens the app over `data`, which has the shape that `writeData` takes.
   * Chromium limits localStorage to about 5 million characters.
   */
  async function openPage({ data, ...pageOptions } = {}) {
    const page = await createPage(pageOptions);
    if (data) {
      await storeEntries(page, createStorageEntries(data));
    }
    await page.goto('/?fullscreen');
    return page;
  }

  async function close() {
    await browser.close();
    await server.close();
    rmSync(outDir, { recursive: true });
  }

  return { createPage, openPage, close };
}
