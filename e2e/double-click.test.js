import {
  getControl,
  pressButton,
  saveSamplePrices,
  typeText,
} from './support/actions';
import { expect, test } from './support/fixtures';

// The mouse stays in position, so the second click hits whatever is there by then.
const doubleClickButton = (page, name) =>
  getControl(page, 'button', name).dblclick();

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await saveSamplePrices(page);
  await pressButton(page, 'New job');
  await typeText(page, 'Exact quantity', '2000');
});

test('a double click on Back leaves the prompt open', async ({ page }) => {
  await doubleClickButton(page, 'Back');

  await expect(page.getByText('Save your changes?')).toBeVisible();
});

test('a double click on Done does not press Save beneath it', async ({
  page,
}) => {
  await pressButton(page, /^Turnaround/);

  await doubleClickButton(page, 'Done');

  await pressButton(page, 'Back');
  await expect(page.getByText('Save your changes?')).toBeVisible();
});

test('a key press is never taken for a second click', async ({ page }) => {
  const radio = getControl(page, 'radio', 'Poster');

  await radio.press('Enter');

  await expect(radio).toBeChecked();
});
