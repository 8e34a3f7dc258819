// Prints the accuracy and the chunk times of the edge hints. See docs/edge-hints.md.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { decodeImageFile, listImagePaths } from '../support/image-files.mjs';
import { importAppModules } from '../support/import-app-modules.mjs';
import { skiaExports } from '../support/skia.mjs';
import { generateFlyer } from './flyers.mjs';
import { printAccuracy, printChunkTimes } from './report.mjs';
import { FLYER_SCENARIOS, PHOTO_SCENARIOS } from './scenarios.mjs';

const { Skia } = skiaExports;
const { analyzeEdges, runChunk } = await importAppModules([
  'src/domain/edge-hints/run-in-chunks.js',
  'src/drawing/edge-hints/analyze-edges.js',
]);

const { values: options, positionals: imageDirectories } = parseArgs({
  allowPositionals: true,
  options: {
    seed: { type: 'string', default: '1' },
    count: { type: 'string', default: '10' },
    size: { type: 'string' },
    'error-directory': { type: 'string' },
  },
});

// CPU time, unlike elapsed time, does not count waiting for a busy machine.
function measureCpuTime(task) {
  const startUsage = process.cpuUsage();
  const result = task();
  const { user, system } = process.cpuUsage(startUsage);
  return [result, (user + system) / 1000];
}

function analyzeFlyer({ bytes, inputs }) {
  const [image, decodeTimeMs] = measureCpuTime(() =>
    Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)),
  );
  const steps = analyzeEdges(image, inputs);
  const chunkTimesMs = [];
  for (;;) {
    const [step, timeMs] = measureCpuTime(() => runChunk(steps));
    chunkTimesMs.push(timeMs);
    if (step.done) {
      image.dispose();
      return { ...step.value, times: { decodeTimeMs, chunkTimesMs } };
    }
  }
}

function hasOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function getOutcome(expectedHint, { hints, uncertainEdges }) {
  const isExpected = ({ kind, rect }) =>
    kind === expectedHint?.kind && hasOverlap(rect, expectedHint.rect);
  const isFound = hints.some(isExpected);
  const isUncertain = !isFound && uncertainEdges.length > 0;
  return {
    hasDefect: Boolean(expectedHint),
    isFound,
    isUncertain,
    isMissed: Boolean(expectedHint) && !isFound && !isUncertain,
    isFalseAlarm: !hints.every(isExpected),
  };
}

function writeErrorCase(
  outputDirectory,
  name,
  { bytes, format, expectedHint },
  { hints },
) {
  const basePath = path.join(outputDirectory, name.replace(/\W+/g, '-'));
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(`${basePath}.${format.toLowerCase()}`, bytes);
  writeFileSync(`${basePath}.json`, JSON.stringify({ expectedHint, hints }));
}

function runTrial({ scenarioName, ...flyerOptions }) {
  const flyer = generateFlyer({ ...flyerOptions, sizeName: options.size });
  const result = analyzeFlyer(flyer);
  const outcome = getOutcome(flyer.expectedHint, result);
  const { sizeName } = flyer;
  if (
    options['error-directory'] &&
    (outcome.isMissed || outcome.isFalseAlarm)
  ) {
    writeErrorCase(
      options['error-directory'],
      `${flyerOptions.seed} ${sizeName}`,
      flyer,
      result,
    );
  }
  return {
    ...outcome,
    scenarioName,
    sizeName,
    ...result.times,
  };
}

function runScenarios(scenarios, seedPrefix, photo) {
  return Object.entries(scenarios).flatMap(([scenarioName, layers]) =>
    Array.from({ length: Number(options.count) }, (_, index) =>
      runTrial({
        scenarioName,
        layers,
        photo,
        seed: `${seedPrefix} ${scenarioName} ${index}`,
      }),
    ),
  );
}

function runPhotoScenarios(imagePath) {
  const photo = decodeImageFile(imagePath);
  const trials = runScenarios(
    PHOTO_SCENARIOS,
    `${options.seed} ${path.basename(imagePath)}`,
    photo,
  );
  photo.dispose();
  return trials;
}

const trials =
  imageDirectories.length > 0
    ? imageDirectories.flatMap(listImagePaths).flatMap(runPhotoScenarios)
    : runScenarios(FLYER_SCENARIOS, options.seed);
printAccuracy(trials);
printChunkTimes(trials);
