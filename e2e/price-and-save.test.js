import {
  dragSlider,
  enableFault,
  getControl,
  getTotal,
  pressButton,
  saveSamplePrices,
  typeText,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await saveSamplePrices(page);
  await pressButton(page, 'New job');
});

test('a fresh install shows a price after four taps', async ({ page }) => {
  await expect(getTotal(page)).toHaveText('€17.50');
});

test('a job priced by dragging sliders reopens after a reload', async ({
  page,
}) => {
  await typeText(page, 'Job name', 'Open day');
  await dragSlider(page, 'Size', { from: 0, to: 2 / 7 });
  await dragSlider(page, 'Paper', { from: 0, to: 2 / 7 });
  await dragSlider(page, 'Quantity', { from: 0.4, to: 0.6 });
  await expect(getTotal(page)).toHaveText('€130.00');
  await pressButton(page, 'Save');

  await page.reload();
  await pressButton(page, /^Open day/);

  await expect(getControl(page, 'textbox', 'Exact quantity')).toHaveValue(
    '1000',
  );
  await expect(getTotal(page)).toHaveText('€130.00');
});

test('a tap on the track moves a slider', async ({ page }) => {
  await getControl(page, 'slider', 'Quantity').click();

  await expect(getControl(page, 'textbox', 'Exact quantity')).toHaveValue(
    '250',
  );
});

test('a failed write keeps the edits on screen', async ({ page }) => {
  await typeText(page, 'Job name', 'Open day');
  await enableFault(page, 'failWrites');

  await pressButton(page, 'Save');

  await expect(page.getByTestId('snackbar')).toHaveText('Could not save');
  await expect(getControl(page, 'textbox', 'Job name')).toHaveValue('Open day');
});
