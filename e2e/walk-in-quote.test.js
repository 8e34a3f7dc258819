import { readFile } from 'node:fs/promises';
import {
  dragSlider,
  getControl,
  pressButton,
  saveSamplePrices,
  typeText,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getQuotePart = (page, text) => page.getByRole('img', { name: text });

async function shareQuote(page) {
  const download = page.waitForEvent('download');
  await page.getByTestId('share-quote-button').click();
  return download;
}

/** Counts the taps and drags that reach the page from now on. */
async function startInteractionCount(page) {
  const counter = await page.evaluateHandle(() => {
    const state = { count: 0 };
    addEventListener('pointerdown', () => state.count++, { capture: true });
    return state;
  });
  return () => counter.evaluate(state => state.count);
}

test('a walk-in quote with five choices takes eight interactions from Home', async ({
  page,
}) => {
  await page.goto('/?demo');
  await expect(getControl(page, 'button', 'New job')).toBeVisible();
  const getInteractionCount = await startInteractionCount(page);

  await pressButton(page, 'New job');
  await dragSlider(page, 'Size', { from: 0, to: 2 / 7 });
  await dragSlider(page, 'Paper', { from: 0, to: 2 / 7 });
  await dragSlider(page, 'Colour', { from: 0, to: 1 / 3 });
  await dragSlider(page, 'Quantity', { from: 0.4, to: 0.6 });
  await getControl(page, 'switch', 'Matte laminate').click();
  await pressButton(page, 'Quote');
  const download = await shareQuote(page);

  await expect(getQuotePart(page, 'Total: €292.80')).toBeVisible();
  expect(download.suggestedFilename()).toBe('Quote-A5-flyer.png');
  expect(await getInteractionCount()).toBe(8);
});

test('the file shared from a saved job is the previewed image', async ({
  page,
}) => {
  await page.goto('/?demo');
  await pressButton(page, 'More actions for Harbour Nights');
  await pressButton(page, 'Share quote');

  const download = await shareQuote(page);

  const base64 = await readFile(await download.path(), 'base64');
  await expect(page.getByTestId('quote-image').locator('img')).toHaveAttribute(
    'src',
    `data:image/png;base64,${base64}`,
  );
});

test('a new shop adds its details and tax from its first quote', async ({
  page,
}) => {
  await page.goto('/');
  await saveSamplePrices(page);
  await pressButton(page, 'New job');
  await pressButton(page, 'Quote');

  await pressButton(page, /^Business details and tax/);
  await typeText(page, 'Business name', 'Quayside Print');
  await typeText(page, 'Tax name', 'VAT');
  await typeText(page, 'Tax rate', '20');
  await pressButton(page, 'Save');

  await expect(
    getQuotePart(page, /^Quayside Print.*sample prices/),
  ).toBeVisible();
  await expect(
    getQuotePart(page, 'VAT 20%: €3.50 Total: €21.00'),
  ).toBeVisible();
});
