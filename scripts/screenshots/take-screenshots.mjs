// Usage: npm run screenshots -- [--state PATTERN] [--size WIDTHxHEIGHT]... [--readme]
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { SCREEN_STATES } from '../../e2e/screen-states/index.js';
import { startPreviewServer } from '../support/preview-server.mjs';
import { captureState } from './capture-state.mjs';
import { DEVICES_BY_SIZE } from './devices.mjs';
import { renderReadmeImage } from './readme-image.mjs';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const OUTPUT_DIRECTORY = 'build/screenshots';
const README_IMAGE_PATH = 'docs/images/screens.png';
const SIZES = Object.keys(DEVICES_BY_SIZE);

function parseOptions() {
  const { values } = parseArgs({
    options: {
      state: { type: 'string', default: '' },
      size: { type: 'string', multiple: true, default: SIZES },
      readme: { type: 'boolean' },
    },
  });
  const states = SCREEN_STATES.filter(({ name }) => name.match(values.state));
  if (states.length === 0) {
    throw new Error(`No state name matches --state "${values.state}"`);
  }
  const unknownSize = values.size.find(size => !SIZES.includes(size));
  if (unknownSize) {
    throw new Error(`--size "${unknownSize}" is not in: ${SIZES.join(', ')}`);
  }
  return { states, sizes: values.size, isReadme: values.readme };
}

function writeImage(relativePath, png) {
  const imagePath = path.join(PROJECT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(imagePath), { recursive: true });
  writeFileSync(imagePath, png);
  console.log(relativePath);
}

async function writeScreenshots(server, { states, sizes }) {
  const devices = sizes.map(size => DEVICES_BY_SIZE[size]);
  for (const state of states) {
    const page = await server.createPage();
    const pngsByDevice = await captureState(page, state, devices);
    await page.close();
    for (const [sizeIndex, size] of sizes.entries()) {
      pngsByDevice[sizeIndex].forEach((png, index) =>
        writeImage(
          `${OUTPUT_DIRECTORY}/${size}/${state.name}.${index + 1}.png`,
          png,
        ),
      );
    }
  }
}

const options = parseOptions();
const server = await startPreviewServer();
try {
  if (options.isReadme) {
    writeImage(README_IMAGE_PATH, await renderReadmeImage(server));
  } else {
    await writeScreenshots(server, options);
  }
} finally {
  await server.close();
}
