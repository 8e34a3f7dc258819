import {
  dragSlider,
  getControl,
  pressButton,
  typeText,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Create price list');
});

test('the quantity slider stays still as the saving notice comes and goes', async ({
  page,
}) => {
  // Tall enough to show the slider with the Calculator scrolled to its end.
  await page.setViewportSize({ width: 390, height: 1350 });
  await pressButton(page, 'Metric');
  await pressButton(page, 'More');
  await pressButton(page, 'Add quantity discount');
  await typeText(page, 'From quantity', '1,100');
  await typeText(page, 'Discount', '20');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await pressButton(page, 'New job');
  const notice = page.getByTestId('quantity-saving-notice');
  const getSliderTop = async () =>
    (await getControl(page, 'slider', 'Quantity').boundingBox()).y;

  const initialTop = await getSliderTop();
  await dragSlider(page, 'Quantity', { from: 0.4, to: 0.6 });
  await expect(notice).toContainText('1,100 copies cost less');
  expect(await getSliderTop()).toBe(initialTop);

  await page.getByTestId('calculator-scroll').evaluate(element => {
    element.scrollTop = element.scrollHeight;
  });
  const scrolledTop = await getSliderTop();
  expect(scrolledTop).toBeLessThan(initialTop);
  await dragSlider(page, 'Quantity', { from: 0.6, to: 0.4 });
  await expect(notice).toBeHidden();
  expect(await getSliderTop()).toBe(scrolledTop);
});

test('a blocked Save scrolls from More pricing to the first missing group', async ({
  page,
}) => {
  const sizesHeading = getControl(page, 'heading', 'Sizes');
  await pressButton(page, 'More');
  await expect(getControl(page, 'button', /^Gate fold/)).toBeInViewport();
  await expect(sizesHeading).not.toBeInViewport();

  await pressButton(page, 'Save');

  await expect(sizesHeading).toBeInViewport();
});

test('a blocked Save scrolls down to a missing group at the end of the list', async ({
  page,
}) => {
  const tiersHeading = getControl(page, 'heading', 'Turnaround tiers');
  await pressButton(page, 'Metric');
  await pressButton(page, /^Turnaround/);
  for (const tierName of [/^Standard/, /^Express/, /^Next day/]) {
    await pressButton(page, tierName);
    await pressButton(page, 'Delete');
    await pressButton(page, 'Delete turnaround tier');
  }
  await getControl(page, 'button', /^Currency/).scrollIntoViewIfNeeded();
  await expect(tiersHeading).not.toBeInViewport();

  await pressButton(page, 'Save');

  await expect(tiersHeading).toBeInViewport();
});
