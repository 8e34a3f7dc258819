// A Thursday, so that ready dates cross a weekend.
const START_TIME = new Date(2027, 0, 14, 10);

/**
 * Every screen and state, for the screenshots and the accessibility test. Each has:
 * - `name`;
 * - `steps`, which lead to it from a blank page;
 * - `isFullLength`, if the screenshots also cover what scrolling down reveals;
 * - `isBusy`, if it shows a progress indicator that never ends.
 */
const SCREEN_STATES = [
  ...require('./home'),
  ...require('./settings'),
  ...require('./price-list'),
  ...require('./calculator'),
  ...require('./tools'),
  ...require('./fit-checker'),
  ...require('./compare-and-quote'),
];

/** Takes a blank `page` to a state, with Reduce Motion on and a fixed date. */
async function showScreenState(page, { steps, isBusy }) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.setSystemTime(START_TIME);
  for (const runStep of steps) {
    await runStep(page);
  }
  // A phone has no pointer to leave a control highlighted.
  await page.mouse.move(0, 0);
  if (!isBusy) {
    await page
      .getByRole('progressbar', { includeHidden: true })
      .first()
      .waitFor({ state: 'detached' });
  }
}

module.exports = { SCREEN_STATES, showScreenState };
