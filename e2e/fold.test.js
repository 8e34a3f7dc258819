import {
  dragSlider,
  getControl,
  pressButton,
  saveSamplePrices,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getScrubber = page => getControl(page, 'slider', 'Open to closed');

async function capturePreview(page) {
  const png = await page.getByTestId('fold-preview').screenshot();
  return png.toString('base64');
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await saveSamplePrices(page);
  await pressButton(page, 'New job');
  await pressButton(page, 'Fold: Flat');
  await page.getByTestId('fold-style-tri-fold').click();
  await expect(getScrubber(page)).toHaveAttribute(
    'aria-valuetext',
    '30% closed',
  );
});

test('the scrubber closes the drawn piece', async ({ page }) => {
  const partFolded = await capturePreview(page);

  await dragSlider(page, 'Open to closed', { from: 0.3, to: 1 });

  await expect(getScrubber(page)).toHaveAttribute(
    'aria-valuetext',
    '100% closed',
  );
  await expect.poll(() => capturePreview(page)).not.toBe(partFolded);
});

test('a drag turns the piece until it is released', async ({ page }) => {
  const atRest = await capturePreview(page);

  await page.getByTestId('fold-preview').hover();
  await page.mouse.down();
  await page.mouse.move(320, 240, { steps: 4 });
  await expect.poll(() => capturePreview(page)).not.toBe(atRest);

  await page.mouse.up();
  await expect.poll(() => capturePreview(page)).toBe(atRest);
});
