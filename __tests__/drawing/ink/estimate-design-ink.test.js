import { readFileSync } from 'node:fs';
import { Skia } from '@shopify/react-native-skia';
import { estimateDesignInk } from '../../../src/drawing/ink/estimate-design-ink';
import { createImageBytes } from '../../../test/images';

const WHOLE_IMAGE = { x: 0, y: 0, width: 1, height: 1 };
const SIZE = { widthPx: 512, heightPx: 512 };

function estimateBytes(bytes, crop = WHOLE_IMAGE, isBlackOnly = false) {
  const loadEncodedData = async () => Skia.Data.fromBytes(bytes);
  return estimateDesignInk({ loadEncodedData }, 'preview', crop, isBlackOnly);
}

function readCaseFile(fileName) {
  return readFileSync(require.resolve(`../../../test/cases/${fileName}`));
}

/** Encodes black rectangles, each `[x, y, width, height]`, on white. */
function createRectangleImage(rectangles) {
  const draw = canvas =>
    rectangles.forEach(rectangle =>
      canvas.drawRect(Skia.XYWHRect(...rectangle), Skia.Paint()),
    );
  return createImageBytes({ ...SIZE, color: 'white', draw });
}

test.each([
  ['white', 0],
  ['transparent', 0],
  ['black', 99],
])('a %s file has a coverage of %i', async (color, expectedPct) => {
  const estimate = await estimateBytes(createImageBytes({ ...SIZE, color }));

  expect(estimate.coveragePct).toBeCloseTo(expectedPct, 0);
});

test.each([
  [1, 1],
  [2048, 3],
  [3, 2048],
])(
  'a black file of %i × %i px has full coverage',
  async (widthPx, heightPx) => {
    const bytes = createImageBytes({ widthPx, heightPx, color: 'black' });

    expect((await estimateBytes(bytes)).coveragePct).toBeCloseTo(99, 0);
  },
);

test('a mid-grey greyscale JPEG has half coverage', async () => {
  const estimate = await estimateBytes(readCaseFile('ink-greyscale.jpg'));

  expect(estimate.coveragePct).toBeCloseTo(49.5, 0);
});

test('a red CMYK JPEG uses magenta and yellow', async () => {
  const estimate = await estimateBytes(readCaseFile('ink-cmyk-red.jpg'));

  expect(estimate.magentaPct).toBeGreaterThan(95);
  expect(estimate.yellowPct).toBeGreaterThan(95);
  expect(estimate.cyanPct + estimate.blackPct).toBeLessThan(2);
});

test('ink outside the crop is not counted', async () => {
  const bytes = createRectangleImage([
    [0, 0, 512, 64],
    [0, 448, 512, 64],
    [0, 0, 128, 512],
    [384, 0, 128, 512],
  ]);
  const crop = { x: 0.25, y: 0.125, width: 0.5, height: 0.75 };

  expect((await estimateBytes(bytes, crop)).coveragePct).toBe(0);
});

test.each([
  ['horizontal', index => [0, index * 4, 512, 1]],
  ['vertical', index => [index * 4, 0, 1, 512]],
])(
  '%s hairlines at the sampling pitch count by their area',
  async (_, getLine) => {
    const lines = Array.from(Array(128).keys(), getLine);

    const estimate = await estimateBytes(createRectangleImage(lines));

    expect(estimate.blackPct).toBeCloseTo(22, 0);
    expect(estimate.coveragePct).toBeCloseTo(25, 0);
  },
);

test('a damaged file has no estimate', async () => {
  expect(await estimateBytes(Uint8Array.of(1, 2, 3))).toBeNull();
});

test('there is no estimate when Skia cannot allocate a surface', async () => {
  const bytes = createImageBytes(SIZE);
  jest.spyOn(Skia.Surface, 'Make').mockReturnValueOnce(null);

  expect(await estimateBytes(bytes)).toBeNull();
});

describe('in black only', () => {
  const estimateColor = color =>
    estimateBytes(createImageBytes({ ...SIZE, color }), WHOLE_IMAGE, true);

  test.each([
    ['white', 0],
    ['transparent', 0],
    ['black', 100],
    ['#808080', 50],
    ['rgba(0, 0, 0, 0.2)', 20],
    ['red', 70],
    ['lime', 41],
    ['blue', 89],
  ])('a %s file has a coverage of %i', async (color, expectedPct) => {
    expect((await estimateColor(color)).coveragePct).toBeCloseTo(
      expectedPct,
      0,
    );
  });

  test('a coloured file uses no cyan, magenta or yellow', async () => {
    expect(await estimateColor('brown')).toMatchObject({
      cyanPct: 0,
      magentaPct: 0,
      yellowPct: 0,
    });
  });
});
