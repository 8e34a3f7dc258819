import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';
import { fitPixelSize } from '../../../src/domain/preflight/image-file';
import { analyzeEdges } from '../../../src/drawing/edge-hints/analyze-edges';
import {
  buildCardInputs,
  listHints,
  runSteps,
} from '../../../test/edge-rasters';
import { createImageBytes, decodeImageBytes } from '../../../test/images';

const CLEAR = { hints: [], uncertainEdges: [] };
// 1000 × 600 px, with the trim line 30 px and the safe line 60 px from each side.
const INPUTS = buildCardInputs({ pixelsPerMm: 10 });
const PARAGRAPH = [
  'Music',
  'food and',
  'lanterns',
  'on the',
  'West quay',
  'from',
  'eight',
  'in the',
  'evening',
  'till late',
  'Bring',
  'a friend',
];

function analyzeImage(imageOptions, inputs = INPUTS) {
  const bytes = createImageBytes({ ...inputs.design, ...imageOptions });
  return runSteps(analyzeEdges(decodeImageBytes(bytes), inputs));
}

function drawParagraph(canvas, x) {
  const fontData = Skia.Data.fromBytes(
    new Uint8Array(readFileSync('fonts/Arimo-Regular.ttf')),
  );
  const font = Skia.Font(Skia.Typeface.MakeFreeTypeFaceFromData(fontData), 30);
  PARAGRAPH.forEach((line, index) =>
    canvas.drawText(line, x, 90 + index * 40, Skia.Paint(), font),
  );
}

describe.each([
  ['a PNG', { color: 'orange' }],
  ['a transparent PNG', { color: 'transparent' }],
  ['a JPEG', { color: 'orange', format: 'JPEG' }],
])('in %s', (_, imageOptions) => {
  it('finds a paragraph that starts in the margin', () => {
    const draw = canvas => drawParagraph(canvas, 42);
    expect(listHints(analyzeImage({ ...imageOptions, draw }))).toEqual([
      'margin-content left',
    ]);
  });

  it('accepts a paragraph that starts on the safe line', () => {
    const draw = canvas => drawParagraph(canvas, 60);
    expect(analyzeImage({ ...imageOptions, draw })).toEqual(CLEAR);
  });
});

it('treats a transparent bleed as blank', () => {
  const draw = canvas =>
    canvas.drawRect({ x: 0, y: 30, width: 1000, height: 570 }, Skia.Paint());
  expect(listHints(analyzeImage({ color: 'transparent', draw }))).toEqual([
    'blank-bleed top',
  ]);
});

it('analyses a file without bleed as the proof enlarges it', () => {
  const inputs = { ...INPUTS, design: { widthPx: 940, heightPx: 540 } };
  const draw = canvas =>
    canvas.drawRect({ x: 60, y: 250, width: 40, height: 40 }, Skia.Paint());
  expect(listHints(analyzeImage({ draw }, inputs))).toEqual([
    'margin-content left',
  ]);
});

it('finds nothing in a plain colour, however the preview size rounds', () => {
  const sideMm = fc.integer({ min: 60, max: 200 });
  fc.assert(
    fc.property(sideMm, sideMm, (widthMm, heightMm) => {
      const design = {
        widthPx: (widthMm + 6) * 12,
        heightPx: (heightMm + 6) * 12,
      };
      const inputs = { ...INPUTS, design, trimSize: { widthMm, heightMm } };
      expect(analyzeImage(fitPixelSize(design, 400), inputs)).toEqual(CLEAR);
    }),
    { numRuns: 25 },
  );
});
