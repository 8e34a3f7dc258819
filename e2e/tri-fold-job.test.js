import {
  getTotal,
  pressButton,
  pressRadio,
  saveSamplePrices,
} from './support/actions';
import { expect, test } from './support/fixtures';

const A4_TRIM_SIZE = { width: 3508, height: 2480 };
const A4_BLEED_SIZE = { width: 3579, height: 2551 };

/** Picks a plain JPEG of `pixelSize` for the outside, then for the inside. */
async function chooseBothSides(page, buttonName, pixelSize) {
  const dataUrl = await page.evaluate(
    size =>
      Object.assign(document.createElement('canvas'), size).toDataURL(
        'image/jpeg',
      ),
    pixelSize,
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  for (const sideName of ['Outside', 'Inside']) {
    await pressRadio(page, sideName);
    const fileChooserEvent = page.waitForEvent('filechooser');
    await pressButton(page, buttonName);
    const fileChooser = await fileChooserEvent;
    await fileChooser.setFiles({
      name: `${sideName}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    });
    await expect(page.getByTestId('design-pixel-size')).toContainText(
      String(pixelSize.width),
    );
  }
}

test.use({ locale: 'en-GB', contextOptions: { reducedMotion: 'reduce' } });

test('a British designer corrects a two-sided A4 tri-fold exported without bleed', async ({
  page,
}) => {
  test.slow();
  await page.goto('/');
  await saveSamplePrices(page);
  await pressButton(page, 'New job');
  await pressRadio(page, 'Brochure');
  await pressButton(page, /^Size:/);
  await pressRadio(page, /^A4/);
  await pressButton(page, /^Fold:/);
  await pressRadio(page, /^Tri-fold/);
  await pressButton(page, 'Use Full colour, two-sided (+£7.70)');
  await pressButton(page, 'Choose your design');

  await chooseBothSides(page, 'Choose design', A4_TRIM_SIZE);
  await expect(page.getByTestId('bleed-row')).toContainText(
    /No bleed.*Export at 3579 × 2551 px/,
  );
  await expect(page.getByTestId('dpi-row')).toContainText(
    'Adding bleed fixes this too',
  );

  await chooseBothSides(page, 'Replace design', A4_BLEED_SIZE);
  await expect(page.getByTestId('bleed-verdict')).toHaveText('Pass');
  await page.getByTestId('safe-margin-checkbox').click();
  await pressRadio(page, 'Outside');
  await page.getByTestId('safe-margin-checkbox').click();
  await pressButton(page, 'Attach to job');
  await pressButton(page, 'Mark ready');
  await expect(page.getByTestId('fit-status')).toHaveText('Ready');

  await page.reload();
  await pressButton(page, /^A4 brochure/);
  await expect(page.getByTestId('job-status')).toHaveText('Ready');
  await expect(getTotal(page)).toHaveText('£34.20');
});
