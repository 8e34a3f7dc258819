import {
  getControl,
  getTotal,
  pressButton,
  pressRadio,
  typeText,
} from './support/actions';
import { expect, test } from './support/fixtures';

// Each price as a German shop might type it, by the name of its preset.
const SIZE_PRICES = {
  A4: '0,09',
  A5: '0.05',
  A6: ',03',
  DL: '0,04 €',
  'Business card': '0,015',
  A3: '0,20',
  A2: '1,1',
  A1: '3,20',
  A0: '6',
  A7: '0,02',
  B5: '0,07',
};
const PAPER_PRICES = {
  'Offset 80': '0,01',
  'Offset 100': '0,015',
  'Offset 120': '0,02',
  'Silk 130': '0,025',
  'Silk 170': '0,03',
  'Silk 250': '0,05',
  'Silk 350': '0,07',
  'Gloss 130': '0,025',
  'Gloss 170': '0,03',
  'Gloss 250': '0,05',
  'Matte 170': '0,035',
  'Matte 300': '0,06',
  'Uncoated 300': '0,06',
  'Recycled 135': '0,025',
  Kraft: '0,07',
  'Ivory linen': '0,09',
  'Natural felt': '0,12',
};

async function addOption(page, textsByField) {
  for (const [label, text] of Object.entries(textsByField)) {
    await typeText(page, label, text);
  }
  await pressButton(page, 'Save and add another');
  await expect(getControl(page, 'textbox', 'Name')).toHaveValue('');
}

async function addPresets(page, priceLabel, pricesByName) {
  for (const [name, price] of Object.entries(pricesByName)) {
    await pressButton(page, name);
    await addOption(page, { [priceLabel]: price });
  }
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Create price list');
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('a shop enters 12 sizes and 20 papers and sends a quote', async ({
    page,
  }) => {
    test.slow();
    await pressButton(page, 'Add turnaround tier');
    await addPresets(page, 'Surcharge', { Standard: '0 %' });
    await pressButton(page, 'Done');
    await pressButton(page, 'Add colour mode');
    await addPresets(page, 'Price multiplier', { 'Full colour': '1,5' });
    await pressButton(page, 'Done');
    await pressButton(page, 'Add size');
    await addPresets(page, 'Base price per sheet', SIZE_PRICES);
    await addOption(page, {
      Name: 'SRA3 ',
      Width: '32 cm',
      Height: '450mm',
      'Base price per sheet': '0,25',
    });
    await pressButton(page, 'Done');
    await pressButton(page, 'Add paper');
    await addPresets(page, 'Price per sheet', PAPER_PRICES);
    for (const weightGsm of [90, 120, 150]) {
      await addOption(page, {
        Name: `Werkdruck ${weightGsm}`,
        Weight: `${weightGsm} g/m²`,
        'Price per sheet': '0,06',
      });
    }
    await pressButton(page, 'Done');
    await expect(getControl(page, 'button', 'Sizes, 12')).toBeAttached();
    await expect(getControl(page, 'button', 'Papers, 20')).toBeAttached();
    await pressButton(page, 'Save');

    await pressButton(page, 'New job');
    await typeText(page, 'Exact quantity', '2.500');
    await expect(getTotal(page)).toHaveText('375,00 €');
    await pressButton(page, 'Quote');
    await pressButton(page, /^Business details and tax/);
    await typeText(page, 'Tax name', 'MwSt.');
    await typeText(page, 'Tax rate', '19 %');
    await pressButton(page, 'Save');
    await expect(
      page.getByRole('img', { name: /MwSt\. 19%: 71,25\s€ Total: 446,25/ }),
    ).toBeVisible();
    const download = page.waitForEvent('download');
    await pressButton(page, 'Share quote');
    expect((await download).suggestedFilename()).toBe('Quote-A4-flyer.png');
  });
});

test('a US shop enters its first size in inches and dollars', async ({
  page,
}) => {
  await pressButton(page, 'Add size');

  await pressRadio(page, 'in');
  await addOption(page, {
    Name: 'Door hanger',
    Width: '4 1/4',
    Height: '11',
    'Base price per sheet': '.08',
  });
  await pressButton(page, 'Done');

  await expect(
    getControl(page, 'button', 'Door hanger, 4.25 × 11 in, $0.08'),
  ).toBeVisible();
});
