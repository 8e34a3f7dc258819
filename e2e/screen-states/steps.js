const actions = require('../support/actions');
const { chooseFile, createPng } = require('../support/design-files');
const { parseTables, serializeTables } = require('../support/stored-tables');
const { createExtremeTables } = require('./extreme-tables');
const { createFullTables } = require('./full-tables');

// Each export returns a step: an async function of a Playwright page.

/** Turns `action(page, ...values)` into a function from `values` to a step. */
function defineStep(action) {
  return (...values) =>
    page =>
      action(page, ...values);
}

async function launchApp(page, url) {
  await page.goto(url);
  await page.getByRole('banner').waitFor();
}

const launchEmpty = () => page => launchApp(page, '/?fullscreen');

// The demo artwork takes seconds to draw, so its storage state is reused.
let demoStorage;

/** `getChanges` receives the demo data's tables and returns those to replace. */
const launchDemo = getChanges => async page => {
  if (!demoStorage) {
    await launchApp(page, '/?demo&fullscreen');
    demoStorage = await page.context().storageState({ indexedDB: true });
    await page.goto('about:blank');
  }
  const [origin] = demoStorage.origins;
  const tables = parseTables(origin.localStorage);
  const localStorage = serializeTables({ ...tables, ...getChanges?.(tables) });
  await page
    .context()
    .setStorageState({ cookies: [], origins: [{ ...origin, localStorage }] });
  await launchApp(page, '/?fullscreen');
};

const launchExtreme = () => launchDemo(createExtremeTables);
const launchFull = () => launchDemo(createFullTables);

const pressControl = (role, name) => page =>
  actions.getControl(page, role, name).click();

const chooseImage = (widthPx, heightPx) => async page =>
  chooseFile(page, await createPng(page, widthPx, heightPx));

/** Waits for `text` and scrolls it into view. */
const showText = text => page =>
  page.getByText(text).last().scrollIntoViewIfNeeded();

module.exports = {
  chooseFile: defineStep(chooseFile),
  chooseImage,
  enableFault: defineStep(actions.enableFault),
  launchDemo,
  launchEmpty,
  launchExtreme,
  launchFull,
  pressButton: defineStep(actions.pressButton),
  pressControl,
  pressRadio: defineStep(actions.pressRadio),
  saveSamplePrices: defineStep(actions.saveSamplePrices),
  showText,
  typeText: defineStep(actions.typeText),
};
