import { readFile } from 'node:fs/promises';
import {
  enableFault,
  getControl,
  pressButton,
  pressRadio,
  saveSamplePrices,
  typeText,
} from './support/actions';
import { chooseFile, createPng } from './support/design-files';
import { expect, test } from './support/fixtures';

async function chooseA5Design(page) {
  await chooseFile(page, await createPng(page, 1819, 2551));
  await expect(page.getByTestId('bleed-verdict')).toHaveText('Pass');
}

const getSheetBox = page => page.getByTestId('proof-sheet').boundingBox();

/** Waits until the sheet is `expectedRatio` times as wide as `initialBox`. */
function expectSheetWidthRatio(page, initialBox, expectedRatio) {
  return expect
    .poll(async () => (await getSheetBox(page)).width / initialBox.width)
    .toBeCloseTo(expectedRatio);
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await saveSamplePrices(page);
  await pressButton(page, 'New job');
  await typeText(page, 'Job name', 'Open day');
  await pressButton(page, /^Size:/);
  await pressRadio(page, /A5/);
  await pressButton(page, /^Fit check/);
});

test('a design is attached, marked ready and reported after a reload', async ({
  page,
}) => {
  await chooseA5Design(page);
  await getControl(page, 'checkbox', /^Text and logos/).click();
  await pressButton(page, 'Attach to job');
  await pressButton(page, 'Mark ready');
  await expect(page.getByTestId('fit-status')).toHaveText('Ready');

  await page.reload();
  await pressButton(page, /^Open day/);
  await expect(page.getByTestId('job-status').last()).toHaveText('Ready');
  await pressButton(page, 'Fit check: Passed');
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Save report image');

  const download = await downloadEvent;
  const bytes = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe('Open-day-fit-check.png');
  expect(bytes.toString('latin1', 0, 4)).toBe('\x89PNG');
});

test('a double tap zooms the design and its guides together', async ({
  page,
}) => {
  await chooseA5Design(page);
  const initialBox = await getSheetBox(page);

  await page.getByTestId('proof-view').dblclick();

  await expectSheetWidthRatio(page, initialBox, 4);
  const guideWidth = await page
    .getByTestId('bleed-guide')
    .evaluate(path => path.getBBox().width);
  expect(guideWidth / initialBox.width).toBeCloseTo(4, 1);
});

test('a pinch zooms the design', async ({ page }) => {
  await chooseA5Design(page);
  const { x, y, width, height } = await getSheetBox(page);
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: x + width / 2 + offset,
        y: y + height / 2,
      })),
    });

  await sendTouches('touchStart', [-20, 20]);
  for (let offset = 25; offset <= 120; offset += 5) {
    await sendTouches('touchMove', [-offset, offset]);
  }
  await sendTouches('touchEnd', []);

  await expect
    .poll(async () => (await getSheetBox(page)).width)
    .toBeGreaterThan(2 * width);
});

test('a tap on an edge hint zooms to its outline', async ({ page }) => {
  await chooseA5Design(page);
  const initialBox = await getSheetBox(page);

  await page.getByTestId('edge-hints').getByRole('button').click();

  await expectSheetWidthRatio(page, initialBox, 5);
  await expect(page.getByTestId('proof-highlights')).toBeInViewport();
});

test('the trimmed view cuts off the bleed and hides the guides', async ({
  page,
}) => {
  await chooseA5Design(page);
  const initialBox = await getSheetBox(page);

  await getControl(page, 'checkbox', 'Trimmed').click();

  await expectSheetWidthRatio(page, initialBox, 148 / 154);
  await expect(page.getByTestId('bleed-guide')).toHaveCount(0);
});

test('a text file named as a PNG is refused', async ({ page }) => {
  await chooseFile(page, Buffer.from('Not an image'));

  await expect(page.getByText('Could not read image')).toBeVisible();
});

test('a design is chosen after access is granted in the settings', async ({
  page,
}) => {
  await enableFault(page, 'denyPermission');
  await pressButton(page, 'Choose design');

  await pressButton(page, 'Open settings');
  await chooseA5Design(page);

  await expect(page.getByText('Allow photo access')).toBeHidden();
});
