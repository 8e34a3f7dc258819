import {
  getControl,
  getTotal,
  pressButton,
  pressRadio,
  saveSamplePrices,
  typeText,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a US buyer gets the most Letter flyers for 400 dollars by Tuesday', async ({
  page,
}) => {
  // On Thursday 14 January, only Express and Next day are ready by Tuesday.
  await page.clock.setSystemTime(new Date(2027, 0, 14, 10));
  await page.goto('/');
  await saveSamplePrices(page, 'US');
  await pressButton(page, 'New job');
  await pressButton(page, /^Size:/);
  await pressRadio(page, /^Letter, 8.5 × 11 in/);

  await pressButton(page, /^Compare options/);
  await typeText(page, 'Budget', '$400');
  await pressButton(page, /^Needed by/);
  await pressRadio(page, /^Tuesday 19 January/);
  await pressButton(page, 'Use 1,398 for $399.96, Express');
  await expect(getControl(page, 'radio', /^1,500 copies/)).toContainText(
    'Over budget',
  );
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await page.reload();
  await pressButton(page, /^Letter flyer/);
  await expect(getTotal(page)).toHaveText('$399.96');
  await pressButton(page, /^Fit check/);
  await expect(page.getByText('8.75 × 11.25 in')).toBeVisible();
});
