import {
  dragSlider,
  getControl,
  getTotal,
  pressButton,
  pressRadio,
  saveSamplePrices,
  typeText,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('a buyer finds and saves the most flyers for a budget and a day', async ({
  page,
}) => {
  // On Thursday 14 January, only Express and Next day are ready by Tuesday.
  await page.clock.setSystemTime(new Date(2027, 0, 14, 10));
  await page.goto('/');
  await saveSamplePrices(page);
  await pressButton(page, 'New job');
  await dragSlider(page, 'Size', { from: 0, to: 2 / 7 });
  await pressButton(page, /^Compare options/);
  await pressRadio(page, 'Paper');
  await pressRadio(page, /^Silk 170/);

  await typeText(page, 'Budget', '400');
  await expect(page.getByTestId('best-offer')).toContainText(
    '3,250 for €400.00',
  );
  await pressButton(page, /^Needed by/);
  await pressRadio(page, /^Tuesday 19 January/);
  await pressRadio(page, 'Speed');
  await expect(getControl(page, 'radio', /^Standard/)).toContainText('Late');
  await pressButton(page, 'Use 2,138 for €399.84, Express');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await page.reload();
  await pressButton(page, /^A5 flyer/);
  await expect(getTotal(page)).toHaveText('€399.84');
  await expect(page.getByTestId('price-details')).toContainText(
    'ready Mon 18 Jan',
  );
});
