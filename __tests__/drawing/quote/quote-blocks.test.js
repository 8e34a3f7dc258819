import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { renderDocument } from '../../../src/drawing/document/render-document';
import { createQuoteBlocks } from '../../../src/drawing/quote/quote-blocks';
import { getQuoteContent } from '../../../src/screens/quote/quote-content';
import { createServices } from '../../../src/services/create-services';
import { buildJob, buildPriceList } from '../../../test/builders';
import { createFakeLibraries } from '../../../test/fakes/libraries';
import { createImageBytes, decodeImageBytes } from '../../../test/images';
import { getPixel, readImagePixels } from '../../../test/pixels';

const { fonts } = createServices(createFakeLibraries());
const THUMBNAIL_CENTER = [1210, 300];
const BLANK_SHEET = {
  trimSize: { widthMm: 148, heightMm: 210 },
  tint: '#CFAF83',
  creaseLines: [],
  artwork: null,
};

async function renderQuote({ job, priceList, settings, sheet }) {
  const inputs = {
    job: buildJob(job),
    priceList: buildPriceList(priceList),
    settings: { ...DEFAULT_SETTINGS, ...settings },
    today: '2027-01-14',
  };
  const blocks = createQuoteBlocks(getQuoteContent(inputs, {}), {
    ...BLANK_SHEET,
    ...sheet,
  });
  const { base64 } = await renderDocument(fonts, blocks);
  return readImagePixels(decodeImageBytes(Buffer.from(base64, 'base64')));
}

test('without a design the thumbnail is a sheet in the paper tint', async () => {
  const pixels = await renderQuote({});

  expect(getPixel(pixels, ...THUMBNAIL_CENTER)).toEqual([207, 175, 131, 255]);
});

test('a design is multiplied over the paper tint', async () => {
  const image = decodeImageBytes(
    createImageBytes({ widthPx: 10, heightPx: 14, color: 'red' }),
  );
  const artwork = { image, crop: { x: 0, y: 0, width: 1, height: 1 } };

  const pixels = await renderQuote({ sheet: { artwork } });

  expect(getPixel(pixels, ...THUMBNAIL_CENTER)).toEqual([207, 0, 0, 255]);
});

test('a black-only design darkens the tint and keeps its hue', async () => {
  const image = decodeImageBytes(
    createImageBytes({ widthPx: 10, heightPx: 14, color: 'lime' }),
  );
  const artwork = { image, crop: { x: 0, y: 0, width: 1, height: 1 } };

  const pixels = await renderQuote({ sheet: { artwork, isBlackOnly: true } });

  expect(getPixel(pixels, ...THUMBNAIL_CENTER)).toEqual([122, 103, 77, 255]);
});

test('a ten-digit total in KWD stays on one line', async () => {
  const ordinary = await renderQuote({});

  const large = await renderQuote({
    priceList: { currency: 'KWD', setupFee: 999999999 },
  });

  expect(large.height).toBe(ordinary.height);
});

test('the longest names leave the right margin blank', async () => {
  const pixels = await renderQuote({
    job: { name: 'W'.repeat(80) },
    settings: {
      businessName: 'W'.repeat(80),
      businessContact: 'W'.repeat(120),
      taxLabel: 'W'.repeat(40),
      taxPct: 20,
    },
  });

  const marginColors = new Set();
  for (let y = 30; y < pixels.height; y++) {
    marginColors.add(getPixel(pixels, 1366, y).join());
  }
  expect(Array.from(marginColors)).toEqual(['255,255,255,255']);
});
