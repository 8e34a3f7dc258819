import { dragSlider, getTotal, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/?demo');
  await pressButton(page, /^Spring menu/);
  await pressButton(page, /^Ink:/);
});

test('dragging the slider to Heavy adds its surcharge', async ({ page }) => {
  await dragSlider(page, 'Ink coverage', { from: 0, to: 1 });

  await expect(getTotal(page)).toHaveText('€175.00');
});

test('accepting the level that the design suggests reprices the job', async ({
  page,
}) => {
  await pressButton(page, 'Use Medium (+€13.20)');

  await expect(page.getByText('Matches Medium')).toBeVisible();
  await expect(getTotal(page)).toHaveText('€155.20');
});
