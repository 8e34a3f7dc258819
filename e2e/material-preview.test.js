import {
  getControl,
  getTotal,
  pressButton,
  pressRadio,
  saveSamplePrices,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getSheet = page => getControl(page, 'img', /105 × 148 mm/);

test.beforeEach(async ({ page }) => {
  // Without the opening sweep of light, only input changes the picture.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await saveSamplePrices(page);
  await pressButton(page, 'New job');
  await pressButton(page, /^Material/);
});

test('the last paper tile scrolls into reach and reprices the job', async ({
  page,
}) => {
  await getControl(page, 'radio', /^Offset 120/).hover();
  await page.mouse.wheel(400, 0);

  await pressRadio(page, /^Natural felt/);

  await expect(getTotal(page)).toHaveText('€32.50');
});

test('a drag tilts the sheet', async ({ page }) => {
  await getSheet(page).hover();
  await page.mouse.down();
  await page.mouse.move(150, 230, { steps: 4 });
  const tiltedLeft = await getSheet(page).screenshot();

  await page.mouse.move(320, 230, { steps: 4 });

  await expect
    .poll(async () => tiltedLeft.equals(await getSheet(page).screenshot()))
    .toBe(false);
});

test('the warning button scrolls to the advice', async ({ page }) => {
  await getControl(page, 'checkbox', /^Spot UV/).click();

  await pressButton(page, 'Show advice about this paper');

  await expect(page.getByText(/^Spot UV soaks/)).toBeInViewport({ ratio: 1 });
});
