import { fillRect } from '../../../src/drawing/document/blocks';
import { renderDocument } from '../../../src/drawing/document/render-document';
import { createProofBlock } from '../../../src/drawing/report/proof-block';
import { createReportBlocks } from '../../../src/drawing/report/report-blocks';
import { createServices } from '../../../src/services/create-services';
import { createFakeLibraries } from '../../../test/fakes/libraries';
import { buildFit } from '../../../test/fit-builders';
import { createImageBytes, decodeImageBytes } from '../../../test/images';
import { getPixel, readImagePixels } from '../../../test/pixels';

const { fonts } = createServices(createFakeLibraries());

// A red square in the middle of a blue one.
const image = decodeImageBytes(
  createImageBytes({
    widthPx: 500,
    heightPx: 500,
    color: 'blue',
    draw: canvas =>
      fillRect(canvas, { x: 200, y: 200, width: 100, height: 100 }, 'red'),
  }),
);

/** Renders a report and resolves to its `heightPx` and the `texts` on it. */
async function renderReport(overrides) {
  const texts = [];
  const recordTexts = block => context =>
    block({
      ...context,
      createParagraph(text, ...args) {
        texts.push(text);
        return context.createParagraph(text, ...args);
      },
    });
  const blocks = createReportBlocks({
    fit: buildFit(),
    image,
    jobName: 'Harbour Nights',
    foldStyle: 'flat',
    sideLabel: null,
    date: '2027-01-14',
    ...overrides,
  });
  const { heightPx } = await renderDocument(fonts, blocks.map(recordTexts));
  return { heightPx, texts };
}

it('names the job, the size and the date', async () => {
  expect((await renderReport()).texts).toEqual(
    expect.arrayContaining([
      'Harbour Nights',
      'A5 (148 × 210 mm)',
      'Fit check report · 14 January 2027',
    ]),
  );
});

it('gives the four verdicts and their fixes', async () => {
  const fit = buildFit({ design: { widthPx: 600, heightPx: 850 } });

  const { texts } = await renderReport({ fit });

  expect(texts.filter(text => /^(Pass|Warn|Fail)$/.test(text))).toEqual([
    'Warn',
    'Fail',
    'Pass',
    'Warn',
  ]);
  expect(texts).toContain('Export at 1819 × 2551 px (154 × 216 mm).');
});

it('points out crop marks', async () => {
  const fit = buildFit({ design: { widthPx: 2055, heightPx: 2787 } });

  expect((await renderReport({ fit })).texts).toContain(
    'Crop marks or extra bleed?',
  );
});

it('has the folds in the legend of a folded job', async () => {
  expect((await renderReport({ foldStyle: 'tri-fold' })).texts).toContain(
    'Fold',
  );
});

it.each([
  ['without spaces', 'W'.repeat(80)],
  ['in Cyrillic', 'Весенний фестиваль уличной еды и музыки в старой гавани'],
])('wraps a long job name %s', async (_, jobName) => {
  const oneLineReport = await renderReport();

  const { heightPx } = await renderReport({ jobName });

  expect(heightPx).toBeGreaterThan(oneLineReport.heightPx);
});

it('covers the sheet with a design of another shape, undistorted', async () => {
  const fit = buildFit({ design: { widthPx: 2000, heightPx: 2000 } });

  const { base64 } = await renderDocument(fonts, [
    createProofBlock({ fit, image, foldStyle: 'flat' }),
  ]);

  const pixels = readImagePixels(
    decodeImageBytes(Buffer.from(base64, 'base64')),
  );
  const countRedPixels = (length, getPoint) =>
    Array.from({ length }, (_, index) =>
      getPixel(pixels, ...getPoint(index)),
    ).filter(
      ([red, green, blue]) => green === 0 && red > 127 && red + blue < 260,
    ).length;
  // A fifth of the sheet's height of 1120 px.
  expect(countRedPixels(pixels.width, x => [x, pixels.height / 2])).toBe(224);
  expect(countRedPixels(pixels.height, y => [pixels.width / 2, y])).toBe(224);
});
