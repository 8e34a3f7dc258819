// Compares the app's ink estimate with Ghostscript's ink_cov, for accuracy and
// speed, on every image in a directory. docs/ink.md describes the method.
// Usage: npm run ink:measure -- <image directory>
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listImagePaths } from '../support/image-files.mjs';
import { importAppModules } from '../support/import-app-modules.mjs';
import { skiaExports } from '../support/skia.mjs';
import { getMean, getSum } from '../support/statistics.mjs';
import { createPreview } from './create-preview.mjs';
import { runInkCov, writeImagePage } from './ghostscript.mjs';

const RUN_COUNT = 5;
const WHOLE_IMAGE = { x: 0, y: 0, width: 1, height: 1 };
const ONE_PIXEL_IMAGE = {
  size: { widthPx: 1, heightPx: 1 },
  rgbPixels: Uint8Array.of(200, 100, 50),
};

const { PROCESS_INKS, estimateDesignInk, getInkPct } = await importAppModules([
  'src/domain/ink/estimate-ink-coverage.js',
  'src/domain/ink/process-inks.js',
  'src/drawing/ink/estimate-design-ink.js',
]);
const imageService = {
  loadEncodedData: async filePath =>
    skiaExports.Skia.Data.fromBytes(readFileSync(filePath)),
};

/** Runs the app's estimate on the file at `previewPath`. Resolves as runInkCov returns. */
async function runEstimate(previewPath) {
  const startUsage = process.cpuUsage();
  const estimate = await estimateDesignInk(
    imageService,
    previewPath,
    WHOLE_IMAGE,
  );
  const { user, system } = process.cpuUsage(startUsage);
  return {
    inkPcts: PROCESS_INKS.map(ink => getInkPct(estimate, ink)),
    cpuMs: (user + system) / 1000,
  };
}

/** Resolves to the result with the lowest `cpuMs` of RUN_COUNT calls of `runTask`. */
async function findFastestRun(runTask) {
  const results = [];
  while (results.length < RUN_COUNT) {
    results.push(await runTask());
  }
  return results.sort((first, second) => first.cpuMs - second.cpuMs)[0];
}

function measureApp(preview, workDirectory) {
  const previewPath = path.join(workDirectory, 'preview');
  writeFileSync(previewPath, preview.bytes);
  return findFastestRun(() => runEstimate(previewPath));
}

function measureGhostscript(preview, workDirectory) {
  const pagePath = path.join(workDirectory, 'page.ps');
  writeImagePage(pagePath, preview);
  return findFastestRun(() => runInkCov(pagePath));
}

async function measureImage(imagePath, workDirectory) {
  const preview = createPreview(imagePath);
  const app = await measureApp(preview, workDirectory);
  const ghostscript = await measureGhostscript(preview, workDirectory);
  const inkErrors = app.inkPcts.map(
    (inkPct, index) => inkPct - ghostscript.inkPcts[index],
  );
  return {
    file: path.basename(imagePath),
    pixels: `${preview.size.widthPx} × ${preview.size.heightPx}`,
    expectedTotal: getSum(ghostscript.inkPcts),
    totalError: Math.abs(getSum(inkErrors)),
    inkError: Math.max(...inkErrors.map(Math.abs)),
    appMs: app.cpuMs,
    ghostscriptMs: ghostscript.cpuMs,
    speedRatio: ghostscript.cpuMs / app.cpuMs,
  };
}

function roundValues(record) {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [
      key,
      typeof value === 'number' ? Number(value.toFixed(2)) : value,
    ]),
  );
}

function printResults(rows, startupMs) {
  const getColumn = key => rows.map(row => row[key]);
  const appMs = getMean(getColumn('appMs'));
  const ghostscriptMs = getMean(getColumn('ghostscriptMs'));
  console.table(rows.map(roundValues));
  console.table(
    roundValues({
      Images: rows.length,
      'Mean error of C + M + Y + K': getMean(getColumn('totalError')),
      'Largest error of C + M + Y + K': Math.max(...getColumn('totalError')),
      'Largest error of one ink': Math.max(...getColumn('inkError')),
      'App, mean ms': appMs,
      'Ghostscript, mean ms': ghostscriptMs,
      'Ghostscript start-up, ms': startupMs,
      'Speed ratio': ghostscriptMs / appMs,
      'Speed ratio, lowest': Math.min(...getColumn('speedRatio')),
      'Speed ratio without start-up': (ghostscriptMs - startupMs) / appMs,
    }),
  );
  console.log(`Node ${process.version} ${process.execArgv.join(' ')}`);
}

async function measureDirectory(imageDirectory) {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'quoin-ink-'));
  try {
    const rows = [];
    for (const imagePath of listImagePaths(imageDirectory)) {
      rows.push(await measureImage(imagePath, workDirectory));
    }
    const startup = await measureGhostscript(ONE_PIXEL_IMAGE, workDirectory);
    printResults(rows, startup.cpuMs);
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}

if (process.argv.length === 3) {
  await measureDirectory(process.argv[2]);
} else {
  console.error('Usage: npm run ink:measure -- <image directory>');
  process.exitCode = 1;
}
